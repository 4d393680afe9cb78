import { useQuery } from '@tanstack/react-query';
import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { renderScreen, type RenderOptions } from '../../test/render';
import { createTestServer } from '../../test/server';
import { createUser, TEST_TOKEN } from '../../test/server/fixtures/auth';
import type { TestServices } from '../../test/services';
import { Button, Text } from '../components/common';
import { QueryContent } from '../components/data';
import { useAccountStorage, useApi, useSession, useSignOut } from '../hooks';
import { persisted, unwrap } from '../services/api';

function SignedInScreen() {
  const api = useApi();
  const signOut = useSignOut();
  const { storage } = useAccountStorage();
  const greeting = useQuery({
    queryKey: ['greeting'],
    queryFn: async () => `Hi ${(await unwrap(api.GET('/me'))).displayName}`,
    ...persisted,
  });
  useQuery({ queryKey: ['private'], queryFn: () => 'id-number' });
  return (
    <>
      <QueryContent query={greeting} skeleton={null}>
        {(text) => <Text>{text}</Text>}
      </QueryContent>
      <Button
        label="Queue"
        onPress={() => void storage.setItem('outbox', 'unsent')}
      />
      <Button label="Sign out" onPress={() => void signOut()} />
    </>
  );
}

function SessionScreen() {
  const { account, hasExpired } = useSession();
  return account ? (
    <SignedInScreen />
  ) : (
    <Text>{hasExpired ? 'Expired' : 'Signed out'}</Text>
  );
}

function dumpStorage({ storage }: TestServices): string {
  return [...storage.items.values()].join();
}

async function renderWithCache(options?: RenderOptions) {
  const app = await renderScreen(SessionScreen, options);
  await userEvent.press(await screen.findByText('Queue'));
  await waitFor(() => expect(dumpStorage(app.services)).toContain('Hi Maria'));
  return app;
}

async function restartOffline(
  app: Awaited<ReturnType<typeof renderWithCache>>,
  user = createUser()
) {
  await app.unmount();
  app.services.network.setConnected(false);
  return renderScreen(SessionScreen, { ...app, user });
}

test('persists only the queries that opt in, and no token', async () => {
  const { services } = await renderWithCache();

  expect(dumpStorage(services)).not.toContain('id-number');
  expect(dumpStorage(services)).not.toContain(TEST_TOKEN);
});

test('shows cached data on a cold start with no network', async () => {
  await restartOffline(await renderWithCache());

  expect(await screen.findByText('Hi Maria')).toBeVisible();
});

test('keeps cached data on disk after a refetch fails', async () => {
  const app = await restartOffline(await renderWithCache());
  await waitFor(() =>
    expect(dumpStorage(app.services)).toMatch(/"errorUpdateCount":[1-9]/)
  );

  await restartOffline(app);

  expect(await screen.findByText('Hi Maria')).toBeVisible();
});

test("does not show one account's cache to another", async () => {
  await restartOffline(await renderWithCache(), createUser({ id: 'user-2' }));

  expect(await screen.findByText(/can't reach Gaan/)).toBeVisible();
  expect(screen.queryByText('Hi Maria')).toBeNull();
});

test('refetches when the network returns', async () => {
  const { server, services } = await restartOffline(await renderWithCache());
  server.on('get', '/me', () => createUser({ displayName: 'Niña' }));

  await act(() => services.network.setConnected(true));

  expect(await screen.findByText('Hi Niña')).toBeVisible();
});

test.each(['account', 'ready'] as const)(
  'refetches on the live topic %s',
  async (topic) => {
    const { server } = await renderWithCache();
    server.on('get', '/me', () => createUser({ displayName: 'Niña' }));

    await act(() => server.emit(topic));

    expect(await screen.findByText('Hi Niña')).toBeVisible();
  }
);

test('sign-out revokes the session and clears the device', async () => {
  const { server, services } = await renderWithCache();

  await userEvent.press(screen.getByText('Sign out'));

  expect(await screen.findByText('Signed out')).toBeVisible();
  expect(server.getRequests('post', '/auth/sign-out')).toHaveLength(1);
  expect(services.storage.items.size).toBe(0);
  expect(services.secureStorage.items.size).toBe(0);
  expect(services.biometrics.removePin).toHaveBeenCalled();
  expect(services.notifications.replaceSchedule).toHaveBeenCalledWith([]);
});

test('a 401 clears the cache and keeps unsent work', async () => {
  const server = createTestServer();
  const { services } = await renderWithCache({ server });
  server.refuse('get', '/me', 'unauthenticated', 401);

  await act(() => server.emit('account'));

  expect(await screen.findByText('Expired')).toBeVisible();
  expect(dumpStorage(services)).toContain('unsent');
  expect(dumpStorage(services)).not.toContain('Hi Maria');
});

test('ignores a keychain session that outlived an uninstall', async () => {
  const app = await renderWithCache();
  await app.unmount();
  app.services.storage.items.clear();

  await renderScreen(SessionScreen, { ...app, user: null });

  expect(await screen.findByText('Signed out')).toBeVisible();
});
