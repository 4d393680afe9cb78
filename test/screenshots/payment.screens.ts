import type { Schemas } from '../../src/types';
import type { AppDriver, ServerDriver } from '../e2e/support/index.ts';
import {
  createCashLoan,
  createZeroInterestLoan,
  startPayment,
} from '../e2e/support/loans.ts';
import { defineScreens } from './catalogue.ts';
import { refuseRequests } from './loanStates.ts';

interface Context {
  app: AppDriver;
  server: ServerDriver;
}

const DAY_MS = 24 * 60 * 60 * 1000;
const UNKNOWN_ID = '00000000-0000-0000-0000-000000000000';

async function createLoan({ server }: Context, walletBalance = '2000.00') {
  await server.setAutoSettle(false);
  const borrower = await server.createApprovedBorrower({ walletBalance });
  const loanId = await createZeroInterestLoan(server, borrower);
  return { borrower, loanId, link: `gaan://loans/${loanId}/pay` };
}

async function openPay(context: Context) {
  const { borrower, link } = await createLoan(context);
  await context.app.openSignedIn(borrower, { link });
  await context.app.getText('Left to pay').waitFor();
}

async function openLargeLoan({ app, server }: Context, amountMode: string) {
  const borrower = await server.createApprovedBorrower({
    creditLimit: '150000.00',
    walletBalance: '150000.00',
  });
  const loanId = await createCashLoan(server, borrower, '150000.00');
  await app.openSignedIn(borrower, { link: `gaan://loans/${loanId}/pay` });
  await app.page.getByRole('radio', { name: amountMode }).click();
}

async function openPayment(context: Context, method: Schemas['PaymentMethod']) {
  const { borrower, loanId } = await createLoan(context);
  const { id } = await startPayment(context.server, borrower, {
    loanId,
    method,
    amount: '974.00',
  });
  await context.app.openSignedIn(borrower, { link: `gaan://payments/${id}` });
  await context.app.getButton('Ask about this payment').waitFor();
  return id;
}

async function openWithoutResponse({ app, server }: Context, link: string) {
  await app.page.route(`${server.apiUrl}/{loans,payments}/*`, () => undefined);
  await app.openSignedIn(await server.createApprovedBorrower(), { link });
  await app.getButton('Back').waitFor();
}

async function openUnknownResource({ app, server }: Context, link: string) {
  await app.openSignedIn(await server.createApprovedBorrower(), { link });
  await app.getButton('Retry').waitFor();
}

defineScreens('payment', {
  'pay': openPay,
  'pay-loading': (context) =>
    openWithoutResponse(context, `gaan://loans/${UNKNOWN_ID}/pay`),
  'pay-error': (context) =>
    openUnknownResource(context, `gaan://loans/${UNKNOWN_ID}/pay`),
  'pay-offline': async (context) => {
    await openPay(context);
    await context.app.setDevice({ network: 'airplane' });
  },
  'pay-payoff': async (context) => {
    await openLargeLoan(context, 'Pay off');
    await context.app.getText('All remaining installments').waitFor();
  },
  'pay-other': async (context) => {
    await openLargeLoan(context, 'Other');
    await context.app.getField('Amount to pay').fill('30,000');
    await context.app.getText(/^Part of/).waitFor();
  },
  'pay-wallet-short': async (context) => {
    await openPay(context);
    await context.app.page.getByRole('radio', { name: 'Other' }).click();
    await context.app.getField('Amount to pay').fill('2500');
    await context.app.getText(/^Part of/).waitFor();
  },
  'pay-methods': async (context) => {
    await openPay(context);
    await context.app.getButton(/^Over the counter/).click();
  },
  'pay-methods-no-match': async (context) => {
    await openPay(context);
    await context.app.getButton(/^E-wallet/).click();
    await context.app.page.getByPlaceholder('Find a way to pay').fill('Cheque');
  },
  'pay-with-pending': async (context) => {
    const { borrower, loanId, link } = await createLoan(context, '0.00');
    await startPayment(context.server, borrower, {
      loanId,
      method: 'seven_eleven',
      amount: '974.00',
    });
    await context.app.openSignedIn(borrower, { link });
    await context.app.getText(/^Waiting for these/).waitFor();
  },
  'pay-slow': async (context) => {
    const { app, server } = context;
    await openPay(context);
    await app.page.route(`${server.apiUrl}/payments`, () => undefined);
    await app.getButton('Pay ₱974.00').click();
  },
  'pay-refused': async (context) => {
    await openPay(context);
    await refuseRequests(context, '/payments', 'payment_below_minimum');
    await context.app.getButton('Pay ₱974.00').click();
    await context.app.page.getByRole('alert').waitFor();
  },
  'pay-unconfirmed': async (context) => {
    const { app, server } = context;
    await openPay(context);
    await app.page.route(`${server.apiUrl}/payments`, (route) => route.abort());
    await app.getButton('Pay ₱974.00').click();
    await app.getText(/couldn't confirm/).waitFor();
  },
  'pay-ended': async (context) => {
    const { borrower, loanId, link } = await createLoan(context, '11690.00');
    await startPayment(context.server, borrower, {
      loanId,
      method: 'wallet',
      amount: '11690.00',
    });
    await context.app.openSignedIn(borrower, { link });
    await context.app.getText('Nothing left to pay').waitFor();
  },
  'loading': (context) =>
    openWithoutResponse(context, `gaan://payments/${UNKNOWN_ID}`),
  'error': (context) =>
    openUnknownResource(context, `gaan://payments/${UNKNOWN_ID}`),
  'link': async (context) => {
    await openPayment(context, 'gcash');
  },
  'qr': async (context) => {
    await openPayment(context, 'qr_ph');
  },
  'counter': async (context) => {
    await openPayment(context, 'cebuana_lhuillier');
  },
  'counter-not-received': async (context) => {
    await openPayment(context, 'cebuana_lhuillier');
    await context.app.getButton('I already paid').click();
    await context.app.getText(/hasn't reached us/).waitFor();
  },
  'counter-offline': async (context) => {
    await openPayment(context, 'seven_eleven');
    await context.app.setDevice({ network: 'airplane' });
  },
  'preparing': async (context) => {
    const { app, server } = context;
    const { borrower, loanId } = await createLoan(context);
    const payment = await startPayment(server, borrower, {
      loanId,
      method: 'gcash',
      amount: '974.00',
    });
    // The server obtains the instruction within seconds, so the response is fixed.
    await app.page.route(`${server.apiUrl}/payments/${payment.id}`, (route) =>
      route.fulfill({
        headers: { 'access-control-allow-origin': '*' },
        json: { ...payment, instruction: null },
      })
    );
    await app.openSignedIn(borrower, { link: `gaan://payments/${payment.id}` });
    await app.getText('Connecting to GCash').waitFor();
  },
  'declined': async (context) => {
    const paymentId = await openPayment(context, 'gcash');
    await context.server.post('/dev/gateway/events', {
      paymentId,
      status: 'failed',
    });
    await context.app.getButton('Start a new payment').waitFor();
  },
  'expired': async (context) => {
    await openPayment(context, 'seven_eleven');
    await context.server.advanceClock(DAY_MS);
    await context.app.getText('This payment expired').waitFor();
  },
  'receipt': async (context) => {
    await openPayment(context, 'wallet');
    await context.app.getText('Refrigerator').last().waitFor();
  },
  'receipt-paid-off': async (context) => {
    await openLargeLoan(context, 'Pay off');
    await context.app.getButton(/^Pay ₱/).click();
    await context.app.getText('Fully paid!').waitFor();
  },
});
