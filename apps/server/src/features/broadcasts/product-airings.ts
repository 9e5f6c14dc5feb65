import { groupByStatus } from '@mall/core/broadcasts/schedule';
import type { Airing } from '@mall/core/contract/broadcasts';
import { addDuration, DAY_MS, MINUTE_MS } from '@mall/core/time/durations';
import { defineCache } from '../../platform/cluster/cache.ts';
import type { Context } from '../../platform/context.ts';
import { defineQuery, type Placeholders } from '../../platform/database/define-query.ts';
import { anyOf } from '../../platform/database/expressions.ts';

const MAX_AIRING_AGE_MS = 30 * DAY_MS;

const airingsQuery = defineQuery(
  ({ db }, { productIds, endsAfter }: Placeholders<{ productIds: string[]; endsAfter: Date }>) =>
    db
      .selectFrom('broadcastProducts')
      .innerJoin('broadcasts', 'broadcasts.id', 'broadcastProducts.broadcastId')
      .select(['productId', 'id', 'title', 'channel', 'startsAt', 'endsAt'])
      .where('productId', '=', anyOf(productIds))
      .where('endsAt', '>', endsAfter)
      .orderBy('startsAt'),
);

export const productAiringsCache = defineCache<Airing[]>({
  name: 'product-airings',
  ttlMs: MINUTE_MS,
  maxEntries: 20_000,
  isBatched: true,
  async load(context, productIds) {
    const rows = await airingsQuery.execute(context, {
      productIds,
      endsAfter: addDuration(context.clock.now(), -MAX_AIRING_AGE_MS),
    });
    return new Map(
      productIds.map((productId) => [productId, rows.filter((row) => row.productId === productId)]),
    );
  },
});

/** The broadcast that the shopper came from; otherwise the one on air, the next one or the latest one. */
export async function findProductAiring(
  context: Context,
  productId: string,
  sourceBroadcastId?: string,
): Promise<Airing | null> {
  const airings = (await productAiringsCache.get(context, productId)) ?? [];
  const { onAir, upcoming, ended } = groupByStatus(airings, context.clock.now());
  return airings.find(({ id }) => id === sourceBroadcastId) ?? onAir[0] ?? upcoming[0] ?? ended[0] ?? null;
}
