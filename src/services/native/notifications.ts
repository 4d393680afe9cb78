import * as Notifications from 'expo-notifications';
import type {
  LocalNotification,
  NotificationService,
  ScheduledNotification,
} from '../types';

const channelId = 'account';
/** iOS discards pending notifications beyond this count. */
const MAXIMUM_SCHEDULED_COUNT = 64;

async function scheduleNotification(
  { id, title, body, url }: LocalNotification,
  trigger: Notifications.NotificationTriggerInput
): Promise<void> {
  try {
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, data: { url } },
      trigger,
    });
  } catch (error) {
    // iOS rejects the request when the user has turned notifications off.
    if ((await Notifications.getPermissionsAsync()).granted) {
      throw error;
    }
  }
}

/** Idempotent, and does nothing on iOS. */
async function createChannel(): Promise<void> {
  await Notifications.setNotificationChannelAsync(channelId, {
    name: 'Gaan',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

async function writeSchedule(
  notifications: ScheduledNotification[]
): Promise<void> {
  const upcomingNotifications = notifications
    .filter(({ fireAt }) => fireAt.getTime() > Date.now())
    .sort((left, right) => left.fireAt.getTime() - right.fireAt.getTime())
    .slice(0, MAXIMUM_SCHEDULED_COUNT);

  await createChannel();
  await Notifications.cancelAllScheduledNotificationsAsync();
  for (const notification of upcomingNotifications) {
    await scheduleNotification(notification, {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: notification.fireAt,
      channelId,
    });
  }
}

/** Local notifications only: nothing here requests a push token. */
export function createNotificationService(): NotificationService {
  // Without a handler, a notification is dropped while the app is open.
  Notifications.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
  });

  let previousWrite = Promise.resolve();

  return {
    async showNotification(notification) {
      await createChannel();
      await scheduleNotification(notification, { channelId });
    },

    replaceSchedule(notifications) {
      // Interleaved writes could keep the reminder of a paid installment.
      const write = () => writeSchedule(notifications);
      previousWrite = previousWrite.then(write, write);
      return previousWrite;
    },

    onOpen(listener) {
      function handleResponse(response: Notifications.NotificationResponse) {
        // Otherwise the next subscriber would receive this response again.
        Notifications.clearLastNotificationResponse();
        const url = response.notification.request.content.data?.url;
        if (typeof url === 'string') {
          listener(url);
        }
      }

      const launchResponse = Notifications.getLastNotificationResponse();
      if (launchResponse) {
        handleResponse(launchResponse);
      }
      const subscription =
        Notifications.addNotificationResponseReceivedListener(handleResponse);
      return () => subscription.remove();
    },
  };
}
