import {
  useQuery,
  useQueryClient,
  type InfiniteData,
} from '@tanstack/react-query';
import { useApi, usePagedQuery, type Page } from '../../../hooks';
import { persisted, unwrap } from '../../../services/api';
import type { Schemas } from '../../../types';

export type LoanListStatus = 'active' | 'closed';

const LIST_STATUSES: LoanListStatus[] = ['active', 'closed'];

export function useLoansQuery(status: LoanListStatus) {
  const api = useApi();
  return usePagedQuery<Schemas['Loan']>({
    queryKey: ['loanList', status],
    fetchPage: (page, signal) =>
      api.GET('/loans', { params: { query: { ...page, status } }, signal }),
    ...persisted,
  });
}

/** Starts from the cached lists, so that a listed loan opens at once and offline. */
export function useLoanQuery(id: string) {
  const api = useApi();
  const queryClient = useQueryClient();

  function findListedLoan() {
    for (const status of LIST_STATUSES) {
      const state = queryClient.getQueryState<
        InfiniteData<Page<Schemas['Loan']>>
      >(['loanList', status]);
      const loan = state?.data?.pages
        .flatMap((page) => page.items)
        .find((item) => item.id === id);
      if (state && loan) {
        return { loan, updatedAt: state.dataUpdatedAt };
      }
    }
    return undefined;
  }

  return useQuery<Schemas['Loan']>({
    queryKey: ['loans', id],
    queryFn: ({ signal }) =>
      unwrap(api.GET('/loans/{id}', { params: { path: { id } }, signal })),
    initialData: () => findListedLoan()?.loan,
    initialDataUpdatedAt: () => findListedLoan()?.updatedAt,
    // The list may have been invalidated, which its age does not show.
    refetchOnMount: 'always',
    ...persisted,
  });
}

export function useCertificateQuery(id: string) {
  const api = useApi();
  return useQuery({
    queryKey: ['loans', id, 'certificate'],
    queryFn: ({ signal }) =>
      unwrap(
        api.GET('/loans/{id}/certificate', { params: { path: { id } }, signal })
      ),
  });
}
