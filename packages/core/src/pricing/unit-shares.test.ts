import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { chooseCoupons } from './choose-coupons.ts';
import { sumAmounts } from './discounts.ts';
import { quoteOrder } from './quote.ts';
import { buildCoupon, buildInput, buildLine, createInputArbitrary } from './testing.ts';
import { getUnitShares } from './unit-shares.ts';

const quoteArbitrary = createInputArbitrary(5, 5).map((input) =>
  quoteOrder(input, chooseCoupons(input).choices),
);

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

test('unit shares and shipping sum to the total', () => {
  const property = fc.property(quoteArbitrary, (quote) => {
    expect(sumAmounts(getUnitShares(quote), (unit) => unit.total) + quote.shippingFee).toBe(quote.total);
  });
  fc.assert(property, { numRuns: 300 });
});

test('no unit costs less than 0', () => {
  const property = fc.property(quoteArbitrary, (quote) => {
    expect(Math.min(...getUnitShares(quote).map((unit) => unit.total))).toBeGreaterThanOrEqual(0);
  });
  fc.assert(property, { numRuns: 300 });
});
