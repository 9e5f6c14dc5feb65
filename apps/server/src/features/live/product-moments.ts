import type { LiveMoment } from '@mall/core/contract/live';
import { MINUTE_MS } from '@mall/core/time/durations';
import { defineCache } from '../../platform/cluster/cache.ts';
import type { Context } from '../../platform/context.ts';
import { defineQuery, type Placeholders } from '../../platform/database/define-query.ts';
import { anyOf } from '../../platform/database/expressions.ts';
import { hasReplay } from './stream-queries.ts';

const momentsQuery = defineQuery(({ db }, { productIds }: Placeholders<{ productIds: string[] }>) =>
  db
    .selectFrom('liveStreamProducts')
    .innerJoin('liveStreams', 'liveStreams.id', 'liveStreamId')
    .distinctOn('productId')
    .select(['productId', 'liveStreamId', 'title', 'chapterSeconds as startSeconds'])
    .where('productId', '=', anyOf(productIds))
    .where((eb) => eb('status', '=', 'live').or(eb('chapterSeconds', 'is not', null).and(hasReplay)))
    .orderBy('productId')
    .orderBy((eb) => eb('status', '=', 'live'), 'desc')
    .orderBy('startsAt', 'desc'),
);

export const productMomentsCache = defineCache<LiveMoment | null>({
  name: 'live-product-moments',
  ttlMs: MINUTE_MS,
  maxEntries: 20_000,
  isBatched: true,
  async load(context, productIds) {
    const moments = await momentsQuery.execute(context, { productIds });
    return new Map(productIds.map((id) => [id, moments.find(({ productId }) => productId === id) ?? null]));
  },
});

/** The stream that sells the product now, or else its chapter in the latest replay. */
export async function findLiveMoment(context: Context, productId: string): Promise<LiveMoment | null> {
  return (await productMomentsCache.get(context, productId)) ?? null;
}
