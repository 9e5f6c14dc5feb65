import { sql, type Expression, type RawBuilder } from 'kysely';
import { requireFound } from '../../platform/api-error.ts';
import type { Context } from '../../platform/context.ts';

export async function getSeller({ db }: Context, sellerId: string) {
  const seller = await db.selectFrom('sellers').selectAll().where('id', '=', sellerId).executeTakeFirst();
  return requireFound(seller, 'Seller');
}

/** A join would be planned as a hash join, which reads every seller and loses the order of the other side. */
export function selectSellerName(sellerId: Expression<string>): RawBuilder<string> {
  // LIMIT ends the table scan that a mall with few sellers gets.
  return sql`(select name from sellers where sellers.id = ${sellerId} limit 1)`;
}
