import { useEffect, useRef, useState } from 'react';
import { useIsOnline, useLiveEvent } from '../../../hooks';
import type { ThreadId } from '../utils/createThreadClient';
import { useThreadClient } from './useThreadQueries';

const SEND_INTERVAL_MS = 3_000;
const DISPLAY_DURATION_MS = 5_000;

/** True after a typing event, until it times out or the message arrives. */
export function useIsPeerTyping(
  threadId: ThreadId,
  lastPeerSeq: number
): boolean {
  const [typing, setTyping] = useState<{ afterSeq: number } | null>(null);
  useLiveEvent('typing', ({ id }) => {
    if (threadId === null || id === threadId) {
      setTyping({ afterSeq: lastPeerSeq });
    }
  });
  useEffect(() => {
    if (typing === null) {
      return undefined;
    }
    const timer = setTimeout(() => setTyping(null), DISPLAY_DURATION_MS);
    return () => clearTimeout(timer);
  }, [typing]);
  return typing?.afterSeq === lastPeerSeq;
}

/** Returns a throttled function to call on each keystroke. */
export function useTypingReporter(threadId: ThreadId): () => void {
  const client = useThreadClient(threadId);
  const isOnline = useIsOnline();
  const lastSentAt = useRef(0);
  return () => {
    if (isOnline && Date.now() - lastSentAt.current >= SEND_INTERVAL_MS) {
      lastSentAt.current = Date.now();
      // The indicator is a hint, so its failure is not shown.
      client.sendTyping().catch(() => undefined);
    }
  };
}
