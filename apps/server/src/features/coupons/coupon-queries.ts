import type { CouponView } from '@mall/core/contract/coupons';
import { getHolding, type CouponCopy } from '@mall/core/pricing/coupon-claims';
import { sql, type Expression, type InferResult } from 'kysely';
import type { Database } from '../../platform/database/define-query.ts';

// A coupon that is tied to a broadcast moves with it.
const validFrom = sql<Date>`coalesce(broadcasts.starts_at, coupons.valid_from)`;
export const couponValidTo = sql<Date | null>`coalesce(broadcasts.ends_at, coupons.valid_to)`;

export function hasNotEnded(now: Date | Expression<Date>) {
  const broadcastEnd = sql`(select ends_at from broadcasts where id = coupons.broadcast_id)`;
  return sql<boolean>`(coupons.valid_to is null or coalesce(${broadcastEnd}, coupons.valid_to) > ${now})`;
}

/** Selects coupons with their effective dates. */
export function selectCoupons({ db }: Database) {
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

/** Gives one row for each unused copy of `userId`. Used copies grow with the member's orders, and are only counted. */
export function joinHoldings(query: CouponQuery, userId: string | Expression<string>) {
  return query
    .leftJoin('userCoupons', (join) =>
      join
        .onRef('userCoupons.couponId', '=', 'coupons.id')
        .on('userCoupons.userId', '=', userId)
        .on('userCoupons.usedOrderId', 'is', null),
    )
    .select([
      'userCoupons.id as copyId',
      'expiresAt',
      sql<number>`(select count(*) from user_coupons where user_id = ${userId} and coupon_id = coupons.id)`.as(
        'claimCount',
      ),
    ]);
}

export function groupHoldings(rows: InferResult<ReturnType<typeof joinHoldings>>, now: Date) {
  const entries = new Map<string, { coupon: Coupon; claimCount: number; unusedCopies: CouponCopy[] }>();
  for (const { copyId, expiresAt, claimCount, ...coupon } of rows) {
    const entry = entries.get(coupon.id) ?? { coupon, claimCount, unusedCopies: [] };
    if (copyId !== null) entry.unusedCopies.push({ id: copyId, expiresAt, usedOrderId: null });
    entries.set(coupon.id, entry);
  }
  return Array.from(entries.values(), ({ coupon, claimCount, unusedCopies }) => ({
    coupon,
    holding: { ...getHolding(coupon, unusedCopies, now), claimCount },
  }));
}

/** Runs `query` and adds what `userId` holds of each coupon, in one round trip. */
export async function loadCouponsWithHoldings(query: CouponQuery, userId: string, now: Date) {
  return groupHoldings(await joinHoldings(query, userId).execute(), now);
}

export function toCouponView(coupon: Coupon): CouponView {
  return { ...coupon, scopeProductCount: coupon.productScope?.length ?? null };
}
