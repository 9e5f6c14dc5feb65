import { channels, getDayPeriod, type TimeSlot } from '@mall/core/broadcasts/schedule';
import type { BroadcastSales } from '@mall/core/contract/dashboard';
import { MINUTE_MS } from '@mall/core/time/durations';
import type { Day } from '@mall/core/time/kst';
import { range } from 'es-toolkit';
import type { Context } from '../../platform/context.ts';
import { anyOf } from '../../platform/database/expressions.ts';
import { sumSales, type Bucket } from './metrics.ts';
import { readMetrics } from './rollups.ts';

function getEpochMinute(instant: Date): number {
  return Math.floor(instant.getTime() / MINUTE_MS);
}

function listMinutesOnAir({ startsAt, endsAt }: TimeSlot<Date>, buckets: Bucket[], now: Date) {
  const bucketsByMinute = Map.groupBy(buckets, ({ bucketStart }) => getEpochMinute(bucketStart));
  const endMinute = Math.min(getEpochMinute(endsAt), getEpochMinute(now) + 1);
  return range(getEpochMinute(startsAt), endMinute).map((minute) => sumSales(bucketsByMinute.get(minute)));
}

/** The broadcasts that have started on `day`, in order of their start. */
export function listBroadcastSales(context: Context, day: Day): Promise<BroadcastSales[]> {
  const now = context.clock.now();
  const period = getDayPeriod(day);

  return readMetrics(context, async ({ db }, selectBuckets) => {
    const broadcasts = await db
      .selectFrom('broadcasts')
      .selectAll()
      .where('channel', '=', anyOf(channels))
      .where('startsAt', '>=', period.startsAt)
      .where('startsAt', '<', period.endsAt)
      .where('startsAt', '<=', now)
      .orderBy('startsAt')
      .orderBy('channel')
      .execute();
    const dayBuckets = await db
      .selectFrom(selectBuckets('broadcastSales').as('buckets'))
      .selectAll()
      .where('subjectId', '=', anyOf(broadcasts.map(({ id }) => id)))
      .execute();

    const bucketsByBroadcast = Map.groupBy(dayBuckets, ({ subjectId }) => subjectId);
    return broadcasts.map((broadcast) => {
      const buckets = bucketsByBroadcast.get(broadcast.id) ?? [];
      return { ...broadcast, ...sumSales(buckets), minutes: listMinutesOnAir(broadcast, buckets, now) };
    });
  });
}
