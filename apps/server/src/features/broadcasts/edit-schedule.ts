import { randomUUID } from 'node:crypto';
import {
  getDayPeriod,
  getDurationMs,
  MAX_BROADCAST_MINUTES,
  shiftLaterSlots,
  shiftSlot,
} from '@mall/core/broadcasts/schedule';
import type { BroadcastInput, BroadcastUpdate, DayCopy } from '@mall/core/contract/broadcasts';
import { addDuration, DAY_MS, MINUTE_MS } from '@mall/core/time/durations';
import { countDaysBetween } from '@mall/core/time/kst';
import { ApiError } from '../../platform/api-error.ts';
import type { Context, TransactionContext } from '../../platform/context.ts';
import { runTransaction } from '../../platform/database/transaction.ts';
import { claimIntent, type Intent } from '../../platform/http/idempotency.ts';
import { advanceVersion } from '../console/advance-version.ts';
import { productCouponsCache } from '../coupons/product-coupons.ts';
import { announceCancellationJob, announceMovesJob } from './alarm-jobs.ts';
import {
  getBroadcastRow,
  listOverlappingBroadcasts,
  selectBroadcasts,
  type BroadcastRow,
} from './broadcast-queries.ts';
import { productAiringsCache } from './product-airings.ts';
import { saveBroadcast, updateTimes } from './save-broadcast.ts';
import { broadcastsByDayCache, broadcastsByIdCache } from './schedule.ts';

export function invalidateScheduleCaches(context: Context): void {
  broadcastsByDayCache.invalidate(context, 'all');
  broadcastsByIdCache.invalidate(context, 'all');
  productAiringsCache.invalidate(context, 'all');
  // A coupon can be valid during a broadcast.
  productCouponsCache.invalidate(context);
}

/** Runs one edit at a time across all processes, so that two editors cannot take the same free slot. */
function editSchedule<Result>(
  context: Context,
  edit: (tx: TransactionContext) => Promise<Result>,
): Promise<Result> {
  return runTransaction(context, async (tx) => {
    await tx.db.selectFrom('channels').select('id').orderBy('id').forUpdate().execute();
    invalidateScheduleCaches(tx);
    return edit(tx);
  });
}

function toBroadcastRow(
  id: string,
  version: number,
  { durationMinutes, ...input }: BroadcastInput,
): BroadcastRow {
  return { ...input, id, version, endsAt: addDuration(input.startsAt, durationMinutes * MINUTE_MS) };
}

export function createBroadcast(
  context: Context,
  intent: Intent,
  input: BroadcastInput,
): Promise<BroadcastRow> {
  return editSchedule(context, async (tx) => {
    const { id, isNew } = await claimIntent(tx, intent);
    if (isNew) await saveBroadcast(tx, toBroadcastRow(id, 1, input));
    return getBroadcastRow(tx, id);
  });
}

export function updateBroadcast(
  context: Context,
  id: string,
  { version, ...input }: BroadcastUpdate,
): Promise<BroadcastRow> {
  return editSchedule(context, async (tx) => {
    const stored = await getBroadcastRow(tx, id);
    await advanceVersion(tx, 'broadcasts', id, version);
    await saveBroadcast(tx, toBroadcastRow(id, version + 1, input));
    if (stored.startsAt.getTime() !== input.startsAt.getTime())
      await announceMovesJob.enqueue(tx, { broadcastIds: [id] });
    return getBroadcastRow(tx, id);
  });
}

export function deleteBroadcast(context: Context, id: string): Promise<void> {
  return editSchedule(context, async (tx) => {
    const deleted = await tx.db
      .deleteFrom('broadcasts')
      .where('id', '=', id)
      .returning(['id', 'title'])
      .executeTakeFirst();
    if (deleted) await announceCancellationJob.enqueue(tx, deleted);
  });
}

/** Lengthens a broadcast, and delays the later ones on its channel as far as they would overlap. */
export function extendBroadcast(
  context: Context,
  intent: Intent,
  id: string,
  minutes: number,
): Promise<void> {
  return editSchedule(context, async (tx) => {
    if (!(await claimIntent(tx, intent)).isNew) return;
    const stored = await getBroadcastRow(tx, id);
    const extended = { ...stored, endsAt: addDuration(stored.endsAt, minutes * MINUTE_MS) };
    if (getDurationMs(extended) > MAX_BROADCAST_MINUTES * MINUTE_MS) {
      throw new ApiError('broadcastTooLong', `A broadcast lasts at most ${MAX_BROADCAST_MINUTES} minutes`, {
        details: { limit: MAX_BROADCAST_MINUTES },
      });
    }

    const laterBroadcasts = await selectBroadcasts(tx)
      .where('channel', '=', stored.channel)
      .where('startsAt', '>', stored.startsAt)
      .execute();
    const delayed = shiftLaterSlots(laterBroadcasts, extended.endsAt);
    await updateTimes(tx, [extended, ...delayed]);
    await announceMovesJob.enqueue(tx, { broadcastIds: delayed.map((broadcast) => broadcast.id) });
  });
}

/** Copies the broadcasts that start on `day` to the same times on `targetDay`: all of them or none. */
export function copyDay(
  context: Context,
  intent: Intent,
  { channel, day, targetDay }: DayCopy,
): Promise<void> {
  return editSchedule(context, async (tx) => {
    if (!(await claimIntent(tx, intent)).isNew) return;
    const period = getDayPeriod(day);
    const originals = (await listOverlappingBroadcasts(tx, period, channel)).filter(
      ({ startsAt }) => startsAt >= period.startsAt,
    );
    if (originals.length === 0) throw new ApiError('nothingToCopy', `No broadcast starts on ${day}`);

    const shiftMs = countDaysBetween(day, targetDay) * DAY_MS;
    for (const original of originals)
      await saveBroadcast(tx, { ...shiftSlot(original, shiftMs), id: randomUUID(), version: 1 });
  });
}
