import { getSkuId } from '@mall/core/cart/cart-lines';
import type { PlacedOrder, PlaceOrderInput } from '@mall/core/contract/checkout';
import { difference } from 'es-toolkit';
import { ApiError } from '../../platform/api-error.ts';
import { createKeyedSemaphore } from '../../platform/cluster/keyed-semaphore.ts';
import { defineServerState } from '../../platform/cluster/server-state.ts';
import type { Context } from '../../platform/context.ts';
import { runTransaction } from '../../platform/database/transaction.ts';
import {
  findIntentResultId,
  lockMemberAndClaimIntent,
  type Intent,
} from '../../platform/http/idempotency.ts';
import { createSoldOutError } from '../catalog/move-stock.ts';
import { getHolidays } from '../delivery/holidays.ts';
import { getAttempt, type Attempt } from '../payments/attempts.ts';
import { loadCurrentBenefits } from '../payments/card-benefits.ts';
import { createPaymentSession } from '../payments/gateway-calls.ts';
import { loadCheckoutLines } from './checkout-lines.ts';
import { holdOrder } from './hold-order.ts';
import { settleAttempt } from './settle-attempt.ts';

/**
 * Buyers of one SKU commit one at a time. More than a few in flight would only fill the pool with waits for its row,
 * and write orders that roll back once it sells out.
 */
const MAX_CONCURRENT_HOLDS_PER_SKU = 6;
const getSkuSemaphore = defineServerState(() => createKeyedSemaphore(MAX_CONCURRENT_HOLDS_PER_SKU));

async function findOrOpenAttempt(context: Context, intent: Intent, input: PlaceOrderInput): Promise<Attempt> {
  const { userId } = intent;

  // In a rush most buyers are too late. This plain read turns them away before any lock or write.
  const [lines, benefits] = await Promise.all([
    loadCheckoutLines(context, input.lines),
    loadCurrentBenefits(context),
  ]);
  const soldOutSkuIds = difference(
    input.lines.map(getSkuId),
    lines.filter((line) => line.stock >= line.qty).map((line) => line.skuId),
  );
  if (soldOutSkuIds.length > 0) {
    // The last unit may have gone to an earlier copy of this very request.
    const attemptId = await findIntentResultId(context, intent);
    if (attemptId === undefined) throw createSoldOutError(soldOutSkuIds);
    return getAttempt(context, attemptId);
  }

  const holidays = await getHolidays(context);
  return runTransaction(context, async (tx) => {
    const { member, id: attemptId, isNew } = await lockMemberAndClaimIntent(tx, intent);
    if (member.deletionRequestedAt) throw new ApiError('unauthenticated', 'The account is being deleted');
    return isNew
      ? holdOrder(tx, { ...input, userId, level: member.level, attemptId, lines, benefits, holidays })
      : getAttempt(tx, attemptId);
  });
}

/** Holds the order and opens a session at the gateway. A repeat of `intent` gets the same attempt, as it is by now. */
export async function placeOrder(
  context: Context,
  intent: Intent,
  input: PlaceOrderInput,
): Promise<PlacedOrder> {
  const attempt = await getSkuSemaphore(context).runTask(input.lines.map(getSkuId), () =>
    findOrOpenAttempt(context, intent, input),
  );
  if (attempt.status !== 'unknown') return { attempt, session: null };

  const session = await createPaymentSession(context, attempt);
  if (session) return { attempt, session };

  // Without a session nothing can be approved, so the attempt expires now instead of holding its stock.
  const endedAttempt = { ...attempt, expiresAt: context.clock.now() };
  return { attempt: await settleAttempt(context, endedAttempt, { status: 'notFound' }), session: null };
}
