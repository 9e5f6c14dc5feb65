// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';
import { getLocales } from 'expo-localization';

export const deviceLanguageTag = getLocales()[0].languageTag;
