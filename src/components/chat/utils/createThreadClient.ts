import type { Photo, PhotoService } from '../../../services';
import { encodeMultipart, unwrap, type ApiClient } from '../../../services/api';
import type { Schemas } from '../../../types';

/** The borrower whose thread an agent is in. Null is a borrower's own thread. */
export type ThreadId = string | null;

type PageQuery = { cursor?: string; limit: number };

function createBorrowerClient(api: ApiClient, photos: PhotoService) {
  return {
    fetchStatus: (signal: AbortSignal) => unwrap(api.GET('/chat', { signal })),
    fetchMessages: (query: PageQuery, signal?: AbortSignal) =>
      unwrap(api.GET('/chat/messages', { params: { query }, signal })),
    sendMessage: (body: Schemas['SendMessageRequest']) =>
      unwrap(api.POST('/chat/messages', { body })),
    uploadPhoto: async (photo: Photo) =>
      unwrap(
        api.POST('/chat/photos', await encodeMultipart(photos, { photo }))
      ),
    markRead: (lastSeq: number): Promise<unknown> =>
      api.POST('/chat/read', { body: { lastSeq } }),
    sendTyping: (): Promise<unknown> => api.POST('/chat/typing'),
  };
}

type ThreadClient = ReturnType<typeof createBorrowerClient>;

function createAgentClient(
  api: ApiClient,
  photos: PhotoService,
  id: string
): ThreadClient {
  const params = { path: { id } };
  return {
    fetchStatus: (signal) =>
      unwrap(api.GET('/agent/borrowers/{id}/chat', { params, signal })),
    fetchMessages: (query, signal) =>
      unwrap(
        api.GET('/agent/borrowers/{id}/chat/messages', {
          params: { ...params, query },
          signal,
        })
      ),
    sendMessage: (body) =>
      unwrap(api.POST('/agent/borrowers/{id}/chat/messages', { params, body })),
    uploadPhoto: async (photo) =>
      unwrap(
        api.POST('/agent/borrowers/{id}/chat/photos', {
          params,
          ...(await encodeMultipart(photos, { photo })),
        })
      ),
    markRead: (lastSeq) =>
      api.POST('/agent/borrowers/{id}/chat/read', {
        params,
        body: { lastSeq },
      }),
    sendTyping: () => api.POST('/agent/borrowers/{id}/chat/typing', { params }),
  };
}

/** The same calls for either side of a thread. */
export function createThreadClient(
  api: ApiClient,
  photos: PhotoService,
  threadId: ThreadId
): ThreadClient {
  return threadId === null
    ? createBorrowerClient(api, photos)
    : createAgentClient(api, photos, threadId);
}

export function getPhotoPath(threadId: ThreadId, photoId: string): string {
  return threadId === null
    ? `/chat/photos/${photoId}`
    : `/agent/borrowers/${threadId}/photos/${photoId}`;
}
