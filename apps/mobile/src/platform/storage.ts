import AsyncStorage from '@react-native-async-storage/async-storage';
import { createJSONStorage } from 'zustand/middleware';

/** Unencrypted key-value storage. Android cannot read a value over about 2 MB. */
export const storage = AsyncStorage;

/** The `storage` option of zustand's `persist`. */
export function createStoreStorage<State>() {
  return createJSONStorage<State>(() => storage);
}

/** Keys with this prefix belong to the signed-in account and are removed at sign-out. */
export const ACCOUNT_KEY_PREFIX = 'account:';

export async function getAccountKeys(): Promise<string[]> {
  const keys = await storage.getAllKeys();
  return keys.filter((key) => key.startsWith(ACCOUNT_KEY_PREFIX));
}
