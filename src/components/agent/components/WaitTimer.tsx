import Clock from 'lucide-react-native/icons/clock';
import Siren from 'lucide-react-native/icons/siren';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDuration } from '../../../utils';
import { Badge } from '../../common';

interface WaitTimerProps {
  /** The server's figure, so the device's clock setting does not matter. */
  waitSeconds: number;
  /** When that figure arrived, in the device's milliseconds. */
  fetchedAt: number;
}

const TARGET_SECONDS = 15 * 60;
const WARNING_SECONDS = 10 * 60;

const LEVELS = {
  normal: { tone: 'accent', icon: Clock },
  warning: { tone: 'warning', icon: TriangleAlert },
  late: { tone: 'danger', icon: Siren },
} as const;

function getLevel(seconds: number): keyof typeof LEVELS {
  if (seconds >= TARGET_SECONDS) {
    return 'late';
  }
  return seconds >= WARNING_SECONDS ? 'warning' : 'normal';
}

function subscribeToTicks(onTick: () => void) {
  const timer = setInterval(onTick, 500);
  return () => clearInterval(timer);
}

export function WaitTimer({ waitSeconds, fetchedAt }: WaitTimerProps) {
  const { t } = useTranslation();
  const seconds = useSyncExternalStore(
    subscribeToTicks,
    () => waitSeconds + Math.floor((Date.now() - fetchedAt) / 1000)
  );
  const level = getLevel(seconds);
  return (
    <Badge
      isTabular
      {...LEVELS[level]}
      label={t(`agent.wait.${level}`, { time: formatDuration(seconds) })}
    />
  );
}
