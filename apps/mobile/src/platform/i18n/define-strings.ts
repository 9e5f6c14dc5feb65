import { useContext, useMemo } from 'react';
import { i18n } from './instance';
import { TranslateContext, translateInCurrentLanguage, type TranslateWithOptions } from './strings-provider';

interface StringTable {
  [key: string]: string | StringTable;
}

type StringKey<Table> = {
  [Key in keyof Table & string]: Table[Key] extends string ? Key : `${Key}.${StringKey<Table[Key]>}`;
}[keyof Table & string];

/** The keys of the Korean table, each with an optional `_one` form that applies when `count` is 1. */
type EnglishTable<Table> = {
  [Key in keyof Table]: Table[Key] extends string ? string : EnglishTable<Table[Key]>;
} & { [Key in keyof Table & string as `${Key}_one`]?: string };

export type Translate<Key extends string> = (key: Key, values?: Record<string, unknown>) => string;

// `replace` keeps a value named like an i18next option (`context`, `lng`) from acting as that option.
function toOptions(values: Record<string, unknown> = {}) {
  return { replace: values, count: typeof values.count === 'number' ? values.count : undefined };
}

function createTranslator(namespace: string, translateKey: TranslateWithOptions): Translate<string> {
  return (key, values) => translateKey(key, { ...toOptions(values), ns: namespace });
}

/**
 * Registers a namespace and returns its hook: `const t = useCartStrings()`.
 * Outside React, call `useCartStrings.translate(key, values)`.
 */
export function defineStrings<Table extends StringTable>(
  namespace: string,
  tables: { ko: Table; en: NoInfer<EnglishTable<Table>> },
) {
  i18n.addResourceBundle('ko', namespace, tables.ko);
  i18n.addResourceBundle('en', namespace, tables.en);

  function useStrings(): Translate<StringKey<Table>> {
    const translateKey = useContext(TranslateContext);
    return useMemo(() => createTranslator(namespace, translateKey), [translateKey]);
  }

  const translate: Translate<StringKey<Table>> = createTranslator(namespace, translateInCurrentLanguage);

  return Object.assign(useStrings, { translate });
}
