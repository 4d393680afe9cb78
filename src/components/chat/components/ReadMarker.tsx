import { useIsFocused } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';
import { useIsOnline } from '../../../hooks';
import { useChatStatusQuery, useThreadClient } from '../hooks/useThreadQueries';
import type { ThreadId } from '../utils/createThreadClient';

interface ReadMarkerProps {
  threadId: ThreadId;
  lastSeq: number;
}

const subscribe = (onChange: () => void) => focusManager.subscribe(onChange);
const getIsForeground = () => focusManager.isFocused();

/**
 * Marks the messages up to `lastSeq` as read while the thread is on screen. It
 * is a component so that a change of focus does not render the thread.
 */
export function ReadMarker({ threadId, lastSeq }: ReadMarkerProps) {
  const client = useThreadClient(threadId);
  const { data: status, refetch } = useChatStatusQuery(threadId);
  const isFocused = useIsFocused();
  const isForeground = useSyncExternalStore(subscribe, getIsForeground);
  const isOnline = useIsOnline();
  const hasUnread = (status?.unreadCount ?? 0) > 0 && lastSeq > 0;
  const shouldMark = hasUnread && isFocused && isForeground && isOnline;

  useEffect(() => {
    if (shouldMark) {
      // After a failure the badge stays, and the next visit marks them.
      client.markRead(lastSeq).then(
        () => refetch(),
        () => undefined
      );
    }
  }, [client, lastSeq, refetch, shouldMark]);

  return null;
}
