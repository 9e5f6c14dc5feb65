import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { api, type ApiResponse } from '../../platform/api';
import { cursorPaging } from '../../platform/query';

export type ProductOffer = ApiResponse<'/api/products/{id}/offer'>;
export type ProductCardData = ApiResponse<'/api/coupons/{id}/products'>['items'][number];

/** Where the shopper found a product, which the order records. */
export interface PurchaseSource {
  broadcastId?: string;
  liveStreamId?: string;
}

/** `placeholderData` is shown while the current offer loads. */
export function useProductOffer(id: string, broadcastId?: string, placeholderData?: ProductOffer) {
  return useQuery({
    placeholderData,
    queryKey: ['offers', 'product', id, broadcastId],
    queryFn: ({ signal }) =>
      api.get('/api/products/{id}/offer', { params: { path: { id }, query: { broadcastId } }, signal }),
  });
}

export function useCouponProducts(id: string) {
  return useInfiniteQuery({
    queryKey: ['offers', 'coupon', id],
    queryFn: ({ pageParam, signal }) =>
      api.get('/api/coupons/{id}/products', {
        params: { path: { id }, query: { cursor: pageParam } },
        signal,
      }),
    ...cursorPaging,
  });
}
