import type { MemberOverview, SubjectInput } from '@mall/core/contract/inquiries';
import { sql, type Expression } from 'kysely';
import { jsonArrayFrom, jsonObjectFrom } from 'kysely/helpers/postgres';
import { requireFound } from '../../platform/api-error.ts';
import type { Context } from '../../platform/context.ts';

const RECENT_ORDER_COUNT = 5;

function selectOrderCards({ db }: Context) {
  return db
    .selectFrom('orders')
    .innerJoin('orderLines', (join) =>
      join.onRef('orderLines.orderId', '=', 'orders.id').on('orderLines.position', '=', 0),
    )
    .select([
      'orders.id',
      'orders.number',
      'orders.status',
      'orders.total',
      'orderLines.title',
      'orderLines.image',
    ]);
}

/** The `product` and `order` columns of a row that is about them. */
export function selectSubject(
  context: Context,
  productId: Expression<string | null>,
  orderId: Expression<string | null>,
) {
  const product = context.db
    .selectFrom('products')
    .select(['products.id', 'products.title', sql<string | null>`products.images[1]`.as('image')])
    .where('products.id', '=', productId);
  const order = selectOrderCards(context).where('orders.id', '=', orderId);
  return [jsonObjectFrom(product).as('product'), jsonObjectFrom(order).as('order')] as const;
}

/** Refuses a draft product, and an order that is not the member's. */
export async function assertSubjectVisible(
  { db }: Context,
  memberId: string,
  { productId, orderId }: SubjectInput,
): Promise<void> {
  if (productId) {
    const query = db
      .selectFrom('products')
      .select('id')
      .where('id', '=', productId)
      .where('status', '<>', 'draft');
    requireFound(await query.executeTakeFirst(), 'Product');
  }
  if (orderId) {
    const query = db
      .selectFrom('orders')
      .select('id')
      .where('id', '=', orderId)
      .where('userId', '=', memberId);
    requireFound(await query.executeTakeFirst(), 'Order');
  }
}

export function getMemberOverview(context: Context, memberId: string): Promise<MemberOverview> {
  const recentOrders = selectOrderCards(context)
    .where('orders.userId', '=', memberId)
    .orderBy('orders.createdAt', 'desc')
    .limit(RECENT_ORDER_COUNT);
  return context.db
    .selectFrom('users')
    .select(['id', 'name', 'level', jsonArrayFrom(recentOrders).as('recentOrders')])
    .where('id', '=', memberId)
    .executeTakeFirstOrThrow();
}
