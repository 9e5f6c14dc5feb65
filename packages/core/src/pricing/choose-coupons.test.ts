import { expect, test } from 'vitest';
import { chooseCoupons, MAX_SEARCH_STEPS } from './choose-coupons.ts';
import { quoteOrder } from './quote.ts';
import { buildCoupon, buildInput, buildLine } from './testing.ts';
import type { PricingInput } from './types.ts';

function quoteBestChoices(input: PricingInput) {
  return quoteOrder(input, chooseCoupons(input).choices);
}

/** Every coupon fits every line, which leaves the search the least to prune. */
function buildDenseInput(lineCount: number, couponCount: number, cartCouponCount: number) {
  return buildInput({
    lines: Array.from({ length: lineCount }, (_, index) => buildLine(`line${index}`, 100_000 + index)),
    coupons: Array.from({ length: couponCount }, (_, index) =>
      buildCoupon({
        id: `coupon${index}`,
        appliesTo: index < cartCouponCount ? 'cart' : 'line',
        value: index === couponCount - 1 ? 90_000 : 1000,
      }),
    ),
  });
}

test('a line coupon is left out where it would cost the better cart coupon', () => {
  const input = buildInput({
    lines: [buildLine('A', 52_000)],
    coupons: [
      buildCoupon({ value: 3000 }),
      buildCoupon({ id: 'cart', appliesTo: 'cart', value: 10_000, minOrder: 50_000 }),
    ],
  });
  expect(quoteBestChoices(input)).toMatchObject({ total: 42_000, coupons: [{ couponId: 'cart' }] });
});

test('the largest discount gives way where that frees a line for another coupon', () => {
  const input = buildInput({
    lines: [buildLine('A', 50_000), buildLine('B', 40_000)],
    coupons: [
      buildCoupon({ id: 'X', kind: 'percent', value: 10 }),
      buildCoupon({ id: 'Y', value: 4500, productScope: ['A'] }),
    ],
  });
  expect(quoteBestChoices(input)).toMatchObject({
    total: 81_500,
    coupons: [
      { couponId: 'Y', skuId: 'A' },
      { couponId: 'X', skuId: 'B' },
    ],
  });
});

test('a tie uses fewer coupons', () => {
  const input = buildInput({
    lines: [buildLine('A', 5000)],
    coupons: [buildCoupon({ value: 1000 }), buildCoupon({ id: 'cart', appliesTo: 'cart' })],
  });
  expect(chooseCoupons(input).choices).toEqual([{ couponId: 'cart', skuId: null }]);
});

test('a tie between equal coupons uses the one that expires first', () => {
  const expiring = buildCoupon({ id: 'expiring', validTo: new Date('2027-01-12T00:00:00+09:00') });
  expect(chooseCoupons(buildInput({ coupons: [buildCoupon(), expiring] })).choices).toEqual([
    { couponId: 'expiring', skuId: 'A' },
  ]);
});

test('the search of 6 lines and 8 coupons ends before the step limit', () => {
  expect(chooseCoupons(buildDenseInput(6, 8, 0)).stepCount).toBeLessThan(MAX_SEARCH_STEPS);
});

test('50 lines and 100 coupons are served within the step limit', () => {
  const { choices, stepCount } = chooseCoupons(buildDenseInput(50, 100, 20));
  expect(stepCount).toBeLessThanOrEqual(MAX_SEARCH_STEPS);
  expect(choices).toHaveLength(51);
});
