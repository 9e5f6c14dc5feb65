import type { PaymentMethod } from '../contract/fields.ts';
import type { CardBenefit, CouponTerms, PricingCoupon, PricingLine } from './types.ts';

export function sumAmounts<Item>(items: readonly Item[], getAmount: (item: Item) => number): number {
  return items.reduce((sum, item) => sum + getAmount(item), 0);
}

export function getLineSubtotal(line: PricingLine): number {
  return line.unitPrice * line.qty;
}

export function getDiscountPercent(listPrice: number, salePrice: number): number {
  return Math.round(((listPrice - salePrice) * 100) / listPrice);
}

function getPercentOf(amount: number, percent: number): number {
  return Math.floor((amount * percent) / 100);
}

export function isInScope(coupon: Pick<CouponTerms, 'productScope'>, productId: string): boolean {
  return coupon.productScope === null || coupon.productScope.includes(productId);
}

export function isValidAt(coupon: PricingCoupon, now: Date): boolean {
  return coupon.validFrom.getTime() <= now.getTime() && now.getTime() < coupon.validTo.getTime();
}

/** Returns what `coupon` takes off `amount`, which is 0 below its minimum. */
export function getCouponDiscount(coupon: CouponTerms, amount: number): number {
  if (amount < coupon.minOrder) return 0;
  const discount = coupon.kind === 'percent' ? getPercentOf(amount, coupon.value) : coupon.value;
  return Math.min(discount, coupon.maxDiscount ?? discount, amount);
}

/** Keeps the benefits of `method` whose minimum is met by `subtotal`, the goods before coupons. */
export function filterApplicableBenefits(
  benefits: readonly CardBenefit[],
  method: PaymentMethod | null,
  subtotal: number,
  now: Date,
): CardBenefit[] {
  return benefits.filter(
    (benefit) => benefit.paymentMethod === method && isBenefitApplicable(benefit, subtotal, now),
  );
}

export function isBenefitApplicable(benefit: CardBenefit, subtotal: number, now: Date): boolean {
  return subtotal >= benefit.minOrder && now.getTime() < benefit.validTo.getTime();
}

/** Returns the applicable benefit that takes the most off `amount`, the goods after coupons. */
export function findBestBenefit(
  applicableBenefits: readonly CardBenefit[],
  amount: number,
): { benefit: CardBenefit; discount: number } | null {
  let best = null;
  for (const benefit of applicableBenefits) {
    const discount = Math.min(getPercentOf(amount, benefit.discountPercent), benefit.maxDiscount);
    if (discount > (best?.discount ?? 0)) best = { benefit, discount };
  }
  return best;
}
