import { createMemoryStore } from '../../../test/services';
import { createApiClient } from './createApiClient';
import { MoneyRequestSender } from './MoneyRequestSender';

const PAYMENT = {
  path: '/payments',
  body: { amount: '974.00', pin: '135790' },
};
const OTHER_PAYMENT = { path: '/payments', body: { amount: '500.00' } };

type Outcome = 'success' | 'response_lost' | 'request_lost' | 'refused';

/** A server that applies each key once, with scripted outcomes per payment. */
function createHarness(...outcomes: Outcome[]) {
  const sentKeys: (string | null)[] = [];
  const appliedKeys = new Set<string | null>();
  const storage = createMemoryStore();

  function handleRequest({ url, headers }: Request): Response {
    const resolvedKey = /idempotency-keys\/(.+)\/resolve/.exec(url)?.[1];
    if (resolvedKey !== undefined) {
      return Response.json({ isApplied: appliedKeys.has(resolvedKey) });
    }
    const key = headers.get('Idempotency-Key');
    const outcome = outcomes.shift() ?? 'success';
    sentKeys.push(key);
    if (outcome === 'refused') {
      return Response.json({ code: 'pin_incorrect' }, { status: 422 });
    }
    if (outcome !== 'request_lost') {
      appliedKeys.add(key);
    }
    if (outcome !== 'success') {
      throw new TypeError('Network request failed');
    }
    return Response.json({ id: 'payment-1' });
  }

  const api = createApiClient(
    {
      config: { apiUrl: 'https://api.gaan.test', appVersion: '1' },
      fetch: (input) => Promise.resolve(new Request(input)).then(handleRequest),
    },
    { token: 'token' }
  );
  const launchApp = () => new MoneyRequestSender(api, storage);
  return { sender: launchApp(), launchApp, storage, sentKeys, appliedKeys };
}

test('sends a double tap once', async () => {
  const { sender, sentKeys } = createHarness();

  const responses = await Promise.all([
    sender.send(PAYMENT, 'pay'),
    sender.send(PAYMENT, 'pay'),
  ]);

  expect(responses).toEqual([{ id: 'payment-1' }, { id: 'payment-1' }]);
  expect(sentKeys).toHaveLength(1);
});

test('refuses a different request while one is in flight', async () => {
  const { sender } = createHarness();
  const first = sender.send(PAYMENT, 'pay');

  await expect(sender.send(OTHER_PAYMENT, 'pay')).rejects.toMatchObject({
    code: 'request_in_progress',
  });
  await first;
});

test('uses a new key for an equal request after a success', async () => {
  const { sender, appliedKeys } = createHarness();

  await sender.send(PAYMENT, 'pay');
  await sender.send(PAYMENT, 'pay');

  expect(appliedKeys.size).toBe(2);
});

test.each<Outcome>(['success', 'refused'])(
  'deletes the stored request after the outcome %s',
  async (outcome) => {
    const { sender, storage } = createHarness(outcome);

    await Promise.allSettled([sender.send(PAYMENT, 'pay')]);

    expect(storage.items.size).toBe(0);
  }
);

test('stores an unanswered request without its PIN', async () => {
  const { sender, storage } = createHarness('response_lost');

  await expect(sender.send(PAYMENT, 'pay')).rejects.toThrow();

  const stored = [...storage.items.values()].join();
  expect(stored).toContain('974.00');
  expect(stored).not.toContain('pin');
});

test('applies a retried request once', async () => {
  const { sender, appliedKeys } = createHarness('response_lost');
  await expect(sender.send(PAYMENT, 'pay')).rejects.toThrow();

  await sender.send(PAYMENT, 'pay');

  expect(appliedKeys.size).toBe(1);
});

test('keeps the key when a retry is refused for a wrong PIN', async () => {
  const { sender, appliedKeys } = createHarness('response_lost', 'refused');
  await expect(sender.send(PAYMENT, 'pay')).rejects.toThrow();
  await expect(sender.send(PAYMENT, 'pay')).rejects.toThrow();

  await sender.send(PAYMENT, 'pay');

  expect(appliedKeys.size).toBe(1);
});

test('keeps the key of a retryable request when the network returns', async () => {
  const { sender, appliedKeys } = createHarness('response_lost');
  await expect(sender.send(PAYMENT, 'pay')).rejects.toThrow();

  await sender.resolveAbandonedRequest();
  await sender.send(PAYMENT, 'pay');

  expect(appliedKeys.size).toBe(1);
});

test.each([
  ['a different request', OTHER_PAYMENT, 'pay'],
  ['an equal request from another screen', PAYMENT, 'other'],
])(
  'holds back %s when the unanswered one was applied',
  async (_name, request, callerId) => {
    const { sender, sentKeys } = createHarness('response_lost');
    await expect(sender.send(PAYMENT, 'pay')).rejects.toThrow();

    await expect(sender.send(request, callerId)).rejects.toMatchObject({
      code: 'previous_request_applied',
    });
    expect(sentKeys).toHaveLength(1);
  }
);

test('sends a different request when the unanswered one was not applied', async () => {
  const { sender, sentKeys } = createHarness('request_lost');
  await expect(sender.send(PAYMENT, 'pay')).rejects.toThrow();

  await sender.send(OTHER_PAYMENT, 'pay');

  expect(new Set(sentKeys).size).toBe(2);
});

test('learns after a restart that a request was applied', async () => {
  const { sender, launchApp, storage } = createHarness('response_lost');
  await expect(sender.send(PAYMENT, 'pay')).rejects.toThrow();

  expect(await launchApp().resolveAbandonedRequest()).toBe(true);
  expect(storage.items.size).toBe(0);
});
