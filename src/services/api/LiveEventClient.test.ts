import { createTestServer } from '../../../test/server';
import { createTestServices } from '../../../test/services';
import { HEARTBEAT_TIMEOUT_MS, LiveEventClient } from './LiveEventClient';

const FIRST_RECONNECT_MS = 1_000;

async function connectClient() {
  const server = createTestServer();
  const disconnect = new LiveEventClient(createTestServices(server)).connect(
    'secret',
    jest.fn()
  );
  await jest.advanceTimersByTimeAsync(0);
  server.emit('ready');
  return { server, disconnect };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('sends the token in the first message and not in the URL', async () => {
  const { server } = await connectClient();

  expect(server.sockets).toMatchObject([
    { url: 'wss://api.gaan.test/ws', sentMessages: ['{"token":"secret"}'] },
  ]);
});

test('reconnects after the server closes the socket', async () => {
  const { server } = await connectClient();

  server.sockets[0]?.close();
  jest.advanceTimersByTime(FIRST_RECONNECT_MS);

  expect(server.sockets).toHaveLength(2);
});

test('replaces a socket whose heartbeats have stopped', async () => {
  const { server } = await connectClient();

  jest.advanceTimersByTime(HEARTBEAT_TIMEOUT_MS + FIRST_RECONNECT_MS);

  expect(server.sockets).toMatchObject([
    { isClosed: true },
    { isClosed: false },
  ]);
});

test('keeps a socket whose heartbeats arrive', async () => {
  const { server } = await connectClient();

  jest.advanceTimersByTime(HEARTBEAT_TIMEOUT_MS - 1);
  server.emit('heartbeat');
  jest.advanceTimersByTime(HEARTBEAT_TIMEOUT_MS - 1);

  expect(server.sockets).toMatchObject([{ isClosed: false }]);
});

test('does not reconnect after disconnecting', async () => {
  const { server, disconnect } = await connectClient();

  disconnect();
  jest.advanceTimersByTime(10 * HEARTBEAT_TIMEOUT_MS);

  expect(server.sockets).toMatchObject([{ isClosed: true }]);
});
