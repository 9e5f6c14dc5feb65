import type { AttemptResult } from '@mall/core/contract/checkout';
import { api } from '../../platform/api';
import { refreshOrders } from './refresh-orders';

export function invalidateAfterAttempt({ status }: AttemptResult): void {
  if (status !== 'unknown') refreshOrders();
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
