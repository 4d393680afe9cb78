import { useMemo, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { ThemeProvider as StyledThemeProvider } from 'styled-components/native';
import { createTheme, type ColorScheme } from './theme';

interface ThemeProviderProps {
  colorScheme: ColorScheme;
  /** Multiplies every text size, for platforms with no system font scale. */
  textScale?: number;
  children: ReactNode;
}

export function ThemeProvider({
  colorScheme,
  textScale = 1,
  children,
}: ThemeProviderProps) {
  const { fontScale } = useWindowDimensions();
  const theme = useMemo(
    () => createTheme(colorScheme, textScale, fontScale),
    [colorScheme, textScale, fontScale]
  );
  return <StyledThemeProvider theme={theme}>{children}</StyledThemeProvider>;
}
