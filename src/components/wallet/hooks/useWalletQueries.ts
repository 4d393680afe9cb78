import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useApi, usePagedQuery } from '../../../hooks';
import { persisted, unwrap } from '../../../services/api';

const WALLET_KEY = ['wallet', 'summary'];
/** Covers a lost live event. */
const SENDING_POLL_INTERVAL_MS = 10_000;

export function useWalletQuery() {
  const api = useApi();
  return useQuery({
    queryKey: WALLET_KEY,
    queryFn: ({ signal }) => unwrap(api.GET('/wallet', { signal })),
    ...persisted,
  });
}

export function useWalletEntriesQuery() {
  const api = useApi();
  return usePagedQuery({
    queryKey: ['wallet', 'entries'],
    fetchPage: (query, signal) =>
      api.GET('/wallet/entries', { params: { query }, signal }),
    ...persisted,
  });
}

export function useWithdrawalQuery(id: string) {
  const api = useApi();
  return useQuery({
    queryKey: ['wallet', 'withdrawals', id],
    queryFn: ({ signal }) =>
      unwrap(
        api.GET('/wallet/withdrawals/{id}', {
          params: { path: { id } },
          signal,
        })
      ),
    refetchInterval: ({ state }) =>
      state.data?.status === 'sending' && SENDING_POLL_INTERVAL_MS,
  });
}

export function useAutoPayMutation() {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (isEnabled: boolean) =>
      unwrap(api.PUT('/wallet/auto-pay', { body: { isEnabled } })),
    onSuccess: (wallet) => queryClient.setQueryData(WALLET_KEY, wallet),
  });
}
