import type { UserCoupon, UserCouponStatus, WalletQuery } from '@mall/core/contract/coupons';
import type { Page } from '@mall/core/contract/pagination';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Context } from '../../platform/context.ts';
import { buildPage, decodeCursor } from '../../platform/database/pagination.ts';
import { couponValidTo, selectCoupons, toCouponView } from './coupon-queries.ts';

const cursorSchema = z.tuple([z.int()]);

// A copy that followed the coupon's dates has expired if an edit removed them.
const copyValidTo = sql<Date>`coalesce(user_coupons.expires_at, ${couponValidTo}, user_coupons.claimed_at)`;

function deriveStatus(now: Date) {
  return sql<UserCouponStatus>`case
    when user_coupons.used_order_id is not null then 'used'
    when ${copyValidTo} > ${now} then 'available'
    else 'expired'
  end`;
}

function selectWallet(context: Context, userId: string) {
  return selectCoupons(context)
    .innerJoin('userCoupons', 'userCoupons.couponId', 'coupons.id')
    .where('userCoupons.userId', '=', userId);
}

/** Newest first. */
export async function listWallet(
  context: Context,
  userId: string,
  { status, cursor, limit }: WalletQuery,
): Promise<Page<UserCoupon>> {
  let query = selectWallet(context, userId)
    .select(['userCoupons.id as copyId', 'claimedAt', 'usedOrderId', copyValidTo.as('copyValidTo')])
    .where(deriveStatus(context.clock.now()), '=', status)
    .orderBy('userCoupons.id', 'desc')
    .limit(limit + 1);
  const lastKey = decodeCursor(cursorSchema, cursor);
  if (lastKey) query = query.where('userCoupons.id', '<', lastKey[0]);

  const page = buildPage(await query.execute(), limit, (row) => [row.copyId]);
  const items = page.items.map((row) => ({
    id: row.copyId,
    coupon: toCouponView(row),
    status,
    claimedAt: row.claimedAt,
    validTo: row.copyValidTo,
    usedOrderId: row.usedOrderId,
  }));
  return { ...page, items };
}

export async function countWallet(
  context: Context,
  userId: string,
): Promise<Record<UserCouponStatus, number>> {
  const rows = await selectWallet(context, userId)
    .clearSelect()
    .select((eb) => [deriveStatus(context.clock.now()).as('status'), eb.fn.countAll<number>().as('count')])
    .groupBy('status')
    .execute();

  const counts = { available: 0, used: 0, expired: 0 };
  for (const { status, count } of rows) counts[status] = count;
  return counts;
}
