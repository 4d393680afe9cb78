import { randomUUID } from 'node:crypto';
import type { Schemas } from '../../../src/types/index.ts';
import type { ServerDriver } from './ServerDriver.ts';

export interface Person {
  userId: string;
  token: string;
  phone: string;
}

export const DESKTOP_VIEWPORT = { width: 1280, height: 800 };

export function createAgent(server: ServerDriver, fullName?: string) {
  return server.post<Person>('/dev/staff', { role: 'agent', fullName });
}

export function createNamedBorrower(server: ServerDriver, fullName: string) {
  return server.post<Person & { idNumber: string; pin: string }>(
    '/dev/borrowers',
    {
      fullName,
      walletBalance: '2000.00',
    }
  );
}

/** An applicant in review: for a duplicate `idNumber`, or else for a low income. */
export function createReviewApplicant(
  server: ServerDriver,
  fullName: string,
  idNumber?: string
) {
  return server.post<Person>('/dev/reviews', { fullName, idNumber });
}

export function sendQuestion(
  server: ServerDriver,
  borrower: Person,
  body: string,
  attachment?: Schemas['AttachmentReference']
) {
  const message = { clientId: randomUUID(), body, attachment };
  return server.post('/chat/messages', message, borrower.token);
}

export function sendReply(
  server: ServerDriver,
  agent: Person,
  borrower: Person,
  body: string
) {
  const path = `/agent/borrowers/${borrower.userId}/chat/messages`;
  return server.post(path, { clientId: randomUUID(), body }, agent.token);
}

/** Oldest first. */
export async function fetchMessages(server: ServerDriver, borrower: Person) {
  const page = await server.get<{ items: Schemas['ChatMessage'][] }>(
    '/chat/messages',
    borrower.token
  );
  return page.items.reverse();
}
