import { SECOND_MS } from '@mall/core/time/durations';
import { sql, type InferResult } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import { ApiError, requireFound } from '../../platform/api-error.ts';
import { defineCache } from '../../platform/cluster/cache.ts';
import type { Context, TransactionContext } from '../../platform/context.ts';
import { anyOf } from '../../platform/database/expressions.ts';
import { selectCoupons } from '../coupons/coupon-queries.ts';

export const hasReplay = sql<boolean>`(live_streams.replay_url is not null or live_streams.recording_status = 'saved')`;

export function selectStreams({ db }: Context) {
  return db
    .selectFrom('liveStreams')
    .selectAll('liveStreams')
    .select(
      sql<string[]>`array(
        select product_id from live_stream_products where live_stream_id = live_streams.id order by position
      )`.as('productIds'),
    );
}

export type Stream = InferResult<ReturnType<typeof selectStreams>>[number];

export async function lockStream(tx: TransactionContext, id: string): Promise<Stream> {
  return requireFound(
    await selectStreams(tx).where('id', '=', id).forNoKeyUpdate().executeTakeFirst(),
    'Live stream',
  );
}

export function assertLive({ id, status }: Stream): void {
  if (status !== 'live') throw new ApiError('streamNotLive', `Live stream ${id} is ${status}`);
}

function listStreamsWithChapters(context: Context, ids: string[]) {
  return selectStreams(context)
    .select((eb) =>
      jsonArrayFrom(
        eb
          .selectFrom('liveStreamProducts')
          .select((chapter) => ['productId', chapter.ref('chapterSeconds').$notNull().as('startSeconds')])
          .whereRef('liveStreamId', '=', 'liveStreams.id')
          .where('chapterSeconds', 'is not', null)
          .orderBy('chapterSeconds')
          .orderBy('firstPinnedAt'),
      ).as('chapters'),
    )
    .where('id', '=', anyOf(ids))
    .execute();
}

function listDroppedCoupons(context: Context, streamIds: string[]) {
  return selectCoupons(context)
    .innerJoin('liveCouponDrops', 'liveCouponDrops.couponId', 'coupons.id')
    .select('liveStreamId')
    .where('liveStreamId', '=', anyOf(streamIds))
    .orderBy('liveCouponDrops.id')
    .execute();
}

export const streamsCache = defineCache({
  name: 'live-streams',
  ttlMs: 10 * SECOND_MS,
  maxEntries: 1000,
  async load(context, ids) {
    const streams = await listStreamsWithChapters(context, ids);
    const coupons = await listDroppedCoupons(context, ids);
    return new Map(
      streams.map((stream) => [
        stream.id,
        { ...stream, latestCoupon: coupons.findLast((coupon) => coupon.liveStreamId === stream.id) },
      ]),
    );
  },
});

export async function getStream(context: Context, id: string) {
  return requireFound(await streamsCache.get(context, id), 'Live stream');
}
