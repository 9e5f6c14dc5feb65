import type { Refund, RefundAdjustment } from '../contract/order-claims.ts';
import { sumAmounts } from '../pricing/discounts.ts';

function isEquivalent(first: RefundAdjustment, second: RefundAdjustment): boolean {
  return (
    first.kind === second.kind &&
    first.sourceId === second.sourceId &&
    Math.sign(first.amountWon) === Math.sign(second.amountWon)
  );
}

/**
 * Keeps those of `agreedAdjustments` that `recomputed` still has, so no deduction is added that the member was not
 * shown. Deductions are capped at the refund.
 */
export function reviseRefund(agreedAdjustments: readonly RefundAdjustment[], recomputed: Refund): Refund {
  const { goodsWon } = recomputed;
  const applicable = agreedAdjustments.filter((agreed) =>
    recomputed.adjustments.some((adjustment) => isEquivalent(agreed, adjustment)),
  );

  const adjustments = applicable.filter(({ amountWon }) => amountWon > 0);
  let refundWon = goodsWon + sumAmounts(adjustments, ({ amountWon }) => amountWon);
  for (const deduction of applicable.filter(({ amountWon }) => amountWon < 0)) {
    const deductedWon = Math.min(-deduction.amountWon, refundWon);
    if (deductedWon > 0) adjustments.push({ ...deduction, amountWon: -deductedWon });
    refundWon -= deductedWon;
  }
  return { goodsWon, adjustments, refundWon };
}
