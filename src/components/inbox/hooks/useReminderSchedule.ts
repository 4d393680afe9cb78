import { useEffect } from 'react';
import { useAccountStorage, useSignOutListener } from '../../../hooks';
import { useServices } from '../../../services';
import { scheduleReminders } from '../utils/reminderSchedule';
import { useRemindersQuery } from './useInboxQueries';

/** Keeps the phone's own schedule equal to the server's, so reminders show with the app closed. */
export function useReminderSchedule(): void {
  const { notifications, permissions } = useServices();
  const { storage } = useAccountStorage();
  const { data, dataUpdatedAt } = useRemindersQuery();

  useEffect(() => {
    async function updateSchedule() {
      const status = await permissions.checkPermission('notifications');
      if (data && status === 'granted') {
        await scheduleReminders(notifications, storage, data.items);
      }
    }
    // Every fetch changes `dataUpdatedAt`, and so retries a failure or a missing permission.
    updateSchedule().catch(() => undefined);
  }, [data, dataUpdatedAt, notifications, permissions, storage]);

  useSignOutListener(() => notifications.replaceSchedule([]));
}
