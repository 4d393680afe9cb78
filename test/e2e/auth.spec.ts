import {
  createPhoneNumber,
  expect,
  test,
  type AppDriver,
} from './support/index.ts';

async function requestCode(app: AppDriver, typedPhone: string) {
  await app.getField('Mobile number').fill(typedPhone);
  await app.getButton('Send my code').click();
}

function readSession(app: AppDriver) {
  return app.page.evaluate(() => localStorage.getItem('dev.keychain.session'));
}

test('signs in with a texted code and stays signed in after a restart', async ({
  app,
  server,
}) => {
  const phone = createPhoneNumber();
  await app.openSignedOut();
  await requestCode(app, phone);
  await expect(app.getText('Enter your code')).toBeVisible();

  await app.getField('6-digit code').fill(await server.fetchCode(phone));
  await expect.poll(() => readSession(app)).toContain('borrower');
  await app.restart();

  await expect(app.page.getByRole('heading').first()).toBeVisible();
  await expect(app.getButton('Send my code')).toBeHidden();
});

test('refuses a wrong code, then accepts the right one', async ({
  app,
  server,
}) => {
  const phone = createPhoneNumber();
  await app.openSignedOut();
  await requestCode(app, phone);
  await expect(app.getText('Enter your code')).toBeVisible();
  const code = await server.fetchCode(phone);

  await app
    .getField('6-digit code')
    .fill(code === '000000' ? '111111' : '000000');
  await expect(app.page.getByRole('alert')).toContainText('code');
  await app.getField('6-digit code').fill(code);

  await expect.poll(() => readSession(app)).toContain('borrower');
});

test('accepts every common spelling of a mobile number', async ({ app }) => {
  const spellings = {
    '09181230001': '0918 123 0001',
    '0918 123 0002': '0918 123 0002',
    '(0918) 123-0003': '0918 123 0003',
    '9181230004': '0918 123 0004',
    '639181230005': '0918 123 0005',
    '+63 0918 123 0006': '0918 123 0006',
    '00639181230007': '0918 123 0007',
  };
  await app.openSignedOut();

  for (const [typed, expected] of Object.entries(spellings)) {
    await requestCode(app, typed);
    await expect(app.getText(`We texted it to ${expected}.`)).toBeVisible();
    await app.getButton('Back').click();
  }
});

test('keeps a landline number and says why it is refused', async ({ app }) => {
  await app.openSignedOut();

  await requestCode(app, '0281234567');

  await expect(app.page.getByRole('alert')).toContainText('mobile number');
  await expect(app.getField('Mobile number')).toHaveValue('0281234567');
});

test('goes offline while the server is down, and recovers by itself', async ({
  app,
}) => {
  await app.openSignedOut({ device: { network: 'server-down' } });
  await requestCode(app, createPhoneNumber());
  await expect(app.getButton('Send my code')).toBeDisabled();
  await expect(app.getText("You're offline")).toBeVisible();

  await app.setDevice({ network: 'online' });

  await expect(app.getButton('Send my code')).toBeEnabled();
});

test('returns to sign-in when the session has been revoked', async ({
  app,
  server,
}) => {
  const applicant = await server.createApplicant();
  await app.openSignedIn(applicant);

  await server.post('/auth/sign-out', undefined, applicant.token);
  await app.restart();

  await expect(app.getText(/You were signed out/)).toBeVisible();
});
