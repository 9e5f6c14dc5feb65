import { expect, test } from 'vitest';
import { quoteOrder } from './quote.ts';
import { buildCoupon, buildInput, buildLine } from './testing.ts';
import { getUnitShares } from './unit-shares.ts';

test('a cart coupon is split in proportion to the prices', () => {
  const input = buildInput({
    lines: [buildLine('A', 60_000), buildLine('B', 40_000)],
    coupons: [buildCoupon({ appliesTo: 'cart', value: 10_000 })],
  });
  const units = getUnitShares(quoteOrder(input, [{ couponId: 'coupon', skuId: null }]));
  expect(units.map((unit) => unit.total)).toEqual([54_000, 36_000]);
});

test('the won that does not divide goes to one unit', () => {
  const input = buildInput({
    lines: [buildLine('A', 40_000, { qty: 3 })],
    coupons: [buildCoupon({ value: 1000 })],
  });
  const units = getUnitShares(quoteOrder(input, [{ couponId: 'coupon', skuId: 'A' }]));
  expect(units.map((unit) => unit.total)).toEqual([39_666, 39_667, 39_667]);
});
