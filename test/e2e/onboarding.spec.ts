import { createPhoneNumber, expect, test } from './support/index.ts';
import {
  advanceOnboarding,
  completeOnboarding,
  createIdNumber,
  submitPhoto,
} from './support/onboarding.ts';

test('acceptance 1: a new number applies and reaches an empty Home', async ({
  app,
  server,
}) => {
  const phone = createPhoneNumber();
  await app.openSignedOut();
  await app.getField('Mobile number').fill(phone);
  await app.getButton('Send my code').click();
  await app.getField('6-digit code').waitFor();
  await app.getField('6-digit code').fill(await server.fetchCode(phone));

  await completeOnboarding(app);
  await expect(app.getText('Approved')).toBeVisible();
  await expect(app.getText('₱45,000.00')).toBeVisible();
  await app.getButton('Start using Gaan').click();

  await expect(app.getText('No loans yet')).toBeVisible();
});

test('acceptance 2: a foreign citizen is not eligible and gets no limit', async ({
  app,
  server,
}) => {
  const applicant = await server.createApplicant();
  await app.openSignedIn(applicant);

  await completeOnboarding(app, { citizenship: 'Not Filipino' });

  await expect(app.getText('Not eligible')).toBeVisible();
  await expect(
    app.getText('Gaan can lend only to Filipino citizens.')
  ).toBeVisible();
  expect(await server.get('/kyc', applicant.token)).toMatchObject({
    creditLimit: null,
  });
});

test("an agent's approval appears live", async ({ app, server }) => {
  const applicant = await server.createApplicant();
  await app.openSignedIn(applicant);
  await completeOnboarding(app, { monthlyIncome: '7500' });
  await expect(app.getText('Under review')).toBeVisible();

  const { id } = await server.get<{ id: string }>('/me', applicant.token);
  const agent = await server.signInAs('agent');
  await server.post(
    `/agent/borrowers/${id}/application/approve`,
    { creditLimit: '4000.00' },
    agent.token
  );

  await expect(app.getText('Approved')).toBeVisible();
});

test('a selfie with no face asks for a retake', async ({ app, server }) => {
  await app.openSignedIn(await server.createApplicant(), {
    device: { frontCameraPhoto: 'no-face' },
  });
  await advanceOnboarding(app, 'Take a selfie');
  await submitPhoto(app);
  await expect(app.getText(/^We couldn't see your face clearly/)).toBeVisible();

  await app.setDevice({ frontCameraPhoto: 'portrait' });
  await submitPhoto(app);

  await expect(app.getText('Confirm your area')).toBeVisible();
});

test('input survives Back and a restart', async ({ app, server }) => {
  await app.openSignedIn(await server.createApplicant());
  await advanceOnboarding(app, 'Your income', { fullName: 'Jose Santos Jr.' });
  await app.getField('Employer').fill('Narra Living');
  await app.getButton('Back').click();
  await app.getButton('Continue').click();
  await expect(app.getField('Employer')).toHaveValue('Narra Living');

  await app.restart();

  await expect(app.getField('Full name')).toHaveValue('Jose Santos Jr.');
});

test('no KYC data stays on the device after applying', async ({
  app,
  server,
}) => {
  const idNumber = createIdNumber();
  await app.openSignedIn(await server.createApplicant());
  await completeOnboarding(app, { idNumber });

  const stored = await app.page.evaluate(() => JSON.stringify(localStorage));

  expect(stored).not.toMatch(new RegExp(`${idNumber}|1994-03-18|Liwayway`));
});
