import type { CsvEncoding, ImportKind } from '@mall/core/contract/spreadsheets';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { createStoreStorage } from '../../../platform/storage';

interface ImportPreferences {
  kind: ImportKind;
  /** By kind, because the bank and the sellers save their files differently. */
  encodings: Partial<Record<ImportKind, CsvEncoding>>;
}

export const useImportPreferences = create<ImportPreferences>()(
  persist((): ImportPreferences => ({ kind: 'products', encodings: {} }), {
    name: 'import-preferences',
    storage: createStoreStorage(),
  }),
);
