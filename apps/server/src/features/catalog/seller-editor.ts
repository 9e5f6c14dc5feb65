import { sellerInputSchema, staffSellerSchema } from '@mall/core/contract/catalog-staff';
import { staffListQuerySchema } from '@mall/core/contract/console';
import { defineEditorRoutes } from '../console/editor-routes.ts';
import { searchRecords } from '../console/search-records.ts';
import { matchesSearch } from '../console/sorted-page.ts';
import { announceCatalogChange } from './catalog-changes.ts';
import { getSeller } from './sellers.ts';

export const registerSellerEditor = defineEditorRoutes({
  table: 'sellers',
  name: 'Seller',
  inputSchema: sellerInputSchema,
  recordSchema: staffSellerSchema,
  querySchema: staffListQuerySchema,
  rowSchema: staffSellerSchema,
  constraintFields: { sellers_name_key: 'name' },
  list(context, query) {
    const sellers = context.db.selectFrom('sellers').selectAll().select('name as sortKey');
    const isMatch = matchesSearch(['name', 'representative', 'businessNumber'], query.search);
    return searchRecords(context, { table: 'sellers', source: sellers, order: 'byText', isMatch }, query);
  },
  find: getSeller,
  insert: ({ db }, id, input) =>
    db
      .insertInto('sellers')
      .values({ id, ...input })
      .execute(),
  update: ({ db }, id, input) => db.updateTable('sellers').set(input).where('id', '=', id).execute(),
  invalidateCaches(tx) {
    announceCatalogChange(tx, 'all');
  },
});
