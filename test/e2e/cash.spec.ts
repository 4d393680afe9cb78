import { acceptShownQuote, openCashQuote } from './support/borrowing.ts';
import { expect, test } from './support/index.ts';
import { createCashLoan } from './support/loans.ts';

test('acceptance check 4: the term stops at 24, and the rate at 6.9%', async ({
  app,
  server,
}) => {
  const borrower = await server.createApprovedBorrower();
  await app.openSignedIn(borrower);
  await openCashQuote(app, '20000');
  const slider = app.page.getByRole('slider', { name: 'Term' });
  await slider.press('End');
  await slider.press('ArrowRight');
  await expect(slider).toHaveAttribute('aria-valuetext', '24 months');
  await expect(app.getText('Interest, 6.9% a month')).toBeVisible();

  const request = {
    product: 'cash',
    principal: '20000.00',
    termMonths: 24,
    expectedMonthlyRate: '0.0700',
  };
  await expect(server.post('/quotes', request, borrower.token)).rejects.toThrow(
    /422.*rate_too_high/
  );
});

test('acceptance check 5: ₱3,000 exceeds ₱2,000 of available limit', async ({
  app,
  server,
}) => {
  const borrower = await server.createApprovedBorrower({
    creditLimit: '10000.00',
  });
  await createCashLoan(server, borrower, '8000.00');
  await app.openSignedIn(borrower);
  await openCashQuote(app, '3000');
  await expect(app.getButton(/^Accept and get/)).toBeDisabled();
  await expect(app.getText(/^Exceeds available limit/)).toBeVisible();
});

test('sends a cash loan', async ({ app, server }) => {
  const borrower = await server.createApprovedBorrower();
  await app.openSignedIn(borrower);
  await openCashQuote(app, '20,000');
  await acceptShownQuote(app, borrower);
  await expect(app.getText('Your cash is sent')).toBeVisible();
  await expect(app.getText('₱17,310.00')).toBeVisible();
});

test('a failed payout gives the limit back', async ({ app, server }) => {
  const borrower = await server.createApprovedBorrower();
  await app.openSignedIn(borrower);
  await openCashQuote(app, '20,000');
  await server.post('/dev/settings', { gatewayBehavior: 'refuse' });
  await acceptShownQuote(app, borrower);
  await expect(app.getText("We couldn't send your cash")).toBeVisible();
  await app.getButton('Try again').click();
  await expect(app.getText('You can borrow up to ₱45,000.')).toBeVisible();
});

test('renews a price that expired, and then accepts it', async ({
  app,
  server,
}) => {
  const borrower = await server.createApprovedBorrower();
  await app.openSignedIn(borrower);
  await openCashQuote(app, '20,000');
  await app.getText(/^Price held/).waitFor();
  await server.advanceClock(31 * 60_000);
  await acceptShownQuote(app, borrower);
  await app.getButton('Get a new price').click();
  await app.getButton(/^Accept/).click();
  await app.enterPin(borrower.pin);
  await expect(app.getText('Your cash is sent')).toBeVisible();
});
