import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import type { ClaimKind } from '../contract/claim-states.ts';
import type { ClaimCause } from '../contract/order-claims.ts';
import { createInputArbitrary } from '../pricing/arbitraries.ts';
import { sumAmounts } from '../pricing/discounts.ts';
import { buildBenefit, buildCoupon, buildLine } from '../pricing/testing.ts';
import type { PricingInput } from '../pricing/types.ts';
import { computeRefund, type RefundableOrder, type RefundUnit } from './compute-refund.ts';
import { buildBoughtOrder } from './testing.ts';

/** A claim takes effect unless its refund is negative, as on the server. */
function buyOrder(overrides: Partial<PricingInput>) {
  const { paidWon, ...boughtOrder } = buildBoughtOrder(overrides);
  const order: RefundableOrder = { ...boughtOrder, adjustments: [] };

  function claimUnits(
    units: readonly RefundUnit[],
    kind: ClaimKind = 'cancellation',
    cause: ClaimCause = 'changeOfMind',
  ) {
    const refund = computeRefund(order, { kind, cause, units });
    if (refund.refundWon >= 0) {
      order.units = order.units.filter((unit) => !units.includes(unit));
      order.adjustments = [...order.adjustments, ...refund.adjustments];
    }
    return refund.refundWon;
  }

  function claimUnit(skuId: string, kind?: ClaimKind, cause?: ClaimCause) {
    return claimUnits(order.units.filter((unit) => unit.skuId === skuId).slice(0, 1), kind, cause);
  }

  return { order, paidWon, claimUnits, claimUnit };
}

const buildLines = (priceA: number, priceB: number) => [buildLine('A', priceA), buildLine('B', priceB)];

describe('cancelling', () => {
  test('60,000 + 40,000 with a cart coupon of 10,000: the second refunds 36,000', () => {
    const coupons = [buildCoupon({ appliesTo: 'cart', value: 10_000 })];
    expect(buyOrder({ lines: buildLines(60_000, 40_000), coupons }).claimUnit('B')).toBe(36_000);
  });

  test('25,000 + 10,000 in one group: 7,000 and then 28,000', () => {
    const { claimUnit } = buyOrder({ lines: buildLines(25_000, 10_000) });
    expect([claimUnit('B'), claimUnit('A')]).toEqual([7000, 28_000]);
  });

  test('45,000 + 5,000 with a cart coupon of 10,000 from 50,000: the second goes only with the first', () => {
    const coupons = [buildCoupon({ appliesTo: 'cart', value: 10_000, minOrder: 50_000 })];
    const { order, claimUnit, claimUnits } = buyOrder({ lines: buildLines(45_000, 5000), coupons });
    expect([claimUnit('B'), claimUnits(order.units)]).toEqual([-5000, 40_000]);
  });

  test('3 × 40,000 with a coupon of 1,000, one by one: 39,666, 39,667 and 39,667', () => {
    const { claimUnit } = buyOrder({
      lines: [buildLine('A', 40_000, { qty: 3 })],
      coupons: [buildCoupon({ value: 1000 })],
    });
    expect([claimUnit('A'), claimUnit('A'), claimUnit('A')].sort()).toEqual([39_666, 39_667, 39_667]);
  });

  test('free shipping is deducted once', () => {
    const { claimUnit } = buyOrder({ lines: [buildLine('A', 10_000, { qty: 4 })] });
    expect([claimUnit('A'), claimUnit('A'), claimUnit('A'), claimUnit('A')]).toEqual([
      10_000, 7000, 10_000, 13_000,
    ]);
  });

  test("a card benefit is deducted when the rest is below the benefit's minimum", () => {
    const { claimUnit } = buyOrder({
      lines: buildLines(40_000, 20_000),
      benefits: [buildBenefit({ minOrder: 50_000 })],
    });
    expect([claimUnit('B'), claimUnit('A')]).toEqual([17_000, 40_000]);
  });

  test("nothing is deducted for the seller's fault", () => {
    expect(
      buyOrder({ lines: buildLines(25_000, 10_000) }).claimUnit('B', 'cancellation', 'unavailable'),
    ).toBe(10_000);
  });
});

describe('returning', () => {
  test.each([
    { price: 50_000, cause: 'changeOfMind', expectedWon: 47_000 },
    { price: 20_000, cause: 'changeOfMind', expectedWon: 17_000 },
    { price: 2000, cause: 'changeOfMind', expectedWon: 0 },
    { price: 20_000, cause: 'faulty', expectedWon: 23_000 },
  ] as const)('goods of $price for $cause refund $expectedWon', ({ price, cause, expectedWon }) => {
    expect(buyOrder({ lines: [buildLine('A', price)] }).claimUnit('A', 'return', cause)).toBe(expectedWon);
  });
});

describe('in any steps', () => {
  const stepsArbitrary = fc.array(
    fc.record({ unitMask: fc.nat(4095), cause: fc.constantFrom('changeOfMind', 'changeOfMind', 'faulty') }),
    { maxLength: 6 },
  );

  /** Claims the units in each step's mask, and then all that are left. */
  function claimEverything(
    input: PricingInput,
    kind: ClaimKind,
    steps: { unitMask: number; cause: ClaimCause }[],
  ) {
    const { order, paidWon, claimUnits } = buyOrder(input);
    const refunds = steps.map(({ unitMask, cause }) =>
      claimUnits(
        order.units.filter((_, index) => unitMask & (1 << index)),
        kind,
        cause,
      ),
    );
    const refundedWon = sumAmounts([...refunds, claimUnits(order.units, kind)], (refundWon) =>
      Math.max(0, refundWon),
    );
    return { order, paidWon, refundedWon };
  }

  test('cancelling everything refunds exactly what was paid', async () => {
    await fc.assert(
      fc.property(createInputArbitrary(4, 4), stepsArbitrary, (input, steps) => {
        const { paidWon, refundedWon } = claimEverything(input, 'cancellation', steps);
        expect(refundedWon).toBe(paidWon);
      }),
      { numRuns: 1000 },
    );
  });

  test('returning everything costs the member nothing but shipping', async () => {
    await fc.assert(
      fc.property(createInputArbitrary(4, 4), stepsArbitrary, (input, steps) => {
        const { order, paidWon, refundedWon } = claimEverything(input, 'return', steps);
        const shippingAdjustments = order.adjustments.filter(
          ({ kind }) => kind === 'shippingFee' || kind === 'returnShipping',
        );
        const shippingWon =
          sumAmounts(order.shipments, ({ shippingFee }) => shippingFee) -
          sumAmounts(shippingAdjustments, ({ amountWon }) => amountWon);
        expect(paidWon - refundedWon).toBe(shippingWon);
      }),
      { numRuns: 1000 },
    );
  });
});
