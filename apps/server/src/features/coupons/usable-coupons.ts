import { getUsableUntil, type Holding } from '@mall/core/pricing/coupon-claims';
import { sql } from 'kysely';
import type { Context } from '../../platform/context.ts';
import { defineQuery, type Placeholders } from '../../platform/database/define-query.ts';
import { groupHoldings, hasNotEnded, joinHoldings, selectCoupons, type Coupon } from './coupon-queries.ts';
import type { Shopper } from './viewer-coupons.ts';

/** A PricingCoupon whose `validTo` is that of the member's copy. */
export interface UsableCoupon extends Coupon {
  validTo: Date;
  holding: Holding;
}

// The key of the index coupons_for_all_products. It is never earlier than the end that hasNotEnded tests.
const latestEnd = sql`coalesce(case when broadcast_id is null then valid_to end, 'infinity')`;

const candidateCouponsQuery = defineQuery(
  (
    database,
    { userId, productIds, now }: Placeholders<{ userId: string; productIds: readonly string[]; now: Date }>,
  ) => {
    const isCandidate = sql<boolean>`coupons.id = any(array(
      select coupon_id from user_coupons where user_id = ${userId} and used_order_id is null
      union all
      select id from coupons
      where source = 'product' and ${hasNotEnded(now)}
        and ((product_scope is null and ${latestEnd} > ${now}) or product_scope && ${productIds})
    ))`;
    return joinHoldings(selectCoupons(database).where(isCandidate), userId);
  },
);

/** Reads, in one uncached query, the coupons that `member` holds and those of `productIds` that Pay can claim. */
export async function loadUsableCoupons(
  context: Context,
  member: NonNullable<Shopper>,
  productIds: readonly string[],
): Promise<UsableCoupon[]> {
  const now = context.clock.now();
  const rows = await candidateCouponsQuery.execute(context, { userId: member.id, productIds, now });
  return groupHoldings(rows, now).flatMap(({ coupon, holding }) => {
    if (coupon.source !== 'product' && !holding.unusedCopy) return [];
    const validTo = getUsableUntil(coupon, member.level, holding, now);
    return validTo ? [{ ...coupon, validTo, holding }] : [];
  });
}
