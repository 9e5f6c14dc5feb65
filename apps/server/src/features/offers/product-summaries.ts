import { getAverageRating } from '@mall/core/reviews/average-rating';
import { MINUTE_MS } from '@mall/core/time/durations';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import { defineCache } from '../../platform/cluster/cache.ts';
import type { Context } from '../../platform/context.ts';
import { defineQuery, type Placeholders } from '../../platform/database/define-query.ts';
import { anyOf, toOpaqueArray } from '../../platform/database/expressions.ts';
import { selectSellerName } from '../catalog/sellers.ts';

const summariesQuery = defineQuery(({ db }, { productIds }: Placeholders<{ productIds: string[] }>) =>
  db
    .selectFrom('products')
    .leftJoin('productRatings', 'productRatings.productId', 'products.id')
    .leftJoin('stockLevels', 'stockLevels.skuId', 'products.id')
    .select((eb) => [
      'products.id',
      'title',
      'images',
      'listPrice',
      'salePrice',
      'sellerId',
      selectSellerName(eb.ref('products.sellerId')).as('sellerName'),
      'shippingType',
      'leadDays',
      'status',
      'perMemberLimit',
      'reviewCount',
      'ratingSum',
      'stock',
      jsonArrayFrom(
        eb
          .selectFrom('productOptions')
          .leftJoin('stockLevels as optionStock', 'optionStock.skuId', 'productOptions.id')
          .select(['productOptions.id', 'label', 'extraPrice', 'optionStock.stock'])
          .whereRef('productOptions.productId', '=', 'products.id')
          .where('isRemoved', '=', false)
          .orderBy('position'),
      ).as('options'),
    ])
    .where('products.id', '=', anyOf(toOpaqueArray(productIds, 'uuid'))),
);

/** What can be bought: an option, or a product that has none. */
export interface Sku {
  id: string;
  /** Null where the product has no options. */
  label: string | null;
  extraPrice: number;
  /** 0 unless the product is on sale. */
  stock: number;
}

function toSummary(row: Awaited<ReturnType<typeof summariesQuery.execute>>[number]) {
  const { images, options, stock, reviewCount, ratingSum, ...product } = row;
  const hasOptions = options.length > 0;
  const skus = hasOptions ? options : [{ id: product.id, label: null, extraPrice: 0, stock }];
  return {
    ...product,
    image: images[0] ?? null,
    isListed: product.status === 'onSale' || product.status === 'soldOut',
    hasOptions,
    skus: skus.map((sku): Sku => ({ ...sku, stock: product.status === 'onSale' ? (sku.stock ?? 0) : 0 })),
    reviewCount: reviewCount ?? 0,
    rating: getAverageRating(ratingSum ?? 0, reviewCount ?? 0),
  };
}

export type ProductSummary = ReturnType<typeof toSummary>;

/** The summary that a draft or hidden product would have on sale, and the current one of any other. */
export async function findPreviewSummary(
  context: Context,
  productId: string,
): Promise<ProductSummary | undefined> {
  const row = await summariesQuery.executeTakeFirst(context, { productIds: [productId] });
  return row && toSummary({ ...row, status: row.status === 'soldOut' ? 'soldOut' : 'onSale' });
}

/** Products of every status, for display only. `announceCatalogChange` invalidates it. */
export const productSummariesCache = defineCache<ProductSummary>({
  name: 'product-summaries',
  ttlMs: MINUTE_MS,
  maxEntries: 20_000,
  isBatched: true,
  async load(context, productIds) {
    const rows = await summariesQuery.execute(context, { productIds });
    return new Map(rows.map((row) => [row.id, toSummary(row)]));
  },
});

/** In the order of `productIds`, leaving out products that are unknown, draft or hidden. */
export async function getListedProducts(context: Context, productIds: string[]): Promise<ProductSummary[]> {
  const products = await productSummariesCache.getMany(context, productIds);
  return products.filter((product) => product.isListed);
}
