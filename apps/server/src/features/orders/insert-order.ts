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
import { sql, type Insertable } from 'kysely';
import type { TransactionContext } from '../../platform/context.ts';
import type {
  OrderDiscounts,
  OrderLines,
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
function generateOrderNumber(now: Date) {
  const day = getKstDay(now).replaceAll('-', '');
  return sql<string>`${day} || '-' || lpad((nextval('order_serials') * 61803399 % 100000000)::text, 8, '0')`;
}

function buildOrderRow(draft: OrderDraft, now: Date) {
  const { id, userId, attemptId, paymentMethod, isFromCart } = draft;
  const { lines, subtotal, couponDiscount, cardDiscount, shippingFee, total } = draft.quote;
  return {
    id,
    number: draft.number ?? generateOrderNumber(now),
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
    ...draft.destination,
  };
}

function buildShipmentRows({ id: orderId, quote, holidays }: OrderDraft, now: Date) {
  const sharesBySkuId = Map.groupBy(getUnitShares(quote), (share) => share.skuId);
  const shipments: Insertable<Shipments>[] = [];
  const lines: Insertable<OrderLines>[] = [];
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

// Units and discounts go as JSON: an order may have thousands of the former, and none of the latter.
function selectUnits(units: Insertable<OrderUnits>[]) {
  return sql`select * from json_to_recordset(${JSON.stringify(units)}) as units (
    "orderLineId" uuid, "unitIndex" int, "lineCouponDiscount" int, "cartCouponDiscount" int, "cardDiscount" int, total int
  )`;
}

function selectDiscounts(discounts: Insertable<OrderDiscounts>[]) {
  return sql`select * from json_to_recordset(${JSON.stringify(discounts)}) as discounts (
    "orderId" uuid, "sourceId" uuid, kind order_discount_kind, name text, amount int, "minOrder" int, "scopeSkuIds" uuid[]
  )`;
}

/** Writes a pending order with its shipments, lines, units and discounts, in one round trip. */
export async function insertOrder(tx: TransactionContext, draft: OrderDraft): Promise<void> {
  const now = tx.clock.now();
  const { shipments, lines, units } = buildShipmentRows(draft, now);
  await tx.db
    .with('newOrder', (db) => db.insertInto('orders').values(buildOrderRow(draft, now)))
    .with('newShipments', (db) => db.insertInto('shipments').values(shipments))
    .with('newLines', (db) => db.insertInto('orderLines').values(lines))
    .with('newDiscounts', (db) =>
      db
        .insertInto('orderDiscounts')
        .columns(['orderId', 'sourceId', 'kind', 'name', 'amount', 'minOrder', 'scopeSkuIds'])
        .expression(selectDiscounts(buildDiscountRows(draft))),
    )
    .insertInto('orderUnits')
    .columns([
      'orderLineId',
      'unitIndex',
      'lineCouponDiscount',
      'cartCouponDiscount',
      'cardDiscount',
      'total',
    ])
    .expression(selectUnits(units))
    .execute();
}
