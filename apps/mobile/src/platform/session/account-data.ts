import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { createEmitter } from '../create-emitter';
import { queryClient } from '../query/query-client';
import { ACCOUNT_KEY_PREFIX, createStoreStorage, removeAccountKeys } from '../storage';

const resets = createEmitter();

/**
 * A persisted zustand store that sign-out resets. Its stored value is removed by key prefix, so it is
 * wiped even if the feature's code has not been loaded.
 */
export function createAccountStore<State extends object>(name: string, initialState: State) {
  const useStore = create<State>()(
    persist(() => initialState, { name: ACCOUNT_KEY_PREFIX + name, storage: createStoreStorage() }),
  );
  resets.subscribe(() => useStore.setState(initialState, true));
  return useStore;
}

export async function clearAccountData() {
  resets.emit();
  queryClient.getMutationCache().clear();
  // Resetting alone would return a restored query to its stored data.
  queryClient
    .getQueryCache()
    .getAll()
    .forEach((query) => {
      query.reset();
      query.setState({ data: undefined, dataUpdatedAt: 0, status: 'pending' });
    });
  await removeAccountKeys();
  void queryClient.refetchQueries({ type: 'active' });
}
