import { useEffect, useEffectEvent } from 'react';
import type { LiveEvent, LiveTopic } from '../services/api';
import { useSignedInAccount } from './useSession';

/**
 * Calls `handler` for each live event of `topic`; `ready` fires on every
 * (re)connection. To refetch a query, set its `meta.topics` instead.
 */
export function useLiveEvent(
  topic: LiveTopic,
  handler: (event: LiveEvent) => void
): void {
  const { liveEvents } = useSignedInAccount();
  const handleEvent = useEffectEvent(handler);
  useEffect(
    () =>
      liveEvents.subscribe((event) => {
        if (event.topic === topic) {
          handleEvent(event);
        }
      }),
    [liveEvents, topic]
  );
}
