import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useApi } from '../../../hooks';
import { refreshQueries, unwrap } from '../../../services/api';
import type { Schemas } from '../../../types';

const ACCOUNTS_KEY = ['payoutAccounts'];

export function useInstitutionsQuery() {
  const api = useApi();
  return useQuery({
    queryKey: ['payoutInstitutions'],
    queryFn: async ({ signal }) =>
      (await unwrap(api.GET('/payout-institutions', { signal }))).items,
    staleTime: Infinity,
    meta: { topics: [] },
  });
}

export function usePayoutAccountsQuery() {
  const api = useApi();
  return useQuery({
    queryKey: ACCOUNTS_KEY,
    queryFn: async ({ signal }) =>
      (await unwrap(api.GET('/payout-accounts', { signal }))).items,
  });
}

/** The state of a `PayoutAccountPicker`. The oldest account is the default. */
export function usePayoutAccountSelection() {
  const query = usePayoutAccountsQuery();
  const [selectedId, selectAccount] = useState<string | null>(null);
  const account =
    query.data?.find(({ id }) => id === selectedId) ?? query.data?.[0];
  return { query, account, selectAccount };
}

export type PayoutAccountSelection = ReturnType<
  typeof usePayoutAccountSelection
>;

export function useAddPayoutAccountMutation() {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body: Schemas['NewPayoutAccount']) =>
      unwrap(api.POST('/payout-accounts', { body })),
    onSuccess: () => refreshQueries(queryClient, { queryKey: ACCOUNTS_KEY }),
  });
}

export function useRemovePayoutAccountMutation() {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (id: string) =>
      unwrap(api.DELETE('/payout-accounts/{id}', { params: { path: { id } } })),
    onSuccess: () => refreshQueries(queryClient, { queryKey: ACCOUNTS_KEY }),
  });
}
