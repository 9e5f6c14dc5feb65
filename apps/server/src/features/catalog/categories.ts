import { defineCachedValue } from '../../platform/cluster/cache.ts';

/** Every category, in display order. */
export const categoriesCache = defineCachedValue({
  name: 'categories',
  ttlMs: 60_000,
  load: ({ db }) =>
    db
      .selectFrom('categories')
      .select(['id', 'name', 'englishName', 'image'])
      .orderBy('position')
      .orderBy('name')
      .execute(),
});
