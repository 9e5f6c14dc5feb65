import { expect, test } from 'vitest';
import { reviseRefund } from './revise-refund.ts';

const RETURN_SHIPPING = { kind: 'returnShipping', sourceId: 'shipment', amountWon: -3000 } as const;
const COUPON_CREDIT = { kind: 'cartCoupon', sourceId: 'coupon', amountWon: 7500 } as const;
const COUPON_DEDUCTION = { ...COUPON_CREDIT, amountWon: -2500 };

test('a credit that no longer applies is dropped without becoming a deduction', () => {
  const recomputed = {
    goodsWon: 37_500,
    adjustments: [COUPON_DEDUCTION, RETURN_SHIPPING],
    refundWon: 32_000,
  };
  expect(reviseRefund([COUPON_CREDIT, RETURN_SHIPPING], recomputed)).toEqual({
    goodsWon: 37_500,
    adjustments: [RETURN_SHIPPING],
    refundWon: 34_500,
  });
});

test('the remaining deductions are capped at the refund', () => {
  const cappedShipping = { ...RETURN_SHIPPING, amountWon: -1000 };
  const recomputed = { goodsWon: 1000, adjustments: [cappedShipping], refundWon: 0 };
  expect(reviseRefund([COUPON_CREDIT, RETURN_SHIPPING], recomputed)).toEqual(recomputed);
});
