import type { Schemas } from '../../src/types';
import { acceptShownQuote, openPurchaseQuote } from './support/borrowing.ts';
import { expect, test } from './support/index.ts';

test('acceptance check 3: quotes ₱11,690 at 0% over 12 months', async ({
  app,
  server,
}) => {
  await app.openSignedIn(await server.createApprovedBorrower());
  await openPurchaseQuote(app);
  await expect(app.getText('₱974.00')).toBeVisible();
  await expect(
    app.getText('for 12 months · last payment ₱976.00')
  ).toBeVisible();
  await expect(app.getText(/^Processing fee\s*₱0\.00$/)).toBeVisible();
  await expect(app.getText(/^Total cost\s*₱11,690\.00$/)).toBeVisible();
});

test('follows a purchase from its code to the handover', async ({
  app,
  server,
}) => {
  const borrower = await server.createApprovedBorrower();
  await app.openSignedIn(borrower);
  await openPurchaseQuote(app);
  await acceptShownQuote(app, borrower);
  await expect(app.getText(/^\w{4}-\w{4}$/)).toBeVisible();
  await expect(app.getText("It's yours!")).toBeVisible({ timeout: 20_000 });
  await app.getButton('View my loan').click();
  await expect(app.getText('Refrigerator')).toBeVisible();
});

test('cancelling before the handover frees the limit', async ({
  app,
  server,
}) => {
  await server.setAutoSettle(false);
  const borrower = await server.createApprovedBorrower();
  await app.openSignedIn(borrower);
  await openPurchaseQuote(app);
  await acceptShownQuote(app, borrower);
  await app.getButton('Cancel this purchase').click();
  await app.getButton('Yes, cancel it').click();
  await expect(app.getText('Purchase cancelled')).toBeVisible();
  const account = await server.get<Schemas['Account']>(
    '/account',
    borrower.token
  );
  expect(account.availableCredit).toBe('45000.00');
});
