import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { renderScreen, type RenderOptions } from '../../../test/render';
import { createTestServer, type TestServer } from '../../../test/server';
import { createUser } from '../../../test/server/fixtures/auth';
import {
  createChatMessage,
  createChatStatus,
} from '../../../test/server/fixtures/support';
import { addThreadHandlers } from '../../../test/server/handlers/support';
import type { TabScreenProps } from '../../navigation';
import { ChatOutboxProvider } from './ChatOutboxProvider';
import { ChatScreen } from './ChatScreen';
import type { ChatTabParams } from './routes';

function ChatTab(props: TabScreenProps<'Chat'>) {
  return (
    <ChatOutboxProvider>
      <ChatScreen {...props} />
    </ChatOutboxProvider>
  );
}

function renderChat(options?: RenderOptions & { params?: ChatTabParams }) {
  return renderScreen(ChatTab, options);
}

async function pressButton(name: string | RegExp) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

async function sendText(text: string) {
  await userEvent.paste(await screen.findByLabelText('Message'), text);
  await pressButton('Send');
}

function getSentRequests(server: TestServer) {
  return server.getRequests('post', '/chat/messages').map(({ body }) => body);
}

test('shows a skeleton while the thread loads', async () => {
  await renderChat({
    server: createTestServer().hang('get', '/chat/messages'),
  });

  expect(await screen.findByLabelText('Loading')).toBeOnTheScreen();
});

test('shows no reply time before one is measured', async () => {
  await renderChat();

  await screen.findByText('How can we help?');
  expect(screen.queryByText(/Usually replies/)).toBeNull();
});

test('shows the measured reply time', async () => {
  const status = createChatStatus({ typicalReplySeconds: 200 });
  await renderChat({
    server: createTestServer().on('get', '/chat', () => status),
  });

  expect(await screen.findByText('Usually replies in 4 min')).toBeOnTheScreen();
});

test('recovers from a failed load', async () => {
  const server = createTestServer().refuse(
    'get',
    '/chat/messages',
    'internal_error',
    500
  );
  await renderChat({ server });
  await screen.findByText("We couldn't load this");

  addThreadHandlers(server, [createChatMessage(1)]);
  await pressButton('Retry');

  expect(await screen.findByText('Message 1')).toBeOnTheScreen();
});

test('marks a sent message as read when the agent reads it', async () => {
  const { server } = await renderChat();
  await sendText('Hello');
  await screen.findByText('9:31 AM · Sent');

  server.on('get', '/chat', () => createChatStatus({ peerReadSeq: 1 }));
  await act(() => server.emit('chat'));

  expect(await screen.findByText('9:31 AM · Read')).toBeOnTheScreen();
});

test('replaces the typing indicator with the reply', async () => {
  const messages = [createChatMessage(1)];
  const { server } = await renderChat({
    server: addThreadHandlers(createTestServer(), messages),
  });
  await screen.findByText('Message 1');
  await act(() => server.emit('typing'));
  await screen.findByLabelText('Typing');

  messages.push(
    createChatMessage(2, { isFromAgent: true, agentName: 'Paolo' })
  );
  await act(() => server.emit('chat'));

  await screen.findByText('Paolo · 9:31 AM');
  expect(screen.queryByLabelText('Typing')).toBeNull();
});

test('reports the newest message as read', async () => {
  const server = addThreadHandlers(createTestServer(), [
    createChatMessage(1, { isFromAgent: true }),
  ]);
  await renderChat({
    server: server.on('get', '/chat', () =>
      createChatStatus({ unreadCount: 1 })
    ),
  });

  await waitFor(() =>
    expect(server.getRequests('post', '/chat/read')).toMatchObject([
      { body: { lastSeq: 1 } },
    ])
  );
});

test('keeps text that is too long, with the reason', async () => {
  const { server } = await renderChat();

  await sendText('a'.repeat(2001));

  expect(
    screen.getByText('Keep a message to 2,000 characters.')
  ).toBeOnTheScreen();
  expect(getSentRequests(server)).toEqual([]);
});

test('sends an attachment with one message only', async () => {
  const attachment = { kind: 'payment', id: 'payment-1' } as const;
  const { server } = await renderChat({ params: { attachment } });

  await sendText('First');
  await sendText('Second');

  await waitFor(() =>
    expect(
      getSentRequests(server).map((request) => request.attachment)
    ).toEqual([attachment, undefined])
  );
});

test('uploads a photo and opens it in the viewer', async () => {
  await renderChat();
  await pressButton('Add a photo');
  await screen.findByRole('button', { name: 'Remove photo' });
  await pressButton('Send');

  await pressButton('Open photo');

  expect(
    await screen.findByRole('button', { name: 'Close' })
  ).toBeOnTheScreen();
});

test('explains a photo that the picker cannot open', async () => {
  const { services } = await renderChat();
  services.photos.pickPhoto.mockRejectedValue(new Error('image/gif'));

  await pressButton('Add a photo');

  expect(await screen.findByText(/Choose a JPEG or PNG/)).toBeOnTheScreen();
});

describe('a refused message', () => {
  async function sendRefusedMessage() {
    const server = createTestServer().refuse(
      'post',
      '/chat/messages',
      'not_found',
      404
    );
    await renderChat({ server });
    await sendText('Hello');
    await screen.findByText(/^Not sent\./);
    return server;
  }

  test('can be retried', async () => {
    addThreadHandlers(await sendRefusedMessage(), []);

    await pressButton('Retry');

    expect(await screen.findByText('9:31 AM · Sent')).toBeOnTheScreen();
  });

  test('can be deleted', async () => {
    await sendRefusedMessage();

    await pressButton('Delete');

    expect(await screen.findByText('How can we help?')).toBeOnTheScreen();
  });
});

describe('a message written offline', () => {
  async function queueAndQuit() {
    const { server, services, unmount } = await renderChat();
    await screen.findByText('How can we help?');
    await act(() => services.network.setConnected(false));
    await sendText('Hello');
    await screen.findByText('Waiting for a connection');
    await unmount();
    services.network.setConnected(true);
    return { server, services };
  }

  test('is sent once after a restart', async () => {
    const device = await queueAndQuit();

    await renderChat(device);

    await screen.findByText('9:31 AM · Sent');
    expect(getSentRequests(device.server)).toMatchObject([{ body: 'Hello' }]);
  });

  test('is not sent by another account', async () => {
    const device = await queueAndQuit();

    await renderChat({ ...device, user: createUser({ id: 'user-2' }) });

    await screen.findByText('How can we help?');
    expect(getSentRequests(device.server)).toEqual([]);
  });
});
