import type { Theme as NavigationTheme } from '@react-navigation/native';
import {
  createTones,
  darkColors,
  heroColors,
  heroGradient,
  lightColors,
} from './colors';
import { fonts } from './typography';

export type ColorScheme = 'dark' | 'light';

const LARGE_TEXT_THRESHOLD = 1.3;
const MAX_TEXT_SCALE = 2;
const MAX_PINNED_TEXT_SCALE = 1.5;

const metrics = {
  spacing: { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, screen: 20 },
  radii: { control: 12, card: 16, hero: 20, pill: 999 },
  sizes: { button: 54, touchTarget: 44, contentMaxWidth: 560 },
};

/**
 * `systemFontScale` is the phone's setting, which the platform applies itself.
 * `textScale` is a further multiplier that the text components apply.
 */
export function createTheme(
  colorScheme: ColorScheme,
  textScale = 1,
  systemFontScale = 1
) {
  const isDark = colorScheme === 'dark';
  const colors = isDark ? darkColors : lightColors;
  return {
    ...metrics,
    isDark,
    colors,
    tones: createTones(colors, isDark),
    heroGradient,
    fonts,
    textScale,
    maxTextScale: MAX_TEXT_SCALE,
    totalTextScale: textScale * systemFontScale,
    /** Side-by-side layouts stack when this is true. */
    isLargeText: textScale * systemFontScale >= LARGE_TEXT_THRESHOLD,
  };
}

export type Theme = ReturnType<typeof createTheme>;

/** Recolours `theme` for content that sits on the hero gradient. */
export function createHeroTheme(theme: Theme): Theme {
  return { ...theme, colors: heroColors, tones: createTones(heroColors, true) };
}

/** Caps the text size, so that a pinned subheader or footer leaves room for the content. */
export function createPinnedTheme(theme: Theme): Theme {
  return { ...theme, maxTextScale: MAX_PINNED_TEXT_SCALE };
}

/** Recolours `theme` so that cards and fields stay visible inside a sheet. */
export function createSheetTheme(theme: Theme): Theme {
  const { colors, tones, maxTextScale } = createTheme(
    theme.isDark ? 'dark' : 'light'
  );
  return {
    ...theme,
    tones,
    maxTextScale,
    colors: { ...colors, surface: colors.surfaceInset },
  };
}

export function createNavigationTheme(theme: Theme): NavigationTheme {
  const { colors } = theme;
  return {
    dark: theme.isDark,
    colors: {
      primary: colors.accent,
      background: colors.background,
      card: colors.tabBar,
      text: colors.text,
      border: colors.border,
      notification: colors.danger,
    },
    fonts: {
      regular: { fontFamily: fonts.regular, fontWeight: 'normal' },
      medium: { fontFamily: fonts.medium, fontWeight: 'normal' },
      bold: { fontFamily: fonts.semibold, fontWeight: 'normal' },
      heavy: { fontFamily: fonts.bold, fontWeight: 'normal' },
    },
  };
}
