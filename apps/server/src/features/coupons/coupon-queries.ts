import type { CouponView } from '@mall/core/contract/coupons';
import { getHolding, type CouponCopy } from '@mall/core/pricing/coupon-claims';
import { sql, type InferResult } from 'kysely';
import type { Context } from '../../platform/context.ts';

// A coupon that is tied to a broadcast moves with it.
const validFrom = sql<Date>`coalesce(broadcasts.starts_at, coupons.valid_from)`;
export const couponValidTo = sql<Date | null>`coalesce(broadcasts.ends_at, coupons.valid_to)`;

export function hasNotEnded(now: Date) {
  return sql<boolean>`(coupons.valid_to is null or ${couponValidTo} > ${now})`;
}

/** Selects coupons with their effective dates. */
export function selectCoupons({ db }: Context) {
  return db
    .selectFrom('coupons')
    .leftJoin('broadcasts', 'broadcasts.id', 'coupons.broadcastId')
    .select([
      'coupons.id',
      'name',
      'source',
      'appliesTo',
      'kind',
      'value',
      'maxDiscount',
      'minOrder',
      'productScope',
      'levelRequired',
      validFrom.as('validFrom'),
      couponValidTo.as('validTo'),
      'validDays',
      'perUserLimit',
      'totalLimit',
      'claimedCount',
    ]);
}

type CouponQuery = ReturnType<typeof selectCoupons>;
export type Coupon = InferResult<CouponQuery>[number];

/** Runs `query` and adds what `userId` holds of each coupon, in one round trip. */
export async function loadCouponsWithHoldings(query: CouponQuery, userId: string, now: Date) {
  const rows = await query
    .leftJoin('userCoupons', (join) =>
      join.onRef('userCoupons.couponId', '=', 'coupons.id').on('userCoupons.userId', '=', userId),
    )
    .select(['userCoupons.id as copyId', 'expiresAt', 'usedOrderId'])
    .execute();

  const entries = new Map<string, { coupon: Coupon; copies: CouponCopy[] }>();
  for (const { copyId, expiresAt, usedOrderId, ...coupon } of rows) {
    const entry = entries.get(coupon.id) ?? { coupon, copies: [] };
    if (copyId !== null) entry.copies.push({ id: copyId, expiresAt, usedOrderId });
    entries.set(coupon.id, entry);
  }
  return Array.from(entries.values(), ({ coupon, copies }) => ({
    coupon,
    holding: getHolding(coupon, copies, now),
  }));
}

export function toCouponView(coupon: Coupon): CouponView {
  return { ...coupon, scopeProductCount: coupon.productScope?.length ?? null };
}
