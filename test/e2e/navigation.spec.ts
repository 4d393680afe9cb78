import { expect, test } from './support/index.ts';

test('gives an approved borrower the four tabs', async ({ app, server }) => {
  await app.openSignedIn(await server.createApprovedBorrower());

  await expect(app.page.getByRole('tab')).toHaveText([
    'Home',
    'Shop',
    'Loans',
    'Chat',
  ]);
});

test('opens a link that launched the app', async ({ app, server }) => {
  await app.openSignedIn(await server.createApprovedBorrower(), {
    link: 'gaan://chat',
  });

  await expect(
    app.page.getByRole('tab', { name: 'Chat', selected: true })
  ).toBeVisible();
});

test('lets an applicant chat, and leads Home back to the application', async ({
  app,
  server,
}) => {
  await app.openSignedIn(await server.createApplicant(), {
    link: 'gaan://chat',
  });
  await expect(app.page.getByRole('tab')).toHaveText(['Home', 'Chat']);

  await app.openTab('Home');

  await expect(app.page.getByRole('tab')).toHaveCount(0);
});

test('signs in from the dev panel', async ({ page, backend, server }) => {
  const [login] = await server.fetchLogins();
  await page.setViewportSize({ width: 1280, height: 900 });
  await page.goto(backend.previewUrl);
  const phone = page.frameLocator('iframe');
  await expect(phone.getByText('Send my code')).toBeVisible();

  await page.getByRole('button', { name: login?.label, exact: true }).click();

  await expect(phone.getByText('Send my code')).toBeHidden();
  await expect(phone.getByRole('heading').first()).toBeVisible();
});
