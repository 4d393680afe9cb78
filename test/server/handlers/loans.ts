import {
  createAccount,
  createFlexiPreview,
  createLoan,
  createNotification,
  createRewards,
} from '../fixtures/loans';
import type { TestServer } from '../TestServer';

/** Default handlers for home, loans, flexi, rewards and inbox. */
export function addLoansHandlers(server: TestServer): void {
  server
    .on('get', '/account', () => createAccount())
    .on('get', '/loans', ({ query }) => ({
      items: query.status === 'closed' ? [] : [createLoan()],
      nextCursor: null,
    }))
    .on('get', '/loans/{id}', ({ pathParams }) =>
      createLoan({ id: pathParams.id })
    )
    .on('get', '/loans/{id}/flexi', () => createFlexiPreview())
    .on('post', '/flexi', () =>
      createLoan({ nextDueDate: '2027-03-22', amountDue: '980.82' })
    )
    .on('get', '/rewards', () => createRewards())
    .on('get', '/notifications', () => ({
      items: [createNotification()],
      nextCursor: null,
    }))
    .on('get', '/notifications/undelivered', () => ({ items: [] }))
    .on('post', '/notifications/acknowledge', () => undefined)
    .on('post', '/notifications/read', () => undefined)
    .on('get', '/reminders', () => ({ items: [] }));
}
