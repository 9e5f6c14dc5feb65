import type { TOptions } from 'i18next';
import { createContext, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { i18n, useLanguage } from './instance';

export type TranslateWithOptions = (key: string, options: TOptions) => string;

/** Translates into one language: a change of language replaces the function. */
export const TranslateContext = createContext<TranslateWithOptions | null>(null);

/** One `useTranslation` serves the whole app, because a product card alone calls about 20 strings hooks. */
export function StringsProvider({ children }: { children: ReactNode }) {
  const { t } = useTranslation(undefined, { i18n, lng: useLanguage(), useSuspense: false });
  return <TranslateContext value={t}>{children}</TranslateContext>;
}
