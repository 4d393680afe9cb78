import { useEffect } from 'react';
import { useAccountStorage, useSignOutListener } from '../../../hooks';
import { useServices } from '../../../services';
import { scheduleReminders } from '../utils/reminderSchedule';
import { useRemindersQuery } from './useInboxQueries';
import { useNotificationPermission } from './useNotificationPermission';

/** Keeps the phone's own schedule equal to the server's, so reminders show with the app closed. */
export function useReminderSchedule(): void {
  const { notifications } = useServices();
  const { storage } = useAccountStorage();
  const isGranted = useNotificationPermission().status === 'granted';
  const { data, dataUpdatedAt } = useRemindersQuery();

  useEffect(() => {
    if (isGranted && data) {
      // A failure is retried at the next fetch, which changes `dataUpdatedAt`.
      scheduleReminders(notifications, storage, data.items).catch(
        () => undefined
      );
    }
  }, [data, dataUpdatedAt, isGranted, notifications, storage]);

  useSignOutListener(() => notifications.replaceSchedule([]));
}
