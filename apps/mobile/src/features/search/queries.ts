import { MAX_QUERY_LENGTH, type ProductSort } from '@mall/core/search/listing-options';
import { MINUTE_MS } from '@mall/core/time/durations';
import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { api } from '../../platform/api';
import { cursorPaging, persistedQuery } from '../../platform/query';

export interface ListingOptions {
  sort: ProductSort;
  categoryId?: string;
  fastShip?: boolean;
  onAir?: boolean;
}

export function useProductList({
  fastShip = false,
  onAir = false,
  ...options
}: ListingOptions & { q?: string }) {
  const query = { ...options, fastShip: String(fastShip), onAir: String(onAir) };
  return useInfiniteQuery({
    queryKey: ['product-lists', query],
    queryFn: ({ pageParam, signal }) =>
      api.get('/api/products', { params: { query: { ...query, cursor: pageParam } }, signal }),
    ...cursorPaging,
    // Category pages stay readable offline; searches would only evict them.
    ...(query.q === undefined && persistedQuery),
  });
}

export function useSuggestions(q: string) {
  return useQuery({
    queryKey: ['search-suggestions', q],
    queryFn: ({ signal }) => api.get('/api/search/suggestions', { params: { query: { q } }, signal }),
    enabled: q.length <= MAX_QUERY_LENGTH,
    placeholderData: keepPreviousData,
    staleTime: MINUTE_MS,
  });
}
