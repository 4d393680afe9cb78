import type { Unsubscribe } from '../../../services';
import {
  createAuthHeaders,
  unwrap,
  type ApiClient,
  type LiveEvent,
} from '../../../services/api';
import type { Schemas } from '../../../types';

export type PushMessage = Schemas['Notification'];

/** A handler that rejects leaves its message unacknowledged, so the server sends it again. */
export type PushHandler = (message: PushMessage) => Promise<void>;

export interface PushService {
  /** Starts delivery for the session that `token` names. */
  register(token: string): Unsubscribe;
  onMessage(handler: PushHandler): Unsubscribe;
}

interface LiveEventSource {
  subscribe(listener: (event: LiveEvent) => void): Unsubscribe;
}

/** Push with no vendor: a live event says when to fetch, and each message is acknowledged. */
export function createSocketPushService(
  api: ApiClient,
  liveEvents: LiveEventSource,
  language: 'en' | 'fil'
): PushService {
  const handlers = new Set<PushHandler>();
  // A message whose acknowledgement was lost comes again, and must not show twice.
  const handledIds = new Set<string>();

  async function deliverMessages(token: string): Promise<void> {
    const headers = createAuthHeaders(token);
    const { items } = await unwrap(
      api.GET('/notifications/undelivered', {
        params: { query: { language } },
        headers,
      })
    );
    for (const message of [...items].reverse()) {
      if (handlers.size > 0 && !handledIds.has(message.id)) {
        const results = await Promise.allSettled(
          [...handlers].map((handler) => handler(message))
        );
        if (results.every(({ status }) => status === 'fulfilled')) {
          handledIds.add(message.id);
        }
      }
    }
    const ids = items.map(({ id }) => id).filter((id) => handledIds.has(id));
    if (ids.length > 0) {
      await api.POST('/notifications/acknowledge', { body: { ids }, headers });
    }
  }

  return {
    register(token) {
      let delivery = Promise.resolve();
      return liveEvents.subscribe(({ topic }) => {
        if (topic === 'ready' || topic === 'notification') {
          // One at a time. After a failure, the server's retry starts the next.
          delivery = delivery
            .then(() => deliverMessages(token))
            .catch(() => undefined);
        }
      });
    },
    onMessage(handler) {
      handlers.add(handler);
      return () => void handlers.delete(handler);
    },
  };
}
