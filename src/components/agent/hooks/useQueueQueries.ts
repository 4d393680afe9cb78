import {
  keepPreviousData,
  useQuery,
  type QueryMeta,
} from '@tanstack/react-query';
import { useApi, usePagedQuery } from '../../../hooks';
import { unwrap } from '../../../services/api';
import type { Schemas } from '../../../types';

export type QueueFilter = 'waiting' | 'answered';

const meta: QueryMeta = { topics: ['queue'] };

export function useWorkloadQuery() {
  const api = useApi();
  return useQuery({
    queryKey: ['agent', 'workload'],
    queryFn: ({ signal }) => unwrap(api.GET('/agent/workload', { signal })),
    meta,
  });
}

export function useChatQueueQuery(filter: QueueFilter) {
  const api = useApi();
  return usePagedQuery<Schemas['ThreadSummary']>({
    queryKey: ['agent', 'queue', filter],
    fetchPage: (page, signal) =>
      api.GET('/agent/queue', {
        params: { query: { ...page, filter } },
        signal,
      }),
    meta,
  });
}

export function useReviewQueueQuery() {
  const api = useApi();
  return usePagedQuery<Schemas['ReviewSummary']>({
    queryKey: ['agent', 'reviews'],
    fetchPage: (query, signal) =>
      api.GET('/agent/reviews', { params: { query }, signal }),
    meta,
  });
}

export function useBorrowerSearchQuery(query: string) {
  const api = useApi();
  return useQuery({
    queryKey: ['agent', 'search', query],
    queryFn: ({ signal }) =>
      unwrap(api.POST('/agent/search', { body: { query }, signal })),
    select: ({ items }) => items,
    placeholderData: keepPreviousData,
    gcTime: 0,
    meta: { topics: [] },
  });
}
