import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { api, type ApiResponse } from '../../platform/api';
import { cursorPaging, persistedQuery } from '../../platform/query';
import { useSession } from '../../platform/session';

export type UserCoupon = ApiResponse<'/api/coupon-wallet'>['items'][number];
export type Coupon = UserCoupon['coupon'];
export type ClaimableCoupon = ApiResponse<'/api/coupons/{id}/claim', 'post'>;

export function useWallet(status: UserCoupon['status']) {
  return useInfiniteQuery({
    queryKey: ['coupons', 'wallet', status],
    queryFn: ({ pageParam, signal }) =>
      api.get('/api/coupon-wallet', { params: { query: { status, cursor: pageParam } }, signal }),
    ...cursorPaging,
    ...persistedQuery,
  });
}

export function useWalletCounts() {
  const { user } = useSession();
  return useQuery({
    queryKey: ['coupons', 'counts'],
    queryFn: ({ signal }) => api.get('/api/coupon-wallet/counts', { signal }),
    enabled: user !== null,
    ...persistedQuery,
  });
}

export function claimProductCoupon(id: string) {
  return api.post('/api/coupons/{id}/claim', { params: { path: { id } } });
}
