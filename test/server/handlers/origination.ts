import { createLoan } from '../fixtures/loans';
import {
  createDeal,
  createDisclosure,
  createQuote,
  createQuotePreview,
  createStore,
  createStorePurchase,
} from '../fixtures/origination';
import { createWithdrawal } from '../fixtures/payments';
import type { TestServer } from '../TestServer';

/** Default handlers for shop, quote and cash. */
export function addOriginationHandlers(server: TestServer): void {
  server
    .on('get', '/stores', () => ({ items: [createStore()], nextCursor: null }))
    .on('get', '/stores/{id}', () => createStore())
    .on('get', '/offers', () => ({
      deals: [createDeal()],
      cashMonthlyRate: '0.0690',
    }))
    .on('post', '/quotes/preview', () => createQuotePreview())
    .on('post', '/quotes', ({ body }) =>
      createQuote({ id: `quote-${body.termMonths}` })
    )
    .on('post', '/loans', () => createLoan({ id: 'loan-1', product: 'cash' }))
    .on('get', '/loans/{id}/disclosure', () => createDisclosure())
    .on('get', '/loans/{id}/purchase', () => createStorePurchase())
    .on('post', '/loans/{id}/cancel', () =>
      createStorePurchase({
        status: 'cancelled',
        cancellationReason: 'borrower',
      })
    )
    .on('get', '/loans/{id}/disbursement', () => createWithdrawal('sending'));
}
