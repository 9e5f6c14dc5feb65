import type { ShippingType } from '../contract/fields.ts';
import { getLineSubtotal, sumAmounts } from './discounts.ts';
import type { PricingLine } from './types.ts';

export const SHIPPING_FEE_WON = 3000;
export const FREE_SHIPPING_MINIMUM_WON = 30_000;

export interface DeliveryGroup<Line extends PricingLine = PricingLine> {
  key: string;
  sellerId: string;
  shippingType: ShippingType;
  lines: [Line, ...Line[]];
  subtotal: number;
  shippingFee: number;
  /** 0 once shipping is free. */
  amountToFreeShipping: number;
}

export function getDeliveryGroupKey(line: Pick<PricingLine, 'sellerId' | 'shippingType'>): string {
  return `${line.sellerId}:${line.shippingType}`;
}

/** `groupSubtotal` is before coupons. */
function getShippingFee(groupSubtotal: number): number {
  return groupSubtotal >= FREE_SHIPPING_MINIMUM_WON ? 0 : SHIPPING_FEE_WON;
}

/** Groups come in the order of their first lines. */
export function groupByDelivery<Line extends PricingLine>(lines: readonly Line[]): DeliveryGroup<Line>[] {
  const linesByKey = new Map<string, [Line, ...Line[]]>();
  for (const line of lines) {
    const key = getDeliveryGroupKey(line);
    const groupLines = linesByKey.get(key);
    if (groupLines) groupLines.push(line);
    else linesByKey.set(key, [line]);
  }

  return [...linesByKey].map(([key, groupLines]) => {
    const subtotal = sumAmounts(groupLines, getLineSubtotal);
    return {
      key,
      sellerId: groupLines[0].sellerId,
      shippingType: groupLines[0].shippingType,
      lines: groupLines,
      subtotal,
      shippingFee: getShippingFee(subtotal),
      amountToFreeShipping: Math.max(0, FREE_SHIPPING_MINIMUM_WON - subtotal),
    };
  });
}
