import { isAttemptOpen } from '@mall/core/orders/order-status';
import { ApiError } from '../../platform/api-error.ts';
import type { Context } from '../../platform/context.ts';
import { getAttempt, type Attempt } from '../payments/attempts.ts';
import { confirmAuthorization, lookUpOutcome } from '../payments/gateway-calls.ts';
import { settleAttempt } from './settle-attempt.ts';

/** The second and third steps of Pay: asks the gateway with no transaction open, then settles. Safe to repeat. */
export async function confirmPayment(
  context: Context,
  userId: string,
  attemptId: string,
  authorization: string | null,
): Promise<Attempt> {
  const attempt = await getAttempt(context, attemptId);
  if (attempt.userId !== userId) throw new ApiError('notFound', 'Payment attempt not found');
  if (attempt.status === 'paid') return attempt;

  // A failed attempt holds no stock and must not be charged. If the gateway has charged it anyway, that is refunded.
  const outcome = isAttemptOpen(attempt.status)
    ? await confirmAuthorization(context, attempt, authorization)
    : await lookUpOutcome(context, attempt);
  return settleAttempt(context, attempt, outcome);
}
