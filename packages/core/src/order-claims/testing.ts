import { chooseCoupons } from '../pricing/choose-coupons.ts';
import { quoteOrder } from '../pricing/quote.ts';
import { buildInput } from '../pricing/testing.ts';
import type { PricingInput } from '../pricing/types.ts';
import { getUnitShares } from '../pricing/unit-shares.ts';

/** The order that results from buying with the best coupons. */
export function buildBoughtOrder(overrides: Partial<PricingInput>) {
  const input = buildInput(overrides);
  const quote = quoteOrder(input, chooseCoupons(input).choices);
  const shares = getUnitShares(quote);
  const scopeSkuIds = quote.lines.map((line) => line.skuId);
  return {
    paidWon: quote.total,
    units: quote.groups.flatMap(({ key, lines }) =>
      shares
        .filter((share) => lines.some((line) => line.skuId === share.skuId))
        .map((share) => ({ ...share, shipmentId: key })),
    ),
    shipments: quote.groups.map(({ key, shippingFee }) => ({ id: key, shippingFee })),
    discounts: [
      ...quote.coupons.map(
        (coupon) =>
          ({
            ...coupon,
            sourceId: coupon.couponId,
            kind: coupon.skuId ? 'lineCoupon' : 'cartCoupon',
          }) as const,
      ),
      ...(quote.cardBenefit
        ? [{ ...quote.cardBenefit, sourceId: 'card', kind: 'cardBenefit', scopeSkuIds } as const]
        : []),
    ],
  };
}
