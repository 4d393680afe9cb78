import { useQuery } from '@tanstack/react-query';
import { useApi, usePagedQuery } from '../../../hooks';
import { persisted, unwrap } from '../../../services/api';
import type { Schemas } from '../../../types';

interface StoreFilter {
  search?: string;
  category?: Schemas['StoreCategory'];
}

export function useStoresQuery(filter: StoreFilter) {
  const api = useApi();
  return usePagedQuery({
    queryKey: ['stores', filter],
    fetchPage: (page, signal) =>
      api.GET('/stores', { params: { query: { ...filter, ...page } }, signal }),
    keepsPreviousData: true,
  });
}

export function useStoreQuery(id: string) {
  const api = useApi();
  return useQuery({
    queryKey: ['stores', id],
    queryFn: ({ signal }) =>
      unwrap(api.GET('/stores/{id}', { params: { path: { id } }, signal })),
  });
}

export function useOffersQuery() {
  const api = useApi();
  return useQuery({
    queryKey: ['offers'],
    queryFn: ({ signal }) => unwrap(api.GET('/offers', { signal })),
    ...persisted,
  });
}
