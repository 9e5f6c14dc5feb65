import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { queryClient } from '../query/query-client';
import { ACCOUNT_KEY_PREFIX, createStoreStorage, getAccountKeys, storage } from '../storage';

const LOCKED_DATA_KEY = 'locked-account-data';

interface LockedAccountData {
  userId: string;
  entries: { key: string; value: string | null }[];
}

const accountStores: { reset: () => unknown; rehydrate: () => unknown }[] = [];

/**
 * A persisted zustand store that sign-out resets. Its stored value is removed by key prefix, so it is
 * wiped even if the feature's code has not been loaded.
 */
export function createAccountStore<State extends object>(name: string, initialState: State) {
  const useStore = create<State>()(
    persist(() => initialState, { name: ACCOUNT_KEY_PREFIX + name, storage: createStoreStorage() }),
  );
  accountStores.push({
    reset: () => useStore.setState(initialState, true),
    rehydrate: useStore.persist.rehydrate,
  });
  return useStore;
}

export async function clearAccountData() {
  accountStores.forEach((store) => store.reset());
  queryClient.getMutationCache().clear();
  // Resetting alone would return a restored query to its stored data.
  queryClient
    .getQueryCache()
    .getAll()
    .forEach((query) => {
      query.reset();
      query.setState({ data: undefined, dataUpdatedAt: 0, status: 'pending' });
    });
  const keys = await getAccountKeys();
  await Promise.all(keys.map((key) => storage.removeItem(key)));
  void queryClient.refetchQueries({ type: 'active' });
}

/** Copies the stored data of `userId` to a key that no store reads and that `clearAccountData` keeps. */
export async function saveLockedAccountData(userId: string) {
  const keys = await getAccountKeys();
  const entries = await Promise.all(keys.map(async (key) => ({ key, value: await storage.getItem(key) })));
  await storage.setItem(LOCKED_DATA_KEY, JSON.stringify({ userId, entries } satisfies LockedAccountData));
}

export function removeLockedAccountData() {
  return storage.removeItem(LOCKED_DATA_KEY);
}

export async function readLockedAccountData(): Promise<LockedAccountData | null> {
  const json = await storage.getItem(LOCKED_DATA_KEY);
  return json === null ? null : (JSON.parse(json) as LockedAccountData);
}

export async function restoreAccountData({ entries }: LockedAccountData) {
  for (const { key, value } of entries) {
    if (value !== null) await storage.setItem(key, value);
  }
  await Promise.all(accountStores.map((store) => store.rehydrate()));
}
