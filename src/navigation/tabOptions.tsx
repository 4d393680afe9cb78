import type {
  BottomTabBarProps,
  BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import { Icon, type IconComponent } from '../components/common';
import { TabBar } from './TabBar';

export const TAB_SCREEN_OPTIONS: BottomTabNavigationOptions = {
  headerShown: false,
  // The navigator toggles `pointerEvents` around each scene. A scene that
  // inherits it is repainted in full on every switch.
  sceneStyle: { pointerEvents: 'auto' },
};

export function renderTabBar(props: BottomTabBarProps) {
  return <TabBar {...props} />;
}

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
