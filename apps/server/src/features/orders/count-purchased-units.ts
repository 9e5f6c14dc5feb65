import type { Context } from '../../platform/context.ts';
import { anyOf } from '../../platform/database/expressions.ts';

/** Counts, by product id, the units that the member has bought and kept, or is paying for now. */
export async function countPurchasedUnits(
  { db }: Context,
  userId: string,
  productIds: string[],
): Promise<Map<string, number>> {
  if (productIds.length === 0) return new Map();
  const rows = await db
    .selectFrom('orders')
    .innerJoin('orderLines', 'orderLines.orderId', 'orders.id')
    .innerJoin('orderUnits', 'orderUnits.orderLineId', 'orderLines.id')
    .select(({ fn }) => ['productId', fn.countAll<number>().as('unitCount')])
    .where('orders.userId', '=', userId)
    .where('orders.deleteAt', 'is', null)
    .where('orderUnits.status', '=', 'live')
    .where('productId', '=', anyOf(productIds))
    .groupBy('productId')
    .execute();
  return new Map(rows.map((row) => [row.productId, row.unitCount]));
}
