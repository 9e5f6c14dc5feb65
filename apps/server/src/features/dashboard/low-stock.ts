import type { Dashboard } from '@mall/core/contract/dashboard';
import { LOW_STOCK_THRESHOLD } from '@mall/core/contract/offers';
import { sql, type Expression, type SqlBool } from 'kysely';
import type { Context, TransactionContext } from '../../platform/context.ts';

const SHOWN_SKU_COUNT = 8;

/** More than are shown, so that the list stays full while staff restock it. */
const TRACKED_SKU_COUNT = 50;

/** The low SKUs of the products on sale, best sellers first. */
function selectLowStock(condition: Expression<SqlBool>, limit: number) {
  return sql<Dashboard['lowStock'][number]>`
    select sku_id, product_id, title, option_label, stock
    from current_skus
    join product_listings using (product_id)
    join products on products.id = product_id
    where stock <= ${LOW_STOCK_THRESHOLD} and status = 'onSale' and ${condition}
    order by popularity desc, stock, sku_id
    limit ${limit}`;
}

export async function trackLowStock({ db }: TransactionContext): Promise<void> {
  await db.deleteFrom('dashboardLowStockSkus').execute();
  await sql`
    insert into dashboard_low_stock_skus
    select sku_id from (${selectLowStock(sql`true`, TRACKED_SKU_COUNT)}) as skus`.execute(db);
}

/** The tracked SKUs that are still low, with their current stock. */
export async function listLowStock({ db }: Context): Promise<Dashboard['lowStock']> {
  const isTracked = sql<SqlBool>`sku_id = any(array(select sku_id from dashboard_low_stock_skus))`;
  const { rows } = await selectLowStock(isTracked, SHOWN_SKU_COUNT).execute(db);
  return rows;
}
