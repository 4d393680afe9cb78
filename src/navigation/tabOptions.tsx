import type {
  BottomTabBarProps,
  BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import { Icon, type IconComponent } from '../components/common';
import { TabBar } from './TabBar';

const screenOptions: BottomTabNavigationOptions = {
  headerShown: false,
  // The navigator toggles `pointerEvents` around each scene. A scene that
  // inherits it is repainted in full on every switch.
  sceneStyle: { pointerEvents: 'auto' },
};

/** The props of every bottom tab navigator. */
export const tabNavigatorProps = {
  screenOptions,
  tabBar: (props: BottomTabBarProps) => <TabBar {...props} />,
};

export function describeTab(
  title: string,
  icon: IconComponent
): BottomTabNavigationOptions {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ focused, size }) => (
      <Icon
        icon={icon}
        size={size}
        color={focused ? 'accent' : 'textSecondary'}
      />
    ),
  };
}
