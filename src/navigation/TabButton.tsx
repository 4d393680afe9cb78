import type {
  BottomTabBarProps,
  BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type { Route } from '@react-navigation/native';
import { memo } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import styled from 'styled-components/native';
import { Text, Touchable } from '../components/common';
import { useTheme } from '../theme';

const ICON_SIZE = 24;
const ICON_TOP = 9;
/** On iOS the `tab` role has no trait, so VoiceOver would read it as plain text. */
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

interface TabButtonProps {
  route: Route<string>;
  options?: BottomTabNavigationOptions;
  navigation: BottomTabBarProps['navigation'];
  isFocused: boolean;
}

export const TabButton = memo(function TabButton({
  route,
  options = {},
  navigation,
  isFocused,
}: TabButtonProps) {
  const { colors } = useTheme();
  const { title, tabBarAccessibilityLabel, tabBarBadge, tabBarIcon } = options;
  return (
    <Touchable
      role={TAB_ROLE}
      aria-label={tabBarAccessibilityLabel}
      aria-selected={isFocused}
      // The label keeps its size, so iOS enlarges it on a long press instead.
      accessibilityLargeContentTitle={title}
      accessibilityShowsLargeContentViewer
      onPress={() => navigation.navigate(route.name, route.params)}
      style={styles.button}
    >
      {/* Both colours stay mounted: a change of opacity costs less than redrawing an SVG. */}
      <View style={isFocused && styles.hidden}>
        {tabBarIcon?.({
          focused: false,
          color: colors.textSecondary,
          size: ICON_SIZE,
        })}
      </View>
      <View style={[styles.focusedIcon, !isFocused && styles.hidden]}>
        {tabBarIcon?.({ focused: true, color: colors.accent, size: ICON_SIZE })}
      </View>
      <Text
        allowFontScaling={false}
        numberOfLines={1}
        color={isFocused ? 'accent' : 'textSecondary'}
        weight="medium"
        style={styles.label}
      >
        {title}
      </Text>
      {tabBarBadge !== undefined && (
        <CountBadge>
          <Text
            allowFontScaling={false}
            color="onAccent"
            weight="semibold"
            style={styles.label}
          >
            {tabBarBadge}
          </Text>
        </CountBadge>
      )}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  button: { flex: 1, alignItems: 'center', gap: 2, paddingTop: ICON_TOP },
  focusedIcon: { position: 'absolute', top: ICON_TOP },
  hidden: { opacity: 0 },
  label: { fontSize: 12, lineHeight: 16 },
});

const CountBadge = styled.View`
  position: absolute;
  top: 4px;
  left: 50%;
  align-items: center;
  min-width: 18px;
  margin-left: 2px;
  padding: 1px 4px;
  border-radius: 9px;
  background-color: ${({ theme }) => theme.colors.accent};
`;
