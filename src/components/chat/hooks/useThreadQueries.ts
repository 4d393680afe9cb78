import {
  useQuery,
  type QueryClient,
  type QueryMeta,
} from '@tanstack/react-query';
import { useMemo } from 'react';
import { useApi, type Page } from '../../../hooks';
import { useServices } from '../../../services';
import { persisted, refreshQueries } from '../../../services/api';
import { createThreadClient, type ThreadId } from '../utils/createThreadClient';
import type { ChatMessage } from '../utils/mergeMessages';

const LATEST_PAGE_SIZE = 30;

export const getThreadKey = (threadId: ThreadId) => ['chat', threadId];

const getLatestKey = (threadId: ThreadId) => [
  ...getThreadKey(threadId),
  'latest',
];

/**
 * A borrower's thread is readable offline. An agent's is never stored, and
 * ChatThread refetches it only on the events that name its borrower.
 */
function getCacheOptions(threadId: ThreadId): {
  meta: QueryMeta;
  gcTime: number;
} {
  return threadId === null
    ? { ...persisted, meta: { ...persisted.meta, topics: ['chat'] } }
    : { gcTime: 0, meta: { topics: ['ready'] } };
}

export function useThreadClient(threadId: ThreadId) {
  const api = useApi();
  const { photos } = useServices();
  return useMemo(
    () => createThreadClient(api, photos, threadId),
    [api, photos, threadId]
  );
}

export function useChatStatusQuery(threadId: ThreadId) {
  const client = useThreadClient(threadId);
  return useQuery({
    queryKey: [...getThreadKey(threadId), 'status'],
    queryFn: ({ signal }) => client.fetchStatus(signal),
    ...getCacheOptions(threadId),
  });
}

/** Only this page is refetched on an event, however much history is loaded. */
export function useLatestMessagesQuery(threadId: ThreadId) {
  const client = useThreadClient(threadId);
  return useQuery({
    queryKey: getLatestKey(threadId),
    queryFn: ({ signal }) =>
      client.fetchMessages({ limit: LATEST_PAGE_SIZE }, signal),
    ...getCacheOptions(threadId),
  });
}

/** Resolves once the thread shows `message`, so its bubble never disappears. */
export async function cacheSentMessage(
  queryClient: QueryClient,
  threadId: ThreadId,
  message: ChatMessage
): Promise<void> {
  const queryKey = getLatestKey(threadId);
  const page = queryClient.getQueryData<Page<ChatMessage>>(queryKey);
  if (page === undefined || (page.items[0]?.seq ?? 0) + 1 !== message.seq) {
    return refreshQueries(queryClient, { queryKey });
  }
  queryClient.setQueryData(queryKey, {
    ...page,
    items: [message, ...page.items],
  });
}
