import { createTestServer } from '../../../test/server';
import { createUser } from '../../../test/server/fixtures/auth';
import { createTestServices, TEST_PHOTO } from '../../../test/services';
import { createApiClient, REQUEST_TIMEOUT_MS, unwrap } from './createApiClient';
import { encodeMultipart } from './encodeMultipart';

function createClient(server = createTestServer(), fetch = server.fetch) {
  const options = {
    token: 'secret',
    onUnauthorized: jest.fn(),
    onServerFailure: jest.fn(),
  };
  const api = createApiClient(
    { ...createTestServices(server), fetch },
    options
  );
  return { api, server, ...options };
}

afterEach(() => jest.useRealTimers());

test('sends the bearer token and returns the body', async () => {
  const { api, server } = createClient();

  expect(await unwrap(api.GET('/me'))).toEqual(createUser());
  expect(
    server.getRequests('get', '/me')[0]?.headers.get('Authorization')
  ).toBe('Bearer secret');
});

test('rejects with the code and field errors of a refusal', async () => {
  const fieldErrors = [{ field: 'phone', code: 'phone_invalid' as const }];
  const { api, onServerFailure } = createClient(
    createTestServer().refuse('get', '/me', 'field_invalid', 422, {
      fieldErrors,
    })
  );

  await expect(api.GET('/me')).rejects.toMatchObject({
    code: 'field_invalid',
    fieldErrors,
    isRefusal: true,
  });
  expect(onServerFailure).not.toHaveBeenCalled();
});

test('times out after 15 seconds', async () => {
  jest.useFakeTimers();
  const { api } = createClient(createTestServer().hang('get', '/me'));
  const onError = jest.fn();
  api.GET('/me').catch(onError);

  await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS - 1);
  expect(onError).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);

  expect(onError).toHaveBeenCalledWith(
    expect.objectContaining({ code: 'timeout' })
  );
});

test('reports a network failure as offline', async () => {
  const { api, server, onServerFailure } = createClient();
  server.isReachable = false;

  await expect(api.GET('/me')).rejects.toMatchObject({ code: 'offline' });
  expect(onServerFailure).toHaveBeenCalled();
});

test("treats a proxy's error page as an unknown outcome", async () => {
  const { api } = createClient(createTestServer(), () =>
    Promise.resolve(new Response('<h1>Bad gateway</h1>', { status: 502 }))
  );

  await expect(api.GET('/me')).rejects.toMatchObject({
    code: 'unexpected',
    isRefusal: false,
  });
});

test('does not blame the server for a cancelled request', async () => {
  const { api, onServerFailure } = createClient(
    createTestServer().hang('get', '/me')
  );
  const controller = new AbortController();
  const call = api.GET('/me', { signal: controller.signal });

  controller.abort();

  await expect(call).rejects.toThrow('Aborted');
  expect(onServerFailure).not.toHaveBeenCalled();
});

test('sends a multipart body without the JSON content type', async () => {
  const { api, server } = createClient();
  const { photos } = createTestServices(server);

  await api.POST(
    '/auth/code',
    await encodeMultipart(photos, { file: TEST_PHOTO })
  );

  const [request] = server.getRequests('post', '/auth/code');
  expect(request?.headers.get('Content-Type')).not.toBe('application/json');
  expect(photos.appendToForm).toHaveBeenCalledWith(
    expect.any(FormData),
    'file',
    TEST_PHOTO
  );
});
