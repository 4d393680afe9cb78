import { expect, test } from './support/index.ts';

test('a cash-in by e-wallet raises the balance', async ({ app, server }) => {
  await app.openSignedIn(await server.createApprovedBorrower(), {
    link: 'gaan://wallet',
  });
  await app.getButton('Cash in').click();
  await app.getField('Amount').fill('2,000');
  await app.getButton(/^E-wallet/).click();
  await app.page.getByRole('radio', { name: /^GCash/ }).click();
  await app.getButton('Cash in ₱2,000.00').click();

  await expect(app.getText('Cash-in received')).toBeVisible({
    timeout: 15_000,
  });
  await app.getButton('Done').click();

  await expect(app.getText('Balance ₱2,000.00')).toBeVisible();
});

test('a withdrawal takes the PIN and turns sent live', async ({
  app,
  server,
}) => {
  const borrower = await server.createApprovedBorrower({
    walletBalance: '2000.00',
  });
  await app.openSignedIn(borrower, { link: 'gaan://wallet/withdraw' });
  await app.getField('Amount').fill('500');
  await app.getButton('Withdraw ₱500.00').click();
  await app.enterPin(borrower.pin);

  await expect(app.getText('Money sent')).toBeVisible();
  expect(await server.get('/wallet', borrower.token)).toMatchObject({
    balance: '1500.00',
  });
});

test('a cold start with no network shows the cached wallet', async ({
  app,
  server,
}) => {
  const borrower = await server.createApprovedBorrower({
    walletBalance: '2000.00',
  });
  await app.openSignedIn(borrower);
  await app.page.waitForFunction(() =>
    JSON.stringify(localStorage).includes('balanceAfter')
  );

  await app.setDevice({ network: 'airplane' });
  await app.restart();
  await app.openLink('gaan://wallet');

  await expect(app.getText('Balance ₱2,000.00')).toBeVisible();
  await expect(app.getText(/^Showing your info as of/)).toBeVisible();
  await expect(app.getButton('Cash in')).toBeDisabled();
});
