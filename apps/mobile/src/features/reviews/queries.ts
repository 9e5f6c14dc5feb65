import { useInfiniteQuery, useQuery, useQueryClient } from '@tanstack/react-query';
import { api, type ApiQuery, type ApiResponse } from '../../platform/api';
import { cursorPaging } from '../../platform/query';

export type ReviewSummary = ApiResponse<'/api/products/{id}/review-summary'>;
export type Review = ReviewSummary['latestReviews'][number];
export type OwnReview = ApiResponse<'/api/reviews'>['items'][number];
export type ReviewLine = ApiResponse<'/api/review-lines/{id}'>;

export function useReviewSummary(id: string) {
  return useQuery({
    queryKey: ['reviews', 'summary', id],
    queryFn: ({ signal }) =>
      api.get('/api/products/{id}/review-summary', { params: { path: { id } }, signal }),
  });
}

export function useProductReviews(id: string, query: ApiQuery<'/api/products/{id}/reviews'>) {
  return useInfiniteQuery({
    queryKey: ['reviews', 'product', id, query],
    queryFn: ({ pageParam: cursor }) =>
      api.get('/api/products/{id}/reviews', { params: { path: { id }, query: { ...query, cursor } } }),
    ...cursorPaging,
  });
}

export function useOwnReviews() {
  return useInfiniteQuery({
    queryKey: ['reviews', 'own'],
    queryFn: ({ pageParam: cursor }) => api.get('/api/reviews', { params: { query: { cursor } } }),
    ...cursorPaging,
  });
}

// The keys of order lines start with "orders", so that a delivery or a return refreshes them.
export function useUnreviewedLines() {
  return useInfiniteQuery({
    queryKey: ['orders', 'review-lines', 'unreviewed'],
    queryFn: ({ pageParam: cursor }) => api.get('/api/review-lines', { params: { query: { cursor } } }),
    ...cursorPaging,
  });
}

export function useOrderReviewLines(id: string) {
  return useQuery({
    queryKey: ['orders', 'review-lines', 'order', id],
    queryFn: () => api.get('/api/orders/{id}/review-lines', { params: { path: { id } } }),
  });
}

export function useReviewLine(id: string) {
  return useQuery({
    queryKey: ['orders', 'review-lines', 'line', id],
    queryFn: () => api.get('/api/review-lines/{id}', { params: { path: { id } } }),
    // The editor must not start from a stale review.
    gcTime: 0,
  });
}

export function useRefreshReviews() {
  const queryClient = useQueryClient();
  return () => {
    for (const queryKey of [['reviews'], ['orders', 'review-lines'], ['products']]) {
      void queryClient.invalidateQueries({ queryKey });
    }
  };
}
