import type { Schemas } from '../../src/types/index.ts';
import {
  createAgent,
  createNamedBorrower,
  DESKTOP_VIEWPORT,
  fetchMessages,
  sendQuestion,
  sendReply,
} from './support/chat.ts';
import { expect, test, type AppDriver } from './support/index.ts';

const CHAT_LINK = { link: 'gaan://chat' };

async function sendText(app: AppDriver, text: string) {
  await app.getField('Message').fill(text);
  await app.getButton('Send').click();
}

test('acceptance 11: a message reaches the queue, and the reply reaches the app', async ({
  app,
  server,
  createApp,
}) => {
  const agentApp = await createApp(DESKTOP_VIEWPORT);
  await agentApp.openSignedIn(await createAgent(server));
  await app.openSignedIn(
    await createNamedBorrower(server, 'Rosa Villanueva'),
    CHAT_LINK
  );

  await sendText(app, 'Na-receive na ba?');
  const queueRow = agentApp.getButton(/Rosa Villanueva/);
  await expect(queueRow).toContainText('Na-receive na ba?');
  await expect(queueRow).toContainText(/Waiting 0:\d\d/);

  await queueRow.click();
  await expect(app.getText(/· Read$/)).toBeVisible();
  await agentApp.getField('Message').fill('Opo, pumasok na.');
  await expect(app.page.getByRole('status', { name: 'Typing' })).toBeVisible();
  await agentApp.getField('Message').press('Enter');

  await expect(app.getText('Opo, pumasok na.')).toBeVisible();
  await expect(app.getText(/^Usually replies in/)).toBeVisible();
  await expect(queueRow).toBeHidden();
});

test('sends offline messages and a photo in order after a restart', async ({
  app,
  server,
}) => {
  const borrower = await createNamedBorrower(server, 'Ben Ocampo');
  await app.openSignedIn(borrower, CHAT_LINK);
  await expect(app.getText('How can we help?')).toBeVisible();
  await app.setDevice({ network: 'airplane' });
  await app.getButton('Add a photo').click();
  await expect(app.getButton('Remove photo')).toBeVisible();
  await sendText(app, 'My receipt');
  await sendText(app, 'Did it post?');
  await expect(app.getText('Waiting for a connection')).toHaveCount(2);

  await app.restart();
  await app.openTab('Chat');
  await expect(app.getText('Waiting for a connection')).toHaveCount(2);
  await app.setDevice({ network: 'online' });

  await expect(app.getText('Waiting for a connection')).toHaveCount(0);
  await expect
    .poll(() => fetchMessages(server, borrower))
    .toMatchObject([
      { body: 'My receipt', photoId: expect.any(String) },
      { body: 'Did it post?', photoId: null },
    ]);
});

test('stores a message once when its response is lost', async ({
  app,
  server,
}) => {
  const borrower = await createNamedBorrower(server, 'Lito Ramos');
  await app.openSignedIn(borrower, {
    ...CHAT_LINK,
    device: { network: 'no-response' },
  });
  await sendText(app, 'First');
  await sendText(app, 'Second');
  await expect.poll(() => fetchMessages(server, borrower)).toHaveLength(1);

  await app.setDevice({ network: 'online' });
  await app.restart();

  await expect
    .poll(() => fetchMessages(server, borrower))
    .toMatchObject([{ body: 'First' }, { body: 'Second' }]);
});

test('sends a queued message after an expired session and a new sign-in', async ({
  app,
  server,
}) => {
  const borrower = await createNamedBorrower(server, 'Tess Aquino');
  await app.openSignedIn(borrower, {
    ...CHAT_LINK,
    device: { network: 'airplane' },
  });
  await sendText(app, 'Still there?');
  await expect(app.getText('Waiting for a connection')).toBeVisible();
  await server.post('/auth/sign-out', undefined, borrower.token);

  await app.setDevice({ network: 'online' });
  await app.getField('Mobile number').fill(borrower.phone);
  await app.getButton('Send my code').click();
  await app.getField('6-digit code').waitFor();
  await app
    .getField('6-digit code')
    .fill(await server.fetchCode(borrower.phone));
  await app.openTab('Chat');

  await expect(app.getText(/· Sent$/)).toBeVisible();
  await expect(app.getText('Still there?')).toHaveCount(1);
});

test('shows the unread badge until the thread is opened', async ({
  app,
  server,
}) => {
  const borrower = await createNamedBorrower(server, 'Nilo Garcia');
  await app.openSignedIn(borrower);
  await sendReply(server, await createAgent(server), borrower, 'Hi Nilo');

  await app.openTab('Chat, 1 unread');

  await expect(
    app.page.getByRole('tab', { name: 'Chat', exact: true })
  ).toBeVisible();
});

test('stays at the newest message when the text size changes', async ({
  app,
  server,
}) => {
  const borrower = await createNamedBorrower(server, 'Cora Dizon');
  for (let index = 1; index <= 8; index += 1) {
    await sendQuestion(server, borrower, `Question ${index} about my due date`);
  }
  await app.openSignedIn(borrower, CHAT_LINK);
  const newestMessage = app.getText('Question 8 about my due date');
  await expect(newestMessage).toBeInViewport();

  await app.setDevice({ textScale: 2 });

  await expect(newestMessage).toHaveCSS('font-size', '32px');
  await expect(newestMessage).toBeInViewport();
});

test('mounts a bounded number of rows with 5,000 messages loaded', async ({
  app,
  server,
  page,
}) => {
  const pageSize = 500;
  await page.route('**/chat/messages?*', (route) => {
    const cursor = new URL(route.request().url()).searchParams.get('cursor');
    const newestSeq = Number(cursor ?? 5001) - 1;
    const items = Array.from(
      { length: pageSize },
      (_, index): Schemas['ChatMessage'] => ({
        seq: newestSeq - index,
        clientId: String(newestSeq - index),
        isFromAgent: index % 2 === 0,
        body: `Message ${newestSeq - index}`,
        sentAt: '2027-01-10T01:31:00Z',
      })
    );
    return route.fulfill({
      json: { items, nextCursor: null },
      headers: { 'Access-Control-Allow-Origin': '*' },
    });
  });
  await app.openSignedIn(
    await createNamedBorrower(server, 'Dina Lopez'),
    CHAT_LINK
  );
  await expect(app.getText('Message 5000')).toBeInViewport();

  await page.mouse.move(200, 400);
  await expect(async () => {
    await page.mouse.wheel(0, -1_000_000);
    await expect(app.getText('Message 1')).toBeInViewport({ timeout: 500 });
  }).toPass({ intervals: [100] });

  expect(await page.getByText(/^Message \d+$/).count()).toBeLessThan(60);
});
