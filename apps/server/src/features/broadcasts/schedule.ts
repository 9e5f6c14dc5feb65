import {
  channels,
  getDayPeriod,
  groupByStatus,
  hasOverlap,
  type TimeSlot,
} from '@mall/core/broadcasts/schedule';
import type { Schedule, ScheduleQuery } from '@mall/core/contract/broadcasts';
import { addDuration, DAY_MS, MINUTE_MS } from '@mall/core/time/durations';
import { addDays, countDaysBetween, getKstDay } from '@mall/core/time/kst';
import { range, uniq, uniqBy } from 'es-toolkit';
import { requireFound } from '../../platform/api-error.ts';
import { defineCache } from '../../platform/cluster/cache.ts';
import type { Context } from '../../platform/context.ts';
import { anyOf } from '../../platform/database/expressions.ts';
import type { Shopper } from '../coupons/viewer-coupons.ts';
import { buildProductCard, loadOfferTerms } from '../offers/product-cards.ts';
import { getListedProducts } from '../offers/product-summaries.ts';
import { listOverlappingBroadcasts, selectBroadcasts, type BroadcastRow } from './broadcast-queries.ts';
import { streamUrlsCache } from './channels.ts';

const HOME_ENDED_PER_CHANNEL = 2;
const HOME_UPCOMING_PER_CHANNEL = 3;

export const broadcastsByDayCache = defineCache<BroadcastRow[]>({
  name: 'broadcasts-by-day',
  ttlMs: MINUTE_MS,
  maxEntries: 100,
  async load(context, days) {
    const broadcastsByDay = new Map<string, BroadcastRow[]>();
    for (const day of days)
      broadcastsByDay.set(day, await listOverlappingBroadcasts(context, getDayPeriod(day)));
    return broadcastsByDay;
  },
});

/** Everyone with an alarm opens the same broadcast at the same moment. */
export const broadcastsByIdCache = defineCache<BroadcastRow>({
  name: 'broadcasts-by-id',
  ttlMs: MINUTE_MS,
  maxEntries: 1000,
  async load(context, ids) {
    const rows = await selectBroadcasts(context).where('id', '=', anyOf(ids)).execute();
    return new Map(rows.map((row) => [row.id, row]));
  },
});

async function listCachedBroadcasts(context: Context, period: TimeSlot<Date>): Promise<BroadcastRow[]> {
  const firstDay = getKstDay(period.startsAt);
  const lastDay = getKstDay(addDuration(period.endsAt, -1));
  const days = range(countDaysBetween(firstDay, lastDay) + 1).map((offset) => addDays(firstDay, offset));
  const rows = (await broadcastsByDayCache.getMany(context, days)).flat();
  // A broadcast that spans midnight is in both days.
  return uniqBy(rows, (row) => row.id).filter((row) => hasOverlap(row, period));
}

/** Returns a function that adds the cards of its listed products to any of `rows`. */
async function loadBroadcastBuilder(context: Context, viewer: Shopper, rows: BroadcastRow[]) {
  const products = await getListedProducts(context, uniq(rows.flatMap((row) => row.productIds)));
  const productsById = new Map(products.map((product) => [product.id, product]));
  const terms = await loadOfferTerms(context, viewer, products);

  return (row: BroadcastRow) => ({
    ...row,
    products: row.productIds
      .flatMap((id) => productsById.get(id) ?? [])
      .map((product) => buildProductCard(product, terms, row.startsAt)),
  });
}

async function buildSchedule(context: Context, viewer: Shopper, rows: BroadcastRow[]): Promise<Schedule> {
  const buildBroadcast = await loadBroadcastBuilder(context, viewer, rows);
  return { broadcasts: rows.map(buildBroadcast), streamUrls: await streamUrlsCache.get(context) };
}

export async function getSchedule(
  context: Context,
  viewer: Shopper,
  { channel, ...period }: ScheduleQuery,
): Promise<Schedule> {
  const rows = await listCachedBroadcasts(context, period);
  return buildSchedule(context, viewer, channel ? rows.filter((row) => row.channel === channel) : rows);
}

/** The broadcasts nearest to now on each channel, each with its first listed product. */
export async function getHomeSchedule(context: Context, viewer: Shopper): Promise<Schedule> {
  const now = context.clock.now();
  const rows = await listCachedBroadcasts(context, {
    startsAt: addDuration(now, -DAY_MS),
    endsAt: addDuration(now, DAY_MS),
  });
  const nearestRows = channels
    .flatMap((channel) => {
      const channelRows = rows.filter((row) => row.channel === channel);
      const { ended, onAir, upcoming } = groupByStatus(channelRows, now);
      return [
        ...ended.slice(0, HOME_ENDED_PER_CHANNEL),
        ...onAir,
        ...upcoming.slice(0, HOME_UPCOMING_PER_CHANNEL),
      ];
    })
    .sort((first, second) => first.startsAt.getTime() - second.startsAt.getTime());

  const products = await getListedProducts(
    context,
    nearestRows.flatMap((row) => row.productIds),
  );
  const listedIds = new Set(products.map((product) => product.id));
  const trimmedRows = nearestRows.map((row) => ({
    ...row,
    productIds: row.productIds.filter((id) => listedIds.has(id)).slice(0, 1),
  }));
  return buildSchedule(context, viewer, trimmedRows);
}

export async function getBroadcastDetail(context: Context, viewer: Shopper, id: string) {
  const row = requireFound(await broadcastsByIdCache.get(context, id), 'Broadcast');
  const buildBroadcast = await loadBroadcastBuilder(context, viewer, [row]);
  return {
    broadcast: buildBroadcast(row),
    streamUrl: (await streamUrlsCache.get(context))[row.channel],
  };
}
