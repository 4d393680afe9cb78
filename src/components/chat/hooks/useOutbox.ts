import {
  createContext,
  useContext,
  useMemo,
  useSyncExternalStore,
} from 'react';
import type { ThreadId } from '../utils/createThreadClient';
import type { Outbox, QueuedMessage } from '../utils/Outbox';

export const OutboxContext = createContext<Outbox | null>(null);

export function useOutbox(): Outbox {
  const outbox = useContext(OutboxContext);
  if (outbox === null) {
    throw new Error('useOutbox was called outside ChatOutboxProvider');
  }
  return outbox;
}

export function useQueuedMessages(threadId: ThreadId): QueuedMessage[] {
  const outbox = useOutbox();
  const messages = useSyncExternalStore(outbox.subscribe, outbox.getMessages);
  return useMemo(
    () => messages.filter((message) => message.threadId === threadId),
    [messages, threadId]
  );
}
