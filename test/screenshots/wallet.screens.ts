import { test } from '../e2e/support/index.ts';
import { createZeroInterestLoan, startPayment } from '../e2e/support/loans.ts';
import { defineScreens } from './catalogue.ts';
import {
  defineFetchStates,
  disconnectDevice,
  failRequests,
  stallRequests,
  type Context,
} from './requestStates.ts';

type GatewayStatus = 'pending' | 'succeeded' | 'failed';

async function openWithBalance(
  { app, server }: Context,
  path: string,
  walletBalance: string
) {
  const borrower = await server.createApprovedBorrower({ walletBalance });
  await app.openSignedIn(borrower, { link: `gaan://${path}` });
  await app.getButton('Back').first().waitFor();
  return borrower;
}

async function openWalletWithHistory({ app, server }: Context) {
  await server.setAutoSettle(false);
  const borrower = await server.createApprovedBorrower({
    walletBalance: '150000.00',
  });
  const loanId = await createZeroInterestLoan(server, borrower);
  await startPayment(server, borrower, {
    loanId,
    method: 'wallet',
    amount: '974.00',
  });
  await server.postMoney(
    '/wallet/cashin',
    { method: 'seven_eleven', amount: '500.00' },
    borrower.token
  );
  await app.openSignedIn(borrower, { link: 'gaan://wallet' });
  await app.page.getByRole('switch').click();
  await app.getText('+₱9.74').waitFor();
}

async function fillCashIn(context: Context) {
  await openWithBalance(context, 'wallet/cash-in', '0.00');
  await context.app.page.getByRole('radio', { name: '₱2,000' }).click();
  await context.app.getButton(/^QR Ph/).click();
}

async function openWithdrawal({ app, server }: Context, status: GatewayStatus) {
  const { token, pin } = await server.createApprovedBorrower({
    walletBalance: '2000.00',
  });
  await server.post('/dev/settings', { autoDisburse: false });
  const { id } = await server.postMoney<{ id: string }>(
    '/wallet/withdrawals',
    { amount: '1500.00', pin },
    token
  );
  await server.post('/dev/gateway/events', { paymentId: id, status });
  await app.openSignedIn(
    { token },
    { link: `gaan://wallet/withdrawals/${id}` }
  );
}

async function showWithdrawal(context: Context, status: GatewayStatus) {
  await openWithdrawal(context, status);
  await context.app.getText('Requested').waitFor();
}

// The gateway's switches outlive a test.
test.afterEach(({ server }) =>
  server.post('/dev/settings', { autoDisburse: true })
);

defineScreens('wallet', {
  'wallet': openWalletWithHistory,
  'wallet-offline': async (context) => {
    await openWalletWithHistory(context);
    await context.app.setDevice({ network: 'airplane' });
  },
  'wallet-empty': async (context) => {
    await openWithBalance(context, 'wallet', '0.00');
    await context.app.getText('Nothing here yet').waitFor();
  },
  ...defineFetchStates('wallet', /^\/wallet$/, (context) =>
    openWithBalance(context, 'wallet', '0.00')
  ),
  'cash-in': fillCashIn,
  ...defineFetchStates('cash-in', /^\/payment-methods$/, (context) =>
    openWithBalance(context, 'wallet/cash-in', '0.00')
  ),
  'cash-in-offline': async (context) => {
    await fillCashIn(context);
    await disconnectDevice(context.app);
  },
  'cash-in-slow': async (context) => {
    await stallRequests(context.app, /^\/wallet\/cashin$/);
    await fillCashIn(context);
    await context.app.getButton('Cash in ₱2,000.00').click();
  },
  'cash-in-failed': async (context) => {
    await failRequests(context.app, /^\/wallet\/cashin$/);
    await fillCashIn(context);
    await context.app.getButton('Cash in ₱2,000.00').click();
    await context.app.page.getByRole('alert').waitFor();
  },
  'cash-in-invalid': async (context) => {
    const field = context.app.getField('Amount');
    await openWithBalance(context, 'wallet/cash-in', '0.00');
    await field.fill('974,50');
    await field.blur();
  },
  'withdraw': async (context) => {
    await openWithBalance(context, 'wallet/withdraw', '2000.00');
    await context.app.getField('Amount').fill('1,500');
  },
  'withdraw-pin': async (context) => {
    await openWithBalance(context, 'wallet/withdraw', '2000.00');
    await context.app.getField('Amount').fill('1,500');
    await context.app.getButton('Withdraw ₱1,500.00').click();
  },
  ...defineFetchStates('withdraw', /^\/wallet$/, (context) =>
    openWithBalance(context, 'wallet/withdraw', '2000.00')
  ),
  'withdraw-over-balance': async (context) => {
    await openWithBalance(context, 'wallet/withdraw', '2000.00');
    await context.app.getField('Amount').fill('150,000');
  },
  'withdraw-offline': async (context) => {
    await openWithBalance(context, 'wallet/withdraw', '2000.00');
    await context.app.getText('GCash').waitFor();
    await disconnectDevice(context.app);
  },
  'withdraw-empty': async (context) => {
    await openWithBalance(context, 'wallet/withdraw', '0.00');
    await context.app.getText('Nothing to withdraw').waitFor();
  },
  'withdrawal-sending': (context) => showWithdrawal(context, 'pending'),
  'withdrawal-sent': (context) => showWithdrawal(context, 'succeeded'),
  'withdrawal-failed': (context) => showWithdrawal(context, 'failed'),
  ...defineFetchStates('withdrawal', /^\/wallet\/withdrawals\//, (context) =>
    openWithdrawal(context, 'pending')
  ),
  'withdrawal-offline': async (context) => {
    await showWithdrawal(context, 'pending');
    await disconnectDevice(context.app);
  },
});
