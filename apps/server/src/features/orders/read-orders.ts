import type { Address } from '@mall/core/contract/addresses';
import { idSchema, instantSchema } from '@mall/core/contract/fields';
import type { PageQuery } from '@mall/core/contract/pagination';
import { sql, type ExpressionBuilder } from 'kysely';
import { jsonArrayFrom, jsonObjectFrom } from 'kysely/helpers/postgres';
import { ApiError, requireFound } from '../../platform/api-error.ts';
import type { Context } from '../../platform/context.ts';
import { defineQuery, type Database, type Placeholders } from '../../platform/database/define-query.ts';
import { anyOf } from '../../platform/database/expressions.ts';
import { fetchPage } from '../../platform/database/pagination.ts';
import type { DB } from '../../platform/database/tables.generated.ts';

const LINE_SUMMARY_COLUMNS = ['productId', 'title', 'optionLabel', 'image', 'unitPrice', 'qty'] as const;

function selectOrders({ db }: Database) {
  return db
    .selectFrom('orders')
    .innerJoin('paymentAttempts', 'paymentAttempts.id', 'orders.attemptId')
    .select([
      'orders.id',
      'number',
      'orders.status',
      'paymentAttempts.status as paymentStatus',
      'total',
      'isPreorder',
      'giftId',
      'orders.createdAt',
    ]);
}

export function listOrders(context: Context, userId: string, pageQuery: PageQuery) {
  const query = selectOrders(context)
    .select((eb) => {
      const lines = eb.selectFrom('orderLines').whereRef('orderLines.orderId', '=', 'orders.id');
      return [
        jsonObjectFrom(lines.select(LINE_SUMMARY_COLUMNS).where('position', '=', 0))
          .$notNull()
          .as('firstLine'),
        lines.select(eb.fn.countAll<number>().as('count')).$asScalar().$notNull().as('lineCount'),
        jsonObjectFrom(
          eb
            .selectFrom('orderClaims')
            .select(['kind', 'orderClaims.status'])
            .whereRef('orderClaims.orderId', '=', 'orders.id')
            .where('closedAt', 'is', null)
            .orderBy('position', 'desc')
            .limit(1),
        ).as('openClaim'),
      ];
    })
    .where('orders.userId', '=', userId);
  return fetchPage(query, { 'orders.createdAt': instantSchema, 'orders.id': idSchema }, 'desc', pageQuery);
}

function selectShipments(eb: ExpressionBuilder<DB, 'orders'>) {
  return eb
    .selectFrom('shipments')
    .innerJoin('sellers', 'sellers.id', 'shipments.sellerId')
    .select([
      'shipments.id',
      'shipments.status',
      'sellerId',
      'sellers.name as sellerName',
      'shippingType',
      'shipments.shippingFee',
      'deliveryDate',
      'carrier',
      'trackingNumber',
      'preparingAt',
      'shippedAt',
      'deliveredAt',
    ])
    .select((shipment) =>
      jsonArrayFrom(
        shipment
          .selectFrom('orderLines')
          .select([
            'orderLines.id',
            'optionId',
            'orderLines.broadcastId',
            'orderLines.liveStreamId',
            ...LINE_SUMMARY_COLUMNS,
          ])
          .whereRef('shipmentId', '=', 'shipments.id')
          .orderBy('orderLines.position'),
      ).as('lines'),
    )
    .whereRef('shipments.orderId', '=', 'orders.id')
    .orderBy('shipments.position');
}

/** Inside a JSON value, PostgreSQL returns an instant as text. */
function parseInstant(text: string | null): Date | null {
  return text === null ? null : new Date(text);
}

const ordersQuery = defineQuery((database, { orderIds }: Placeholders<{ orderIds: string[] }>) =>
  selectOrders(database)
    .select((eb) => [
      'orders.userId',
      'subtotal',
      'couponDiscount',
      'cardDiscount',
      'shippingFee',
      'paymentMethod',
      'attemptId',
      'broadcastId',
      'liveStreamId',
      'isFromCart',
      'paidAt',
      'deleteAt',
      sql<Address | null>`address`.as('address'),
      jsonArrayFrom(selectShipments(eb)).as('shipments'),
    ])
    .where('orders.id', '=', anyOf(orderIds)),
);

function toOrder(order: Awaited<ReturnType<typeof ordersQuery.execute>>[number]) {
  const shipments = order.shipments.map((shipment) => ({
    ...shipment,
    isAwaitingAddress: order.address === null,
    preparingAt: parseInstant(shipment.preparingAt),
    shippedAt: parseInstant(shipment.shippedAt),
    deliveredAt: parseInstant(shipment.deliveredAt),
  }));
  return { ...order, shipments };
}

/** In no particular order, and as staff see them. */
export async function loadOrders(context: Context, orderIds: string[]): Promise<Order[]> {
  const rows = await ordersQuery.execute(context, { orderIds });
  return rows.map(toOrder);
}

export async function getOrderForStaff(context: Context, orderId: string): Promise<Order> {
  const [order] = await loadOrders(context, [orderId]);
  return requireFound(order, 'Order');
}

/** The order as its buyer may see it, which leaves out the address and the tracking of a gift. */
export function toBuyerView(order: Order): Order {
  if (order.giftId === null) return order;

  const shipments = order.shipments.map((shipment) => ({ ...shipment, carrier: null, trackingNumber: null }));
  return { ...order, address: null, shipments };
}

export async function getOrder(context: Context, userId: string, orderId: string): Promise<Order> {
  const order = await getOrderForStaff(context, orderId);
  if (order.userId !== userId) throw new ApiError('notFound', 'Order not found');
  return toBuyerView(order);
}

export type Order = ReturnType<typeof toOrder>;
