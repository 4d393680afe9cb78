import { createInstance } from 'i18next';
import moment from 'moment';
import 'moment/locale/fil';
import { initReactI18next } from 'react-i18next';
import { en } from './en';
import { fil } from './fil';

export const LANGUAGES = ['en', 'fil'] as const;
export type Language = (typeof LANGUAGES)[number];

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const i18n = createInstance();

// Also undoes the switch to `fil` that importing moment's locale makes.
i18n.on('languageChanged', (language) => moment.locale(language));

void i18n.use(initReactI18next).init({
  resources: { en: { translation: en }, fil: { translation: fil } },
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  // React renders interpolated values as text, so HTML escaping would show.
  interpolation: { escapeValue: false },
});
