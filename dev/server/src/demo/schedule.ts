import { randomUUID } from 'node:crypto';
import {
  channels,
  getDayPeriod,
  hasOverlap,
  listScheduleDays,
  type Channel,
} from '@mall/core/broadcasts/schedule';
import { countDaysBetween, getKstDay, getKstInstant, getKstParts, type Day } from '@mall/core/time/kst';
import { listOverlappingBroadcasts } from '@mall/server/features/broadcasts/broadcast-queries';
import type { Context } from '@mall/server/platform/context';
import { chunk, compact, groupBy, omit, range, sum, zip } from 'es-toolkit';
import { getFeedUrl } from '../looping-feed/routes.ts';

/** Each pattern lasts four hours and repeats through the day. */
const slotMinutesByChannel: Record<Channel, number[]> = { tv: [60, 70, 50, 60], shopPlus: [80, 70, 90] };
const PATTERNS_PER_DAY = 6;

/** One for each four hours of the day. */
const PROGRAM_NAMES = ['심야 앙코르', '굿모닝', '오전의 발견', '오후의 쇼핑', '저녁 특가', '프라임 타임'];

interface Lineup {
  categoryName: string;
  productIds: string[];
}

/** Pairs of products from one category, ordered so that the categories take turns. */
async function listLineups({ db }: Context): Promise<Lineup[]> {
  const products = await db
    .selectFrom('products')
    .innerJoin('categories', 'categories.id', 'products.categoryId')
    .select(['products.id', 'categories.name as categoryName'])
    .where('status', '=', 'onSale')
    .where('products.id', 'in', db.selectFrom('stockLevels').select('productId').where('stock', '>', 0))
    .orderBy('code')
    .limit(500)
    .execute();
  const lineupsByCategory = Object.entries(groupBy(products, (product) => product.categoryName)).map(
    ([categoryName, group]) =>
      chunk(group, 2).map((pair) => ({ categoryName, productIds: pair.map((product) => product.id) })),
  );
  return compact(zip(...lineupsByCategory).flat());
}

function planDay(channel: Channel, day: Day, lineups: Lineup[]) {
  const slotMinutes = range(PATTERNS_PER_DAY).flatMap(() => slotMinutesByChannel[channel]);
  const firstSlotNumber = Math.abs(countDaysBetween('2000-01-01', day)) * slotMinutes.length;
  return slotMinutes.flatMap((minutes, index) => {
    const lineup = lineups[(firstSlotNumber + index) % lineups.length];
    if (!lineup) return [];
    const startMinute = sum(slotMinutes.slice(0, index));
    const startsAt = getKstInstant(day, 0, startMinute);
    const programName = PROGRAM_NAMES[Math.floor(getKstParts(startsAt).hour / 4)];
    const title = [programName, lineup.categoryName].join(' ');
    return {
      id: randomUUID(),
      title,
      channel,
      startsAt,
      endsAt: getKstInstant(day, 0, startMinute + minutes),
      productIds: lineup.productIds,
    };
  });
}

async function fillDay(context: Context, channel: Channel, day: Day, lineups: Lineup[]) {
  const existing = await listOverlappingBroadcasts(context, getDayPeriod(day), channel);
  const broadcasts = planDay(channel, day, lineups).filter(
    (planned) => !existing.some((other) => hasOverlap(planned, other)),
  );
  if (broadcasts.length === 0) return;
  await context.db
    .with('inserted', (db) =>
      db.insertInto('broadcasts').values(broadcasts.map((broadcast) => omit(broadcast, ['productIds']))),
    )
    .insertInto('broadcastProducts')
    .values(
      broadcasts.flatMap(({ id, productIds }) =>
        productIds.map((productId, position) => ({ broadcastId: id, productId, position })),
      ),
    )
    .execute();
}

export async function seedChannels({ db }: Context): Promise<void> {
  await db
    .updateTable('channels')
    .set({ streamUrl: getFeedUrl('landscape', 'live') })
    .execute();
}

/** Fills every free slot of the days that shoppers can see. The channels sell different halves of the catalogue. */
export async function refreshSchedule(context: Context): Promise<void> {
  const lineups = await listLineups(context);
  const lineupsByChannel = chunk(lineups, Math.ceil(lineups.length / channels.length) || 1);
  const today = getKstDay(context.clock.now());
  for (const [index, channel] of channels.entries()) {
    for (const day of listScheduleDays(today))
      await fillDay(context, channel, day, lineupsByChannel[index] ?? []);
  }
}
