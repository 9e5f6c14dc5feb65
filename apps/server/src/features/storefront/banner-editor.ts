import { bannerInputSchema, staffBannerSchema } from '@mall/core/contract/banners';
import { staffListQuerySchema } from '@mall/core/contract/console';
import { defineEditorRoutes } from '../console/editor-routes.ts';
import { fetchSortedPage, matchesSearch } from '../console/sorted-page.ts';
import { bannersCache } from './banners.ts';

export const registerBannerEditor = defineEditorRoutes({
  table: 'banners',
  name: 'Banner',
  inputSchema: bannerInputSchema,
  recordSchema: staffBannerSchema,
  querySchema: staffListQuerySchema,
  rowSchema: staffBannerSchema,
  constraintFields: {
    banners_product_id_fkey: 'linkId',
    banners_category_id_fkey: 'linkId',
    banners_event_id_fkey: 'linkId',
  },
  list(context, query) {
    const banners = context.db
      .selectFrom('banners')
      .selectAll()
      .select('position as sortKey')
      .where(matchesSearch(['title', 'subtitle'], query.search));
    return fetchSortedPage(context, banners, 'byPosition', query);
  },
  find: ({ db }, id) => db.selectFrom('banners').selectAll().where('id', '=', id).executeTakeFirst(),
  insert: ({ db }, id, input) =>
    db
      .insertInto('banners')
      .values({ id, ...input })
      .execute(),
  update: ({ db }, id, input) => db.updateTable('banners').set(input).where('id', '=', id).execute(),
  invalidateCaches: bannersCache.invalidate,
});
