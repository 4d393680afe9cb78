import {
  createBreakdown,
  createPendingPayment,
  createSucceededPayment,
  createWalletEntry,
  createWithdrawal,
  PAYMENT_METHODS,
} from '../fixtures/payments';
import type { TestServer } from '../TestServer';

/** Default handlers for payment and wallet. */
export function addPaymentsHandlers(server: TestServer): void {
  server
    .on('get', '/payment-methods', () => ({ items: PAYMENT_METHODS }))
    .on('get', '/loans/{id}/payment-preview', () => createBreakdown())
    .on('get', '/payments', () => ({ items: [], nextCursor: null }))
    .on('post', '/payments', () => createSucceededPayment())
    .on('get', '/payments/{id}', () => createPendingPayment())
    .on('post', '/payments/{id}/refresh', () => createPendingPayment())
    .on('get', '/wallet', () => ({
      balance: '2000.00',
      isAutoPayEnabled: false,
    }))
    .on('get', '/wallet/entries', () => ({
      items: [createWalletEntry()],
      nextCursor: null,
    }))
    .on('post', '/wallet/cashin', () => createPendingPayment({ loanId: null }))
    .on('put', '/wallet/auto-pay', ({ body }) => ({
      balance: '2000.00',
      isAutoPayEnabled: body.isEnabled,
    }))
    .on('post', '/wallet/withdrawals', () => createWithdrawal('sending'))
    .on('get', '/wallet/withdrawals/{id}', () => createWithdrawal('sending'));
}
