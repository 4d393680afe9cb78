import type { KeyValueStore, NotificationService } from '../../../services';
import type { Schemas } from '../../../types';
import { getLoanUrl } from './notificationKinds';

const FIRE_TIMES_KEY = 'inbox.reminderFireTimes';
/** The server pushes a reminder only on its own day. */
const RETENTION_MS = 24 * 60 * 60 * 1000;

/** Milliseconds since the epoch, by reminder key. */
type FireTimes = Record<string, number>;

async function readFireTimes(storage: KeyValueStore): Promise<FireTimes> {
  return JSON.parse(
    (await storage.getItem(FIRE_TIMES_KEY)) ?? '{}'
  ) as FireTimes;
}

/** Replaces the phone's schedule, and records it for `hasReminderFired`. */
export async function scheduleReminders(
  notifications: NotificationService,
  storage: KeyValueStore,
  reminders: Schemas['Reminder'][]
): Promise<void> {
  const now = Date.now();
  const upcoming = reminders
    .map(({ key, title, body, loanId, sendAt }) => ({
      id: key,
      title,
      body,
      url: getLoanUrl(loanId),
      fireAt: new Date(sendAt),
    }))
    .filter(({ fireAt }) => fireAt.getTime() > now);
  await notifications.replaceSchedule(upcoming);

  const recentlyFired = Object.entries(await readFireTimes(storage)).filter(
    ([, time]) => time <= now && time > now - RETENTION_MS
  );
  const scheduled = upcoming.map(
    ({ id, fireAt }) => [id, fireAt.getTime()] as const
  );
  await storage.setItem(
    FIRE_TIMES_KEY,
    JSON.stringify(Object.fromEntries([...recentlyFired, ...scheduled]))
  );
}

/** True if the phone has already shown this reminder from its own schedule. */
export async function hasReminderFired(
  storage: KeyValueStore,
  key: string
): Promise<boolean> {
  const fireTime = (await readFireTimes(storage))[key];
  return fireTime !== undefined && fireTime <= Date.now();
}
