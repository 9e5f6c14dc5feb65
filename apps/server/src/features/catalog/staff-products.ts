import type { StaffProductQuery } from '@mall/core/contract/catalog-staff';
import { sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Context } from '../../platform/context.ts';
import { anyOf } from '../../platform/database/expressions.ts';
import { searchProducts } from '../console/search-products.ts';
import { selectSellerName } from './sellers.ts';

const totalStock = sql<number>`(select coalesce(sum(stock), 0) from current_skus where product_id = products.id)`;

export async function listStaffProducts(
  context: Context,
  { status, categoryId, ...query }: StaffProductQuery,
) {
  let products = context.db.selectFrom('products').select(['id', 'code', 'title', 'createdAt as sortKey']);
  if (status) products = products.where('status', '=', status);
  if (categoryId) products = products.where('categoryId', '=', categoryId);
  const page = await searchProducts(context, products, query);

  const items = await context.db
    .selectFrom('products')
    .select((eb) => [
      'products.id',
      'code',
      'title',
      sql<string | null>`images[1]`.as('image'),
      selectSellerName(eb.ref('products.sellerId')).as('sellerName'),
      'salePrice',
      'status',
      totalStock.as('stock'),
    ])
    .where('products.id', '=', anyOf(page.items.map(({ id }) => id)))
    .orderBy('createdAt', 'desc')
    .orderBy('products.id', 'desc')
    .execute();
  return { ...page, items };
}

export function findStaffProduct({ db }: Context, productId: string) {
  const options = db
    .selectFrom('productOptions')
    .innerJoin('stockLevels', 'skuId', 'id')
    .select(['id', 'label', 'extraPrice', 'stock'])
    .where('productOptions.productId', '=', productId)
    .where('isRemoved', '=', false)
    .orderBy('position');
  return db
    .selectFrom('products')
    .selectAll()
    .select([totalStock.as('stock'), jsonArrayFrom(options).as('options')])
    .where('id', '=', productId)
    .executeTakeFirst();
}
