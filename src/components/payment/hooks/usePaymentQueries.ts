import {
  keepPreviousData,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { useApi, usePagedQuery } from '../../../hooks';
import { persisted, unwrap } from '../../../services/api';

/** Covers a lost live event. */
const PENDING_POLL_INTERVAL_MS = 10_000;
const LOAN_PAYMENTS_PAGE_SIZE = 12;

export function getPaymentKey(id: string) {
  return ['payments', 'detail', id];
}

/** Persisted, so that a counter reference stays readable where there is no signal. */
export function usePaymentQuery(id: string) {
  const api = useApi();
  return useQuery({
    queryKey: getPaymentKey(id),
    queryFn: ({ signal }) =>
      unwrap(api.GET('/payments/{id}', { params: { path: { id } }, signal })),
    refetchInterval: ({ state }) =>
      state.data?.status === 'pending' && PENDING_POLL_INTERVAL_MS,
    ...persisted,
  });
}

export function useLoanPaymentsQuery(loanId: string) {
  const api = useApi();
  return usePagedQuery({
    queryKey: ['payments', 'loan', loanId],
    fetchPage: (query, signal) =>
      api.GET('/payments', { params: { query: { ...query, loanId } }, signal }),
    pageSize: LOAN_PAYMENTS_PAGE_SIZE,
    ...persisted,
  });
}

/** Without `loanId`, every loan's and the cash-ins. */
export function usePendingPaymentsQuery(loanId?: string) {
  const api = useApi();
  return usePagedQuery({
    queryKey: ['payments', 'pending', loanId],
    fetchPage: (query, signal) =>
      api.GET('/payments', {
        params: { query: { ...query, loanId, isPending: true } },
        signal,
      }),
    ...persisted,
  });
}

export function usePaymentMethodsQuery() {
  const api = useApi();
  return useQuery({
    queryKey: ['paymentMethods'],
    queryFn: ({ signal }) => unwrap(api.GET('/payment-methods', { signal })),
    ...persisted,
  });
}

export function usePaymentPreviewQuery(id: string, amount: string) {
  const api = useApi();
  return useQuery({
    queryKey: ['payments', 'preview', id, amount],
    queryFn: ({ signal }) =>
      unwrap(
        api.GET('/loans/{id}/payment-preview', {
          params: { path: { id }, query: { amount } },
          signal,
        })
      ),
    placeholderData: keepPreviousData,
  });
}

/** "I already paid": makes the server ask the gateway now. */
export function useRefreshPaymentMutation(id: string) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () =>
      unwrap(api.POST('/payments/{id}/refresh', { params: { path: { id } } })),
    onSuccess: (payment) =>
      queryClient.setQueryData(getPaymentKey(id), payment),
  });
}
