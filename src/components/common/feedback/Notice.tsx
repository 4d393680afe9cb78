import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { textVariants, type Tone } from '../../../theme';
import { useDateFormatter, type Instant } from '../../../utils';
import { Icon, type IconComponent } from '../artwork/Icon';
import { Touchable } from '../buttons/Touchable';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { Stack } from '../layout/Stack';
import { getMaxTextScale, Text } from '../text/Text';

export const NOTICE_STYLES = {
  info: { icon: Info, color: 'accent' },
  success: { icon: CircleCheck, color: 'success' },
  warning: { icon: TriangleAlert, color: 'warning' },
  danger: { icon: CircleAlert, color: 'danger' },
} as const;

export type NoticeTone = keyof typeof NOTICE_STYLES;

interface NoticeProps {
  tone?: NoticeTone;
  icon?: IconComponent;
  title?: string;
  message?: string;
  actionLabel?: string;
  onAction?: () => void;
}

interface OfflineBannerProps {
  /** When the data on screen was fetched. Zero or absent means never. */
  updatedAt?: Instant | null;
}

export function Notice({
  tone = 'info',
  icon,
  title,
  message,
  actionLabel,
  onAction,
}: NoticeProps) {
  const { color, icon: defaultIcon } = NOTICE_STYLES[tone];
  const isAlert = tone === 'danger';
  useAnnouncement(isAlert ? (message ?? title) : null);

  return (
    <Container
      accessible={onAction === undefined}
      $tone={color}
      role={isAlert ? 'alert' : undefined}
    >
      <IconSlot>
        <Icon icon={icon ?? defaultIcon} color={color} />
      </IconSlot>
      <Stack flex={1} gap={2}>
        {!!title && (
          <Text variant="label" color={color}>
            {title}
          </Text>
        )}
        {!!message && (
          <Text
            variant="bodySmall"
            weight={title ? 'regular' : 'medium'}
            color={color}
          >
            {message}
          </Text>
        )}
        {!!actionLabel && onAction && (
          <Touchable
            onPress={() => onAction()}
            style={{ paddingVertical: 12, marginTop: -8, marginBottom: -12 }}
          >
            <Text variant="label" style={{ textDecorationLine: 'underline' }}>
              {actionLabel}
            </Text>
          </Touchable>
        )}
      </Stack>
    </Container>
  );
}

export function OfflineBanner({ updatedAt }: OfflineBannerProps) {
  const { t } = useTranslation();
  const { formatShortDateTime } = useDateFormatter();
  return (
    <Notice
      tone="warning"
      icon={WifiOff}
      title={t('common.offline.title')}
      message={
        updatedAt
          ? t('common.offline.dataAge', {
              time: formatShortDateTime(updatedAt),
            })
          : t('common.offline.reconnecting')
      }
    />
  );
}

/** Centres the icon on the first line at any text size. */
const IconSlot = styled.View`
  justify-content: center;
  height: ${({ theme }) =>
    textVariants.label.lineHeight *
    Math.min(theme.totalTextScale, getMaxTextScale(theme, 'label'))}px;
`;

const Container = styled.View<{ $tone: Tone }>`
  flex-direction: row;
  align-self: stretch;
  align-items: flex-start;
  gap: 12px;
  padding: 12px 16px;
  border-radius: ${({ theme }) => theme.radii.card}px;
  background-color: ${({ theme, $tone }) => theme.tones[$tone].background};
`;
