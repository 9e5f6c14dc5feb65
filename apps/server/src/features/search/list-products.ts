import type { ProductListQuery, ProductPage } from '@mall/core/contract/search';
import { retypeInHangul } from '@mall/core/search/typed-query';
import type { Context } from '../../platform/context.ts';
import type { Viewer } from '../../platform/sessions/sessions.ts';
import { getProductCards } from '../offers/product-cards.ts';
import { getProductIdPage } from './listing-cache.ts';

async function findCorrectedQuery(context: Context, query: ProductListQuery): Promise<string | null> {
  const retyped = retypeInHangul(query.q);
  if (retyped === null) return null;
  const page = await getProductIdPage(context, { ...query, q: retyped });
  return page.items.length > 0 ? retyped : null;
}

export async function listProducts(
  context: Context,
  viewer: Viewer | null,
  query: ProductListQuery,
): Promise<ProductPage> {
  const { items: productIds, nextCursor } = await getProductIdPage(context, query);
  const hasNoResults = productIds.length === 0 && !query.cursor;
  return {
    items: await getProductCards(context, viewer, productIds),
    nextCursor,
    correctedQuery: hasNoResults ? await findCorrectedQuery(context, query) : null,
  };
}
