import type { ProductCard } from '@mall/core/contract/offers';
import type { Page, PageQuery } from '@mall/core/contract/pagination';
import type { SavedList, SavedProductKey } from '@mall/core/contract/wishlist';
import { z } from 'zod';
import { ApiError } from '../../platform/api-error.ts';
import type { Context } from '../../platform/context.ts';
import { lockMember } from '../../platform/database/lock-member.ts';
import { fetchPage } from '../../platform/database/pagination.ts';
import { runTransaction } from '../../platform/database/transaction.ts';
import type { Viewer } from '../../platform/sessions/sessions.ts';
import { getProductCards } from '../offers/product-cards.ts';
import { productSummariesCache } from '../offers/product-summaries.ts';

const MAX_PRODUCTS_PER_LIST = 300;

/** A hidden product stays saved in case it returns, but is neither listed nor counted. */
function selectSavedProducts({ db }: Context, userId: string) {
  return db
    .selectFrom('savedProducts')
    .innerJoin('products', 'products.id', 'savedProducts.productId')
    .select(['list', 'productId', 'savedProducts.position'])
    .where('userId', '=', userId)
    .where('products.status', 'in', ['onSale', 'soldOut']);
}

export async function listSavedProductIds(
  context: Context,
  userId: string,
): Promise<Record<SavedList, string[]>> {
  const rows = await selectSavedProducts(context, userId).execute();
  const listIds = (list: SavedList) => rows.filter((row) => row.list === list).map((row) => row.productId);
  return { wishlist: listIds('wishlist'), restockAlerts: listIds('restockAlerts') };
}

export async function listSavedProducts(
  context: Context,
  viewer: Viewer,
  list: SavedList,
  pageQuery: PageQuery,
): Promise<Page<ProductCard>> {
  const query = selectSavedProducts(context, viewer.id).where('list', '=', list);
  const { items, nextCursor } = await fetchPage(query, { position: z.int() }, 'desc', pageQuery);
  const productIds = items.map((row) => row.productId);
  return { items: await getProductCards(context, viewer, productIds), nextCursor };
}

export async function saveProduct(
  context: Context,
  userId: string,
  { list, productId }: SavedProductKey,
): Promise<void> {
  const product = await productSummariesCache.get(context, productId);
  if (!product?.isListed) throw new ApiError('notFound', 'Product not found');

  await runTransaction(context, async (tx) => {
    await lockMember(tx, userId);
    const savedIds = (await listSavedProductIds(tx, userId))[list];
    if (savedIds.includes(productId)) return;
    if (savedIds.length >= MAX_PRODUCTS_PER_LIST) {
      throw new ApiError('savedListFull', `${list} holds at most ${MAX_PRODUCTS_PER_LIST} products`, {
        details: { limit: MAX_PRODUCTS_PER_LIST },
      });
    }
    await tx.db
      .insertInto('savedProducts')
      .values({ userId, list, productId })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  });
}

export async function removeSavedProduct(
  { db }: Context,
  userId: string,
  key: SavedProductKey,
): Promise<void> {
  await db
    .deleteFrom('savedProducts')
    .where((eb) => eb.and({ ...key, userId }))
    .execute();
}
