import {
  useMutation,
  useQuery,
  useQueryClient,
  type QueryMeta,
} from '@tanstack/react-query';
import { useApi, usePagedQuery } from '../../../hooks';
import { invalidateTopic, unwrap } from '../../../services/api';
import type { Schemas } from '../../../types';

const SALE_META: QueryMeta = { topics: ['sale'] };

export function useSaleQuery(id: string) {
  const api = useApi();
  return useQuery({
    queryKey: ['sale', id],
    queryFn: ({ signal }) =>
      unwrap(
        api.GET('/checkout/sales/{id}', { params: { path: { id } }, signal })
      ),
    meta: SALE_META,
  });
}

export function useSalesQuery(daysAgo: number) {
  const api = useApi();
  return usePagedQuery({
    queryKey: ['sales', daysAgo],
    fetchPage: (page, signal) =>
      api.GET('/checkout/sales', {
        params: { query: { ...page, daysAgo } },
        signal,
      }),
    meta: SALE_META,
  });
}

export function useSalesSummaryQuery(daysAgo: number) {
  const api = useApi();
  return useQuery({
    queryKey: ['salesSummary', daysAgo],
    queryFn: ({ signal }) =>
      unwrap(
        api.GET('/checkout/summary', { params: { query: { daysAgo } }, signal })
      ),
    meta: SALE_META,
  });
}

/** Shows a changed sale at once, and refetches the lists that hold it. */
export function useSaleUpdate() {
  const queryClient = useQueryClient();
  return (sale: Schemas['Sale']) => {
    void invalidateTopic(queryClient, 'sale');
    queryClient.setQueryData(['sale', sale.id], sale);
  };
}

export function useCreateSaleMutation() {
  const api = useApi();
  return useMutation({
    mutationFn: (body: Schemas['NewSaleRequest']) =>
      unwrap(api.POST('/checkout/sales', { body })),
    onSuccess: useSaleUpdate(),
  });
}

export function useRedeemMutation() {
  const api = useApi();
  const updateSale = useSaleUpdate();
  return useMutation({
    mutationFn: (code: string) =>
      unwrap(api.POST('/checkout/redemptions', { body: { code } })),
    onSuccess: ({ sale }) => updateSale(sale),
  });
}
