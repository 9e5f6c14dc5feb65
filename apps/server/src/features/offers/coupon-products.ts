import { idSchema } from '@mall/core/contract/fields';
import type { ProductCard } from '@mall/core/contract/offers';
import type { Page, PageQuery } from '@mall/core/contract/pagination';
import { requireFound } from '../../platform/api-error.ts';
import type { Context } from '../../platform/context.ts';
import { anyOf } from '../../platform/database/expressions.ts';
import { fetchPage } from '../../platform/database/pagination.ts';
import type { Viewer } from '../../platform/sessions/sessions.ts';
import { getProductCards } from './product-cards.ts';

/** Lists the products in the scope of a coupon in the viewer's wallet. A coupon for all products lists none. */
export async function listCouponProducts(
  context: Context,
  viewer: Viewer,
  couponId: string,
  pageQuery: PageQuery,
): Promise<Page<ProductCard>> {
  const coupon = await context.db
    .selectFrom('coupons')
    .innerJoin('userCoupons', 'userCoupons.couponId', 'coupons.id')
    .select('productScope')
    .where('coupons.id', '=', couponId)
    .where('userId', '=', viewer.id)
    .limit(1)
    .executeTakeFirst();

  const query = context.db
    .selectFrom('products')
    .select('id')
    .where('id', '=', anyOf(requireFound(coupon, 'Coupon').productScope ?? []))
    .where('status', 'in', ['onSale', 'soldOut']);
  const page = await fetchPage(query, { id: idSchema }, 'asc', pageQuery);
  const productIds = page.items.map((row) => row.id);
  return { ...page, items: await getProductCards(context, viewer, productIds) };
}
