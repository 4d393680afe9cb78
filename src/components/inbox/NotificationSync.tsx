import { usePushDelivery } from './hooks/usePushDelivery';
import { useReminderSchedule } from './hooks/useReminderSchedule';

/** Mounted beside the navigator for as long as a borrower is signed in. */
export function NotificationSync() {
  usePushDelivery();
  useReminderSchedule();
  return null;
}
