import type { Page } from '@mall/core/contract/pagination';
import type { ProductListQuery } from '@mall/core/contract/search';
import { addDuration, MINUTE_MS } from '@mall/core/time/durations';
import { requireFound } from '../../platform/api-error.ts';
import { defineCache } from '../../platform/cluster/cache.ts';
import type { Context } from '../../platform/context.ts';
import { listOverlappingBroadcasts } from '../broadcasts/broadcast-queries.ts';
import { findProductIds, type ListingQuery } from './listing-query.ts';

/** Pages of product ids, keyed by their query as JSON. They hold no price or stock, and all viewers share them. */
const listingPagesCache = defineCache<Page<string>>({
  name: 'listing-pages',
  ttlMs: MINUTE_MS,
  maxEntries: 5000,
  async load(context, keys) {
    const pages = new Map<string, Page<string>>();
    for (const key of keys) pages.set(key, await findProductIds(context, JSON.parse(key) as ListingQuery));
    return pages;
  },
});

async function listOnAirProductIds(context: Context): Promise<string[]> {
  const now = context.clock.now();
  const broadcasts = await listOverlappingBroadcasts(context, { startsAt: now, endsAt: addDuration(now, 1) });
  return broadcasts.flatMap((broadcast) => broadcast.productIds);
}

export async function getProductIdPage(
  context: Context,
  { onAir, ...query }: ProductListQuery,
): Promise<Page<string>> {
  const productIds = onAir ? await listOnAirProductIds(context) : undefined;
  const key = JSON.stringify({ ...query, productIds } satisfies ListingQuery);
  return requireFound(await listingPagesCache.get(context, key), 'Listing page');
}

export function invalidateListings(context: Context): void {
  listingPagesCache.invalidate(context, 'all');
}
