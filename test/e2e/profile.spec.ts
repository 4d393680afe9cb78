import { expect, test } from './support/index.ts';
import { createZeroInterestLoan } from './support/loans.ts';
import { chooseOption } from './support/onboarding.ts';

const PROFILE = { link: 'gaan://profile' };
const NEW_PIN = '975310';

test('acceptance 12: a deletion request with an active loan blocks new loans', async ({
  app,
  server,
}) => {
  const borrower = await server.createApprovedBorrower();
  await createZeroInterestLoan(server, borrower);
  await app.openSignedIn(borrower, PROFILE);

  await app.getText('Delete my data').click();
  await app.getButton('Request deletion').click();
  await app.getButton('Yes, delete my data').click();

  await expect(app.getText('Deletion requested')).toBeVisible();
  await expect(
    app.getText(/deleted after your loans are closed/)
  ).toBeVisible();
  await app.openLink('gaan://cash');
  await expect(app.getText(/^New loans are paused/).first()).toBeVisible();
  const request = { product: 'cash', principal: '5000.00', termMonths: 6 };
  await expect(server.post('/quotes', request, borrower.token)).rejects.toThrow(
    'deletion_requested'
  );
});

test('resets a forgotten PIN with a code and the ID number', async ({
  app,
  server,
}) => {
  const borrower = await server.createApprovedBorrower();
  await app.openSignedIn(borrower, PROFILE);

  await app.getText('Reset PIN').click();
  await app.getButton('Continue').click();
  await app.enterPin(NEW_PIN + NEW_PIN);
  await app.getField('ID number').fill(borrower.idNumber);
  await app
    .getField('6-digit code')
    .fill(await server.fetchCode(borrower.phone));
  await app.getButton('Reset my PIN').click();

  await expect(app.getText('Your new PIN is ready')).toBeVisible();
});

test('adds a payout account with the PIN', async ({ app, server }) => {
  const borrower = await server.createApprovedBorrower();
  await app.openSignedIn(borrower, PROFILE);

  await app.getText('Payout accounts').click();
  await app.getButton('Add an account').click();
  await chooseOption(app, 'Bank or e-wallet', 'BPI');
  await app.getField('Account number').fill('1234-5678-90');
  await app.getButton('Save account').click();
  await app.enterPin(borrower.pin);

  await expect(app.getText('•••• 7890')).toBeVisible();
});

test('the server learns the chosen language', async ({ app, server }) => {
  const borrower = await server.createApprovedBorrower();
  await app.openSignedIn(borrower, PROFILE);

  await app.getText('Filipino').click();

  await expect
    .poll(() => server.get('/profile', borrower.token))
    .toMatchObject({ language: 'fil' });
});

test("shares a copy of the borrower's data", async ({ app, server }) => {
  await app.openSignedIn(await server.createApprovedBorrower(), PROFILE);

  await app.getText('Download my data').click();

  await expect
    .poll(async () => JSON.stringify(await app.getActivity()))
    .toContain('Liwayway Foods');
});

test('the terms open while signed out', async ({ app }) => {
  await app.openSignedOut();

  await app.page.getByRole('link', { name: 'Terms' }).click();

  await expect(app.getText('Who you borrow from')).toBeVisible();
});
