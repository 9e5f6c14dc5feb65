import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { persistQueryClient } from '@tanstack/react-query-persist-client';
import { ACCOUNT_KEY_PREFIX, storage } from '../storage';
import { queryClient } from './query-client';
import { serializeCache } from './serialize-cache';

const MAX_AGE_MS = 7 * 24 * 60 * 60 * 1000;

/** Spread into a query's options to make its data readable offline, after a restart too. */
export const persistedQuery = { meta: { persist: true }, gcTime: MAX_AGE_MS };

/** Restores the stored queries and keeps saving them. A cache from another `appVersion` is discarded. */
export function persistQueries(appVersion: string) {
  const [stopPersisting, restored] = persistQueryClient({
    queryClient,
    persister: createAsyncStoragePersister({
      storage,
      key: `${ACCOUNT_KEY_PREFIX}queries`,
      serialize: serializeCache,
    }),
    buster: appVersion,
    maxAge: MAX_AGE_MS,
    dehydrateOptions: {
      // The default keeps successful queries only, which would erase the cache at the first offline refetch.
      shouldDehydrateQuery: (query) => query.meta?.persist === true && query.state.data !== undefined,
      shouldDehydrateMutation: () => false,
    },
    hydrateOptions: { defaultOptions: { queries: { gcTime: MAX_AGE_MS } } },
  });
  return { stopPersisting, restored };
}
