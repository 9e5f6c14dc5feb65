import type { AttemptResult } from '@mall/core/contract/checkout';
import { api } from '../../platform/api';
import { queryClient } from '../../platform/query/query-client';

/** The queries with product cards, whose maximum-benefit prices may count a coupon that a payment has used. */
const PRODUCT_QUERIES = [
  'home',
  'offers',
  'products',
  'product-lists',
  'saved-products',
  'broadcasts',
  'live-streams',
];

/** The first key element of every query that a payment's outcome changes. */
const AFFECTED_QUERIES = ['orders', 'cart', 'coupons', 'addresses', 'membership', ...PRODUCT_QUERIES];

export function invalidateAfterAttempt({ status }: AttemptResult): void {
  if (status === 'unknown') return;
  for (const name of AFFECTED_QUERIES) void queryClient.invalidateQueries({ queryKey: [name] });
}

/** A null `authorization` cancels, unless the gateway has already charged. Safe to repeat. */
export async function confirmPayment(attemptId: string, authorization: string | null) {
  const attempt = await api.post('/api/payment-attempts/{id}/confirm', {
    params: { path: { id: attemptId } },
    body: { authorization },
  });
  invalidateAfterAttempt(attempt);
  return attempt;
}
