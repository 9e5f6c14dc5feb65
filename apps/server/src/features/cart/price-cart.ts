import { getSkuId } from '@mall/core/cart/cart-lines';
import type { Cart, CartLine } from '@mall/core/contract/cart';
import { getDeliveryDate } from '@mall/core/delivery/delivery-date';
import { getDeliveryGroupKey, groupByDelivery } from '@mall/core/pricing/delivery-groups';
import { getLineSubtotal } from '@mall/core/pricing/discounts';
import { quoteOrder } from '@mall/core/pricing/quote';
import type { PricingLine } from '@mall/core/pricing/types';
import { sumBy } from 'es-toolkit';
import type { Context } from '../../platform/context.ts';
import { getHolidays } from '../delivery/holidays.ts';
import { loadPreorderStarts } from '../offers/preorders.ts';
import { getMaxQty } from '../offers/stock-display.ts';
import { loadCartLines } from './cart-lines.ts';
import { resolveLines, type ResolvedLine } from './resolve-lines.ts';

type PricedLine = PricingLine & ResolvedLine;

function toPricedLine({ line, product, sku, problem }: ResolvedLine): PricedLine {
  return {
    line,
    product,
    sku,
    problem,
    skuId: getSkuId(line),
    productId: product.id,
    sellerId: product.sellerId,
    shippingType: product.shippingType,
    unitPrice: product.salePrice + (sku?.extraPrice ?? 0),
    qty: line.qty,
  };
}

function getListSubtotal({ product, sku, qty }: PricedLine): number {
  return (product.listPrice + (sku?.extraPrice ?? 0)) * qty;
}

function toCartLine(priced: PricedLine, deliveryDate: string, isPreorder: boolean): CartLine {
  const { line, product, sku } = priced;
  return {
    id: priced.skuId,
    productId: product.id,
    optionId: line.optionId,
    qty: line.qty,
    deliveryGroupKey: getDeliveryGroupKey(product),
    isSelected: line.isSelected,
    broadcastId: line.broadcastId,
    liveStreamId: line.liveStreamId,
    title: product.title,
    image: product.image,
    optionLabel: sku?.label ?? null,
    listSubtotal: getListSubtotal(priced),
    subtotal: getLineSubtotal(priced),
    maxQty: sku ? getMaxQty(sku.stock, product.perMemberLimit) : 0,
    perMemberLimit: product.perMemberLimit,
    deliveryDate,
    isPreorder,
    problem: priced.problem,
  };
}

/** Shows every line in its delivery group, and quotes those that are selected and can be ordered. */
export async function priceCart(context: Context, resolvedLines: ResolvedLine[]): Promise<Cart> {
  const now = context.clock.now();
  const holidays = await getHolidays(context);
  const findPreorderStart = await loadPreorderStarts(
    context,
    resolvedLines.map(({ line }) => line),
  );

  const lines = resolvedLines.map(toPricedLine);
  const orderedLines = lines.filter(({ line, problem }) => line.isSelected && problem === null);
  const quote = quoteOrder({ lines: orderedLines, coupons: [], benefits: [], method: null, now }, []);

  const groups = groupByDelivery(lines).map((group) => {
    const quotedGroup = quote.groups.find(({ key }) => key === group.key);
    return {
      key: group.key,
      sellerName: group.lines[0].product.sellerName,
      shippingType: group.shippingType,
      lines: group.lines.map((priced) => {
        const preorderStart = findPreorderStart(priced.line);
        return toCartLine(
          priced,
          getDeliveryDate(priced.product, preorderStart ?? now, holidays),
          preorderStart !== null,
        );
      }),
      subtotal: quotedGroup?.subtotal ?? 0,
      shippingFee: quotedGroup?.shippingFee ?? 0,
      amountToFreeShipping: quotedGroup?.amountToFreeShipping ?? 0,
    };
  });

  const { subtotal, shippingFee, total } = quote;
  return {
    groups,
    lineCount: lines.length,
    listSubtotal: sumBy(orderedLines, getListSubtotal),
    subtotal,
    shippingFee,
    total,
  };
}

export async function getCart(context: Context, userId: string): Promise<Cart> {
  const lines = await loadCartLines(context, userId);
  return priceCart(context, await resolveLines(context, lines));
}
