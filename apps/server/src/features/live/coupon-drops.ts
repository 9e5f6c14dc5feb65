import type { ClaimableCoupon } from '@mall/core/contract/coupons';
import type { DropInput } from '@mall/core/contract/live-staff';
import { getClaimState } from '@mall/core/pricing/coupon-claims';
import { addDuration, DAY_MS } from '@mall/core/time/durations';
import { ApiError, requireFound } from '../../platform/api-error.ts';
import type { Context } from '../../platform/context.ts';
import { runTransaction } from '../../platform/database/transaction.ts';
import { claimIntent, type Intent } from '../../platform/http/idempotency.ts';
import type { Viewer } from '../../platform/sessions/sessions.ts';
import { claimCoupon } from '../coupons/claim-coupon.ts';
import { loadCouponsWithHoldings, selectCoupons, toCouponView } from '../coupons/coupon-queries.ts';
import { createFirstComeCoupon } from '../coupons/create-first-come-coupon.ts';
import { assertLive, getStream, lockStream, streamsCache } from './stream-queries.ts';

/** Creates a coupon for the stream's products, usable for a day. It replaces the previous drop. */
export function dropCoupon(context: Context, intent: Intent, liveStreamId: string, input: DropInput) {
  return runTransaction(context, async (tx) => {
    const { id, isNew } = await claimIntent(tx, intent);
    if (!isNew) return { id };
    const stream = await lockStream(tx, liveStreamId);
    assertLive(stream);
    const validTo = addDuration(tx.clock.now(), DAY_MS);
    await createFirstComeCoupon(tx, {
      ...input,
      id,
      name: `LIVE ${stream.title}`,
      productScope: stream.productIds,
      validTo,
    });
    await tx.db.insertInto('liveCouponDrops').values({ liveStreamId, couponId: id }).execute();
    streamsCache.invalidate(tx, [liveStreamId]);
    return { id };
  });
}

async function assertCurrentDrop(context: Context, liveStreamId: string, couponId: string) {
  const stream = await getStream(context, liveStreamId);
  assertLive(stream);
  if (stream.latestCoupon?.id !== couponId)
    throw new ApiError('notFound', `Coupon ${couponId} is not the stream's current drop`);
}

export async function getDrop(
  context: Context,
  member: Viewer,
  liveStreamId: string,
  couponId: string,
): Promise<ClaimableCoupon> {
  await assertCurrentDrop(context, liveStreamId, couponId);
  const now = context.clock.now();
  const [entry] = await loadCouponsWithHoldings(
    selectCoupons(context).where('coupons.id', '=', couponId),
    member.id,
    now,
  );
  const { coupon, holding } = requireFound(entry, 'Coupon');
  return { ...toCouponView(coupon), claimState: getClaimState(coupon, member.level, holding, now) };
}

export async function claimDrop(
  context: Context,
  member: Viewer,
  liveStreamId: string,
  couponId: string,
): Promise<ClaimableCoupon> {
  await assertCurrentDrop(context, liveStreamId, couponId);
  return claimCoupon(context, member, couponId, 'event');
}
