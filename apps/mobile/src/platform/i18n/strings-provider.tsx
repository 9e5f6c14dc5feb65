import type { TOptions } from 'i18next';
import { createContext, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getLanguage, i18n, useLanguage } from './instance';

export type TranslateWithOptions = (key: string, options: TOptions) => string;

export const translateInCurrentLanguage: TranslateWithOptions = (key, options) =>
  i18n.t(key, { ...options, lng: getLanguage() });

export const TranslateContext = createContext(translateInCurrentLanguage);

/** One `useTranslation` serves the whole app, because a product card alone calls about 20 strings hooks. */
export function StringsProvider({ children }: { children: ReactNode }) {
  const { t } = useTranslation(undefined, { i18n, lng: useLanguage(), useSuspense: false });
  return <TranslateContext value={t}>{children}</TranslateContext>;
}
