import type { Refund } from '@mall/core/contract/order-claims';
import { finalizeRefunds } from '@mall/core/order-claims/quote-refund';
import type { TransactionContext } from '../../platform/context.ts';
import { notifyMember } from '../notifications/notify.ts';
import { requestRefund } from '../payments/refunds.ts';
import { getClaimTitle, loadClaimableOrder, resolveClaimUnits, type Claim } from './claimable-order.ts';

async function storeRefund(
  { db }: TransactionContext,
  claimId: string,
  { refundWon, adjustments }: Refund,
): Promise<void> {
  await db.updateTable('orderClaims').set({ refundWon }).where('id', '=', claimId).execute();
  await db.deleteFrom('orderClaimAdjustments').where('claimId', '=', claimId).execute();
  const rows = adjustments.map((adjustment) => ({ ...adjustment, claimId }));
  if (rows.length > 0) await db.insertInto('orderClaimAdjustments').values(rows).execute();
}

/** Stores the refunds that were provisional until `closedReturn` closed, and pays the increase of those already paid. */
export async function reviseLaterRefunds(
  tx: TransactionContext,
  orderId: string,
  closedReturn: Claim,
): Promise<void> {
  const order = resolveClaimUnits(await loadClaimableOrder(tx, orderId));
  for (const { claim, refund } of finalizeRefunds(order, closedReturn.position)) {
    await storeRefund(tx, claim.id, refund);
    const increaseWon = refund.refundWon - claim.refundWon;
    if (increaseWon === 0) continue;

    if (claim.status === 'completed') {
      const causeKey = `claimIncrease:${claim.id}`;
      await requestRefund(tx, { orderId, attemptId: order.attemptId, causeKey, amountWon: increaseWon });
    }
    const params = { title: getClaimTitle(claim), refundWon: refund.refundWon };
    await notifyMember(tx, order.userId, { message: 'refundRevised', id: orderId, params });
  }
}
