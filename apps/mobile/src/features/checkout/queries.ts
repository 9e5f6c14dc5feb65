import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { MINUTE_MS } from '@mall/core/time/durations';
import { api, type ApiBody, type ApiResponse } from '../../platform/api';
import { getDeviceServices } from '../../platform/device';
import { queryClient } from '../../platform/query/query-client';
import { addressBookKey } from '../addresses/queries';

export type Quote = ApiResponse<'/api/checkout/quote', 'post'>;

/**
 * A quote read during a payment would count that payment's own hold as sold-out stock and used coupons.
 * So it is never refetched on focus or reconnection, and on a timer only while not `isFrozen`.
 */
export function useQuote(input: Omit<ApiBody<'/api/checkout/quote'>, 'deviceMethods'>, isFrozen: boolean) {
  const body = { ...input, deviceMethods: [...getDeviceServices().paymentStep.methods] };
  return useQuery({
    queryKey: ['checkout', body],
    queryFn: ({ signal }) => api.post('/api/checkout/quote', { body, signal }),
    placeholderData: keepPreviousData,
    staleTime: Infinity,
    gcTime: 0,
    refetchInterval: isFrozen ? false : MINUTE_MS,
  });
}

export function refreshCheckout(): void {
  void queryClient.invalidateQueries({ queryKey: ['checkout'] });
  void queryClient.invalidateQueries({ queryKey: addressBookKey });
}
