import { randomUUID } from 'node:crypto';
import type { Address } from '@mall/core/contract/addresses';
import type { PaymentMethod } from '@mall/core/contract/fields';
import type { LineSummary } from '@mall/core/contract/orders';
import { getShipmentDeliveryDate, type ScheduledLine } from '@mall/core/orders/shipment-date';
import type { Quote } from '@mall/core/pricing/quote';
import type { PricingLine } from '@mall/core/pricing/types';
import { getUnitShares } from '@mall/core/pricing/unit-shares';
import { getKstDay, type Day } from '@mall/core/time/kst';
import { pick } from 'es-toolkit';
import { sql, type Expression, type Insertable } from 'kysely';
import type { TransactionContext } from '../../platform/context.ts';
import { defineRawQuery, type Placeholders } from '../../platform/database/define-query.ts';
import { insertJsonRows, toJsonRows } from '../../platform/database/json-rows.ts';
import type {
  OrderDiscounts,
  OrderLines,
  Orders,
  OrderUnits,
  Shipments,
} from '../../platform/database/tables.generated.ts';

const COPIED_LINE_FIELDS = [
  'productId',
  'optionId',
  'title',
  'optionLabel',
  'image',
  'unitPrice',
  'qty',
  'leadDays',
  'broadcastId',
  'liveStreamId',
  'preorderStartsAt',
] as const;

const SHIPMENT_COLUMNS = [
  'id',
  'orderId',
  'position',
  'deliveryDate',
  'sellerId',
  'shippingType',
  'shippingFee',
] as const;
const LINE_COLUMNS = ['id', 'orderId', 'shipmentId', 'position', ...COPIED_LINE_FIELDS] as const;
const UNIT_COLUMNS = [
  'orderLineId',
  'unitIndex',
  'lineCouponDiscount',
  'cartCouponDiscount',
  'cardDiscount',
  'total',
] as const;
const DISCOUNT_COLUMNS = [
  'orderId',
  'sourceId',
  'kind',
  'name',
  'amount',
  'minOrder',
  'scopeSkuIds',
] as const;

export interface OrderLineDraft extends PricingLine, ScheduledLine, LineSummary {
  optionId: string | null;
  broadcastId: string | null;
  liveStreamId: string | null;
}

interface OrderDraft {
  id: string;
  /** Given where a pending order is written again; otherwise the order gets a new one. */
  number?: string;
  userId: string;
  attemptId: string;
  quote: Quote<OrderLineDraft>;
  couponNames: ReadonlyMap<string, string>;
  paymentMethod: PaymentMethod | null;
  /** A gift has no address until its recipient enters one. */
  destination: { address: Address } | { giftId: string };
  isFromCart: boolean;
  isSponsored?: boolean;
  holidays: ReadonlySet<Day>;
}

/**
 * The KST day and 8 digits. The multiplier is coprime with 10^8, so serials map one to one, and a mistyped digit
 * does not name a neighbouring order.
 */
function generateOrderNumber(day: Expression<Day>) {
  return sql<string>`replace(${day}, '-', '') || '-' || lpad((nextval('order_serials') * 61803399 % 100000000)::text, 8, '0')`;
}

function buildOrderRow(draft: OrderDraft, now: Date) {
  const { id, userId, attemptId, paymentMethod, isFromCart } = draft;
  const { lines, subtotal, couponDiscount, cardDiscount, shippingFee, total } = draft.quote;
  return {
    id,
    number: draft.number ?? null,
    userId,
    attemptId,
    paymentMethod,
    isFromCart,
    subtotal,
    couponDiscount,
    cardDiscount,
    shippingFee,
    total,
    isSponsored: draft.isSponsored ?? false,
    isPreorder: lines.some((line) => line.preorderStartsAt),
    broadcastId: lines.find((line) => line.broadcastId)?.broadcastId ?? null,
    liveStreamId: lines.find((line) => line.liveStreamId)?.liveStreamId ?? null,
    createdAt: now,
    address: null,
    giftId: null,
    ...draft.destination,
  };
}

