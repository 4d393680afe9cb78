import {
  PreferencesContext,
  useRequiredContext,
  type Preferences,
} from '../providers/contexts';

/** The language and theme, which are kept per device. */
export function usePreferences(): Preferences {
  return useRequiredContext(PreferencesContext);
}
