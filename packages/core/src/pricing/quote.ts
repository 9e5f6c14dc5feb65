import { applyCoupons, type AppliedCoupon, type CouponRefusal } from './apply-coupons.ts';
import { groupByDelivery, type DeliveryGroup } from './delivery-groups.ts';
import { filterApplicableBenefits, findBestBenefit, sumAmounts } from './discounts.ts';
import type { CardBenefit, CouponChoice, PricingInput, PricingLine } from './types.ts';

export interface Quote<Line extends PricingLine = PricingLine> {
  lines: readonly Line[];
  groups: DeliveryGroup<Line>[];
  /** The line coupons, then the cart coupon. */
  coupons: AppliedCoupon[];
  /** The choices that do not apply. The amounts leave them out. */
  refusals: CouponRefusal[];
  cardBenefit: CardBenefit | null;
  subtotal: number;
  couponDiscount: number;
  cardDiscount: number;
  shippingFee: number;
  total: number;
}

/** Prices `input.lines` with exactly the coupons in `choices`. Every price that the mall shows or charges comes from here. */
export function quoteOrder<Line extends PricingLine>(
  input: PricingInput<Line>,
  choices: readonly CouponChoice[],
): Quote<Line> {
  const { lines, benefits, method, now } = input;
  const groups = groupByDelivery(lines);
  const subtotal = sumAmounts(groups, (group) => group.subtotal);
  const shippingFee = sumAmounts(groups, (group) => group.shippingFee);

  const { coupons, refusals } = applyCoupons(input, choices);
  const couponDiscount = sumAmounts(coupons, (coupon) => coupon.discount);

  const best = findBestBenefit(
    filterApplicableBenefits(benefits, method, subtotal, now),
    subtotal - couponDiscount,
  );
  const cardDiscount = best?.discount ?? 0;

  return {
    lines,
    groups,
    coupons,
    refusals,
    cardBenefit: best?.benefit ?? null,
    subtotal,
    couponDiscount,
    cardDiscount,
    shippingFee,
    total: subtotal - couponDiscount - cardDiscount + shippingFee,
  };
}
