import { createInstance } from 'i18next';
import { usePreferences, type Preferences } from '../preferences';
import { deviceLanguageTag } from './device-locale';

export type Language = 'ko' | 'en';

const deviceLanguage: Language = deviceLanguageTag.split('-')[0] === 'ko' ? 'ko' : 'en';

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
