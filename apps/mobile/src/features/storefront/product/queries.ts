import { useQuery } from '@tanstack/react-query';
import { api, hasErrorCode, type ApiResponse } from '../../../platform/api';
import { persistedQuery } from '../../../platform/query';

export type ProductDetail = ApiResponse<'/api/products/{id}'>;

/** The data is null for a product that shoppers cannot open, which also replaces any stored copy of it. */
export function useProductDetail(id: string, broadcastId: string | undefined) {
  return useQuery({
    queryKey: ['products', id, { broadcastId }],
    async queryFn({ signal }) {
      try {
        return await api.get('/api/products/{id}', {
          params: { path: { id }, query: { broadcastId } },
          signal,
        });
      } catch (error) {
        // invalidInput comes from a link with a truncated id.
        if (hasErrorCode(error, 'notFound', 'invalidInput')) return null;
        throw error;
      }
    },
    ...persistedQuery,
  });
}
