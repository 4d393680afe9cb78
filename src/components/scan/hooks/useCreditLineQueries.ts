import { useQuery } from '@tanstack/react-query';
import { useApi, usePagedQuery } from '../../../hooks';
import { persisted, unwrap } from '../../../services/api';

/** Someone is waiting at a counter, so a missed live event must not stall them. */
const PENDING_POLL_INTERVAL_MS = 3000;

export function useCreditLineQuery() {
  const api = useApi();
  return useQuery({
    queryKey: ['creditLine'],
    queryFn: ({ signal }) => unwrap(api.GET('/credit-line', { signal })),
    ...persisted,
  });
}

export function useCreditBillsQuery() {
  const api = useApi();
  return usePagedQuery({
    queryKey: ['creditBills'],
    fetchPage: (query, signal) =>
      api.GET('/credit-line/bills', { params: { query }, signal }),
    ...persisted,
  });
}

/** Lists the purchases on the bill `loanId`, or else this month's. */
export function useCreditPurchasesQuery(loanId?: string) {
  const api = useApi();
  return usePagedQuery({
    queryKey: ['creditPurchases', loanId],
    fetchPage: (page, signal) =>
      api.GET('/credit-line/purchases', {
        params: { query: { ...page, loanId } },
        signal,
      }),
    ...(loanId === undefined && persisted),
  });
}

export function useCreditPurchaseQuery(id: string) {
  const api = useApi();
  return useQuery({
    queryKey: ['creditPurchase', id],
    queryFn: ({ signal }) =>
      unwrap(
        api.GET('/credit-line/purchases/{id}', {
          params: { path: { id } },
          signal,
        })
      ),
    refetchInterval: ({ state }) =>
      state.data?.status === 'pending' && PENDING_POLL_INTERVAL_MS,
  });
}
