import { getLanguage, i18n, useLanguage, type Language } from './instance';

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

function createTranslator(namespace: string, language: Language): Translate<string> {
  return (key, values) => i18n.t(key, { ...toOptions(values), ns: namespace, lng: language });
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

  // Shared by every caller, because a product card alone calls about 20 of these hooks.
  const translators = { ko: createTranslator(namespace, 'ko'), en: createTranslator(namespace, 'en') };

  function useStrings(): Translate<StringKey<Table>> {
    return translators[useLanguage()];
  }

  const translate: Translate<StringKey<Table>> = (key: string, values) =>
    translators[getLanguage()](key, values);

  return Object.assign(useStrings, { translate });
}
