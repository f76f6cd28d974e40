import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { declareLanguage } from '../platform/access/pageLanguage';
import { de } from './locales/de';
import { en } from './locales/en';
import { ja } from './locales/ja';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const resources = { en: { translation: en }, de: { translation: de }, ja: { translation: ja } };

/** The first of the device's languages that we have, with its region for dates and numbers. */
function deviceLocale(): string {
  return (
    getLocales().find(({ languageCode }) => (languageCode ?? '') in resources)?.languageTag ?? 'en'
  );
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources,
  lng: deviceLocale(),
  fallbackLng: 'en',
  initAsync: false,
  // React shows text as text; escaping here would print "&amp;".
  interpolation: { escapeValue: false },
});
declareLanguage(i18n.language);
