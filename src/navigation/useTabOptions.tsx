import type {
  BottomTabBarButtonProps,
  BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, Touchable, type IconComponent } from '../components/common';
import { useTheme } from '../theme';

const BAR_HEIGHT = 58;

/**
 * The default button has no pressed state on iOS, yet animates on every press.
 * The omitted props are its own; in a browser, `href` would load a page.
 */
function renderTabButton({
  ref,
  href,
  hoverEffect,
  pressOpacity,
  ...props
}: BottomTabBarButtonProps) {
  return <Touchable {...props} />;
}

export function describeTab(
  title: string,
  icon: IconComponent
): BottomTabNavigationOptions {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ focused }) => (
      <Icon
        icon={icon}
        size={24}
        color={focused ? 'accent' : 'textSecondary'}
      />
    ),
  };
}

/** The look of a bottom tab navigator, for its `screenOptions`. */
export function useTabOptions(): BottomTabNavigationOptions {
  const { colors, fonts } = useTheme();
  const insets = useSafeAreaInsets();
  return {
    headerShown: false,
    // The navigator toggles `pointerEvents` around each scene. A scene that
    // inherits it is repainted in full on every switch.
    sceneStyle: { pointerEvents: 'auto' },
    tabBarActiveTintColor: colors.accent,
    tabBarInactiveTintColor: colors.textSecondary,
    tabBarAllowFontScaling: false,
    tabBarButton: renderTabButton,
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
