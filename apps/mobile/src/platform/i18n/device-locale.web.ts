// expo-localization also formats numbers in each of the browser's locales, which delays start-up.
export const deviceLanguageTag = navigator.language;
