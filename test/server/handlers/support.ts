import type { Schemas } from '../../../src/types';
import {
  createBorrowerOverview,
  createChatMessage,
  createChatStatus,
  createPage,
  createReviewSubject,
  createThreadSummary,
} from '../fixtures/support';
import type { TestServer } from '../TestServer';

/** Serves `messages`, oldest first, as the thread, and appends what is sent. */
export function addThreadHandlers(
  server: TestServer,
  messages: Schemas['ChatMessage'][]
): TestServer {
  const listMessages = ({ query }: { query: Record<string, string> }) =>
    createPage(
      messages
        .filter(({ seq }) => seq < Number(query.cursor ?? Infinity))
        .slice(-Number(query.limit))
        .reverse()
    );
  const appendMessage = (
    { clientId, body, photoId }: Schemas['SendMessageRequest'],
    isFromAgent: boolean
  ) => {
    const message = createChatMessage(messages.length + 1, {
      clientId,
      body,
      photoId,
      isFromAgent,
    });
    messages.push(message);
    return message;
  };
  return server
    .on('get', '/chat/messages', listMessages)
    .on('post', '/chat/messages', ({ body }) => appendMessage(body, false))
    .on('get', '/agent/borrowers/{id}/chat/messages', listMessages)
    .on('post', '/agent/borrowers/{id}/chat/messages', ({ body }) =>
      appendMessage(body, true)
    );
}

export function addSupportHandlers(server: TestServer): void {
  addThreadHandlers(server, [])
    .on('get', '/chat', () => createChatStatus())
    .on('post', '/chat/read', () => undefined)
    .on('post', '/chat/typing', () => undefined)
    .on('post', '/chat/photos', () => ({ photoId: 'photo-1' }))
    .on('get', '/agent/workload', () => ({
      waitingChatCount: 1,
      reviewCount: 0,
    }))
    .on('get', '/agent/queue', () => createPage([createThreadSummary()]))
    .on('get', '/agent/reviews', () => createPage([]))
    .on('post', '/agent/search', () => ({ items: [] }))
    .on('get', '/agent/borrowers/{id}', () => createBorrowerOverview())
    .on('get', '/agent/borrowers/{id}/audit', () => createPage([]))
    .on('post', '/agent/borrowers/{id}/freeze', () => undefined)
    .on('post', '/agent/borrowers/{id}/unfreeze', () => undefined)
    .on('get', '/agent/borrowers/{id}/thread', () => ({
      thread: createThreadSummary(),
    }))
    .on('post', '/agent/borrowers/{id}/thread/take-over', () => undefined)
    .on('post', '/agent/borrowers/{id}/thread/close', () => undefined)
    .on('get', '/agent/borrowers/{id}/chat', () => createChatStatus())
    .on('post', '/agent/borrowers/{id}/chat/typing', () => undefined)
    .on('get', '/agent/borrowers/{id}/application', () => ({
      applicant: createReviewSubject(),
      duplicates: [],
    }))
    .on('post', '/agent/borrowers/{id}/application/approve', () => undefined)
    .on('post', '/agent/borrowers/{id}/application/reject', () => undefined)
    .on(
      'post',
      '/agent/borrowers/{id}/application/move-account',
      () => undefined
    );
}
