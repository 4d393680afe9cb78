import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, useMemo, type ReactNode, type Ref } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  View,
  type ScrollViewInstance,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ThemeProvider } from 'styled-components/native';
import { createPinnedTheme, useTheme } from '../../../theme';
import { useRefreshControl, type RefreshProps } from './useRefreshControl';
import { SCROLL_TAB_INDEX } from './scrolling';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { Divider, Stack } from './Stack';

interface ScreenProps extends ScreenHeaderProps, RefreshProps {
  /** Pinned under the header, such as a search field or the offline banner. */
  subheader?: ReactNode;
  /** Pinned above the keyboard and the safe area. */
  footer?: ReactNode;
  /** False gives an unpadded body that fills the screen, for a List or a camera. */
  isScrollable?: boolean;
  /** Uses the whole width of a desktop window. */
  isWide?: boolean;
  scrollRef?: Ref<ScrollViewInstance>;
  children: ReactNode;
}

export function Screen({
  title,
  onBack,
  headerRight,
  subheader,
  footer,
  isScrollable = true,
  isWide = false,
  scrollRef,
  onRefresh,
  isRefreshing,
  children,
}: ScreenProps) {
  const theme = useTheme();
  const { colors, sizes, spacing } = theme;
  const pinnedTheme = useMemo(() => createPinnedTheme(theme), [theme]);
  const insets = useSafeAreaInsets();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const refreshControl = useRefreshControl({ onRefresh, isRefreshing });
  const bottomInset = hasTabBar ? 0 : insets.bottom;

  const column: ViewStyle = {
    alignSelf: 'center',
    width: '100%',
    maxWidth: isWide ? undefined : sizes.contentMaxWidth,
  };
  const paddedColumn = { ...column, paddingHorizontal: spacing.screen };

  return (
    // Android is edge to edge, so like iOS it does not resize for the keyboard.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={{ flex: 1, backgroundColor: colors.background }}
    >
      <View
        style={{
          flex: 1,
          paddingTop: insets.top,
          paddingLeft: insets.left,
          paddingRight: insets.right,
          paddingBottom: bottomInset,
        }}
      >
        {(!!title || onBack || headerRight) && (
          <View style={column}>
            <ScreenHeader
              title={title}
              onBack={onBack}
              headerRight={headerRight}
            />
          </View>
        )}
        {subheader && (
          <ThemeProvider theme={pinnedTheme}>
            <Stack style={[paddedColumn, { paddingVertical: spacing.sm }]}>
              {subheader}
            </Stack>
          </ThemeProvider>
        )}
        {isScrollable ? (
          <ScrollView
            ref={scrollRef}
            tabIndex={SCROLL_TAB_INDEX}
            keyboardShouldPersistTaps="handled"
            refreshControl={refreshControl}
            contentContainerStyle={[
              paddedColumn,
              {
                flexGrow: 1,
                gap: spacing.md,
                paddingTop: spacing.xs,
                paddingBottom: spacing.xxl,
              },
            ]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[column, { flex: 1 }]}>{children}</View>
        )}
        {footer && (
          <ThemeProvider theme={pinnedTheme}>
            <Divider />
            <Stack
              gap={spacing.sm}
              style={[paddedColumn, { paddingVertical: spacing.md }]}
            >
              {footer}
            </Stack>
          </ThemeProvider>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}
