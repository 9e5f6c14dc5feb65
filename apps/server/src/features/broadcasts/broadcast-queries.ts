import { channels, MAX_BROADCAST_MINUTES, type Channel, type TimeSlot } from '@mall/core/broadcasts/schedule';
import type { Airing } from '@mall/core/contract/broadcasts';
import { addDuration, MINUTE_MS } from '@mall/core/time/durations';
import { sql } from 'kysely';
import { requireFound } from '../../platform/api-error.ts';
import type { Context } from '../../platform/context.ts';

export interface BroadcastRow extends Airing {
  productIds: string[];
  version: number;
}

export function selectBroadcasts({ db }: Context) {
  const productIds = sql<
    string[]
  >`array(select product_id from broadcast_products where broadcast_id = broadcasts.id order by position)`;
  return db
    .selectFrom('broadcasts')
    .select([
      'broadcasts.id',
      'title',
      'channel',
      'startsAt',
      'endsAt',
      'version',
      productIds.as('productIds'),
    ])
    .orderBy('startsAt')
    .orderBy('channel');
}

export async function getBroadcastRow(context: Context, id: string): Promise<BroadcastRow> {
  return requireFound(await selectBroadcasts(context).where('id', '=', id).executeTakeFirst(), 'Broadcast');
}

/** Of one channel, or of all. */
export function listOverlappingBroadcasts(
  context: Context,
  period: TimeSlot<Date>,
  channel?: Channel,
): Promise<BroadcastRow[]> {
  // The channel list and the lower bound on the start let the query use the index.
  const earliestStart = addDuration(period.startsAt, -MAX_BROADCAST_MINUTES * MINUTE_MS);
  return selectBroadcasts(context)
    .where('channel', 'in', channel ? [channel] : channels)
    .where('startsAt', '>', earliestStart)
    .where('startsAt', '<', period.endsAt)
    .where('endsAt', '>', period.startsAt)
    .execute();
}
