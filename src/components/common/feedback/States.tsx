import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { DecimalValue } from '../../../utils';
import { Illustration, type IllustrationName } from '../artwork/Illustration';
import { Button } from '../buttons/Button';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useHasLimitedHeight } from '../hooks/useHasLimitedHeight';
import { Stack } from '../layout/Stack';
import { Amount } from '../text/Amount';
import { Text } from '../text/Text';
import { Confetti } from './Confetti';

interface EmptyStateProps {
  illustration: IllustrationName;
  title: string;
  message?: string;
  actionLabel?: string;
  onAction?: () => void;
  /** A smaller picture and less padding, for use inside a card. */
  isCompact?: boolean;
  children?: ReactNode;
}

interface ErrorStateProps {
  title?: string;
  /** The cause, in the user's words. */
  message: string;
  onRetry: () => void;
  isRetrying?: boolean;
  isOffline?: boolean;
  isCompact?: boolean;
}

interface ResultViewProps {
  status: keyof typeof RESULT_ILLUSTRATIONS;
  title: string;
  message?: string;
  amount?: DecimalValue;
  illustration?: IllustrationName;
  /** Also counts `amount` up. */
  hasConfetti?: boolean;
  /** Details under the result, such as a receipt card. */
  children?: ReactNode;
}

const RESULT_ILLUSTRATIONS = {
  success: 'paid',
  pending: 'pending',
  failure: 'failed',
} as const;

export function EmptyState({
  illustration,
  title,
  message,
  actionLabel,
  onAction,
  isCompact = false,
  children,
}: EmptyStateProps) {
  const isSmall = useHasLimitedHeight() || isCompact;
  return (
    <Stack
      align="center"
      justify="center"
      gap={isSmall ? 12 : 20}
      style={{ flexGrow: 1, paddingVertical: isSmall ? 8 : 32 }}
    >
      <Illustration name={illustration} width={isSmall ? 140 : 200} />
      <Stack gap={6} style={{ width: '100%', maxWidth: 320 }}>
        <Text role="heading" variant="heading" align="center">
          {title}
        </Text>
        {!!message && (
          <Text variant="bodySmall" color="textSecondary" align="center">
            {message}
          </Text>
        )}
      </Stack>
      <Stack gap={8} style={{ minWidth: 180, maxWidth: '100%' }}>
        {!!actionLabel && onAction && (
          <Button label={actionLabel} onPress={onAction} />
        )}
        {children}
      </Stack>
    </Stack>
  );
}

export function ErrorState({
  title,
  message,
  onRetry,
  isRetrying,
  isOffline = false,
  isCompact,
}: ErrorStateProps) {
  const { t } = useTranslation();
  useAnnouncement(message);
  return (
    <EmptyState
      illustration={isOffline ? 'offline' : 'error'}
      title={
        title ?? t(isOffline ? 'common.offline.title' : 'common.loadFailed')
      }
      message={message}
      isCompact={isCompact}
    >
      <Button
        variant="secondary"
        icon={RotateCw}
        label={t('common.retry')}
        isLoading={isRetrying}
        onPress={onRetry}
      />
    </EmptyState>
  );
}

export function ResultView({
  status,
  title,
  message,
  amount,
  illustration = RESULT_ILLUSTRATIONS[status],
  hasConfetti = false,
  children,
}: ResultViewProps) {
  const fullWidth = children ? 170 : 220;
  const illustrationWidth = useHasLimitedHeight()
    ? fullWidth * 0.65
    : fullWidth;
  useAnnouncement(title);
  return (
    <Stack justify="center" style={{ flexGrow: 1 }}>
      <Stack gap={8} style={{ paddingVertical: 12 }}>
        <Illustration name={illustration} width={illustrationWidth} />
        <Text
          role="heading"
          variant="title"
          align="center"
          style={{ marginTop: 8 }}
        >
          {title}
        </Text>
        {amount !== undefined && (
          <Amount value={amount} hasCountUp={hasConfetti} />
        )}
        {!!message && (
          <Text color="textSecondary" align="center">
            {message}
          </Text>
        )}
      </Stack>
      {children}
      {hasConfetti && <Confetti />}
    </Stack>
  );
}
