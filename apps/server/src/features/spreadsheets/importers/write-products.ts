import { sql } from 'kysely';
import type { TransactionContext } from '../../../platform/context.ts';
import { announceCatalogChange } from '../../catalog/catalog-changes.ts';
import { moveStock } from '../../catalog/move-stock.ts';
import { applyAdjustments } from '../../catalog/stock-adjustments.ts';
import { upsertProducts, type ProductValues } from '../../catalog/upsert-products.ts';
import type { SkuChange } from './resolve-skus.ts';

/** Writes everything but the stock of existing SKUs, whose rows shoppers lock. */
export async function writeProducts(
  tx: TransactionContext,
  importId: string,
  products: ProductValues[],
  skus: SkuChange[],
): Promise<void> {
  const newSkus = skus.filter(({ isNew }) => isNew);
  await upsertProducts(tx, { products, options: skus.flatMap((sku) => sku.changedOption ?? []), newSkus });
  const openingMoves = newSkus.flatMap(({ skuId, newStockCount }) =>
    newStockCount ? { skuId, delta: newStockCount } : [],
  );
  await moveStock(tx, `import:${importId}`, openingMoves);

  await sql`
    insert into imported_stock_counts (sku_id, stock, import_id)
    select *, ${importId}::uuid from json_to_recordset(${JSON.stringify(skus)}) as given ("skuId" uuid, "newStockCount" int)
    where "newStockCount" is not null
    on conflict (sku_id) do update set stock = excluded.stock, import_id = excluded.import_id`.execute(tx.db);
}

/** Brings existing SKUs to their new figures. It is the last step, since their buyers wait from here to the commit. */
export async function finishProductImport(
  tx: TransactionContext,
  { importId, staffId, fileName }: { importId: string; staffId: string; fileName: string },
): Promise<void> {
  const adjustments = await tx.db
    .selectFrom('importedStockCounts as counts')
    .innerJoin('stockLevels', 'stockLevels.skuId', 'counts.skuId')
    .select((eb) => [
      'productId',
      'counts.skuId',
      'counts.stock as stockAfter',
      eb('counts.stock', '-', eb.ref('stockLevels.stock')).as('delta'),
    ])
    .where('importId', '=', importId)
    .whereRef('counts.stock', '<>', 'stockLevels.stock')
    .execute();
  await applyAdjustments(tx, { causeKey: `import:${importId}`, staffId, reason: fileName }, adjustments);
  announceCatalogChange(tx, 'all');
}
