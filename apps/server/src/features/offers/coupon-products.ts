import type { ProductCard } from '@mall/core/contract/offers';
import type { Page, PageQuery } from '@mall/core/contract/pagination';
import { z } from 'zod';
import { requireFound } from '../../platform/api-error.ts';
import type { Context } from '../../platform/context.ts';
import { anyOf } from '../../platform/database/expressions.ts';
import { buildPage, decodeCursor } from '../../platform/database/pagination.ts';
import type { Viewer } from '../../platform/sessions/sessions.ts';
import { getProductCards } from './product-cards.ts';

const cursorSchema = z.tuple([z.uuid()]);

/** Lists the products in the scope of a coupon in the viewer's wallet. A coupon for all products lists none. */
export async function listCouponProducts(
  context: Context,
  viewer: Viewer,
  couponId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<ProductCard>> {
  const coupon = await context.db
    .selectFrom('coupons')
    .innerJoin('userCoupons', 'userCoupons.couponId', 'coupons.id')
    .select('productScope')
    .where('coupons.id', '=', couponId)
    .where('userId', '=', viewer.id)
    .limit(1)
    .executeTakeFirst();

  let query = context.db
    .selectFrom('products')
    .select('id')
    .where('id', '=', anyOf(requireFound(coupon, 'Coupon').productScope ?? []))
    .where('status', 'in', ['onSale', 'soldOut'])
    .orderBy('id')
    .limit(limit + 1);
  const lastKey = decodeCursor(cursorSchema, cursor);
  if (lastKey) query = query.where('id', '>', lastKey[0]);

  const page = buildPage(await query.execute(), limit, (row) => [row.id]);
  const productIds = page.items.map((row) => row.id);
  return { ...page, items: await getProductCards(context, viewer, productIds) };
}
