import { ApiError } from '../../platform/api-error.ts';
import type { Context } from '../../platform/context.ts';
import { runTransaction } from '../../platform/database/transaction.ts';
import { applyOutcome } from '../checkout/settle-attempt.ts';
import { lockOrder, type OrderActor } from '../orders/lock-order.ts';

/** Cancels an order that awaits its deposit, which releases its stock and coupons. Safe to repeat. */
export function cancelBeforeDeposit(context: Context, actor: OrderActor, orderId: string): Promise<void> {
  return runTransaction(context, async (tx) => {
    await lockOrder(tx, actor, orderId);
    const attempt = await tx.db
      .selectFrom('orders')
      .innerJoin('paymentAttempts', 'paymentAttempts.id', 'orders.attemptId')
      .selectAll('paymentAttempts')
      .where('orders.id', '=', orderId)
      .executeTakeFirstOrThrow();
    if (attempt.status === 'cancelled') return;
    if (attempt.status !== 'awaitingDeposit') {
      throw new ApiError('orderNotAwaitingDeposit', `The attempt of order ${orderId} is ${attempt.status}`);
    }
    await applyOutcome(tx, attempt, { status: 'cancelled' });
  });
}
