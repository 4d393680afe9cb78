import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';
import {
  textVariants,
  useTheme,
  type ColorName,
  type FontWeight,
  type TextVariant,
  type Theme,
} from '../../../theme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  weight?: FontWeight;
  align?: 'left' | 'center' | 'right';
  /** Equal-width digits, for columns and timers. */
  isTabular?: boolean;
  isStruck?: boolean;
}

export function getMaxTextScale(theme: Theme, variant: TextVariant): number {
  return Math.min(theme.maxTextScale, textVariants[variant].maxScale);
}

export function getTextStyle(
  theme: Theme,
  variant: TextVariant,
  weight?: FontWeight
) {
  const spec = textVariants[variant];
  const scale = Math.min(theme.textScale, getMaxTextScale(theme, variant));
  return {
    color: theme.colors.text,
    fontFamily: theme.fonts[weight ?? spec.weight],
    fontSize: spec.fontSize * scale,
    lineHeight: spec.lineHeight * scale,
    letterSpacing: spec.letterSpacing,
  } satisfies TextStyle;
}

export function Text({
  variant = 'body',
  color = 'text',
  weight,
  align,
  isTabular = false,
  isStruck = false,
  style,
  ...textProps
}: TextProps) {
  const theme = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={getMaxTextScale(theme, variant)}
      {...textProps}
      style={[
        getTextStyle(theme, variant, weight),
        { color: theme.colors[color], textAlign: align, flexShrink: 1 },
        isTabular && { fontVariant: ['tabular-nums'] },
        isStruck && { textDecorationLine: 'line-through' },
        style,
      ]}
    />
  );
}
