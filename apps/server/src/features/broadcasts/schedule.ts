import {
  channels,
  getDayPeriod,
  groupByStatus,
  hasOverlap,
  type TimeSlot,
} from '@mall/core/broadcasts/schedule';
import type { Schedule, ScheduleQuery } from '@mall/core/contract/broadcasts';
import { getDeliveryDate } from '@mall/core/delivery/delivery-date';
import { addDuration, DAY_MS, MINUTE_MS } from '@mall/core/time/durations';
import { addDays, countDaysBetween, getKstDay } from '@mall/core/time/kst';
import { range, uniq, uniqBy } from 'es-toolkit';
import { requireFound } from '../../platform/api-error.ts';
import { defineCache } from '../../platform/cluster/cache.ts';
import type { Context } from '../../platform/context.ts';
import { anyOf } from '../../platform/database/expressions.ts';
import type { Shopper } from '../coupons/viewer-coupons.ts';
import { getHolidays } from '../delivery/holidays.ts';
import { getProductCards } from '../offers/product-cards.ts';
import { productSummariesCache } from '../offers/product-summaries.ts';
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

async function buildSchedule(context: Context, viewer: Shopper, rows: BroadcastRow[]): Promise<Schedule> {
  const productIds = uniq(rows.flatMap((row) => row.productIds));
  const cards = await getProductCards(context, viewer, productIds);
  const cardsById = new Map(cards.map((card) => [card.id, card]));
  const summaries = await productSummariesCache.getMany(context, productIds);
  const summariesById = new Map(summaries.map((summary) => [summary.id, summary]));
  const holidays = await getHolidays(context);
  const now = context.clock.now();

  function findCard(productId: string, startsAt: Date) {
    const card = cardsById.get(productId);
    const summary = summariesById.get(productId);
    if (!card || !summary || startsAt <= now) return card;
    // A pre-order's delivery counts from the broadcast's start.
    return { ...card, deliveryDate: getDeliveryDate(summary, startsAt, holidays) };
  }

  return {
    broadcasts: rows.map((row) => ({
      ...row,
      products: row.productIds.flatMap((id) => findCard(id, row.startsAt) ?? []),
    })),
    streamUrls: await streamUrlsCache.get(context),
  };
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

  const products = await productSummariesCache.getMany(
    context,
    nearestRows.flatMap((row) => row.productIds),
  );
  const listedIds = new Set(products.filter((product) => product.isListed).map((product) => product.id));
  const trimmedRows = nearestRows.map((row) => ({
    ...row,
    productIds: row.productIds.filter((id) => listedIds.has(id)).slice(0, 1),
  }));
  return buildSchedule(context, viewer, trimmedRows);
}

export async function getBroadcastDetail(context: Context, viewer: Shopper, id: string) {
  const row = requireFound(await broadcastsByIdCache.get(context, id), 'Broadcast');
  return {
    broadcast: { ...row, products: await getProductCards(context, viewer, row.productIds) },
    streamUrl: (await streamUrlsCache.get(context))[row.channel],
  };
}
