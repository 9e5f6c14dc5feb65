import AsyncStorage from '@react-native-async-storage/async-storage';
import { createJSONStorage } from 'zustand/middleware';

/** Unencrypted key-value storage. Android cannot read a value over about 2 MB. */
export const storage = AsyncStorage;

/** The `storage` option of zustand's `persist`. */
export function createStoreStorage<State>() {
  return createJSONStorage<State>(() => storage);
}
