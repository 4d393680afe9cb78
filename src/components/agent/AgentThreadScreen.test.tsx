import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { renderScreen } from '../../../test/render';
import { createTestServer } from '../../../test/server';
import {
  AGENT,
  BORROWER_ID,
  createThreadSummary,
} from '../../../test/server/fixtures/support';
import type { ScreenProps } from '../../navigation';
import { ChatOutboxProvider } from '../chat';
import { AgentThreadScreen } from './AgentThreadScreen';

function ThreadScreen(props: ScreenProps<'AgentThread'>) {
  return (
    <ChatOutboxProvider>
      <AgentThreadScreen {...props} />
    </ChatOutboxProvider>
  );
}

function renderThread(server = createTestServer()) {
  return renderScreen(ThreadScreen, {
    server,
    user: AGENT,
    params: { borrowerId: BORROWER_ID },
  });
}

test("replies in the open borrower's thread", async () => {
  const { server } = await renderThread();

  await userEvent.paste(await screen.findByLabelText('Message'), 'Hi Maria');
  await userEvent.press(screen.getByRole('button', { name: 'Send' }));

  await waitFor(() =>
    expect(
      server.getRequests('post', '/agent/borrowers/{id}/chat/messages')
    ).toMatchObject([
      { pathParams: { id: BORROWER_ID }, body: { body: 'Hi Maria' } },
    ])
  );
});

test("hides the composer until a colleague's chat is taken over", async () => {
  let claim = { agentId: 'agent-2', agentName: 'Bea' };
  await renderThread(
    createTestServer()
      .on('get', '/agent/borrowers/{id}/thread', () => ({
        thread: createThreadSummary({ claim }),
      }))
      .on('post', '/agent/borrowers/{id}/thread/take-over', () => {
        claim = { ...claim, agentId: AGENT.id };
        return undefined;
      })
  );
  const takeOver = await screen.findByRole('button', { name: 'Take over' });
  expect(screen.queryByLabelText('Message')).toBeNull();

  await userEvent.press(takeOver);

  expect(await screen.findByLabelText('Message')).toBeOnTheScreen();
});

test('explains why a chat could not be closed', async () => {
  await renderThread(
    createTestServer().refuse(
      'post',
      '/agent/borrowers/{id}/thread/close',
      'thread_changed',
      409
    )
  );

  await userEvent.press(
    await screen.findByRole('button', { name: 'Close chat' })
  );

  expect(
    await screen.findByText('A new message came in. Read it first.')
  ).toBeOnTheScreen();
});
