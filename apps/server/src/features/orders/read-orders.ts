import type { Address } from '@mall/core/contract/addresses';
import { idSchema, instantSchema } from '@mall/core/contract/fields';
import type { PageQuery } from '@mall/core/contract/pagination';
import { sql, type ExpressionBuilder } from 'kysely';
import { jsonArrayFrom, jsonObjectFrom } from 'kysely/helpers/postgres';
import { z } from 'zod';
import { requireFound } from '../../platform/api-error.ts';
import type { Context } from '../../platform/context.ts';
import { buildPage, decodeCursor } from '../../platform/database/pagination.ts';
import type { DB } from '../../platform/database/tables.generated.ts';

const LINE_SUMMARY_COLUMNS = ['productId', 'title', 'optionLabel', 'image', 'unitPrice', 'qty'] as const;
const cursorSchema = z.tuple([instantSchema, idSchema]);

function selectMemberOrders({ db }: Context, userId: string) {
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
    ])
    .where('orders.userId', '=', userId);
}

export async function listOrders(context: Context, userId: string, { cursor, limit }: PageQuery) {
  let query = selectMemberOrders(context, userId)
    .select(({ selectFrom, fn }) => {
      const lines = selectFrom('orderLines').whereRef('orderLines.orderId', '=', 'orders.id');
      return [
        jsonObjectFrom(lines.select(LINE_SUMMARY_COLUMNS).where('position', '=', 0))
          .$notNull()
          .as('firstLine'),
        lines.select(fn.countAll<number>().as('count')).$asScalar().$notNull().as('lineCount'),
      ];
    })
    .orderBy('orders.createdAt', 'desc')
    .orderBy('orders.id', 'desc')
    .limit(limit + 1);

  const after = decodeCursor(cursorSchema, cursor);
  if (after) {
    query = query.where(({ eb, refTuple, tuple }) =>
      eb(refTuple('orders.createdAt', 'orders.id'), '<', tuple(...after)),
    );
  }
  return buildPage(await query.execute(), limit, (order) => [order.createdAt, order.id]);
}

function selectShipments({ selectFrom }: ExpressionBuilder<DB, 'orders'>) {
  return selectFrom('shipments')
    .innerJoin('sellers', 'sellers.id', 'shipments.sellerId')
    .select([
      'shipments.id',
      'shipments.status',
      'sellerId',
      'sellers.name as sellerName',
      'shippingType',
      'shipments.shippingFee',
      'deliveryDate',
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

/** The order as its buyer may see it, which leaves out the address of a gift. */
export async function getOrder(context: Context, userId: string, orderId: string) {
  const order = await selectMemberOrders(context, userId)
    .select((eb) => [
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
      sql<Address | null>`case when gift_id is null then address end`.as('address'),
      jsonArrayFrom(selectShipments(eb)).as('shipments'),
    ])
    .where('orders.id', '=', orderId)
    .executeTakeFirst();
  return requireFound(order, 'Order');
}

export type Order = Awaited<ReturnType<typeof getOrder>>;
