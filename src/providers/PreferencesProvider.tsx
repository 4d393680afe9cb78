import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Appearance, StatusBar, useColorScheme } from 'react-native';
import { i18n, LANGUAGES } from '../locales';
import { useServices } from '../services';
import { ThemeProvider } from '../theme';
import {
  PreferencesContext,
  type Preferences,
  type ThemePreference,
} from './contexts';

export const LANGUAGE_KEY = 'preferences.language';
export const THEME_KEY = 'preferences.theme';
const THEMES: ThemePreference[] = ['dark', 'light', 'system'];

interface PreferencesProviderProps {
  textScale?: number;
  children: ReactNode;
}

export function PreferencesProvider({
  textScale,
  children,
}: PreferencesProviderProps) {
  const { storage } = useServices();
  const { language } = useTranslation().i18n;
  const systemScheme = useColorScheme() === 'light' ? 'light' : 'dark';
  const [theme, setTheme] = useState<ThemePreference | null>(null);

  useEffect(() => {
    async function restorePreferences() {
      const [storedLanguage, storedTheme] = await Promise.all(
        [LANGUAGE_KEY, THEME_KEY].map((key) =>
          storage.getItem(key).catch(() => null)
        )
      );
      if (storedLanguage) {
        await i18n.changeLanguage(storedLanguage);
      }
      setTheme(THEMES.find((value) => value === storedTheme) ?? 'dark');
    }
    void restorePreferences();
  }, [storage]);

  useEffect(() => {
    // Matches the keyboard and system dialogs. Browsers have no such method.
    if (theme !== null) {
      Appearance.setColorScheme?.(theme === 'system' ? 'auto' : theme);
    }
  }, [theme]);

  const preferences = useMemo<Preferences | null>(
    () =>
      theme && {
        language: LANGUAGES.find((value) => value === language) ?? 'en',
        theme,
        setLanguage(value) {
          void i18n.changeLanguage(value);
          void storage.setItem(LANGUAGE_KEY, value);
        },
        setTheme(value) {
          setTheme(value);
          void storage.setItem(THEME_KEY, value);
        },
      },
    [language, storage, theme]
  );

  if (theme === null) {
    return null;
  }
  const colorScheme = theme === 'system' ? systemScheme : theme;
  return (
    <PreferencesContext value={preferences}>
      <ThemeProvider colorScheme={colorScheme} textScale={textScale}>
        <StatusBar
          barStyle={colorScheme === 'dark' ? 'light-content' : 'dark-content'}
        />
        {children}
      </ThemeProvider>
    </PreferencesContext>
  );
}
