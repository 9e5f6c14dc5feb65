import { describe, expect, test } from 'vitest';
import { getDiscountPercent } from './discounts.ts';
import { quoteOrder } from './quote.ts';
import { buildBenefit, buildCoupon, buildInput, buildLine, NOW } from './testing.ts';

const onLineA = { couponId: 'coupon', skuId: 'A' };
const onCart = { couponId: 'cart', skuId: null };

describe('discounts', () => {
  test('a percent discount is rounded down to the won', () => {
    const input = buildInput({
      lines: [buildLine('A', 19_990)],
      coupons: [buildCoupon({ kind: 'percent', value: 15 })],
    });
    const quote = quoteOrder(input, [onLineA]);
    expect(quote.total - quote.shippingFee).toBe(16_992);
  });

  test('a percent discount is capped by maxDiscount', () => {
    const input = buildInput({ coupons: [buildCoupon({ kind: 'percent', value: 50, maxDiscount: 7000 })] });
    expect(quoteOrder(input, [onLineA]).couponDiscount).toBe(7000);
  });

  test('a coupon larger than the goods leaves the shipping fee to pay', () => {
    const input = buildInput({ lines: [buildLine('A', 4000)], coupons: [buildCoupon()] });
    expect(quoteOrder(input, [onLineA])).toMatchObject({ couponDiscount: 4000, total: 3000 });
  });

  test('a line coupon applies once, whatever the quantity', () => {
    const input = buildInput({ lines: [buildLine('A', 50_000, { qty: 3 })], coupons: [buildCoupon()] });
    expect(quoteOrder(input, [onLineA]).couponDiscount).toBe(5000);
  });

  test('a cart coupon counts only the lines in its scope', () => {
    const input = buildInput({
      lines: [buildLine('A', 50_000), buildLine('B', 40_000)],
      coupons: [
        buildCoupon({ id: 'cart', appliesTo: 'cart', kind: 'percent', value: 10, productScope: ['B'] }),
      ],
    });
    expect(quoteOrder(input, [onCart]).coupons).toEqual([
      { ...onCart, discount: 4000, minOrder: 0, scopeSkuIds: ['B'] },
    ]);
  });

  test('the benefit of another method does not apply', () => {
    const input = buildInput({ benefits: [buildBenefit({ paymentMethod: 'applePay' })] });
    expect(quoteOrder(input, [])).toMatchObject({ cardBenefit: null, cardDiscount: 0 });
  });

  test('an expired benefit does not apply', () => {
    expect(quoteOrder(buildInput({ benefits: [buildBenefit({ validTo: NOW })] }), []).cardDiscount).toBe(0);
  });

  test('the discount percent rounds half up', () => {
    expect(getDiscountPercent(20_000, 17_100)).toBe(15);
    expect(getDiscountPercent(20_000, 17_101)).toBe(14);
  });
});

describe('shipping', () => {
  test('free shipping tests the group before coupons', () => {
    const input = buildInput({ lines: [buildLine('A', 30_000)], coupons: [buildCoupon({ value: 2000 })] });
    expect(quoteOrder(input, [onLineA]).total).toBe(28_000);
  });

  test('a group one won short pays shipping', () => {
    const quote = quoteOrder(buildInput({ lines: [buildLine('A', 29_999)] }), []);
    expect(quote).toMatchObject({ total: 32_999, groups: [{ amountToFreeShipping: 1 }] });
  });

  test('each seller and shipping type is a group with a fee of its own', () => {
    const lines = [
      buildLine('A', 20_000),
      buildLine('B', 20_000, { sellerId: 'other' }),
      buildLine('C', 20_000, { shippingType: 'standard' }),
      buildLine('D', 10_000),
    ];
    expect(quoteOrder(buildInput({ lines }), []).groups.map((group) => group.shippingFee)).toEqual([
      0, 3000, 3000,
    ]);
  });
});

describe('refusals', () => {
  test('a coupon valid to 31 January works at 23:59:59 KST', () => {
    const input = buildInput({ coupons: [buildCoupon()], now: new Date('2027-01-31T23:59:59+09:00') });
    expect(quoteOrder(input, [onLineA]).total).toBe(45_000);
  });

  test('a coupon valid to 31 January is refused at 00:00:00 KST', () => {
    const input = buildInput({ coupons: [buildCoupon()], now: new Date('2027-02-01T00:00:00+09:00') });
    expect(quoteOrder(input, [onLineA])).toMatchObject({
      total: 50_000,
      refusals: [{ reason: 'outsideValidity' }],
    });
  });

  test.for([
    { reason: 'unavailable', coupon: buildCoupon({ id: 'other' }) },
    { reason: 'outOfScope', coupon: buildCoupon({ productScope: ['B'] }) },
    { reason: 'belowMinimum', coupon: buildCoupon({ minOrder: 50_001 }) },
  ])('a line coupon is refused as $reason', ({ reason, coupon }) => {
    expect(quoteOrder(buildInput({ coupons: [coupon] }), [onLineA]).refusals).toEqual([
      { ...onLineA, reason },
    ]);
  });

  test('a cart coupon cannot be put on a line', () => {
    const input = buildInput({ coupons: [buildCoupon({ appliesTo: 'cart' })] });
    expect(quoteOrder(input, [onLineA]).refusals).toMatchObject([{ reason: 'outOfScope' }]);
  });

  test("a cart coupon's minimum tests the lines after line coupons", () => {
    const coupons = [buildCoupon(), buildCoupon({ id: 'cart', appliesTo: 'cart', minOrder: 50_000 })];
    expect(quoteOrder(buildInput({ coupons }), [onCart, onLineA]).refusals).toEqual([
      { ...onCart, reason: 'belowMinimum' },
    ]);
  });

  test('one coupon cannot be put on two lines', () => {
    const input = buildInput({
      lines: [buildLine('A', 50_000), buildLine('B', 50_000)],
      coupons: [buildCoupon()],
    });
    expect(quoteOrder(input, [onLineA, { ...onLineA, skuId: 'B' }]).refusals).toMatchObject([
      { skuId: 'B', reason: 'conflict' },
    ]);
  });

  test('one line cannot take two coupons', () => {
    const input = buildInput({ coupons: [buildCoupon(), buildCoupon({ id: 'second' })] });
    expect(quoteOrder(input, [onLineA, { ...onLineA, couponId: 'second' }]).refusals).toMatchObject([
      { couponId: 'second', reason: 'conflict' },
    ]);
  });

  test('a coupon is not used up on goods that are already free', () => {
    const input = buildInput({ lines: [buildLine('A', 0)], coupons: [buildCoupon()] });
    expect(quoteOrder(input, [onLineA]).refusals).toMatchObject([{ reason: 'noDiscount' }]);
  });
});
