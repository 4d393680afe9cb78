import { useTranslation } from 'react-i18next';
import { useTheme } from '../../../theme';
import { Screen, SkeletonBlock, Stack } from '../../common';
import { SkeletonBubbles } from './ThreadSkeleton';

export function ChatPlaceholder() {
  const { t } = useTranslation();
  const { sizes, spacing } = useTheme();
  return (
    <Screen title={t('chat.title')} isScrollable={false}>
      <Stack
        flex={1}
        gap={spacing.xl}
        justify="flex-end"
        style={{ paddingHorizontal: spacing.screen, paddingBottom: spacing.sm }}
      >
        <SkeletonBubbles />
        <SkeletonBlock height={sizes.touchTarget} radius={22} />
      </Stack>
    </Screen>
  );
}
