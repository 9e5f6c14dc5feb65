import type { Page } from '@mall/core/contract/pagination';
import { useInfiniteQuery } from '@tanstack/react-query';
import { api, type ApiResponse } from '../../../platform/api';
import { cursorPaging, persistedQuery } from '../../../platform/query';
import type { ProductCardData } from '../../offers/queries';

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

export function useHome() {
  return useInfiniteQuery({
    queryKey: ['home'],
    queryFn: ({ pageParam, signal }) => fetchHomePage(pageParam, signal),
    ...cursorPaging,
    ...persistedQuery,
  });
}
