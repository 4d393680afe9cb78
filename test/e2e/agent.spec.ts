import {
  createAgent,
  createDuplicateApplicant,
  createNamedBorrower,
  createReviewApplicant,
  DESKTOP_VIEWPORT,
  sendQuestion,
} from './support/chat.ts';
import { expect, test, type AppDriver } from './support/index.ts';

async function openReview(app: AppDriver, name: RegExp) {
  await app.page.getByText(/^Reviews/).click();
  await app.getButton(name).click();
}

test('an applicant sees a manual approval live', async ({
  app,
  server,
  createApp,
}) => {
  await app.openSignedIn(
    await createReviewApplicant(server, 'Carmen Bautista')
  );
  await expect(app.getText(/under review/i).first()).toBeVisible();
  const agentApp = await createApp(DESKTOP_VIEWPORT);
  await agentApp.openSignedIn(await createAgent(server));

  await openReview(agentApp, /Carmen Bautista/);
  await expect(
    agentApp.page.getByRole('img', { name: 'Selfie' })
  ).toBeVisible();
  await agentApp.getButton('Approve').click();
  await agentApp.getField('Credit limit').fill('6,500');
  await agentApp.getButton('Approve ₱6,500.00').click();

  await expect(
    agentApp.getText('Approved with a ₱6,500.00 limit')
  ).toBeVisible();
  await expect(app.getText(/₱6,500/).first()).toBeVisible();
});

test('an agent moves an account to a new number after a lost SIM', async ({
  app,
  server,
}) => {
  const { existing, applicant } = await createDuplicateApplicant(
    server,
    'Edgar Salonga'
  );
  await app.openSignedIn(await createAgent(server));

  await openReview(app, /Edgar Salonga/);
  await expect(
    app.page.getByRole('img', { name: "Other account's selfie" })
  ).toBeVisible();
  await app.getButton('Move account').click();
  await app.page.getByRole('checkbox').click();
  await app.getButton('Move to new number').click();

  await expect(
    app.getText('The existing account now uses this number.')
  ).toBeVisible();
  const token = await server.signIn(applicant.phone);
  expect(await server.get('/me', token)).toMatchObject({ id: existing.userId });
});

test('a second agent must take over before replying', async ({
  app,
  server,
  createApp,
}) => {
  await sendQuestion(
    server,
    await createNamedBorrower(server, 'Fe Manalo'),
    'Hello po'
  );
  const colleagueApp = await createApp(DESKTOP_VIEWPORT);
  await app.openSignedIn(await createAgent(server, 'Paolo Reyes'));
  await colleagueApp.openSignedIn(await createAgent(server, 'Bea Lim'));
  await app.getButton(/Fe Manalo/).click();
  await colleagueApp.getButton(/Fe Manalo/).click();

  await app.getField('Message').fill('Hi Fe');
  await colleagueApp.getButton('Take over').click();

  await expect(app.getText('Bea is answering')).toBeVisible();
  await expect(app.getField('Message')).toBeHidden();
});

test('a freeze from search appears in the audit log', async ({
  app,
  server,
}) => {
  await createNamedBorrower(server, 'Gina Peñaflor');
  await app.openSignedIn(await createAgent(server));
  await app.getField('Name or number').fill('penaf');
  await app.getButton(/Gina Peñaflor/).click();

  await app.getButton('Freeze borrowing').click();
  await app.page.getByRole('radio', { name: 'Lost phone' }).click();
  await app.getButton('Freeze').click();
  await expect(app.getText('Frozen')).toBeVisible();
  await app.getButton('Audit log').click();

  await expect(app.getText('Froze borrowing · Lost phone')).toBeVisible();
});

test('an agent signs out from the account menu', async ({ app, server }) => {
  await app.openSignedIn(await createAgent(server));
  await app.getButton('My account').click();

  await app.getButton('Sign out').click();

  await expect(app.getField('Mobile number')).toBeVisible();
});
