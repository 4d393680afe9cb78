import { useEffect } from 'react';
import {
  useAccountStorage,
  useApi,
  useIsOnline,
  usePreferences,
} from '../../../hooks';
import { unwrap } from '../../../services/api';

const SYNCED_LANGUAGE_KEY = 'syncedLanguage';

/** Tells the server the app's language, which it uses for reminders and email. */
export function useLanguageSync(): void {
  const api = useApi();
  const { storage } = useAccountStorage();
  const { language } = usePreferences();
  const isOnline = useIsOnline();

  useEffect(() => {
    async function syncLanguage() {
      if ((await storage.getItem(SYNCED_LANGUAGE_KEY)) !== language) {
        await unwrap(api.PATCH('/profile', { body: { language } }));
        await storage.setItem(SYNCED_LANGUAGE_KEY, language);
      }
    }
    if (isOnline) {
      // A failure is retried at the next launch or reconnection.
      syncLanguage().catch(() => undefined);
    }
  }, [api, isOnline, language, storage]);
}
