import {
  test,
  type AppDriver,
  type ServerDriver,
} from '../e2e/support/index.ts';
import { createZeroInterestLoan, startPayment } from '../e2e/support/loans.ts';
import { defineScreens } from './catalogue.ts';

interface Context {
  app: AppDriver;
  server: ServerDriver;
}

async function openWithBalance(
  { app, server }: Context,
  path: string,
  walletBalance: string
) {
  const borrower = await server.createApprovedBorrower({ walletBalance });
  await app.openSignedIn(borrower, { link: `gaan://${path}` });
  await app.getButton('Back').waitFor();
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

async function openWithdrawal(
  { app, server }: Context,
  status: 'pending' | 'succeeded' | 'failed'
) {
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
  await app.getText('Requested').waitFor();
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
  'wallet-loading': async (context) => {
    await context.app.page.route(
      `${context.server.apiUrl}/wallet`,
      () => undefined
    );
    await openWithBalance(context, 'wallet', '0.00');
  },
  'wallet-error': async (context) => {
    await context.app.page.route(`${context.server.apiUrl}/wallet`, (route) =>
      route.abort()
    );
    await openWithBalance(context, 'wallet', '0.00');
    await context.app.getButton('Retry').waitFor();
  },
  'cash-in': async (context) => {
    const { app } = context;
    await openWithBalance(context, 'wallet/cash-in', '0.00');
    await app.page.getByRole('radio', { name: '₱2,000' }).click();
    await app.getButton(/^QR Ph/).click();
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
  'withdraw-empty': async (context) => {
    await openWithBalance(context, 'wallet/withdraw', '0.00');
    await context.app.getText('Nothing to withdraw').waitFor();
  },
  'withdrawal-sending': (context) => openWithdrawal(context, 'pending'),
  'withdrawal-sent': (context) => openWithdrawal(context, 'succeeded'),
  'withdrawal-failed': (context) => openWithdrawal(context, 'failed'),
});
