import { skipToken, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { api, type ApiResponse } from '../../platform/api';
import { cursorPaging } from '../../platform/query';
import type { Order } from '../orders/queries';

export type SentGift = ApiResponse<'/api/orders/{id}/gift'>;
export type ReceivedGift = ApiResponse<'/api/gift-links/{code}'>;

function fetchSentGift(orderId: string, signal: AbortSignal) {
  return api.get('/api/orders/{id}/gift', { params: { path: { id: orderId } }, signal });
}

// The keys of sent gifts start with `orders`, so that whatever refreshes an order refreshes its gift.

export function useSentGift({ id, status, giftId }: Order) {
  return useQuery({
    queryKey: ['orders', 'gift', id, status],
    queryFn: ({ signal }) => fetchSentGift(id, signal),
    enabled: giftId !== null,
  });
}

/** The gift of an order that is being paid again. */
export function usePendingGift(orderId: string | undefined) {
  return useQuery({
    queryKey: ['orders', 'gift', orderId, 'pending'],
    queryFn: orderId === undefined ? skipToken : ({ signal }) => fetchSentGift(orderId, signal),
  });
}

export function useSentGifts() {
  return useInfiniteQuery({
    queryKey: ['orders', 'gifts'],
    queryFn: ({ pageParam, signal }) =>
      api.get('/api/gifts/sent', { params: { query: { cursor: pageParam } }, signal }),
    ...cursorPaging,
  });
}

export function useReceivedGifts() {
  return useInfiniteQuery({
    queryKey: ['gifts', 'received'],
    queryFn: ({ pageParam, signal }) =>
      api.get('/api/gifts/received', { params: { query: { cursor: pageParam } }, signal }),
    ...cursorPaging,
  });
}

export function useGiftLink(code: string) {
  return useQuery({
    queryKey: ['gifts', 'link', code],
    queryFn: ({ signal }) => api.get('/api/gift-links/{code}', { params: { path: { code } }, signal }),
  });
}
