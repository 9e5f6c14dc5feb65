import { MINUTE_MS } from '@mall/core/time/durations';
import { defineCachedValue } from '../../platform/cluster/cache.ts';
import type { Context } from '../../platform/context.ts';
import { productSummariesCache } from '../offers/product-summaries.ts';

/** Every banner, whatever its schedule, in display order. Invalidate it with each edit. */
export const bannersCache = defineCachedValue({
  name: 'banners',
  ttlMs: MINUTE_MS,
  load: ({ db }) => db.selectFrom('banners').selectAll().orderBy('position').orderBy('id').execute(),
});

/** The banners scheduled for now, except those that link to a product that shoppers cannot open. */
export async function listCurrentBanners(context: Context) {
  const now = context.clock.now();
  const banners = await bannersCache.get(context);
  const scheduled = banners.filter(
    ({ startsAt, endsAt }) => startsAt <= now && (endsAt === null || now < endsAt),
  );

  const productIds = scheduled.filter(({ linkKind }) => linkKind === 'product').map(({ linkId }) => linkId);
  const products = await productSummariesCache.getMany(context, productIds);
  const listedIds = new Set(products.filter(({ isListed }) => isListed).map(({ id }) => id));
  return scheduled.filter(({ linkKind, linkId }) => linkKind !== 'product' || listedIds.has(linkId));
}
