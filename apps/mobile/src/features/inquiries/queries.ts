import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { api, type ApiResponse } from '../../platform/api';
import { cursorPaging } from '../../platform/query';

export const INQUIRIES_KEY = ['inquiries'];

export type Inquiry = ApiResponse<'/api/inquiries/{id}'>;
export type InquirySummary = ApiResponse<'/api/inquiries'>['items'][number];

export function useMyInquiries() {
  return useInfiniteQuery({
    queryKey: [...INQUIRIES_KEY, 'mine'],
    queryFn: ({ pageParam, signal }) =>
      api.get('/api/inquiries', { params: { query: { cursor: pageParam } }, signal }),
    ...cursorPaging,
  });
}

export function useProductInquiries(id: string) {
  return useInfiniteQuery({
    queryKey: [...INQUIRIES_KEY, 'product', id],
    queryFn: ({ pageParam, signal }) =>
      api.get('/api/products/{id}/inquiries', {
        params: { path: { id }, query: { cursor: pageParam } },
        signal,
      }),
    ...cursorPaging,
  });
}

export function useInquiry(id: string) {
  return useQuery({
    queryKey: [...INQUIRIES_KEY, 'detail', id],
    queryFn: ({ signal }) => api.get('/api/inquiries/{id}', { params: { path: { id } }, signal }),
  });
}
