import type { BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../theme';

const BAR_HEIGHT = 58;

export function describeTab(
  title: string,
  Icon: LucideIcon
): BottomTabNavigationOptions {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ color }) => <Icon color={color} size={24} />,
  };
}

/** The look of a bottom tab navigator, for its `screenOptions`. */
export function useTabOptions(): BottomTabNavigationOptions {
  const { colors, fonts } = useTheme();
  const insets = useSafeAreaInsets();
  return {
    headerShown: false,
    tabBarActiveTintColor: colors.accent,
    tabBarInactiveTintColor: colors.textSecondary,
    tabBarAllowFontScaling: false,
    tabBarHideOnKeyboard: true,
    tabBarLabelPosition: 'below-icon',
    tabBarLabelStyle: {
      fontFamily: fonts.medium,
      fontSize: 12,
      lineHeight: 16,
    },
    tabBarStyle: { height: BAR_HEIGHT + insets.bottom, paddingTop: 2 },
    tabBarBadgeStyle: {
      backgroundColor: colors.accent,
      color: colors.onAccent,
      fontFamily: fonts.semibold,
      fontSize: 12,
    },
  };
}
