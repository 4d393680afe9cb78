import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useTheme } from '../../../theme';

/** What replaces the camera. It scrolls, for large text on a small phone. */
export function StaticBody({ children }: { children: ReactNode }) {
  const { spacing } = useTheme();
  return (
    <ScrollView
      contentContainerStyle={{ flexGrow: 1, paddingHorizontal: spacing.screen }}
    >
      {children}
    </ScrollView>
  );
}
