import type { ClaimableCoupon } from '@mall/core/contract/coupons';
import { getClaimState, getHolding, getUsableUntil, type ClaimState } from '@mall/core/pricing/coupon-claims';
import type { PricingCoupon } from '@mall/core/pricing/types';
import { sql } from 'kysely';
import { batchLoads } from '../../platform/cluster/batch-loads.ts';
import type { Context } from '../../platform/context.ts';
import { defineQuery, type Placeholders } from '../../platform/database/define-query.ts';
import { toOpaqueArray } from '../../platform/database/expressions.ts';
import type { Viewer } from '../../platform/sessions/sessions.ts';
import { toCouponView, type Coupon } from './coupon-queries.ts';

/** Null for a guest. */
export type Shopper = Pick<Viewer, 'id' | 'level'> | null;

export interface ViewerCoupon {
  coupon: Coupon;
  claimState: ClaimState;
  /** The coupon as the viewer can pay with it; null if they cannot. */
  usableCoupon: PricingCoupon | null;
}

const copiesQuery = defineQuery(
  ({ db }, { userIds, couponIds }: Placeholders<{ userIds: string[]; couponIds: string[] }>) =>
    db
      .selectFrom('userCoupons')
      .select(['id', 'userId', 'couponId', 'expiresAt', 'usedOrderId'])
      .where(
        sql<boolean>`(user_id, coupon_id) in (
          select * from unnest(${toOpaqueArray(userIds, 'uuid')}, ${toOpaqueArray(couponIds, 'uuid')})
        )`,
      ),
);

const loadCopyBatch = batchLoads(async (context, lookups: { userId: string; coupons: Coupon[] }[]) => {
  const copies = await copiesQuery.execute(context, {
    userIds: lookups.flatMap(({ userId, coupons }) => coupons.map(() => userId)),
    couponIds: lookups.flatMap(({ coupons }) => coupons.map((coupon) => coupon.id)),
  });
  return Map.groupBy(copies, (copy) => copy.userId);
});

async function loadCopies(context: Context, viewer: Shopper, coupons: Coupon[]) {
  if (!viewer || coupons.length === 0) return [];
  const copiesByUser = await loadCopyBatch(context, [{ userId: viewer.id, coupons }]);
  return copiesByUser.get(viewer.id) ?? [];
}

/** Concurrent members share one query. A guest needs none, and is treated as a new member. */
export async function loadViewerCoupons(
  context: Context,
  viewer: Shopper,
  coupons: Coupon[],
): Promise<ViewerCoupon[]> {
  const now = context.clock.now();
  const level = viewer?.level ?? 'welcome';
  const copiesByCoupon = Map.groupBy(await loadCopies(context, viewer, coupons), (copy) => copy.couponId);

  return coupons.map((coupon) => {
    const holding = getHolding(coupon, copiesByCoupon.get(coupon.id) ?? [], now);
    const validTo = getUsableUntil(coupon, level, holding, now);
    return {
      coupon,
      claimState: getClaimState(coupon, level, holding, now),
      usableCoupon: validTo && { ...coupon, validTo },
    };
  });
}

export function toClaimableCoupon({ coupon, claimState }: ViewerCoupon): ClaimableCoupon {
  return { ...toCouponView(coupon), claimState };
}
