import './pluralRules';
import { type Language, resolveLanguage } from '@parvis/core/rules/language';
import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { englishPlurals, french } from '../locales';

/** An English sentence that has a translation. Use it for labels that are kept as data. */
export type TranslationKey = keyof typeof french;

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: resolveLanguage(getLocales()[0].languageCode),
  fallbackLng: false,
  resources: { en: { translation: englishPlurals }, fr: { translation: french } },
  // Keys are English sentences, which contain both separators.
  keySeparator: false,
  nsSeparator: false,
  interpolation: { escapeValue: false },
  initAsync: false,
});

export function getLanguage(): Language {
  return resolveLanguage(i18n.language);
}
