import { randomInt, randomUUID } from 'node:crypto';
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
  return server.post<Person & { pin: string }>('/dev/borrowers', {
    fullName,
    walletBalance: '2000.00',
  });
}

/** An applicant in review for a low income. */
export function createReviewApplicant(server: ServerDriver, fullName: string) {
  return server.post<Person>('/dev/applicants', {
    fullName,
    monthlyIncome: '7500.00',
  });
}

/** An approved borrower, and an applicant in review with the same ID number. */
export async function createDuplicateApplicant(
  server: ServerDriver,
  fullName: string
) {
  const form = { fullName, idNumber: `10000000${randomInt(1e7, 1e8)}` };
  const existing = await server.post<Person>('/dev/applicants', form);
  return {
    existing,
    applicant: await server.post<Person>('/dev/applicants', form),
  };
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
