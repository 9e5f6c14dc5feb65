import { prorateAmount } from './prorate.ts';
import type { Quote } from './quote.ts';

export interface UnitShare {
  skuId: string;
  unitPrice: number;
  lineCouponDiscount: number;
  cartCouponDiscount: number;
  cardDiscount: number;
  /** What the unit costs after its share of every discount. */
  total: number;
}

/** Returns one entry per unit, in line order. Their totals and the shipping fee sum to `quote.total`. */
export function getUnitShares(quote: Quote): UnitShare[] {
  const units = quote.lines.flatMap(({ skuId, unitPrice, qty }) =>
    Array.from({ length: qty }, () => ({
      skuId,
      unitPrice,
      lineCouponDiscount: 0,
      cartCouponDiscount: 0,
      cardDiscount: 0,
      total: unitPrice,
    })),
  );

  for (const coupon of quote.coupons) {
    const scopeUnits = units.filter((unit) => coupon.scopeSkuIds.includes(unit.skuId));
    allocateDiscount(
      scopeUnits,
      coupon.skuId === null ? 'cartCouponDiscount' : 'lineCouponDiscount',
      coupon.discount,
    );
  }
  allocateDiscount(units, 'cardDiscount', quote.cardDiscount);
  return units;
}

/** Weighs units by what earlier discounts left of them, so that no total falls below 0. */
function allocateDiscount(
  units: UnitShare[],
  field: 'lineCouponDiscount' | 'cartCouponDiscount' | 'cardDiscount',
  discount: number,
): void {
  for (const { item: unit, share } of prorateAmount(discount, units, ({ total }) => total)) {
    unit[field] = share;
    unit.total -= share;
  }
}
