import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { declareLanguage } from '../platform/access/pageLanguage';
import { en } from './locales/en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** A browser fetches only its own language. English is always there, to fall back on. */
const LANGUAGES: Record<string, () => Promise<object>> = {
  en: async () => en,
  de: async () => (await import('./locales/de')).de,
  ja: async () => (await import('./locales/ja')).ja,
};

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: { en: { translation: en } },
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  // React shows text as text; escaping here would print "&amp;".
  interpolation: { escapeValue: false },
});

/** Takes the first of the device's languages that we have, with its region for dates and numbers. */
export async function loadLanguage(): Promise<void> {
  const locale = getLocales().find(({ languageCode }) => (languageCode ?? '') in LANGUAGES);
  if (!locale?.languageCode) return;
  i18n.addResourceBundle(
    locale.languageCode,
    'translation',
    await LANGUAGES[locale.languageCode]?.(),
  );
  await i18n.changeLanguage(locale.languageTag);
  declareLanguage(locale.languageTag);
}
