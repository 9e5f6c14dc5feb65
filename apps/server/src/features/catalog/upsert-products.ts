import type { ProductInput } from '@mall/core/contract/catalog-staff';
import { sql } from 'kysely';
import type { TransactionContext } from '../../platform/context.ts';

export type ProductValues = Omit<ProductInput, 'images' | 'options' | 'openingStock'> & { id: string };

export interface CatalogChanges {
  products: ProductValues[];
  options: { id: string; productId: string; label: string; extraPrice: number; position: number }[];
  /** Each starts with no stock. */
  newSkus: { skuId: string; productId: string }[];
}

/**
 * Creates or updates by id, in three statements. It sets no key column, so it takes no lock that an order's foreign keys
 * wait for. The caller announces the change.
 */
export async function upsertProducts(
  { db, clock }: TransactionContext,
  { products, options, newSkus }: CatalogChanges,
): Promise<void> {
  await sql`
    insert into products (
      id, code, title, description, list_price, sale_price, category_id, seller_id, shipping_type, lead_days, status,
      per_member_limit, created_at
    )
    select *, ${clock.now()}::timestamptz from json_to_recordset(${JSON.stringify(products)}) as given (
      id uuid, code text, title text, description text, "listPrice" int, "salePrice" int, "categoryId" uuid,
      "sellerId" uuid, "shippingType" shipping_type, "leadDays" int, status product_status, "perMemberLimit" int
    )
    on conflict (id) do update set
      title = excluded.title, description = excluded.description, list_price = excluded.list_price,
      sale_price = excluded.sale_price, category_id = excluded.category_id, seller_id = excluded.seller_id,
      shipping_type = excluded.shipping_type, lead_days = excluded.lead_days, status = excluded.status,
      per_member_limit = excluded.per_member_limit, version = products.version + 1`.execute(db);
  await sql`
    insert into product_options (id, product_id, label, extra_price, position)
    select * from json_to_recordset(${JSON.stringify(options)})
      as given (id uuid, "productId" uuid, label text, "extraPrice" int, position int)
    on conflict (id) do update set extra_price = excluded.extra_price, is_removed = false`.execute(db);
  await sql`
    insert into stock_levels (sku_id, product_id, stock)
    select *, 0 from json_to_recordset(${JSON.stringify(newSkus)}) as given ("skuId" uuid, "productId" uuid)`.execute(
    db,
  );
}
