import Circle from 'lucide-react-native/icons/circle';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import CircleX from 'lucide-react-native/icons/circle-x';
import Clock from 'lucide-react-native/icons/clock';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../artwork/Icon';
import { ListCard } from './ListCard';
import { ListRow } from './ListRow';

const STATUS_ICONS = {
  done: { icon: CircleCheck, color: 'success' },
  current: { icon: CircleDot, color: 'accent' },
  due: { icon: Clock, color: 'warning' },
  overdue: { icon: CircleAlert, color: 'danger' },
  failed: { icon: CircleX, color: 'danger' },
  upcoming: { icon: Circle, color: 'outline' },
  locked: { icon: Lock, color: 'outline' },
} as const;

export type StepStatus = keyof typeof STATUS_ICONS;

export interface TimelineStep {
  title: string;
  detail?: string;
  status: StepStatus;
}

export function StatusIcon({ status }: { status: StepStatus }) {
  const { t } = useTranslation();
  return (
    <View accessible role="img" aria-label={t(`common.status.${status}`)}>
      <Icon {...STATUS_ICONS[status]} size={24} />
    </View>
  );
}

export function Timeline({ steps }: { steps: readonly TimelineStep[] }) {
  return (
    <ListCard>
      {steps.map(({ title, detail, status }) => (
        <ListRow
          key={title}
          isCompact
          leading={<StatusIcon status={status} />}
          title={title}
          subtitle={detail}
        />
      ))}
    </ListCard>
  );
}
