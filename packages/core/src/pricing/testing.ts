import * as fc from 'fast-check';
import { addDuration, DAY_MS } from '../time/durations.ts';
import type { CardBenefit, PricingCoupon, PricingInput, PricingLine } from './types.ts';

export const NOW = new Date('2027-01-11T14:00:00+09:00');
const END_OF_JANUARY = new Date('2027-02-01T00:00:00+09:00');

export function buildLine(id: string, unitPrice: number, overrides: Partial<PricingLine> = {}): PricingLine {
  return {
    skuId: id,
    productId: id,
    sellerId: 'seller',
    shippingType: 'fast',
    unitPrice,
    qty: 1,
    ...overrides,
  };
}

export function buildCoupon(overrides: Partial<PricingCoupon> = {}): PricingCoupon {
  return {
    id: 'coupon',
    appliesTo: 'line',
    kind: 'amount',
    value: 5000,
    maxDiscount: null,
    minOrder: 0,
    productScope: null,
    validFrom: new Date('2027-01-01T00:00:00+09:00'),
    validTo: END_OF_JANUARY,
    ...overrides,
  };
}

export function buildBenefit(overrides: Partial<CardBenefit> = {}): CardBenefit {
  return {
    id: 'benefit',
    paymentMethod: 'card',
    discountPercent: 10,
    maxDiscount: 3000,
    minOrder: 0,
    validTo: END_OF_JANUARY,
    ...overrides,
  };
}

export function buildInput(overrides: Partial<PricingInput>): PricingInput {
  return {
    lines: [buildLine('A', 50_000)],
    coupons: [],
    benefits: [],
    method: 'card',
    now: NOW,
    ...overrides,
  };
}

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
