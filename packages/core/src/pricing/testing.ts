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
