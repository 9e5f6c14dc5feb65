import { requireFound } from '../../platform/api-error.ts';
import type { Context } from '../../platform/context.ts';

export async function getSeller({ db }: Context, sellerId: string) {
  const seller = await db.selectFrom('sellers').selectAll().where('id', '=', sellerId).executeTakeFirst();
  return requireFound(seller, 'Seller');
}
