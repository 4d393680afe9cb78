import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { renderWithProviders } from '../../../test/render';
import { createTestServer } from '../../../test/server';
import {
  createNotification,
  LOAN_ID,
} from '../../../test/server/fixtures/loans';
import { useSession } from '../../hooks';
import { Button } from '../common';
import { NotificationSync } from './NotificationSync';

const ACKNOWLEDGE = '/notifications/acknowledge';
const HOUR_MS = 3_600_000;
const LOAN_URL = `gaan://loans/${LOAN_ID}`;
const message = createNotification({ reminderKey: 'reminder-1' });

function SignedInSync() {
  const { account } = useSession();
  return (
    account && (
      <>
        <NotificationSync />
        <Button label="Sign out" onPress={() => void account.signOut()} />
      </>
    )
  );
}

afterEach(() => jest.restoreAllMocks());

/** The reminder is scheduled for an hour from now, and the server also offers it as a push. */
async function startSync() {
  const fireAt = new Date(Date.now() + HOUR_MS);
  const { title, body } = message;
  const reminder = {
    key: 'reminder-1',
    loanId: LOAN_ID,
    title,
    body,
    sendAt: fireAt.toISOString(),
  };
  const server = createTestServer()
    .on('get', '/reminders', () => ({ items: [reminder] }))
    .on('get', '/notifications/undelivered', () => ({ items: [message] }));
  const { services } = await renderWithProviders(<SignedInSync />, { server });
  const { notifications } = services;
  await waitFor(() => expect(notifications.replaceSchedule).toHaveBeenCalled());

  return {
    server,
    notifications,
    fireAt,
    emitPush: () => act(() => server.emit('notification')),
    waitForAcknowledgements: (count: number) =>
      waitFor(() =>
        expect(server.getRequests('post', ACKNOWLEDGE)).toHaveLength(count)
      ),
  };
}

test("schedules the server's reminders on the phone", async () => {
  const { notifications, fireAt } = await startSync();
  expect(notifications.replaceSchedule).toHaveBeenLastCalledWith([
    expect.objectContaining({ id: 'reminder-1', url: LOAN_URL, fireAt }),
  ]);
});

test('shows a push and acknowledges it', async () => {
  const sync = await startSync();
  await sync.emitPush();
  await sync.waitForAcknowledgements(1);
  expect(sync.notifications.showNotification).toHaveBeenCalledWith({
    id: 'reminder-1',
    title: message.title,
    body: message.body,
    url: LOAN_URL,
  });
});

test('does not show a reminder that the phone has already fired', async () => {
  const sync = await startSync();
  jest.spyOn(Date, 'now').mockReturnValue(sync.fireAt.getTime());
  await sync.emitPush();
  await sync.waitForAcknowledgements(1);
  expect(sync.notifications.showNotification).not.toHaveBeenCalled();
});

test('shows a push once when its acknowledgement is lost', async () => {
  const sync = await startSync();
  sync.server.refuse('post', ACKNOWLEDGE, 'internal_error', 500);
  await sync.emitPush();
  await sync.emitPush();
  await sync.waitForAcknowledgements(2);
  expect(sync.notifications.showNotification).toHaveBeenCalledTimes(1);
});

test('acknowledges only after showing succeeds', async () => {
  const sync = await startSync();
  sync.notifications.showNotification.mockRejectedValueOnce(
    new Error('Rejected by the system')
  );
  await sync.emitPush();
  await sync.emitPush();
  await sync.waitForAcknowledgements(1);
  expect(sync.notifications.showNotification).toHaveBeenCalledTimes(2);
});

test('clears the schedule at sign-out', async () => {
  const { notifications } = await startSync();
  await userEvent.press(screen.getByRole('button', { name: 'Sign out' }));
  expect(notifications.replaceSchedule).toHaveBeenLastCalledWith([]);
});
