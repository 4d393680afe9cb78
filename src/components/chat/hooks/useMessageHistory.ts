import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import type { ThreadId } from '../utils/createThreadClient';
import { mergeMessages, type ChatMessage } from '../utils/mergeMessages';
import { useLatestMessagesQuery, useThreadClient } from './useThreadQueries';

const OLDER_PAGE_SIZE = 50;

/** The latest page, and the older ones loaded so far, oldest message first. */
export function useMessageHistory(threadId: ThreadId) {
  const client = useThreadClient(threadId);
  const latest = useLatestMessagesQuery(threadId);
  const [messages, setMessages] = useState<ChatMessage[]>([]);
  const [mergedPage, setMergedPage] = useState<typeof latest.data>();
  if (latest.data !== undefined && latest.data !== mergedPage) {
    setMergedPage(latest.data);
    setMessages(mergeMessages(messages, latest.data.items));
  }

  const oldestSeq = messages[0]?.seq ?? 1;
  const older = useMutation({
    mutationFn: () =>
      client.fetchMessages({
        cursor: String(oldestSeq),
        limit: OLDER_PAGE_SIZE,
      }),
    onSuccess: ({ items }) =>
      setMessages((loaded) => mergeMessages(loaded, items)),
  });
  const hasOlder = oldestSeq > 1;

  return {
    latest,
    messages,
    hasOlder,
    hasOlderFailed: older.isError,
    loadOlder: () => {
      if (hasOlder && !older.isPending) {
        older.mutate();
      }
    },
  };
}

export type MessageHistory = ReturnType<typeof useMessageHistory>;
