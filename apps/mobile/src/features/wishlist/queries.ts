import type { SavedList, SavedProductKey } from '@mall/core/contract/wishlist';
import { useInfiniteQuery, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { MINUTE_MS } from '@mall/core/time/durations';
import { api } from '../../platform/api';
import { cursorPaging, persistedQuery } from '../../platform/query';
import { useSession } from '../../platform/session';
import { showErrorToast } from '../../ui/toast';

const SAVED_PRODUCTS_KEY = ['saved-products'];

export function useSavedProducts(list: SavedList) {
  return useInfiniteQuery({
    queryKey: [...SAVED_PRODUCTS_KEY, list],
    queryFn: ({ pageParam, signal }) =>
      api.get('/api/saved-products/{list}', {
        params: { path: { list }, query: { cursor: pageParam } },
        signal,
      }),
    ...cursorPaging,
    ...persistedQuery,
  });
}

export function useIsSaved({ list, productId }: SavedProductKey): boolean {
  const { user } = useSession();
  const { data } = useQuery({
    queryKey: [...SAVED_PRODUCTS_KEY, 'ids'],
    queryFn: ({ signal }) => api.get('/api/saved-products', { signal }),
    enabled: user !== null,
    staleTime: MINUTE_MS,
  });
  return data?.[list].includes(productId) ?? false;
}

export function useSetSaved(list: SavedList, onAdded?: () => unknown) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: ({ productId, isSaved }: { productId: string; isSaved: boolean }) => {
      const options = { params: { path: { list, productId } } };
      return isSaved
        ? api.put('/api/saved-products/{list}/{productId}', options)
        : api.delete('/api/saved-products/{list}/{productId}', options);
    },
    // Quick taps reach the server in the order that they were made.
    scope: { id: list },
    onSuccess: (_result, { isSaved }) => {
      if (isSaved) void onAdded?.();
      return queryClient.invalidateQueries({ queryKey: SAVED_PRODUCTS_KEY });
    },
    onError: showErrorToast,
  });
}
