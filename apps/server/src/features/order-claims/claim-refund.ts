import { addBusinessDays } from '@mall/core/delivery/delivery-date';
import { REFUND_DUE_BUSINESS_DAYS } from '@mall/core/order-claims/claim-rules';
import { sumAmounts } from '@mall/core/pricing/discounts';
import { getKstDay, type Day } from '@mall/core/time/kst';
import type { TransactionContext } from '../../platform/context.ts';
import { getHolidays } from '../delivery/holidays.ts';
import { appendLedgerEntry } from '../payments/ledger.ts';
import { requestRefund } from '../payments/refunds.ts';
import type { Claim, ClaimableOrder } from './claimable-order.ts';

export async function getRefundDueDay(tx: TransactionContext): Promise<Day> {
  return addBusinessDays(getKstDay(tx.clock.now()), REFUND_DUE_BUSINESS_DAYS, await getHolidays(tx));
}

/** Enters the claim's refund and deductions in the ledger. The money is sent after the commit. */
export async function refundClaim(
  tx: TransactionContext,
  order: ClaimableOrder,
  claim: Claim,
): Promise<void> {
  const payment = { orderId: order.id, attemptId: order.attemptId };
  const deductedWon = sumAmounts(claim.adjustments, ({ amountWon }) => Math.max(0, -amountWon));
  if (deductedWon > 0) {
    await appendLedgerEntry(tx, {
      ...payment,
      causeKey: `deduction:${claim.id}`,
      kind: 'deduction',
      amountWon: deductedWon,
    });
  }
  await requestRefund(tx, { ...payment, causeKey: `claim:${claim.id}`, amountWon: claim.refundWon });
}
