import { applyCoupons } from '@mall/core/pricing/apply-coupons';
import type { CouponChoice, PricingInput } from '@mall/core/pricing/types';
import type { Quote } from './queries';

export interface CouponOption {
  coupon: Quote['usableCoupons'][number];
  /** 0 where the order is below the coupon's minimum. */
  discount: number;
  isUsedElsewhere: boolean;
}

/** Puts `couponId`, or no coupon, on the line `skuId` (null for the cart), and takes it off any other line. */
export function replaceChoice(
  choices: readonly CouponChoice[],
  skuId: string | null,
  couponId: string | null,
): CouponChoice[] {
  const otherChoices = choices.filter((choice) => choice.skuId !== skuId && choice.couponId !== couponId);
  return couponId === null ? otherChoices : [...otherChoices, { couponId, skuId }];
}

function toPricingInput({ groups, usableCoupons, quotedAt }: Quote): PricingInput {
  return {
    lines: groups.flatMap(({ lines, sellerId, shippingType }) =>
      lines.map((line) => ({ ...line, sellerId, shippingType })),
    ),
    coupons: usableCoupons.map((coupon) => ({
      ...coupon,
      validFrom: new Date(coupon.validFrom),
      validTo: new Date(coupon.validTo),
    })),
    benefits: [],
    method: null,
    now: new Date(quotedAt),
  };
}

/** Previews each coupon whose scope covers the line `skuId` (null for the cart), largest discount first. */
export function listCouponOptions(quote: Quote, skuId: string | null): CouponOption[] {
  const input = toPricingInput(quote);
  // Only a cart coupon depends on the other choices: it applies to what the line coupons leave.
  const otherChoices = skuId === null ? quote.coupons : [];
  return quote.usableCoupons
    .flatMap((coupon) => {
      const { coupons, refusals } = applyCoupons(input, replaceChoice(otherChoices, skuId, coupon.id));
      const refusal = refusals.find(({ couponId }) => couponId === coupon.id);
      if (refusal && refusal.reason !== 'belowMinimum') return [];
      return {
        coupon,
        discount: coupons.find(({ couponId }) => couponId === coupon.id)?.discount ?? 0,
        isUsedElsewhere: quote.coupons.some(
          (choice) => choice.couponId === coupon.id && choice.skuId !== skuId,
        ),
      };
    })
    .sort((a, b) => b.discount - a.discount);
}
