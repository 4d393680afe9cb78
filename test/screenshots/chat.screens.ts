import { createAgent, sendReply } from '../e2e/support/chat.ts';
import type { AppDriver, ServerDriver } from '../e2e/support/index.ts';
import { defineScreens } from './catalogue.ts';
import {
  createConversation,
  failRequests,
  hangRequests,
  stubRequests,
} from './supportSetup.ts';

const HISTORY_URL = /\/chat\/messages\?/;
const CHAT_LINK = { link: 'gaan://chat' };

async function openEmptyChat(app: AppDriver, server: ServerDriver) {
  await app.openSignedIn(await server.createApprovedBorrower(), CHAT_LINK);
}

async function stagePhoto(app: AppDriver, text: string) {
  await app.getButton('Add a photo').click();
  await app.getButton('Remove photo').waitFor();
  await app.getField('Message').fill(text);
}

defineScreens('chat', {
  'thread': async ({ app, server }) => {
    const { borrower, agent } = await createConversation(
      server,
      'Maria Santos'
    );
    await app.openSignedIn(borrower, CHAT_LINK);
    await app.getText(/· Sent$/).waitFor();
    await server.post(
      `/agent/borrowers/${borrower.userId}/chat/typing`,
      undefined,
      agent.token
    );
  },
  'unread-badge': async ({ app, server }) => {
    const borrower = await server.createApprovedBorrower();
    await sendReply(server, await createAgent(server), borrower, 'Hi po!');
    await app.openSignedIn(borrower);
    await app.page.getByRole('tab', { name: 'Chat, 1 unread' }).waitFor();
  },
  'empty': async ({ app, server }) => {
    await openEmptyChat(app, server);
    await app.getText('How can we help?').waitFor();
  },
  'loading': async ({ app, server }) => {
    await hangRequests(app, HISTORY_URL);
    await openEmptyChat(app, server);
    await app.getField('Message').waitFor();
  },
  'error': async ({ app, server }) => {
    await failRequests(app, HISTORY_URL);
    await openEmptyChat(app, server);
    await app.getButton('Retry').waitFor();
  },
  'composing': async ({ app, server }) => {
    await openEmptyChat(app, server);
    await stagePhoto(
      app,
      'Here is the ID that you asked for. The name on it has my middle initial, is that okay?'
    );
  },
  'offline': async ({ app, server }) => {
    await openEmptyChat(app, server);
    await app.setDevice({ network: 'airplane' });
    await stagePhoto(app, 'Here is my ID');
    await app.getButton('Send').click();
    await app.getText('Waiting for a connection').waitFor();
  },
  'slow': async ({ app, server }) => {
    await hangRequests(app, /\/chat\/messages$/);
    await openEmptyChat(app, server);
    await app.getField('Message').fill('Na-receive na po ba ang bayad ko?');
    await app.getButton('Send').click();
    await app.getText('Sending').waitFor();
  },
  'refused': async ({ app, server }) => {
    await stubRequests(
      app,
      /\/chat\/photos$/,
      { code: 'photo_unreadable' },
      422
    );
    await openEmptyChat(app, server);
    await stagePhoto(app, 'Here is my ID');
    await app.getButton('Send').click();
    await app.getButton('Delete').waitFor();
  },
  'photo-viewer': async ({ app, server }) => {
    await openEmptyChat(app, server);
    await stagePhoto(app, '');
    await app.getButton('Send').click();
    await app.getButton('Open photo').click();
  },
});
