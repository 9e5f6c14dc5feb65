import { getCopyExpiry } from '@mall/core/pricing/coupon-claims';
import { sql } from 'kysely';
import type { TransactionContext } from '../../platform/context.ts';
import { defineRawQuery, type Placeholders } from '../../platform/database/define-query.ts';
import { anyOf, toOpaqueArray } from '../../platform/database/expressions.ts';
import { insertJsonRows, toJsonRows } from '../../platform/database/json-rows.ts';
import { getNextClaimKey } from './claim-coupon.ts';
import type { UsableCoupon } from './usable-coupons.ts';

interface CouponHold {
  userId: string;
  orderId: string;
  coupons: readonly UsableCoupon[];
}

const NEW_COPY_COLUMNS = ['userId', 'couponId', 'issueKey', 'claimedAt', 'expiresAt', 'usedOrderId'] as const;

interface HoldParams {
  orderId: string;
  heldCopyIds: number[];
  newCopies: string;
}

const holdQuery = defineRawQuery(
  ({ orderId, heldCopyIds, newCopies }: Placeholders<HoldParams>) => sql<{ id: number }>`
    with used as (
      update user_coupons set used_order_id = ${orderId}
      where id = any(${toOpaqueArray(heldCopyIds, 'bigint')}) and used_order_id is null
      returning id
    ), claimed as (
      ${insertJsonRows('userCoupons', NEW_COPY_COLUMNS, newCopies)} on conflict do nothing returning id
    )
    select id from used union all select id from claimed`,
);

/**
 * Marks `coupons` as used by the order, claiming those that the member does not hold yet.
 * Returns false if a concurrent request took or claimed one first; the caller must then roll back and quote again.
 */
export async function holdCoupons(
  tx: TransactionContext,
  { userId, orderId, coupons }: CouponHold,
): Promise<boolean> {
  if (coupons.length === 0) return true;
  const now = tx.clock.now();
  const heldCopyIds = coupons.flatMap(({ holding }) => holding.unusedCopy?.id ?? []);
  const newCopies = coupons
    .filter(({ holding }) => !holding.unusedCopy)
    .map((coupon) => ({
      userId,
      couponId: coupon.id,
      issueKey: getNextClaimKey(coupon.holding),
      claimedAt: now,
      expiresAt: getCopyExpiry(coupon, now),
      usedOrderId: orderId,
    }));
  const usedCopies = await holdQuery.execute(tx, { orderId, heldCopyIds, newCopies: toJsonRows(newCopies) });
  return usedCopies.length === coupons.length;
}

/** Returns the order's coupons, or only `couponIds`, to the wallet. Those no longer valid show there as expired. */
export async function releaseCoupons(
  { db }: TransactionContext,
  orderId: string,
  couponIds?: readonly string[],
): Promise<void> {
  let query = db.updateTable('userCoupons').set({ usedOrderId: null }).where('usedOrderId', '=', orderId);
  if (couponIds) query = query.where('couponId', '=', anyOf(couponIds));
  await query.execute();
}
