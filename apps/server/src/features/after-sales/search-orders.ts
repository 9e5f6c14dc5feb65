import type { StaffOrderQuery } from '@mall/core/contract/after-sales';
import { idSchema, instantSchema } from '@mall/core/contract/fields';
import { addDays, getKstInstant } from '@mall/core/time/kst';
import { z } from 'zod';
import type { Context } from '../../platform/context.ts';
import { anyRowOf } from '../../platform/database/expressions.ts';
import { buildPage, decodeCursor } from '../../platform/database/pagination.ts';
import { listSearchConditions } from './order-search.ts';

const cursorSchema = z.tuple([instantSchema, idSchema]);

function selectPageIds({ db }: Context, { status, from, to, cursor, limit }: StaffOrderQuery) {
  let query = db
    .selectFrom('orders')
    .select('id')
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc')
    .limit(limit + 1);
  if (status) query = query.where('status', '=', status);
  if (from) query = query.where('createdAt', '>=', getKstInstant(from));
  if (to) query = query.where('createdAt', '<', getKstInstant(addDays(to, 1)));
  const lastKey = decodeCursor(cursorSchema, cursor);
  return lastKey ? query.where((eb) => eb(eb.refTuple('createdAt', 'id'), '<', eb.tuple(...lastKey))) : query;
}

/** One page for each way of matching, so that each walks its own index. */
function selectCandidateIds(context: Context, query: StaffOrderQuery) {
  const pageIds = selectPageIds(context, query);
  const pages = query.search
    ? listSearchConditions(query.search).map((condition) => pageIds.where(condition))
    : [pageIds];
  return pages
    .map((page) => context.db.selectFrom(page.as('page')).select('id'))
    .reduce((union, page) => union.unionAll(page));
}

export async function searchOrders(context: Context, query: StaffOrderQuery) {
  const rows = await context.db
    .selectFrom('orders')
    .innerJoin('users', 'users.id', 'orders.userId')
    .innerJoin('orderLines', 'orderLines.orderId', 'orders.id')
    .select([
      'orders.id',
      'number as orderNumber',
      'users.name as buyerName',
      'title',
      'status',
      'total',
      'orders.createdAt',
    ])
    .where('orders.id', '=', anyRowOf(selectCandidateIds(context, query)))
    .where('orderLines.position', '=', 0)
    .orderBy('orders.createdAt', 'desc')
    .orderBy('orders.id', 'desc')
    .limit(query.limit + 1)
    .execute();
  return buildPage(rows, query.limit, (order) => [order.createdAt, order.id]);
}