function buildShipmentRows({ id: orderId, quote, holidays }: OrderDraft, now: Date) {
  const sharesBySkuId = Map.groupBy(getUnitShares(quote), (share) => share.skuId);
  const shipments: Pick<Insertable<Shipments>, (typeof SHIPMENT_COLUMNS)[number]>[] = [];
  const lines: Pick<Insertable<OrderLines>, (typeof LINE_COLUMNS)[number]>[] = [];
  const units: Insertable<OrderUnits>[] = [];

  for (const group of quote.groups) {
    const shipmentId = randomUUID();
    shipments.push({
      id: shipmentId,
      orderId,
      position: shipments.length,
      deliveryDate: getShipmentDeliveryDate(group.lines, now, holidays),
      ...pick(group, ['sellerId', 'shippingType', 'shippingFee']),
    });
    for (const line of group.lines) {
      const orderLineId = randomUUID();
      lines.push({
        id: orderLineId,
        orderId,
        shipmentId,
        position: lines.length,
        ...pick(line, COPIED_LINE_FIELDS),
      });
      const shares = sharesBySkuId.get(line.skuId) ?? [];
      units.push(...shares.map((share, unitIndex) => ({ orderLineId, unitIndex, ...share })));
    }
  }
  return { shipments, lines, units };
}

function buildDiscountRows({ id: orderId, quote, couponNames }: OrderDraft) {
  const discounts = quote.coupons.map((coupon): Insertable<OrderDiscounts> => ({
    orderId,
    sourceId: coupon.couponId,
    kind: coupon.skuId === null ? 'cartCoupon' : 'lineCoupon',
    name: couponNames.get(coupon.couponId),
    amount: coupon.discount,
    minOrder: coupon.minOrder,
    scopeSkuIds: coupon.scopeSkuIds,
  }));
  if (quote.cardBenefit) {
    discounts.push({
      orderId,
      sourceId: quote.cardBenefit.id,
      kind: 'cardBenefit',
      name: null,
      amount: quote.cardDiscount,
      minOrder: quote.cardBenefit.minOrder,
      scopeSkuIds: quote.lines.map((line) => line.skuId),
    });
  }
  return discounts;
}

type OrderParams = Omit<Insertable<Orders>, 'number'> & { number: string | null; day: Day } & Record<
    'shipments' | 'lines' | 'units' | 'discounts',
    string
  >;

const insertOrderQuery = defineRawQuery((params: Placeholders<OrderParams>, { db }) => {
  const { number, day, shipments, lines, units, discounts, ...order } = params;
  const orderInsert = db
    .insertInto('orders')
    .values({ ...order, number: sql`coalesce(${number}, ${generateOrderNumber(day)})` });
  return sql`
    with new_shipments as (${insertJsonRows('shipments', SHIPMENT_COLUMNS, shipments)}),
      new_lines as (${insertJsonRows('orderLines', LINE_COLUMNS, lines)}),
      new_units as (${insertJsonRows('orderUnits', UNIT_COLUMNS, units)}),
      new_discounts as (${insertJsonRows('orderDiscounts', DISCOUNT_COLUMNS, discounts)})
    ${orderInsert}`;
});

/** Writes a pending order with its shipments, lines, units and discounts, in one round trip. */
export async function insertOrder(tx: TransactionContext, draft: OrderDraft): Promise<void> {
  const now = tx.clock.now();
  const { shipments, lines, units } = buildShipmentRows(draft, now);
  await insertOrderQuery.execute(tx, {
    ...buildOrderRow(draft, now),
    day: getKstDay(now),
    shipments: toJsonRows(shipments),
    lines: toJsonRows(lines),
    units: toJsonRows(units),
    discounts: toJsonRows(buildDiscountRows(draft)),
  });
}
