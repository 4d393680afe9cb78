import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../theme';
import { TabButton } from './TabButton';
import { useIsKeyboardShown } from './useIsKeyboardShown';

const BAR_HEIGHT = 58;

/** Replaces the navigator's own bar, which renders twice as many components on a switch. */
export function TabBar({
  state,
  descriptors,
  navigation,
  insets,
}: BottomTabBarProps) {
  const { colors } = useTheme();
  const isKeyboardShown = useIsKeyboardShown();
  if (isKeyboardShown) {
    return null;
  }
  return (
    <View
      role="tablist"
      style={{
        flexDirection: 'row',
        height: BAR_HEIGHT + insets.bottom,
        paddingBottom: insets.bottom,
        paddingHorizontal: Math.max(insets.left, insets.right),
        borderTopWidth: StyleSheet.hairlineWidth,
        borderColor: colors.border,
        backgroundColor: colors.tabBar,
      }}
    >
      {state.routes.map((route, index) => (
        <TabButton
          key={route.key}
          route={route}
          options={descriptors[route.key]?.options}
          navigation={navigation}
          isFocused={index === state.index}
        />
      ))}
    </View>
  );
}
