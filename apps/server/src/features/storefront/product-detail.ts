import type { ProductDetail } from '@mall/core/contract/storefront';
import { MINUTE_MS } from '@mall/core/time/durations';
import { jsonObjectFrom } from 'kysely/helpers/postgres';
import { requireFound } from '../../platform/api-error.ts';
import { defineCache } from '../../platform/cluster/cache.ts';
import type { Context } from '../../platform/context.ts';
import { defineQuery, type Placeholders } from '../../platform/database/define-query.ts';
import { anyOf, toOpaqueArray } from '../../platform/database/expressions.ts';
import type { Viewer } from '../../platform/sessions/sessions.ts';
import { findProductAiring } from '../broadcasts/product-airings.ts';
import { findLiveMoment } from '../live/product-moments.ts';
import { getProductOffer } from '../offers/product-offer.ts';

const contentQuery = defineQuery(({ db }, { productIds }: Placeholders<{ productIds: string[] }>) =>
  db
    .selectFrom('products')
    .innerJoin('categories', 'categories.id', 'products.categoryId')
    .select((eb) => [
      'products.id',
      'products.code',
      'products.description',
      'products.images',
      eb.fn.toJson('categories').as('category'),
      // A join would be planned as a hash join, which reads every seller.
      jsonObjectFrom(eb.selectFrom('sellers').selectAll().whereRef('sellers.id', '=', 'products.sellerId'))
        .$notNull()
        .as('seller'),
    ])
    .where('products.id', '=', anyOf(toOpaqueArray(productIds, 'uuid'))),
);

/** The part of Product Detail that depends on neither the viewer nor the time. */
export const productContentCache = defineCache({
  name: 'product-content',
  ttlMs: MINUTE_MS,
  maxEntries: 10_000,
  isBatched: true,
  async load(context, productIds) {
    const rows = await contentQuery.execute(context, { productIds });
    return new Map(rows.map(({ id, ...content }) => [id, content]));
  },
});

export async function getProductDetail(
  context: Context,
  viewer: Viewer | null,
  productId: string,
  broadcastId: string | undefined,
  getOffer = getProductOffer,
): Promise<ProductDetail> {
  const [offer, airing, liveMoment, content] = await Promise.all([
    getOffer(context, viewer, productId, broadcastId),
    findProductAiring(context, productId, broadcastId),
    findLiveMoment(context, productId),
    productContentCache.get(context, productId),
  ]);
  return { offer, airing, liveMoment, ...requireFound(content, 'Product') };
}
