import { levelSchema, type Level } from '../contract/fields.ts';
import { getKstDayStart } from '../time/kst.ts';

export const claimStates = [
  'claimable',
  /** The member has an unused copy. */
  'held',
  /** The member has claimed `perUserLimit` copies, and none is left to use. */
  'limitReached',
  'outsideValidity',
  'levelTooLow',
  /** Other members have claimed all `totalLimit` copies. */
  'exhausted',
] as const;
export type ClaimState = (typeof claimStates)[number];

export interface ClaimTerms {
  levelRequired: Level | null;
  perUserLimit: number;
  /** Set for a first-come coupon. */
  totalLimit: number | null;
  claimedCount: number;
  validFrom: Date;
  /** Exclusive. Null where copies are issued with no end date and carry their own expiry. */
  validTo: Date | null;
  validDays: number | null;
}

/** A UserCoupon: one copy of a coupon in a member's wallet. */
export interface CouponCopy {
  id: number;
  /** Null where the copy follows the coupon's dates. */
  expiresAt: Date | null;
  usedOrderId: string | null;
}

/** One member's copies of one coupon. */
export interface Holding {
  claimCount: number;
  /** The unused, unexpired copy that expires first. */
  unusedCopy: { id: number; validTo: Date } | null;
}

export function getHolding(
  coupon: Pick<ClaimTerms, 'validTo'>,
  copies: readonly CouponCopy[],
  now: Date,
): Holding {
  let unusedCopy: Holding['unusedCopy'] = null;
  for (const { id, expiresAt, usedOrderId } of copies) {
    const validTo = expiresAt ?? coupon.validTo;
    if (usedOrderId !== null || validTo === null || validTo <= now) continue;
    if (unusedCopy === null || validTo < unusedCopy.validTo) unusedCopy = { id, validTo };
  }
  return { claimCount: copies.length, unusedCopy };
}

export function meetsLevel(level: Level, levelRequired: Level | null): boolean {
  return (
    levelRequired === null || levelSchema.options.indexOf(level) >= levelSchema.options.indexOf(levelRequired)
  );
}

export function getClaimState(coupon: ClaimTerms, level: Level, holding: Holding, now: Date): ClaimState {
  if (holding.unusedCopy) return 'held';
  if (holding.claimCount >= coupon.perUserLimit) return 'limitReached';
  if (!isIssuableAt(coupon, now)) return 'outsideValidity';
  if (!meetsLevel(level, coupon.levelRequired)) return 'levelTooLow';
  if (coupon.totalLimit !== null && coupon.claimedCount >= coupon.totalLimit) return 'exhausted';
  return 'claimable';
}

export function isIssuableAt({ validFrom, validTo }: ClaimTerms, now: Date): boolean {
  return validFrom.getTime() <= now.getTime() && (validTo === null || now.getTime() < validTo.getTime());
}

/** A copy valid for N days lasts through the Nth KST day after `issuedAt`. Null where it follows the coupon's dates. */
export function getCopyExpiry({ validDays }: Pick<ClaimTerms, 'validDays'>, issuedAt: Date): Date | null {
  return validDays === null ? null : getKstDayStart(issuedAt, validDays + 1);
}

/**
 * Returns until when the member can pay with `coupon`, or null if they cannot: it is held, or Pay can claim it.
 * A first-come coupon counts only once held, since it may run out before Pay.
 */
export function getUsableUntil(coupon: ClaimTerms, level: Level, holding: Holding, now: Date): Date | null {
  if (holding.unusedCopy) return holding.unusedCopy.validTo;
  if (coupon.totalLimit !== null || getClaimState(coupon, level, holding, now) !== 'claimable') return null;
  return getCopyExpiry(coupon, now) ?? coupon.validTo;
}
