import { getCopyExpiry } from '@mall/core/pricing/coupon-claims';
import type { TransactionContext } from '../../platform/context.ts';
import { anyOf } from '../../platform/database/expressions.ts';
import { getNextClaimKey } from './claim-coupon.ts';
import type { UsableCoupon } from './usable-coupons.ts';

interface CouponHold {
  userId: string;
  orderId: string;
  coupons: readonly UsableCoupon[];
}

async function markCopiesUsed(
  { db }: TransactionContext,
  { orderId, coupons }: CouponHold,
): Promise<boolean> {
  const copyIds = coupons.flatMap(({ holding }) => holding.unusedCopy?.id ?? []);
  if (copyIds.length === 0) return true;

  const { numUpdatedRows } = await db
    .updateTable('userCoupons')
    .set({ usedOrderId: orderId })
    .where('id', '=', anyOf(copyIds))
    .where('usedOrderId', 'is', null)
    .executeTakeFirstOrThrow();
  return Number(numUpdatedRows) === copyIds.length;
}

async function insertUsedCopies(
  { db, clock }: TransactionContext,
  { userId, orderId, coupons }: CouponHold,
): Promise<boolean> {
  const now = clock.now();
  const copies = coupons
    .filter(({ holding }) => !holding.unusedCopy)
    .map((coupon) => ({
      userId,
      couponId: coupon.id,
      issueKey: getNextClaimKey(coupon.holding),
      claimedAt: now,
      expiresAt: getCopyExpiry(coupon, now),
      usedOrderId: orderId,
    }));
  if (copies.length === 0) return true;

  const { numInsertedOrUpdatedRows } = await db
    .insertInto('userCoupons')
    .values(copies)
    .onConflict((conflict) => conflict.doNothing())
    .executeTakeFirstOrThrow();
  return Number(numInsertedOrUpdatedRows) === copies.length;
}

/**
 * Marks `coupons` as used by the order, claiming those that the member does not hold yet.
 * Returns false if a concurrent request took or claimed one first; the caller must then roll back and quote again.
 */
export async function holdCoupons(tx: TransactionContext, hold: CouponHold): Promise<boolean> {
  return (await markCopiesUsed(tx, hold)) && (await insertUsedCopies(tx, hold));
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
