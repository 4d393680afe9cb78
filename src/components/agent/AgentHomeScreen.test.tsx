import { act, screen, userEvent } from '@testing-library/react-native';
import { renderScreen } from '../../../test/render';
import { createTestServer } from '../../../test/server';
import {
  AGENT,
  BORROWER_ID,
  createPage,
  createThreadSummary,
} from '../../../test/server/fixtures/support';
import type { Schemas } from '../../types';
import { AgentHomeScreen } from './AgentHomeScreen';

function renderHome(server = createTestServer()) {
  return renderScreen(AgentHomeScreen, { server, user: AGENT });
}

function renderQueue(...threads: Partial<Schemas['ThreadSummary']>[]) {
  return renderHome(
    createTestServer().on('get', '/agent/queue', () =>
      createPage(threads.map(createThreadSummary))
    )
  );
}

test('opens a waiting chat', async () => {
  const { navigations } = await renderHome();

  await userEvent.press(await screen.findByText('Maria Santos'));

  expect(navigations).toMatchObject([
    { name: 'AgentThread', params: { borrowerId: BORROWER_ID } },
  ]);
});

test('starts warning when the running timer reaches 10 minutes', async () => {
  await renderQueue({ waitSeconds: 599 });

  expect(await screen.findByText(/^Reply soon · 10:0\d$/)).toBeOnTheScreen();
});

test('marks a wait of 15 minutes as late', async () => {
  await renderQueue({ waitSeconds: 900 });

  expect(await screen.findByText(/^Late · 15:0\d$/)).toBeOnTheScreen();
});

test('names the colleague who is answering', async () => {
  await renderQueue({ claim: { agentId: 'agent-2', agentName: 'Bea' } });

  expect(await screen.findByText('Bea is answering')).toBeOnTheScreen();
});

test('adds a chat to the empty queue on a live event', async () => {
  const { server } = await renderQueue();
  await screen.findByText('No one is waiting');

  server.on('get', '/agent/queue', () => createPage([createThreadSummary()]));
  await act(() => server.emit('queue'));

  expect(await screen.findByText('Na-receive na ba?')).toBeOnTheScreen();
});

test('offers Retry when the queue fails', async () => {
  await renderHome(
    createTestServer().refuse('get', '/agent/queue', 'internal_error', 500)
  );

  expect(
    await screen.findByRole('button', { name: 'Retry' })
  ).toBeOnTheScreen();
});

test('searches as the agent types', async () => {
  const match = {
    id: BORROWER_ID,
    fullName: 'Niña Dela Cruz',
    phone: '+639281234567',
  };
  await renderHome(
    createTestServer().on('post', '/agent/search', ({ body }) => ({
      items: body.query === 'nina' ? [match] : [],
    }))
  );

  await userEvent.type(await screen.findByLabelText('Name or number'), 'nina');

  expect(await screen.findByText('0928 123 4567')).toBeOnTheScreen();
});
