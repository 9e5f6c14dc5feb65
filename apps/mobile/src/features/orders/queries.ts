import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { isAttemptOpen } from '@mall/core/orders/order-status';
import { api, type ApiResponse } from '../../platform/api';
import { cursorPaging } from '../../platform/query';

const OPEN_PAYMENT_POLL_MS = 5000;

export type Order = ApiResponse<'/api/orders/{id}'>;
export type OrderSummary = ApiResponse<'/api/orders'>['items'][number];

export function useOrders() {
  return useInfiniteQuery({
    queryKey: ['orders', 'list'],
    queryFn: ({ pageParam, signal }) =>
      api.get('/api/orders', { params: { query: { cursor: pageParam } }, signal }),
    ...cursorPaging,
  });
}

export function useOrder(id: string) {
  return useQuery({
    queryKey: ['orders', 'detail', id],
    queryFn: ({ signal }) => api.get('/api/orders/{id}', { params: { path: { id } }, signal }),
    refetchInterval: ({ state }) =>
      state.data && isAttemptOpen(state.data.paymentStatus) ? OPEN_PAYMENT_POLL_MS : false,
  });
}
