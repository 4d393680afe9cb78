export { useTheme } from 'styled-components/native';
export { artworkColors, getToneColorName } from './colors';
export type { ColorName, Tone } from './colors';
export {
  createHeroTheme,
  createNavigationTheme,
  createPinnedTheme,
  createSheetTheme,
  createTheme,
} from './theme';
export type { ColorScheme, Theme } from './theme';
export { ThemeProvider } from './ThemeProvider';
export { fonts, textVariants } from './typography';
export type { FontWeight, TextVariant } from './typography';
