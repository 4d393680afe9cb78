import type { Schemas } from '../../src/types';
import { expect, test } from './support/index.ts';
import {
  createCashLoan,
  createZeroInterestLoan,
  startPayment,
} from './support/loans.ts';

const REQUEST_TIMEOUT_MS = 15_000;

test('acceptance 7: a wallet payment pays the installment and earns cashback', async ({
  app,
  server,
}) => {
  const borrower = await server.createApprovedBorrower({
    walletBalance: '2000.00',
  });
  const loanId = await createZeroInterestLoan(server, borrower);
  await app.openSignedIn(borrower, { link: `gaan://loans/${loanId}/pay` });

  await app.getButton('Pay ₱974.00').click();

  await expect(app.getText('Payment received')).toBeVisible();
  const loan = await server.get<Schemas['Loan']>(
    `/loans/${loanId}`,
    borrower.token
  );
  expect(loan.installments[0]?.status).toBe('paid');
  await app.openLink('gaan://wallet');
  await expect(
    app.getButton(/^Payment.*−₱974\.00.*Balance ₱1,026\.00$/)
  ).toBeVisible();
  await expect(
    app.getButton(/^Cashback.*\+₱9\.74.*Balance ₱1,035\.74$/)
  ).toBeVisible();
});

test('a counter payment turns into a receipt live', async ({ app, server }) => {
  await server.setAutoSettle(false);
  const borrower = await server.createApprovedBorrower();
  const loanId = await createZeroInterestLoan(server, borrower);
  await app.openSignedIn(borrower, { link: `gaan://loans/${loanId}/pay` });
  await app.getButton(/^Over the counter/).click();
  await app.page.getByRole('radio', { name: /^7-Eleven/ }).click();
  await app.getButton('Pay ₱974.00').click();
  await app.getButton('Copy').click();
  const { items } = await server.get<Schemas['Page_Payment']>(
    '/payments',
    borrower.token
  );
  expect((await app.getActivity()).copiedTexts).toEqual([
    items[0]?.instruction,
  ]);

  await server.post('/dev/gateway/events', {
    paymentId: items[0]?.id,
    status: 'succeeded',
  });

  // Shorter than the screen's polling interval, so only the live event can pass it.
  await expect(app.getText('Receipt no.')).toBeVisible({ timeout: 5_000 });
});

test('an inbox item opens its receipt, which opens the loan', async ({
  app,
  server,
}) => {
  await server.setAutoSettle(false);
  const borrower = await server.createApprovedBorrower();
  const loanId = await createZeroInterestLoan(server, borrower);
  const { id } = await startPayment(server, borrower, {
    loanId,
    method: 'gcash',
    amount: '974.00',
  });
  await server.post('/dev/gateway/events', {
    paymentId: id,
    status: 'succeeded',
  });
  await app.openSignedIn(borrower, { link: 'gaan://inbox' });

  await app.getButton(/^Payment received/).click();
  await app.getButton(/See my loan$/).click();

  await expect(app.getText('1 of 12 paid')).toBeVisible();
});

test('a QR Ph code is shared as a PNG', async ({ app, server }) => {
  await server.setAutoSettle(false);
  const borrower = await server.createApprovedBorrower();
  const loanId = await createZeroInterestLoan(server, borrower);
  const { id } = await startPayment(server, borrower, {
    loanId,
    method: 'qr_ph',
    amount: '974.00',
  });
  await app.openSignedIn(borrower, { link: `gaan://payments/${id}` });

  await app.getButton('Save or share QR').click();

  const readContent = async () =>
    (await app.getActivity()).sharedFiles[0]?.content ?? '';
  await expect
    .poll(async () =>
      Buffer.from(await readContent(), 'base64').toString('latin1', 1, 4)
    )
    .toBe('PNG');
});

test('a payoff shows its savings and closes the loan', async ({
  app,
  server,
}) => {
  const borrower = await server.createApprovedBorrower({
    walletBalance: '20000.00',
  });
  const loanId = await createCashLoan(server, borrower);
  await app.openSignedIn(borrower, { link: `gaan://loans/${loanId}/pay` });

  await app.page.getByRole('radio', { name: 'Pay off' }).click();
  await expect(app.getText('You save ₱19,250.00')).toBeVisible();
  await app.getButton('Pay ₱17,310.00').click();

  await expect(app.getText('Fully paid!')).toBeVisible();
  expect(await server.get(`/loans/${loanId}`, borrower.token)).toMatchObject({
    status: 'closed',
  });
});

test('a timed-out payment that is retried pays once', async ({
  app,
  server,
}) => {
  const borrower = await server.createApprovedBorrower({
    walletBalance: '2000.00',
  });
  const loanId = await createZeroInterestLoan(server, borrower);
  await app.openSignedIn(borrower, {
    link: `gaan://loans/${loanId}/pay`,
    device: { network: 'no-response' },
  });
  await app.getButton('Pay ₱974.00').click();
  await expect(app.getText(/couldn't confirm this payment/)).toBeVisible({
    timeout: REQUEST_TIMEOUT_MS + 10_000,
  });

  await app.setDevice({ network: 'online' });
  await app.getButton('Pay ₱974.00').click();

  await expect(app.getText('Payment received')).toBeVisible();
  expect(await server.get('/wallet', borrower.token)).toMatchObject({
    balance: '1035.74',
  });
});
