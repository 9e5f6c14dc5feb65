import { getCouponDiscount, getLineSubtotal, isInScope, isValidAt, sumAmounts } from './discounts.ts';
import type { CouponChoice, PricingInput } from './types.ts';

type CouponRefusalReason =
  /** The buyer does not hold it and cannot claim it. */
  | 'unavailable'
  | 'outsideValidity'
  /** The coupon is already applied, or its line or the cart already has one. */
  | 'conflict'
  | 'outOfScope'
  | 'belowMinimum'
  /** It would be used up for nothing. */
  | 'noDiscount';

export interface CouponRefusal extends CouponChoice {
  reason: CouponRefusalReason;
}

export interface AppliedCoupon extends CouponChoice {
  discount: number;
  minOrder: number;
  /** The lines that `minOrder` tests and that share `discount`. */
  scopeSkuIds: string[];
}

function applyCoupon(
  { lines, coupons, now }: PricingInput,
  { couponId, skuId }: CouponChoice,
  earlierCoupons: readonly AppliedCoupon[],
): AppliedCoupon | CouponRefusalReason {
  const coupon = coupons.find(({ id }) => id === couponId);
  if (!coupon) return 'unavailable';
  if (!isValidAt(coupon, now)) return 'outsideValidity';
  if (earlierCoupons.some((earlier) => earlier.couponId === couponId || earlier.skuId === skuId))
    return 'conflict';

  const scopeLines = lines.filter(
    (line) =>
      skuId === (coupon.appliesTo === 'line' ? line.skuId : null) && isInScope(coupon, line.productId),
  );
  if (scopeLines.length === 0) return 'outOfScope';

  const amount = sumAmounts(
    scopeLines,
    (line) => getLineSubtotal(line) - getLineCouponDiscount(earlierCoupons, line.skuId),
  );
  if (amount < coupon.minOrder) return 'belowMinimum';

  const discount = getCouponDiscount(coupon, amount);
  if (discount === 0) return 'noDiscount';
  return {
    couponId,
    skuId,
    discount,
    minOrder: coupon.minOrder,
    scopeSkuIds: scopeLines.map((line) => line.skuId),
  };
}

function getLineCouponDiscount(coupons: readonly AppliedCoupon[], skuId: string): number {
  return coupons.find((coupon) => coupon.skuId === skuId)?.discount ?? 0;
}

/** Applies the line coupons, then the cart coupon to what they leave. */
export function applyCoupons(
  input: PricingInput,
  choices: readonly CouponChoice[],
): { coupons: AppliedCoupon[]; refusals: CouponRefusal[] } {
  const lineChoices = choices.filter((choice) => choice.skuId !== null);
  const cartChoices = choices.filter((choice) => choice.skuId === null);

  const coupons: AppliedCoupon[] = [];
  const refusals: CouponRefusal[] = [];
  for (const choice of [...lineChoices, ...cartChoices]) {
    const result = applyCoupon(input, choice, coupons);
    if (typeof result === 'string') refusals.push({ ...choice, reason: result });
    else coupons.push(result);
  }
  return { coupons, refusals };
}
