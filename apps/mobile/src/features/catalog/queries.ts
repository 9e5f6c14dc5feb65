import { useQuery } from '@tanstack/react-query';
import { api, type ApiResponse } from '../../platform/api';
import { persistedQuery } from '../../platform/query';

export type Category = ApiResponse<'/api/categories'>[number];

export function useCategories() {
  return useQuery({
    queryKey: ['categories'],
    queryFn: ({ signal }) => api.get('/api/categories', { signal }),
    ...persistedQuery,
  });
}

export type Seller = ApiResponse<'/api/sellers/{id}'>;

export function useSeller(id: string) {
  return useQuery({
    queryKey: ['sellers', id],
    queryFn: ({ signal }) => api.get('/api/sellers/{id}', { params: { path: { id } }, signal }),
  });
}
