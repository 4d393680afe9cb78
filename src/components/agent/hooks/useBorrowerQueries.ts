import {
  useMutation,
  useQuery,
  useQueryClient,
  type QueryKey,
  type QueryMeta,
} from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { useApi, useLiveEvent, usePagedQuery } from '../../../hooks';
import { refreshQueries, unwrap, type ApiClient } from '../../../services/api';
import type { Schemas } from '../../../types';

/**
 * Dropped when the screen closes, so each new view reaches the audit log, and
 * refetched on a reconnection but not on events about other borrowers.
 */
const audited: { gcTime: number; meta: QueryMeta } = {
  gcTime: 0,
  meta: { topics: ['ready'] },
};

/** A claim expires without an event. */
const CLAIM_POLL_INTERVAL_MS = 30_000;

/** Refetches `queryKey` when a colleague or the borrower changes the case. */
function useRefreshOnQueueEvent(borrowerId: string, queryKey: QueryKey): void {
  const queryClient = useQueryClient();
  useLiveEvent('queue', ({ id }) => {
    if (id === borrowerId) {
      void refreshQueries(queryClient, { queryKey });
    }
  });
}

const getOverviewKey = (id: string) => ['agent', id, 'overview'];

export function useOverviewQuery(id: string) {
  const api = useApi();
  return useQuery({
    queryKey: getOverviewKey(id),
    queryFn: ({ signal }) =>
      unwrap(
        api.GET('/agent/borrowers/{id}', { params: { path: { id } }, signal })
      ),
    ...audited,
  });
}

/**
 * Refetches the overview when `thread` gains a message from the borrower. It is
 * not polled, because each fetch adds an entry to the audit log.
 */
export function useRefreshOverviewOnMessage(
  id: string,
  thread: Schemas['ThreadSummary'] | null | undefined
): void {
  const queryClient = useQueryClient();
  const lastSeq = thread === null ? 0 : thread?.lastSeq;
  const isReplyOwed = thread?.waitSeconds != null;
  const previousSeqRef = useRef(lastSeq);
  useEffect(() => {
    const previousSeq = previousSeqRef.current;
    previousSeqRef.current = lastSeq;
    if (isReplyOwed && previousSeq !== undefined && lastSeq !== previousSeq) {
      void refreshQueries(queryClient, { queryKey: getOverviewKey(id) });
    }
  }, [id, isReplyOwed, lastSeq, queryClient]);
}

export function useThreadSummaryQuery(id: string) {
  const api = useApi();
  const queryKey = ['agent', id, 'thread'];
  useRefreshOnQueueEvent(id, queryKey);
  return useQuery({
    queryKey,
    queryFn: ({ signal }) =>
      unwrap(
        api.GET('/agent/borrowers/{id}/thread', {
          params: { path: { id } },
          signal,
        })
      ),
    select: ({ thread }) => thread,
    refetchInterval: ({ state }) =>
      state.data?.thread?.claim ? CLAIM_POLL_INTERVAL_MS : false,
    ...audited,
  });
}

export function useReviewQuery(id: string) {
  const api = useApi();
  const queryKey = ['agent', id, 'review'];
  useRefreshOnQueueEvent(id, queryKey);
  return useQuery({
    queryKey,
    queryFn: ({ signal }) =>
      unwrap(
        api.GET('/agent/borrowers/{id}/application', {
          params: { path: { id } },
          signal,
        })
      ),
    ...audited,
  });
}

export function useAuditLogQuery(id: string) {
  const api = useApi();
  return usePagedQuery<Schemas['AuditEntry']>({
    queryKey: ['agent', id, 'audit'],
    fetchPage: (query, signal) =>
      api.GET('/agent/borrowers/{id}/audit', {
        params: { path: { id }, query },
        signal,
      }),
    ...audited,
  });
}

/**
 * An action on one borrower. The console's data is refetched after a refusal
 * too, because the usual cause is that a colleague acted first.
 */
export function useBorrowerMutation<Variables = void>(
  id: string,
  sendRequest: (
    api: ApiClient,
    params: { path: { id: string } },
    variables: Variables
  ) => Promise<unknown>
) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (variables: Variables) =>
      sendRequest(api, { path: { id } }, variables),
    onSettled: () => void refreshQueries(queryClient, { queryKey: ['agent'] }),
  });
}
