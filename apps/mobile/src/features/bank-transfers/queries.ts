import { useQuery } from '@tanstack/react-query';
import { api, type ApiResponse } from '../../platform/api';
import { queryClient } from '../../platform/query/query-client';
import type { Order } from '../orders/queries';

export type BankTransfer = ApiResponse<'/api/orders/{id}/bank-transfer'>;

/** Starts with `orders`, so that whatever refreshes an order refreshes its transfer. */
const transferKey = ['orders', 'bank-transfer'];

export function useBankTransfer({ id, paymentMethod, total }: Order) {
  return useQuery({
    queryKey: [...transferKey, id],
    queryFn: ({ signal }) => api.get('/api/orders/{id}/bank-transfer', { params: { path: { id } }, signal }),
    enabled: paymentMethod === 'bankTransfer' && total > 0,
  });
}

export function refreshBankTransfers(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: transferKey });
}
