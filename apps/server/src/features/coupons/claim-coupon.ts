import type { ClaimableCoupon } from '@mall/core/contract/coupons';
import type { ErrorCode } from '@mall/core/contract/errors';
import {
  getClaimState,
  getCopyExpiry,
  type ClaimState,
  type Holding,
} from '@mall/core/pricing/coupon-claims';
import { sql } from 'kysely';
import { ApiError, requireFound } from '../../platform/api-error.ts';
import type { Context } from '../../platform/context.ts';
import { isConstraintViolation } from '../../platform/database/expressions.ts';
import { loadCouponsWithHoldings, selectCoupons, toCouponView, type Coupon } from './coupon-queries.ts';
import { productCouponsCache } from './product-coupons.ts';
import type { Shopper } from './viewer-coupons.ts';

type RefusedState = Exclude<ClaimState, 'claimable'>;

const errorCodes: Record<RefusedState, ErrorCode> = {
  held: 'couponAlreadyClaimed',
  limitReached: 'couponAlreadyClaimed',
  outsideValidity: 'couponOutsideValidity',
  levelTooLow: 'couponLevelTooLow',
  exhausted: 'couponExhausted',
};

function createRefusal(coupon: Coupon, state: RefusedState): ApiError {
  const details = coupon.levelRequired ? { levelRequired: coupon.levelRequired } : undefined;
  return new ApiError(errorCodes[state], `Coupon ${coupon.id} cannot be claimed: ${state}`, { details });
}

/** Concurrent claims by one member compute the same key, so the unique constraint admits one of them. */
export function getNextClaimKey(holding: Holding): string {
  return `claim:${holding.claimCount + 1}`;
}

/** One statement, so that a first-come coupon's row is never locked across a round trip. */
async function insertCopy(context: Context, userId: string, coupon: Coupon, holding: Holding) {
  const now = context.clock.now();
  const { rows } = await sql<{ isLastCopy: boolean | null }>`
    with reserved as (
      update coupons set claimed_count = claimed_count + 1
      where id = ${coupon.id} and claimed_count < total_limit
      returning claimed_count = total_limit as is_last_copy
    ), uncapped as (
      select from coupons where id = ${coupon.id} and total_limit is null for key share
    )
    insert into user_coupons (user_id, coupon_id, issue_key, claimed_at, expires_at)
    select ${userId}, id, ${getNextClaimKey(holding)}, ${now}, ${getCopyExpiry(coupon, now)}
    from coupons
    where id = ${coupon.id} and (exists (select from reserved) or exists (select from uncapped))
    returning (select is_last_copy from reserved)
  `.execute(context.db);
  return rows[0];
}

/** `source` is the source that the caller hands out; a coupon of another one is not found. */
export async function claimCoupon(
  context: Context,
  member: NonNullable<Shopper>,
  couponId: string,
  source: Coupon['source'],
): Promise<ClaimableCoupon> {
  const now = context.clock.now();
  // This plain read turns the losers of a first-come coupon away before any write.
  const query = selectCoupons(context).where('coupons.id', '=', couponId).where('source', '=', source);
  const [entry] = await loadCouponsWithHoldings(query, member.id, now);
  const { coupon, holding } = requireFound(entry, 'Coupon');
  const state = getClaimState(coupon, member.level, holding, now);
  if (state !== 'claimable') throw createRefusal(coupon, state);

  const copy = await insertCopy(context, member.id, coupon, holding).catch((error: unknown) => {
    throw isConstraintViolation(error, 'user_coupons_issued_once') ? createRefusal(coupon, 'held') : error;
  });
  // Staff added a totalLimit after the read above, so the claim starts again and is counted against it.
  if (!copy && coupon.totalLimit === null) return claimCoupon(context, member, couponId, source);
  if (!copy) throw createRefusal(coupon, 'exhausted');
  if (copy.isLastCopy) productCouponsCache.invalidate(context);
  return { ...toCouponView(coupon), claimState: 'held' };
}
