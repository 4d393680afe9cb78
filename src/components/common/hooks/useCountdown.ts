import moment from 'moment';
import { useCallback, useSyncExternalStore } from 'react';
import { formatDuration, type Instant } from '../../../utils';

const POLL_INTERVAL_MS = 250;

/**
 * Counts down to `expiresAt`, rendering once a second. `clockOffsetMs` is the
 * server's time minus the device's. A null `expiresAt` never expires.
 */
export function useCountdown(expiresAt: Instant | null, clockOffsetMs = 0) {
  const deadlineMs =
    expiresAt === null ? null : moment.utc(expiresAt).valueOf() - clockOffsetMs;

  const subscribe = useCallback(
    (onTick: () => void) => {
      const timer =
        deadlineMs === null ? undefined : setInterval(onTick, POLL_INTERVAL_MS);
      return () => clearInterval(timer);
    },
    [deadlineMs]
  );
  const secondsLeft = useSyncExternalStore(subscribe, () =>
    deadlineMs === null
      ? 0
      : Math.max(0, Math.ceil((deadlineMs - Date.now()) / 1000))
  );

  return {
    secondsLeft,
    label: formatDuration(secondsLeft),
    isExpired: deadlineMs !== null && secondsLeft === 0,
  };
}
