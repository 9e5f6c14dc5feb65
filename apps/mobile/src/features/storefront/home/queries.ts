import type { Page } from '@mall/core/contract/pagination';
import { infiniteQueryOptions, noop, useInfiniteQuery } from '@tanstack/react-query';
import { api, type ApiResponse } from '../../../platform/api';
import { cursorPaging, persistedQuery } from '../../../platform/query';
import { queryClient } from '../../../platform/query/query-client';
import type { ProductCardData } from '../../offers/queries';

/** Keeps Home from repeating, when it mounts, the request that `prefetchHome` has just made. */
const PREFETCH_STALE_TIME_MS = 3000;

export type HomeSectionData = Omit<ApiResponse<'/api/home'>, 'deals'>;

interface HomePage extends Page<ProductCardData> {
  /** Only on the first page. */
  sections?: HomeSectionData;
}

async function fetchHomePage(cursor: string | undefined, signal: AbortSignal): Promise<HomePage> {
  if (cursor) return api.get('/api/products', { params: { query: { sort: 'discount', cursor } }, signal });
  const { deals, ...sections } = await api.get('/api/home', { signal });
  return { ...deals, sections };
}

const homeQuery = infiniteQueryOptions({
  queryKey: ['home'],
  queryFn: ({ pageParam, signal }) => fetchHomePage(pageParam, signal),
  ...cursorPaging,
  ...persistedQuery,
});

export function prefetchHome() {
  // Home shows the query's error itself.
  queryClient.infiniteQuery(homeQuery).catch(noop);
}

export function useHome() {
  return useInfiniteQuery({ ...homeQuery, staleTime: PREFETCH_STALE_TIME_MS });
}
