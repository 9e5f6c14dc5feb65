import type { Context, TransactionContext } from '../../platform/context.ts';
import { runTransaction } from '../../platform/database/transaction.ts';
import type { LookupOutcome } from '../../platform/payment-gateway.ts';
import { removeCartLines } from '../cart/cart-lines.ts';
import { moveStock } from '../catalog/move-stock.ts';
import { releaseCoupons } from '../coupons/hold-coupons.ts';
import { sendGift } from '../gifts/send-gift.ts';
import { notifyMember } from '../notifications/notify.ts';
import { cancelUnpaidOrder } from '../orders/cancel-unpaid-order.ts';
import { sendConfirmationMailJob } from '../orders/confirmation-mail.ts';
import {
  getOrderContents,
  markOrderPaid,
  scheduleOrderDeletion,
  type OrderContents,
} from '../orders/pending-orders.ts';
import { rescheduleDelivery } from '../orders/reschedule-delivery.ts';
import { getNextAttemptState } from '../payments/attempt-state.ts';
import { getAttempt, updateAttemptState, type Attempt } from '../payments/attempts.ts';
import { requestRefund } from '../payments/refunds.ts';

function getOrderTitle(order: OrderContents): string {
  return order.lines[0]?.title ?? '';
}

async function removeOrderFromCart(tx: TransactionContext, userId: string, order: OrderContents) {
  if (!order.isFromCart) return;
  await removeCartLines(
    tx,
    userId,
    order.lines.map((line) => line.skuId),
  );
}

/** Everything that follows from a payment, however it was made and whoever reported it. */
async function completeOrder(tx: TransactionContext, attempt: Attempt) {
  const { userId, orderId, amountWon } = attempt;
  const order = await markOrderPaid(tx, orderId);
  if (attempt.status === 'awaitingDeposit') await rescheduleDelivery(tx, orderId);
  else await removeOrderFromCart(tx, userId, order);
  if (order.giftId !== null) await sendGift(tx, order.giftId);

  await notifyMember(tx, userId, {
    message: 'orderPaid',
    id: orderId,
    params: { title: getOrderTitle(order), totalWon: amountWon },
  });
  await sendConfirmationMailJob.enqueue(tx, { orderId });
}

async function releaseOrder(tx: TransactionContext, attempt: Attempt) {
  const { userId, orderId } = attempt;
  const order = await getOrderContents(tx, orderId);
  if (attempt.status === 'awaitingDeposit') {
    await cancelUnpaidOrder(tx, orderId);
    await notifyMember(tx, userId, {
      message: 'unpaidOrderCancelled',
      id: orderId,
      params: { title: getOrderTitle(order) },
    });
  } else {
    await scheduleOrderDeletion(tx, orderId);
  }
  await releaseCoupons(tx, orderId);
  await moveStock(
    tx,
    `release:${attempt.id}`,
    order.lines.map(({ skuId, qty }) => ({ skuId, delta: qty })),
  );
}

/** The order is left alone: by now its stock may be sold, and the order paid by another attempt or deleted. */
async function refundLateApproval(tx: TransactionContext, attempt: Attempt) {
  const { id: attemptId, userId, orderId, amountWon } = attempt;
  await requestRefund(tx, { causeKey: `lateApproval:${attemptId}`, orderId, attemptId, amountWon });
  await notifyMember(tx, userId, { message: 'paymentReversed', id: orderId, params: { amountWon } });
}

/**
 * Moves `attempt` and its order as `outcome` requires, and returns the attempt as it then is.
 * It locks the member first; `attempt` may have been read before that.
 */
export async function applyOutcome(
  tx: TransactionContext,
  attempt: Attempt,
  outcome: LookupOutcome,
): Promise<Attempt> {
  const nextState = getNextAttemptState(attempt, outcome, tx.clock.now());
  const isCurrent = await updateAttemptState(tx, attempt, nextState);
  if (!isCurrent) return applyOutcome(tx, await getAttempt(tx, attempt.id), outcome);
  if (nextState.status === attempt.status) return { ...attempt, ...nextState };

  switch (nextState.status) {
    case 'paid':
      await completeOrder(tx, attempt);
      break;
    case 'awaitingDeposit':
      await removeOrderFromCart(tx, attempt.userId, await getOrderContents(tx, attempt.orderId));
      break;
    case 'declined':
    case 'cancelled':
    case 'expired':
      await releaseOrder(tx, attempt);
      break;
    case 'reversed':
      await refundLateApproval(tx, attempt);
      break;
    case 'unknown':
      break;
  }
  return { ...attempt, ...nextState };
}

/** `applyOutcome` in a transaction of its own. */
export function settleAttempt(context: Context, attempt: Attempt, outcome: LookupOutcome): Promise<Attempt> {
  return runTransaction(context, (tx) => applyOutcome(tx, attempt, outcome));
}
