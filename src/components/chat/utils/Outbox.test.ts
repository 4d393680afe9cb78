import { createTestServer } from '../../../../test/server';
import {
  createMemoryStore,
  createTestServices,
  TEST_PHOTO,
} from '../../../../test/services';
import { ApiError } from '../../../services/api';
import { FIRST_RETRY_DELAY_MS, Outbox, type QueuedMessage } from './Outbox';

function createOutbox(storage = createMemoryStore()) {
  const { photos } = createTestServices(createTestServer());
  const deliverMessage = jest.fn((_message: QueuedMessage) =>
    Promise.resolve()
  );
  const outbox = new Outbox({ storage, photos, deliverMessage });
  const getDeliveredBodies = () =>
    deliverMessage.mock.calls.map(([{ body }]) => body);
  const addMessages = (...bodies: string[]) =>
    Promise.all(bodies.map((body) => outbox.addMessage(null, { body })));
  return {
    outbox,
    storage,
    photos,
    deliverMessage,
    getDeliveredBodies,
    addMessages,
  };
}

async function runOutbox(outbox: Outbox, durationMs = 100) {
  const stop = outbox.start();
  await jest.advanceTimersByTimeAsync(durationMs);
  stop();
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('sends stored messages in order after a restart', async () => {
  const { addMessages, storage } = createOutbox();
  await addMessages('first', 'second');

  const restarted = createOutbox(storage);
  await runOutbox(restarted.outbox);

  expect(restarted.getDeliveredBodies()).toEqual(['first', 'second']);
  expect(restarted.outbox.getMessages()).toEqual([]);
});

test('repeats a timed-out message with its clientId before the next one', async () => {
  const { outbox, addMessages, deliverMessage } = createOutbox();
  await addMessages('first', 'second');
  const [first, second] = outbox.getMessages();
  deliverMessage.mockRejectedValueOnce(new ApiError('timeout'));

  await runOutbox(outbox, FIRST_RETRY_DELAY_MS + 100);

  expect(deliverMessage.mock.calls).toEqual([[first], [first], [second]]);
});

test.each([
  new ApiError('unauthenticated', 401),
  new ApiError('message_rate_limited', 429),
])('keeps the queue waiting after $code', async (error) => {
  const { outbox, addMessages, deliverMessage } = createOutbox();
  await addMessages('first', 'second');
  const expected = outbox.getMessages();
  deliverMessage.mockRejectedValue(error);

  await runOutbox(outbox);

  expect(outbox.getMessages()).toEqual(expected);
});

test('marks a refused message and sends the next', async () => {
  const { outbox, addMessages, deliverMessage } = createOutbox();
  await addMessages('refused', 'second');
  deliverMessage.mockRejectedValueOnce(new ApiError('not_found', 404));

  await runOutbox(outbox);

  expect(outbox.getMessages()).toMatchObject([
    { body: 'refused', errorCode: 'not_found' },
  ]);
});

test('stops repeating a photo that never uploads', async () => {
  const { outbox, deliverMessage } = createOutbox();
  await outbox.addMessage(null, { body: '', photo: TEST_PHOTO });
  deliverMessage.mockRejectedValue(new ApiError('offline'));

  await runOutbox(outbox, 600_000);

  expect(deliverMessage).toHaveBeenCalledTimes(5);
  expect(outbox.getMessages()).toMatchObject([{ errorCode: 'offline' }]);
});

test('sends and then deletes the persisted copy of a photo', async () => {
  const { outbox, photos, deliverMessage } = createOutbox();
  const persistedPhoto = { ...TEST_PHOTO, uri: 'file:///persisted.jpg' };
  photos.persistPhoto.mockResolvedValue(persistedPhoto);
  await outbox.addMessage(null, { body: '', photo: TEST_PHOTO });

  await runOutbox(outbox);

  expect(deliverMessage.mock.calls[0]?.[0].photo).toEqual(persistedPhoto);
  expect(photos.deletePhoto).toHaveBeenCalledWith(persistedPhoto);
});

test('queues nothing when storage fails', async () => {
  const { outbox, storage, addMessages } = createOutbox();
  jest.spyOn(storage, 'setItem').mockRejectedValue(new Error('Disk is full'));

  await expect(addMessages('first')).rejects.toThrow('Disk is full');

  expect(outbox.getMessages()).toEqual([]);
});
