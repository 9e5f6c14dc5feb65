import { onlineManager, QueryClient } from '@tanstack/react-query';
import { isTransientError } from '../api';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: {
      /** Keeps the query's data on the device, to be read offline. */
      persist?: boolean;
    };
  }
}

// With networkMode "always", a request made offline fails at once. It is never paused and replayed later.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      networkMode: 'always',
      refetchOnReconnect: true,
      retry: (failureCount, error) => failureCount < 1 && isTransientError(error) && onlineManager.isOnline(),
    },
    mutations: { networkMode: 'always' },
  },
});
