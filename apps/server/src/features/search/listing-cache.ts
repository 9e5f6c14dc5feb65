import type { Page } from '@mall/core/contract/pagination';
import type { ProductListQuery } from '@mall/core/contract/search';
import { MINUTE_MS } from '@mall/core/time/durations';
import { requireFound } from '../../platform/api-error.ts';
import { defineCache } from '../../platform/cluster/cache.ts';
import type { Context } from '../../platform/context.ts';
import { findProductIds } from './listing-query.ts';

/** Pages of product ids, keyed by their query as JSON. They hold no price or stock, and all viewers share them. */
const listingPagesCache = defineCache<Page<string>>({
  name: 'listing-pages',
  ttlMs: MINUTE_MS,
  maxEntries: 5000,
  async load(context, keys) {
    const pages = new Map<string, Page<string>>();
    for (const key of keys)
      pages.set(key, await findProductIds(context, JSON.parse(key) as ProductListQuery));
    return pages;
  },
});

export async function getProductIdPage(context: Context, query: ProductListQuery): Promise<Page<string>> {
  // What is on air changes with the clock, which invalidates nothing.
  if (query.onAir) return findProductIds(context, query);
  return requireFound(await listingPagesCache.get(context, JSON.stringify(query)), 'Listing page');
}

export function invalidateListings(context: Context): void {
  listingPagesCache.invalidate(context, 'all');
}
