import { acceptShownQuote, openPurchaseQuote } from './support/borrowing.ts';
import { createPhoneNumber, expect, test } from './support/index.ts';
import { completeOnboarding, ONBOARDING_PIN } from './support/onboarding.ts';

test('a new number is approved, buys at 0%, cashes in and pays the first installment', async ({
  app,
  server,
}) => {
  test.slow();

  await test.step('sign in', async () => {
    const phone = createPhoneNumber();
    await app.openSignedOut();
    await app.getField('Mobile number').fill(phone);
    await app.getButton('Send my code').click();
    await app.getField('6-digit code').waitFor();
    await app.getField('6-digit code').fill(await server.fetchCode(phone));
  });

  await test.step('get approved', async () => {
    await completeOnboarding(app);
    await app.getButton('Start using Gaan').click();
    await expect(app.getText('No loans yet')).toBeVisible();
  });

  await test.step('buy ₱11,690 at 0% over 12 months', async () => {
    await openPurchaseQuote(app);
    await expect(
      app.getText('for 12 months · last payment ₱976.00')
    ).toBeVisible();
    await acceptShownQuote(app, { pin: ONBOARDING_PIN });
    await app.getButton('View my loan').click();
    await expect(app.getButton('Pay ₱974.00')).toBeVisible();
    await app.getButton('Back').click();
  });

  await test.step('cash in ₱2,000', async () => {
    await app.openTab('Home');
    await app.getButton(/^Wallet/).click();
    await app.getButton('Cash in').click();
    await app.getField('Amount').fill('2,000');
    await app.getButton(/^E-wallet/).click();
    await app.page.getByRole('radio', { name: /^GCash/ }).click();
    await app.getButton('Cash in ₱2,000.00').click();
    await expect(app.getText('Cash-in received')).toBeVisible();
    await app.getButton('Done').click();
    await app.getButton('Back').click();
  });

  await test.step('pay the first installment from the wallet', async () => {
    await app.getButton('Pay').click();
    await app.getButton('Pay ₱974.00').click();
    await expect(app.getText('Payment received')).toBeVisible();
    await app.getButton('Done').click();
  });

  await expect(app.getButton(/^Wallet.*₱1,035\.74/)).toBeVisible();
  await expect(app.getText('Refrigerator · 2 of 12')).toBeVisible();
});
