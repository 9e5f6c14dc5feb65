// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';
import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { usePreferences, type Preferences } from '../preferences';

export type Language = 'ko' | 'en';

const deviceLanguage: Language = getLocales()[0].languageCode === 'ko' ? 'ko' : 'en';

function selectLanguage({ language }: Preferences): Language {
  return language === 'system' ? deviceLanguage : language;
}

export function getLanguage(): Language {
  return selectLanguage(usePreferences.getState());
}

export function useLanguage(): Language {
  return usePreferences(selectLanguage);
}

export const i18n = createInstance();

void i18n.init({
  fallbackLng: 'ko',
  resources: {},
  initAsync: false,
  // React Native renders strings as text, never as markup.
  interpolation: { escapeValue: false },
});
