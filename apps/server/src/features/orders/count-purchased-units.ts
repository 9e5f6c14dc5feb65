import { sql } from 'kysely';
import type { Context } from '../../platform/context.ts';
import { anyOf } from '../../platform/database/expressions.ts';

/** Counts, by product id, the units that the member has bought and kept, or is paying for now. */
export async function countPurchasedUnits(
  { db }: Context,
  userId: string,
  productIds: string[],
): Promise<Map<string, number>> {
  if (productIds.length === 0) return new Map();
  // MATERIALIZED keeps the planner from reading every line of a best seller through the index by product.
  const { rows } = await sql<{ productId: string; unitCount: number }>`
    with member_lines as materialized (
      select order_lines.id, product_id from orders join order_lines on order_id = orders.id
      where user_id = ${userId} and delete_at is null
    )
    select product_id, count(*) as unit_count from member_lines join order_units on order_line_id = member_lines.id
    where product_id = ${anyOf(productIds)} and status = 'live'
    group by product_id`.execute(db);
  return new Map(rows.map((row) => [row.productId, row.unitCount]));
}
