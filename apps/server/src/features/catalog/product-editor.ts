import {
  productInputSchema,
  staffProductQuerySchema,
  staffProductRowSchema,
  staffProductSchema,
} from '@mall/core/contract/catalog-staff';
import { defineEditorRoutes } from '../console/editor-routes.ts';
import { announceCatalogChange } from './catalog-changes.ts';
import { deleteSkus, saveSkus } from './product-skus.ts';
import { findStaffProduct, listStaffProducts } from './staff-products.ts';

export const registerProductEditor = defineEditorRoutes({
  table: 'products',
  name: 'Product',
  inputSchema: productInputSchema,
  recordSchema: staffProductSchema,
  querySchema: staffProductQuerySchema,
  rowSchema: staffProductRowSchema,
  constraintFields: {
    products_code_key: 'code',
    products_category_id_fkey: 'categoryId',
    products_seller_id_fkey: 'sellerId',
    product_options_product_id_label_key: 'options',
  },
  list: listStaffProducts,
  find: findStaffProduct,
  async insert(tx, id, { options, openingStock, ...columns }) {
    await tx.db
      .insertInto('products')
      .values({ id, ...columns, createdAt: tx.clock.now() })
      .execute();
    await saveSkus(tx, id, { options, openingStock });
  },
  async update(tx, id, { options, openingStock, ...columns }) {
    await tx.db.updateTable('products').set(columns).where('id', '=', id).execute();
    await saveSkus(tx, id, { options, openingStock });
  },
  deleteChildren: deleteSkus,
  invalidateCaches(tx, id) {
    announceCatalogChange(tx, [id]);
  },
});
