// The app's i18next instance. Importing this module registers it with react-i18next.

import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import * as en from './locales/en';
import * as zh from './locales/zh';

const DEFAULT_LANGUAGE = 'en';
const RESOURCES = { en: { translation: { ...en } }, zh: { translation: { ...zh } } };

function getSystemLanguage() {
  const locale = getLocales().find(({ languageCode }) => languageCode in RESOURCES);
  return locale?.languageCode ?? DEFAULT_LANGUAGE;
}

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  resources: RESOURCES,
  lng: getSystemLanguage(),
  fallbackLng: DEFAULT_LANGUAGE,
  initAsync: false,
  // React renders strings as text. Code that builds HTML must escape translations itself.
  interpolation: { escapeValue: false },
});

/** @param {'system'|'en'|'zh'} language */
export function changeLanguage(language) {
  return i18n.changeLanguage(language === 'system' ? getSystemLanguage() : language);
}
