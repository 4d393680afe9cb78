import { createContext, useContext, type Context } from 'react';
import type { Language } from '../locales';
import type { ApiClient } from '../services/api';
import type { Account } from '../services/session/createAccount';
import type { Session } from '../services/session/sessionStorage';

export type ThemePreference = 'dark' | 'light' | 'system';

export interface Preferences {
  language: Language;
  theme: ThemePreference;
  setLanguage(language: Language): void;
  setTheme(theme: ThemePreference): void;
}

export interface SessionState {
  /** Null while signed out. */
  account: Account | null;
  api: ApiClient;
  /** True from a 401 until the next sign-in. */
  hasExpired: boolean;
  signIn(session: Session): Promise<void>;
}

export const PreferencesContext = createContext<Preferences | null>(null);
PreferencesContext.displayName = 'PreferencesContext';

export const SessionContext = createContext<SessionState | null>(null);
SessionContext.displayName = 'SessionContext';

export function useRequiredContext<T>(context: Context<T | null>): T {
  const value = useContext(context);
  if (value === null) {
    throw new Error(`${context.displayName} has no provider`);
  }
  return value;
}
