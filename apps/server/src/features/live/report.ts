import { maskName } from '@mall/core/accounts/mask-name';
import type { LiveReport } from '@mall/core/contract/live-staff';
import { addDuration, HOUR_MS } from '@mall/core/time/durations';
import { sql } from 'kysely';
import type { Context } from '../../platform/context.ts';
import { floorToMinute } from './audience.ts';
import { getStream, type Stream } from './stream-queries.ts';

const MAX_CHART_DURATION_MS = 12 * HOUR_MS;

/** Sales are what was paid for the units bought from the stream, without those since cancelled or returned. */
async function listMinutes({ db, clock }: Context, { id, status, startsAt, endedAt }: Stream) {
  if (status === 'scheduled') return [];
  const lastMinute = floorToMinute(endedAt ?? clock.now());
  const { rows } = await sql<LiveReport['minutes'][number]>`
    with viewers as (
      select minute, sum(peak_count) as viewer_count
      from live_viewer_counts where live_stream_id = ${id} group by minute
    ), sales as (
      select date_trunc('minute', paid_at) as minute, count(distinct orders.id) as order_count,
        sum(order_units.total) as sales_won
      from order_lines
      join orders on orders.id = order_lines.order_id
      join order_units on order_units.order_line_id = order_lines.id
      where order_lines.live_stream_id = ${id} and paid_at is not null and order_units.status = 'live'
      group by minute
    )
    select minute as starts_at, coalesce(viewer_count, 0) as viewer_count,
      coalesce(order_count, 0) as order_count, coalesce(sales_won, 0) as sales_won
    from generate_series(
      greatest(${floorToMinute(startsAt)}::timestamptz, ${addDuration(lastMinute, -MAX_CHART_DURATION_MS)}),
      ${lastMinute}, interval '1 minute'
    ) as minutes (minute)
    left join viewers using (minute)
    left join sales using (minute)
    order by minute`.execute(db);
  return rows;
}

export async function getReport(context: Context, id: string): Promise<LiveReport> {
  const { db } = context;
  const [minutes, drops, mutedMembers] = await Promise.all([
    listMinutes(context, await getStream(context, id)),
    db
      .selectFrom('liveCouponDrops')
      .innerJoin('coupons', 'coupons.id', 'couponId')
      .select(['coupons.id', 'value', 'totalLimit', 'claimedCount'])
      .where('liveStreamId', '=', id)
      .orderBy('liveCouponDrops.id', 'desc')
      .execute(),
    db
      .selectFrom('liveChatAuthors')
      .innerJoin('users', 'users.id', 'userId')
      .select(['id', 'name'])
      .where('liveStreamId', '=', id)
      .where('isMuted', '=', true)
      .orderBy('name')
      .execute(),
  ]);
  return {
    minutes,
    drops,
    mutedMembers: mutedMembers.map((member) => ({ ...member, name: maskName(member.name) })),
  };
}
