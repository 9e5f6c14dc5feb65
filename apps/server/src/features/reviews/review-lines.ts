import { idSchema, instantSchema } from '@mall/core/contract/fields';
import type { PageQuery } from '@mall/core/contract/pagination';
import { sql } from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';
import { requireFound } from '../../platform/api-error.ts';
import type { Context } from '../../platform/context.ts';
import { fetchPage } from '../../platform/database/pagination.ts';

// A line whose units were all cancelled or returned does not count as delivered.
const isDelivered = sql<boolean>`(shipments.status = 'delivered' and exists (
  select from order_units where order_line_id = order_lines.id and order_units.status = 'live'
))`;
const wasReviewed = sql<boolean>`exists (select from reviewed_order_lines where order_line_id = order_lines.id)`;

function selectLines({ db }: Context, userId: string) {
  return db
    .selectFrom('orderLines')
    .innerJoin('orders', 'orders.id', 'orderLines.orderId')
    .innerJoin('shipments', 'shipments.id', 'orderLines.shipmentId')
    .select([
      'orderLines.id',
      'productId',
      'title',
      'optionLabel',
      'image',
      'isSponsored',
      'orders.createdAt',
    ])
    .select((eb) => [
      isDelivered.as('isDelivered'),
      wasReviewed.as('wasReviewed'),
      jsonObjectFrom(
        eb
          .selectFrom('reviews')
          .select(['reviews.id', 'rating', 'text', 'photoIds'])
          .whereRef('reviews.orderLineId', '=', 'orderLines.id'),
      ).as('review'),
    ])
    .where('orders.userId', '=', userId);
}

export async function getReviewLine(context: Context, userId: string, orderLineId: string) {
  const line = await selectLines(context, userId).where('orderLines.id', '=', orderLineId).executeTakeFirst();
  return requireFound(line, 'Order line');
}

export function listOrderReviewLines(context: Context, userId: string, orderId: string) {
  return selectLines(context, userId).where('orders.id', '=', orderId).execute();
}

export function listUnreviewedLines(context: Context, userId: string, pageQuery: PageQuery) {
  const query = selectLines(context, userId)
    .where(isDelivered)
    .where((eb) => eb.not(wasReviewed));
  const sortKey = { 'orders.createdAt': instantSchema, 'orderLines.id': idSchema };
  return fetchPage(query, sortKey, 'desc', pageQuery);
}
