import { useContext } from 'react';
import { getLanguage, i18n } from './instance';
import { TranslateContext, type TranslateWithOptions } from './strings-provider';

const MAX_CACHED_TEXTS = 500;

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

/** Most of a list's texts repeat from row to row, and i18next resolves each call afresh. */
function cacheTexts(translate: Translate<string>): Translate<string> {
  const texts = new Map<string, string>();
  return (key, values) => {
    const cacheKey = values ? key + JSON.stringify(values) : key;
    const text = texts.get(cacheKey) ?? translate(key, values);
    if (texts.size >= MAX_CACHED_TEXTS) texts.clear();
    texts.set(cacheKey, text);
    return text;
  };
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

  const translate: Translate<StringKey<Table>> = createTranslator(namespace, (key, options) =>
    i18n.t(key, { ...options, lng: getLanguage() }),
  );
  const translators = new WeakMap<TranslateWithOptions, Translate<string>>();

  function useStrings(): Translate<StringKey<Table>> {
    const translateKey = useContext(TranslateContext);
    if (!translateKey) return translate;
    const translator = translators.get(translateKey) ?? cacheTexts(createTranslator(namespace, translateKey));
    translators.set(translateKey, translator);
    return translator;
  }

  return Object.assign(useStrings, { translate });
}
