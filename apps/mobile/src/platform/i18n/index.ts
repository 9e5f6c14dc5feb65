export { defineStrings, type Translate } from './define-strings';
export { getLanguage, useLanguage, type Language } from './instance';
