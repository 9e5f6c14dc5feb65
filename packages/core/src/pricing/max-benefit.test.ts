import { expect, test } from 'vitest';
import { getMaxBenefit } from './max-benefit.ts';
import { buildBenefit, buildCoupon, buildLine, NOW } from './testing.ts';

const unit = buildLine('A', 50_000);

test('50,000 with a 5,000 coupon and 10% up to 3,000 by card is 42,000', () => {
  expect(getMaxBenefit(unit, [buildCoupon()], [buildBenefit()], NOW)).toEqual({
    price: 42_000,
    couponId: 'coupon',
    couponDiscount: 5000,
    paymentMethod: 'card',
    cardDiscount: 3000,
    shippingFee: 0,
  });
});

test('the card benefit is a percent of what the coupon leaves', () => {
  expect(getMaxBenefit(unit, [buildCoupon()], [buildBenefit({ maxDiscount: 10_000 })], NOW).price).toBe(
    40_500,
  );
});

test.for([
  { minOrder: 50_000, expected: 42_000 },
  { minOrder: 50_001, expected: 45_000 },
])('a card minimum of $minOrder tests the goods before coupons', ({ minOrder, expected }) => {
  expect(getMaxBenefit(unit, [buildCoupon()], [buildBenefit({ minOrder })], NOW).price).toBe(expected);
});

test('only the best coupon counts', () => {
  const coupons = [buildCoupon(), buildCoupon({ id: 'best', appliesTo: 'cart', value: 6000 })];
  expect(getMaxBenefit(unit, coupons, [], NOW)).toMatchObject({ price: 44_000, couponId: 'best' });
});

test('the best payment method counts', () => {
  const benefits = [buildBenefit(), buildBenefit({ paymentMethod: 'applePay', maxDiscount: 4000 })];
  expect(getMaxBenefit(unit, [], benefits, NOW)).toMatchObject({ price: 46_000, paymentMethod: 'applePay' });
});
