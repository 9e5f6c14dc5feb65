import { idSchema, instantSchema } from '@mall/core/contract/fields';
import type { PageQuery } from '@mall/core/contract/pagination';
import { sql } from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';
import { z } from 'zod';
import { requireFound } from '../../platform/api-error.ts';
import type { Context } from '../../platform/context.ts';
import { buildPage, decodeCursor } from '../../platform/database/pagination.ts';

const cursorSchema = z.tuple([instantSchema, idSchema]);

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

export async function listUnreviewedLines(context: Context, userId: string, { cursor, limit }: PageQuery) {
  let query = selectLines(context, userId)
    .where(isDelivered)
    .where((eb) => eb.not(wasReviewed))
    .orderBy('orders.createdAt', 'desc')
    .orderBy('orderLines.id', 'desc')
    .limit(limit + 1);

  const after = decodeCursor(cursorSchema, cursor);
  if (after) query = query.where(sql<boolean>`(orders.created_at, order_lines.id) < (${sql.join(after)})`);
  return buildPage(await query.execute(), limit, (line) => [line.createdAt, line.id]);
}
