import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { useTheme } from '../../../theme';

export interface RefreshProps {
  /** Pull to refresh. The spinner shows until the returned promise settles. */
  onRefresh?: () => unknown;
  /** Keeps the spinner showing, for an `onRefresh` that returns no promise. */
  isRefreshing?: boolean;
}

export function useRefreshControl({
  onRefresh,
  isRefreshing = false,
}: RefreshProps) {
  const { colors } = useTheme();
  const [isPending, setIsPending] = useState(false);
  if (onRefresh === undefined) {
    return undefined;
  }

  const handleRefresh = async () => {
    setIsPending(true);
    await Promise.allSettled([onRefresh()]);
    setIsPending(false);
  };

  return (
    <RefreshControl
      refreshing={isPending || isRefreshing}
      onRefresh={handleRefresh}
      tintColor={colors.textSecondary}
      colors={[colors.accent]}
      progressBackgroundColor={colors.surface}
    />
  );
}
