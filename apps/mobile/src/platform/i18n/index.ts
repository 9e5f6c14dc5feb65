export { defineStrings } from './define-strings';
export { getLanguage, useLanguage, type Language } from './instance';
export { StringsProvider } from './strings-provider';
