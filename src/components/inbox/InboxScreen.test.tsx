import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { renderScreen } from '../../../test/render';
import { createTestServer } from '../../../test/server';
import {
  createNotification,
  LOAN_ID,
} from '../../../test/server/fixtures/loans';
import { createTestServices } from '../../../test/services';
import type { ScreenProps } from '../../navigation';
import { OpenLinkContext } from '../../navigation/OpenLinkContext';
import { InboxScreen } from './InboxScreen';

const openLink = jest.fn();

function LinkedInbox(props: ScreenProps<'Inbox'>) {
  return (
    <OpenLinkContext value={openLink}>
      <InboxScreen {...props} />
    </OpenLinkContext>
  );
}

async function renderWithoutPermission() {
  const server = createTestServer();
  const services = createTestServices(server);
  services.permissions.checkPermission.mockResolvedValue('denied');
  await renderScreen(LinkedInbox, { server, services });
  await screen.findByText('Never miss a due date');
  return services.permissions;
}

test('opens the loan of a reminder and marks it read', async () => {
  const { server } = await renderScreen(LinkedInbox);
  await userEvent.press(await screen.findByText('Payment due in 3 days'));
  expect(openLink).toHaveBeenLastCalledWith(`gaan://loans/${LOAN_ID}`);
  await waitFor(() =>
    expect(server.getRequests('post', '/notifications/read')).toMatchObject([
      { body: { id: createNotification().id } },
    ])
  );
});

test('marks everything read', async () => {
  const { server } = await renderScreen(LinkedInbox);
  const button = await screen.findByRole('button', {
    name: 'Mark all as read',
  });
  server.on('get', '/notifications', () => ({
    items: [createNotification({ isRead: true })],
    nextCursor: null,
  }));
  await userEvent.press(button);
  await waitFor(() => expect(screen.queryByText('New')).toBeNull());
  expect(server.getRequests('post', '/notifications/read')).toMatchObject([
    { body: { includesOlder: true } },
  ]);
});

test('shows an empty state', async () => {
  const server = createTestServer().on('get', '/notifications', () => ({
    items: [],
    nextCursor: null,
  }));
  await renderScreen(LinkedInbox, { server });
  expect(await screen.findByText('Nothing here yet')).toBeVisible();
});

test('requests the permission only after its notice', async () => {
  const permissions = await renderWithoutPermission();
  expect(permissions.requestPermission).not.toHaveBeenCalled();
  await userEvent.press(screen.getByRole('button', { name: 'Turn on' }));
  await waitFor(() =>
    expect(screen.queryByText('Never miss a due date')).toBeNull()
  );
});

test('opens Settings once the permission is blocked', async () => {
  const permissions = await renderWithoutPermission();
  permissions.requestPermission.mockResolvedValue('blocked');
  await userEvent.press(screen.getByRole('button', { name: 'Turn on' }));
  await userEvent.press(
    await screen.findByRole('button', { name: 'Open Settings' })
  );
  expect(permissions.openSettings).toHaveBeenCalled();
});
