import * as fc from 'fast-check';
import { addDuration, DAY_MS } from '../time/durations.ts';
import { buildBenefit, buildCoupon, buildInput, buildLine, NOW } from './testing.ts';
import type { PricingInput } from './types.ts';

/** Round amounts are frequent, because ties and exact minimums arise from them. */
function createAmountArbitrary(max: number) {
  return fc.oneof(
    fc.integer({ min: 1, max }),
    fc.integer({ min: 1, max: max / 5000 }).map((count) => count * 5000),
  );
}

function createCouponArbitrary(productIds: string[]) {
  const discount = fc.oneof(
    fc.record({ kind: fc.constant('amount'), value: createAmountArbitrary(20_000) }),
    fc.record({ kind: fc.constant('percent'), value: fc.integer({ min: 1, max: 100 }) }),
  );
  const terms = fc.record({
    appliesTo: fc.constantFrom('line', 'line', 'cart'),
    maxDiscount: fc.option(createAmountArbitrary(20_000)),
    minOrder: fc.oneof(fc.constant(0), createAmountArbitrary(150_000)),
    productScope: fc.option(fc.subarray(productIds), { freq: 2 }),
    validTo: fc.integer({ min: 1, max: 3 }).map((dayCount) => addDuration(NOW, dayCount * DAY_MS)),
  });
  return fc.tuple(discount, terms).map(([first, second]) => ({ ...first, ...second }));
}

export function createInputArbitrary(
  maxLineCount: number,
  maxCouponCount: number,
): fc.Arbitrary<PricingInput> {
  const productIds = Array.from({ length: maxLineCount }, (_, index) => `product${index}`);
  const line = fc.record({
    unitPrice: createAmountArbitrary(60_000),
    qty: fc.integer({ min: 1, max: 3 }),
    sellerId: fc.constantFrom('seller1', 'seller2'),
  });
  const benefit = fc.record({
    paymentMethod: fc.constantFrom('card', 'applePay'),
    discountPercent: fc.integer({ min: 1, max: 100 }),
    maxDiscount: createAmountArbitrary(50_000),
    minOrder: fc.oneof(fc.constant(0), createAmountArbitrary(100_000)),
  });
  return fc
    .tuple(
      fc.array(line, { minLength: 1, maxLength: maxLineCount, size: 'max' }),
      fc.array(createCouponArbitrary(productIds), { maxLength: maxCouponCount, size: 'max' }),
      fc.array(benefit, { maxLength: 3 }),
    )
    .map(([lines, coupons, benefits]) =>
      buildInput({
        lines: lines.map((fields, index) => buildLine(`product${index}`, fields.unitPrice, fields)),
        coupons: coupons.map((fields, index) => buildCoupon({ ...fields, id: `coupon${index}` })),
        benefits: benefits.map((fields) => buildBenefit(fields)),
      }),
    );
}
