import * as Notifications from 'expo-notifications';
import { createNotificationService } from './notifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const library = jest.mocked(Notifications);
const LOAN_URL = 'gaan://loans/1';
let scheduledIds: string[] = [];

function createReminder(dayOffset: number) {
  return {
    id: `day-${dayOffset}`,
    title: 'Payment due',
    body: '₱974.00',
    url: LOAN_URL,
    fireAt: new Date(Date.now() + dayOffset * 86_400_000),
  };
}

function createResponse(data: Record<string, unknown>) {
  return {
    notification: { request: { content: { data } } },
  } as Notifications.NotificationResponse;
}

function rejectNextRequest({ granted }: { granted: boolean }) {
  library.scheduleNotificationAsync.mockRejectedValueOnce(new Error('failed'));
  library.getPermissionsAsync.mockResolvedValue({
    granted,
  } as Notifications.NotificationPermissionsStatus);
}

beforeEach(() => {
  jest.resetAllMocks();
  scheduledIds = [];
  library.scheduleNotificationAsync.mockImplementation(
    ({ identifier = '' }) => {
      scheduledIds.push(identifier);
      return Promise.resolve(identifier);
    }
  );
  library.cancelAllScheduledNotificationsAsync.mockImplementation(() => {
    scheduledIds = [];
    return Promise.resolve();
  });
});

describe('showNotification', () => {
  test('shows the notification with its deep link', async () => {
    await createNotificationService().showNotification(createReminder(0));

    expect(library.scheduleNotificationAsync).toHaveBeenCalledWith({
      identifier: 'day-0',
      content: {
        title: 'Payment due',
        body: '₱974.00',
        data: { url: LOAN_URL },
      },
      trigger: { channelId: 'account' },
    });
  });

  test('resolves when notifications are turned off', async () => {
    rejectNextRequest({ granted: false });

    await expect(
      createNotificationService().showNotification(createReminder(0))
    ).resolves.toBeUndefined();
  });

  test('rejects on any other failure', async () => {
    rejectNextRequest({ granted: true });

    await expect(
      createNotificationService().showNotification(createReminder(0))
    ).rejects.toThrow('failed');
  });
});

describe('replaceSchedule', () => {
  test('skips a reminder in the past', async () => {
    await createNotificationService().replaceSchedule(
      [-1, 1].map(createReminder)
    );

    expect(scheduledIds).toEqual(['day-1']);
  });

  test('keeps the 64 earliest reminders', async () => {
    const reminders = Array.from({ length: 70 }, (_, index) =>
      createReminder(70 - index)
    );

    await createNotificationService().replaceSchedule(reminders);

    expect(scheduledIds).toHaveLength(64);
    expect(scheduledIds.at(-1)).toBe('day-64');
  });

  test('keeps only the later of two concurrent schedules', async () => {
    const service = createNotificationService();

    await Promise.all([
      service.replaceSchedule([1, 2, 3].map(createReminder)),
      service.replaceSchedule([createReminder(4)]),
    ]);

    expect(scheduledIds).toEqual(['day-4']);
  });

  test('succeeds after a failed call', async () => {
    const service = createNotificationService();
    rejectNextRequest({ granted: true });
    await expect(
      service.replaceSchedule([createReminder(1)])
    ).rejects.toThrow();

    await service.replaceSchedule([createReminder(2)]);

    expect(scheduledIds).toEqual(['day-2']);
  });
});

describe('onOpen', () => {
  function emitResponse(data: Record<string, unknown>) {
    const { lastCall } = library.addNotificationResponseReceivedListener.mock;
    lastCall?.[0](createResponse(data));
  }

  test('reports and clears the tap that launched the app', () => {
    library.getLastNotificationResponse.mockReturnValue(
      createResponse({ url: LOAN_URL })
    );
    const listener = jest.fn();

    createNotificationService().onOpen(listener);

    expect(listener).toHaveBeenCalledWith(LOAN_URL);
    expect(library.clearLastNotificationResponse).toHaveBeenCalled();
  });

  test('reports only later taps that carry a URL', () => {
    const listener = jest.fn();
    createNotificationService().onOpen(listener);

    emitResponse({});
    emitResponse({ url: LOAN_URL });

    expect(listener.mock.calls).toEqual([[LOAN_URL]]);
  });
});
