import type { ClaimQuery } from '@mall/core/contract/after-sales';
import { idSchema, instantSchema } from '@mall/core/contract/fields';
import { sql } from 'kysely';
import type { Context } from '../../platform/context.ts';
import { fetchPage } from '../../platform/database/pagination.ts';
import { matchOrderId } from './order-search.ts';

const claimTitle = sql<string>`(
  select title from order_claim_units join order_lines on order_lines.id = order_line_id
  where claim_id = order_claims.id order by order_lines.position limit 1
)`;

export function selectClaims({ db }: Context, status: ClaimQuery['status']) {
  return db
    .selectFrom('orderClaims')
    .select('orderClaims.id')
    .where('orderClaims.status', 'in', status === 'open' ? ['requested', 'received'] : [status]);
}

/** Lists claims, oldest first. */
export function listClaims(context: Context, { status, search, ...pageQuery }: ClaimQuery) {
  let query = selectClaims(context, status)
    .innerJoin('orders', 'orders.id', 'orderClaims.orderId')
    .innerJoin('users', 'users.id', 'orders.userId')
    .select([
      'number as orderNumber',
      'users.name as buyerName',
      claimTitle.as('title'),
      'kind',
      'cause',
      'orderClaims.status',
      'refundWon',
      'dueOn',
      'orderClaims.createdAt',
    ]);
  if (search) query = query.where((eb) => matchOrderId(eb.ref('orderId'), search));
  const sortKey = { 'orderClaims.createdAt': instantSchema, 'orderClaims.id': idSchema };
  return fetchPage(query, sortKey, 'asc', pageQuery);
}
