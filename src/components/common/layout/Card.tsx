import { useMemo } from 'react';
import { View } from 'react-native';
import { ThemeProvider } from 'styled-components/native';
import { useServices } from '../../../services';
import { createHeroTheme, useTheme } from '../../../theme';
import { Touchable } from '../buttons/Touchable';
import { Stack, useRowFlex, type StackProps } from './Stack';

export interface CardProps extends StackProps {
  onPress?: () => void;
  /** Draws the accent outline of a chosen option. */
  isSelected?: boolean;
}

export function Card({
  onPress,
  isSelected = false,
  flex,
  accessibilityLabel,
  style,
  ...stackProps
}: CardProps) {
  const { colors, radii, spacing } = useTheme();
  const flexStyle = useRowFlex(flex);
  // Padding on a flex child would skew its share of the row, so a wrapper takes `flex`.
  const isWrapped = onPress !== undefined || flex !== undefined;
  const content = (
    <Stack
      padding={spacing.lg}
      {...stackProps}
      style={[
        { backgroundColor: colors.surface, borderRadius: radii.card },
        isSelected && { boxShadow: `inset 0 0 0 2px ${colors.accent}` },
        isWrapped && { flexGrow: 1 },
        style,
      ]}
    />
  );
  if (onPress) {
    return (
      <Touchable
        accessibilityLabel={accessibilityLabel}
        onPress={() => onPress()}
        style={flexStyle}
      >
        {content}
      </Touchable>
    );
  }
  return isWrapped ? <View style={flexStyle}>{content}</View> : content;
}

/** The blue gradient card. Text, bars and buttons inside it recolour themselves. */
export function HeroCard({
  onPress,
  accessibilityLabel,
  ...stackProps
}: Omit<CardProps, 'isSelected' | 'flex'>) {
  const { Gradient } = useServices().views;
  const theme = useTheme();
  const heroTheme = useMemo(() => createHeroTheme(theme), [theme]);
  const { heroGradient, radii, spacing } = theme;
  const content = (
    <Gradient
      colors={heroGradient}
      style={{ borderRadius: radii.hero, overflow: 'hidden' }}
    >
      <ThemeProvider theme={heroTheme}>
        <Stack padding={spacing.xl} gap={8} {...stackProps} />
      </ThemeProvider>
    </Gradient>
  );
  return onPress ? (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      onPress={() => onPress()}
    >
      {content}
    </Touchable>
  ) : (
    content
  );
}
