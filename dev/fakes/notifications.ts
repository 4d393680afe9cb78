import type { NotificationService } from '../../src/services';
import { showBanner } from '../device/Banner';
import { activity } from './activity';

const openListeners = new Set<(url: string) => void>();
let launchUrl: string | null = null;

/** With no listener yet, the tap counts as the one that launched the app. */
export function openNotificationUrl(url: string): void {
  launchUrl = openListeners.size === 0 ? url : null;
  openListeners.forEach((listener) => listener(url));
}

export const fakeNotifications: NotificationService = {
  showNotification(notification) {
    activity.shownNotifications.push(notification);
    showBanner({
      ...notification,
      onPress: () => openNotificationUrl(notification.url),
    });
    return Promise.resolve();
  },
  replaceSchedule(notifications) {
    activity.scheduledNotifications = notifications;
    return Promise.resolve();
  },
  onOpen(listener) {
    openListeners.add(listener);
    if (launchUrl !== null) {
      openNotificationUrl(launchUrl);
    }
    return () => openListeners.delete(listener);
  },
};
