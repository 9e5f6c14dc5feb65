import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { createInputArbitrary } from './arbitraries.ts';
import { chooseCoupons, compareByExpiry } from './choose-coupons.ts';
import { sumAmounts } from './discounts.ts';
import { getMaxBenefit } from './max-benefit.ts';
import { quoteOrder } from './quote.ts';
import { NOW } from './testing.ts';
import type { CouponChoice, PricingInput } from './types.ts';
import { getUnitShares } from './unit-shares.ts';

function quoteBestChoices(input: PricingInput) {
  return quoteOrder(input, chooseCoupons(input).choices);
}

/** Lists the ways to add one coupon to `choices` on one of `skuIds` that `quoteOrder` accepts. */
function listExtensions(input: PricingInput, choices: CouponChoice[], skuIds: (string | null)[]) {
  return skuIds
    .flatMap((skuId) => input.coupons.map((coupon) => [...choices, { couponId: coupon.id, skuId }]))
    .filter((extended) => quoteOrder(input, extended).refusals.length === 0);
}

function findCheapest(input: PricingInput, combinations: CouponChoice[][]) {
  return combinations
    .map((choices) => ({ choices, total: quoteOrder(input, choices).total }))
    .reduce((best, next) =>
      (next.total - best.total || next.choices.length - best.choices.length) < 0 ? next : best,
    );
}

function chooseByBruteForce(input: PricingInput) {
  let combinations: CouponChoice[][] = [[]];
  for (const skuId of [...input.lines.map((line) => line.skuId), null]) {
    combinations = combinations.flatMap((choices) => [choices, ...listExtensions(input, choices, [skuId])]);
  }
  return findCheapest(input, combinations);
}

/** Takes the largest line discount until none is left, then the best cart coupon. */
function chooseGreedily(input: PricingInput) {
  const skuIds = input.lines.map((line) => line.skuId);
  const lineInput = { ...input, method: null, coupons: input.coupons.toSorted(compareByExpiry) };
  let choices: CouponChoice[] = [];
  for (let round = 0; round < skuIds.length; round += 1) {
    choices = findCheapest(lineInput, [choices, ...listExtensions(lineInput, choices, skuIds)]).choices;
  }
  return findCheapest(input, [choices, ...listExtensions(input, choices, [null])]);
}

const quoteArbitrary = createInputArbitrary(5, 5).map(quoteBestChoices);

test('the choice equals brute force up to 6 lines and 8 coupons', async () => {
  const property = fc.property(createInputArbitrary(6, 8), (input) => {
    const expected = chooseByBruteForce(input);
    expect(quoteBestChoices(input)).toMatchObject({ total: expected.total, refusals: [] });
    expect(chooseCoupons(input).choices).toHaveLength(expected.choices.length);
  });
  await fc.assert(property, { numRuns: 100, endOnFailure: true });
});

test('the choice is never worse than greedy on larger carts', async () => {
  const property = fc.property(createInputArbitrary(12, 24), (input) => {
    expect(quoteBestChoices(input).total).toBeLessThanOrEqual(chooseGreedily(input).total);
  });
  await fc.assert(property, { numRuns: 20, endOnFailure: true });
});

test('the order of the coupons does not change the choice', async () => {
  const property = fc.property(createInputArbitrary(12, 24), (input) => {
    expect(chooseCoupons({ ...input, coupons: input.coupons.toReversed() })).toEqual(chooseCoupons(input));
  });
  await fc.assert(property, { numRuns: 20, endOnFailure: true });
});

test('checkout for one unit is never above its maximum-benefit price', async () => {
  const property = fc.property(createInputArbitrary(2, 12), (input) => {
    for (const line of input.lines) {
      const { price, paymentMethod } = getMaxBenefit(line, input.coupons, input.benefits, NOW);
      const checkout = { ...input, lines: [{ ...line, qty: 1 }], method: paymentMethod };
      const quote = quoteOrder(checkout, chooseCoupons(checkout).choices);
      expect(quote.total - quote.shippingFee).toBeLessThanOrEqual(price);
    }
  });
  await fc.assert(property, { numRuns: 500 });
});

test('unit shares and shipping sum to the total', async () => {
  const property = fc.property(quoteArbitrary, (quote) => {
    expect(sumAmounts(getUnitShares(quote), (unit) => unit.total) + quote.shippingFee).toBe(quote.total);
  });
  await fc.assert(property, { numRuns: 300 });
});

test('no unit costs less than 0', async () => {
  const property = fc.property(quoteArbitrary, (quote) => {
    expect(Math.min(...getUnitShares(quote).map((unit) => unit.total))).toBeGreaterThanOrEqual(0);
  });
  await fc.assert(property, { numRuns: 300 });
});
