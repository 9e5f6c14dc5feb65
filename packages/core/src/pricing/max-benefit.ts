import type { PaymentMethod } from '../contract/fields.ts';
import {
  findBestBenefit,
  getCouponDiscount,
  isBenefitApplicable,
  isInScope,
  isValidAt,
} from './discounts.ts';
import { quoteOrder } from './quote.ts';
import type { CardBenefit, PricingCoupon, PricingLine } from './types.ts';

interface MaxBenefit {
  /** The goods after the coupon and the card benefit, without shipping. */
  price: number;
  couponId: string | null;
  couponDiscount: number;
  /** The method that earns `cardDiscount`, or null where no benefit applies. */
  paymentMethod: PaymentMethod | null;
  cardDiscount: number;
  shippingFee: number;
}

/**
 * Quotes one unit with the best single coupon and the best payment method.
 * `benefits` must hold only those of the methods that the mall offers.
 */
export function getMaxBenefit(
  unit: Omit<PricingLine, 'qty'>,
  coupons: readonly PricingCoupon[],
  benefits: readonly CardBenefit[],
  now: Date,
): MaxBenefit {
  let bestCoupon = null;
  let bestDiscount = 0;
  for (const coupon of coupons) {
    const discount = getCouponDiscount(coupon, unit.unitPrice);
    if (discount > bestDiscount && isValidAt(coupon, now) && isInScope(coupon, unit.productId)) {
      bestCoupon = coupon;
      bestDiscount = discount;
    }
  }
  const choices = bestCoupon
    ? [{ couponId: bestCoupon.id, skuId: bestCoupon.appliesTo === 'line' ? unit.skuId : null }]
    : [];

  const applicableBenefits = benefits.filter((benefit) => isBenefitApplicable(benefit, unit.unitPrice, now));
  const method =
    findBestBenefit(applicableBenefits, unit.unitPrice - bestDiscount)?.benefit.paymentMethod ?? null;

  const quote = quoteOrder({ lines: [{ ...unit, qty: 1 }], coupons, benefits, method, now }, choices);
  return {
    price: quote.total - quote.shippingFee,
    couponId: bestCoupon?.id ?? null,
    couponDiscount: quote.couponDiscount,
    paymentMethod: method,
    cardDiscount: quote.cardDiscount,
    shippingFee: quote.shippingFee,
  };
}
