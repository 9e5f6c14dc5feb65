import { categoryInputSchema, staffCategorySchema } from '@mall/core/contract/catalog-staff';
import { staffListQuerySchema } from '@mall/core/contract/console';
import { defineEditorRoutes } from '../console/editor-routes.ts';
import { fetchSortedPage, matchesSearch } from '../console/sorted-page.ts';
import { announceCatalogChange } from './catalog-changes.ts';

export const registerCategoryEditor = defineEditorRoutes({
  table: 'categories',
  name: 'Category',
  inputSchema: categoryInputSchema,
  recordSchema: staffCategorySchema,
  querySchema: staffListQuerySchema,
  rowSchema: staffCategorySchema,
  constraintFields: { categories_name_key: 'name' },
  list(context, query) {
    const categories = context.db
      .selectFrom('categories')
      .selectAll()
      .select('position as sortKey')
      .where(matchesSearch(['name', 'englishName'], query.search));
    return fetchSortedPage(context, categories, 'byPosition', query);
  },
  find: ({ db }, id) => db.selectFrom('categories').selectAll().where('id', '=', id).executeTakeFirst(),
  insert: ({ db }, id, input) =>
    db
      .insertInto('categories')
      .values({ id, ...input })
      .execute(),
  update: ({ db }, id, input) => db.updateTable('categories').set(input).where('id', '=', id).execute(),
  invalidateCaches(tx) {
    announceCatalogChange(tx, 'all');
  },
});
