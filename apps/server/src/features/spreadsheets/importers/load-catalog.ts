import type { ProductRow } from '@mall/core/spreadsheets/product-layout';
import { range, uniq } from 'es-toolkit';
import { sql } from 'kysely';
import type { Context } from '../../../platform/context.ts';
import { anyOf } from '../../../platform/database/expressions.ts';

const MAX_LOST_ZEROS = 8;

/** The codes that Excel would save as `code`, by dropping their leading zeros. */
export function listZeroPaddedCodes(code: string): string[] {
  return /^[1-9]\d*$/.test(code) ? range(1, MAX_LOST_ZEROS + 1).map((count) => '0'.repeat(count) + code) : [];
}

function listProducts({ db }: Context, codes: string[]) {
  return db
    .selectFrom('products')
    .select(['id', 'code', 'title', 'description', 'listPrice', 'salePrice', 'categoryId', 'sellerId'])
    .select(['shippingType', 'leadDays', 'status', 'perMemberLimit'])
    .where(sql`upper(code)`, '=', anyOf([...codes, ...codes.flatMap(listZeroPaddedCodes)]))
    .execute();
}

function listSkus({ db }: Context, productIds: string[]) {
  return db
    .selectFrom('stockLevels')
    .select((eb) => [
      'skuId',
      'stock',
      eb
        .selectFrom('importedStockCounts')
        .select('importedStockCounts.stock')
        .whereRef('importedStockCounts.skuId', '=', 'stockLevels.skuId')
        .as('importedStock'),
    ])
    .where('productId', '=', anyOf(productIds))
    .execute();
}

/** Finds an id by its exact name, or else by a name that only one record has in another case. */
function createIdLookup(records: { id: string; name: string }[]) {
  const recordsByName = Map.groupBy(records, ({ name }) => name.toLowerCase());
  return (name: string): string | undefined => {
    const matches = recordsByName.get(name.toLowerCase()) ?? [];
    const exactMatches = matches.filter((record) => record.name === name);
    const ids = uniq((exactMatches.length > 0 ? exactMatches : matches).map(({ id }) => id));
    return ids.length === 1 ? ids[0] : undefined;
  };
}

/** Reads the part of the catalogue that `rows` refer to. */
export async function loadCatalog(context: Context, rows: ProductRow[]) {
  const { db } = context;
  const products = await listProducts(context, uniq(rows.map((row) => row.code)));
  const productIds = products.map(({ id }) => id);
  const options = await db
    .selectFrom('productOptions')
    .selectAll()
    .where('productId', '=', anyOf(productIds))
    .execute();
  const skus = await listSkus(context, productIds);
  const categories = await db.selectFrom('categories').select(['id', 'name', 'englishName']).execute();
  const sellerNames = uniq(rows.flatMap((row) => row.seller ?? []));
  const sellers = await db
    .selectFrom('sellers')
    .select(['id', 'name'])
    .where(sql<boolean>`lower(name) in (select lower(unnest(${sellerNames}::text[])))`)
    .execute();

  return {
    productsByCode: new Map(products.map((product) => [product.code.toUpperCase(), product])),
    optionsByProductId: Map.groupBy(options, (option) => option.productId),
    skusById: new Map(skus.map((sku) => [sku.skuId, sku])),
    findCategoryId: createIdLookup([
      ...categories,
      ...categories.map(({ id, englishName }) => ({ id, name: englishName })),
    ]),
    findSellerId: createIdLookup(sellers),
  };
}

export type Catalog = Awaited<ReturnType<typeof loadCatalog>>;
