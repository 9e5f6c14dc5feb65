import { lockedCouponTerms, type CouponInput } from '@mall/core/contract/coupons-staff';
import { isEqual, isSubset } from 'es-toolkit';
import { sql } from 'kysely';
import { createFieldError } from '../../platform/api-error.ts';
import type { Context, TransactionContext } from '../../platform/context.ts';
import { selectCoupons } from './coupon-queries.ts';

// Always one index probe. EXISTS can be planned as a hash of every issued copy.
const isIssued = sql<boolean>`coupons.id is not distinct from (
  select coupon_id from user_coupons where coupon_id >= coupons.id order by coupon_id limit 1
)`;

export function selectStaffCoupons(context: Context) {
  return selectCoupons(context).select([
    'broadcastId',
    'coupons.version',
    'coupons.createdAt as sortKey',
    isIssued.as('isIssued'),
  ]);
}

async function applyBroadcastTimes({ db }: Context, input: CouponInput): Promise<CouponInput> {
  if (input.broadcastId === null) return input;
  const times = await db
    .selectFrom('broadcasts')
    .select(['startsAt as validFrom', 'endsAt as validTo'])
    .where('id', '=', input.broadcastId)
    .executeTakeFirst();
  if (!times) throw createFieldError('broadcastId', 'broadcastId refers to no record');
  return { ...input, ...times };
}

/** Returns a term whose change would take something from the members who hold the coupon. */
function findWithdrawnTerm(stored: CouponInput, edited: CouponInput): keyof CouponInput | undefined {
  const keepsScope =
    edited.productScope === null ||
    (stored.productScope !== null && isSubset(edited.productScope, stored.productScope));
  if (!keepsScope) return 'productScope';
  // Removing the broadcast is allowed, since staff can then set an end of their own.
  if (edited.broadcastId !== null && edited.broadcastId !== stored.broadcastId) return 'broadcastId';
  return lockedCouponTerms.find((term) => !isEqual(stored[term], edited[term]));
}

async function countCopies({ db }: Context, couponId: string): Promise<number> {
  const { copyCount } = await db
    .selectFrom('userCoupons')
    .select((eb) => eb.fn.countAll<number>().as('copyCount'))
    .where('couponId', '=', couponId)
    .executeTakeFirstOrThrow();
  return copyCount;
}

async function getMaxClaimCount({ db }: Context, couponId: string): Promise<number> {
  const topMember = await db
    .selectFrom('userCoupons')
    .select((eb) => eb.fn.countAll<number>().as('claimCount'))
    .where('couponId', '=', couponId)
    .where('issueKey', 'like', 'claim:%')
    .groupBy('userId')
    .orderBy('claimCount', 'desc')
    .limit(1)
    .executeTakeFirst();
  return topMember?.claimCount ?? 0;
}

export async function insertCoupon(tx: TransactionContext, id: string, input: CouponInput): Promise<void> {
  const coupon = await applyBroadcastTimes(tx, input);
  await tx.db
    .insertInto('coupons')
    .values({ id, ...coupon, createdAt: tx.clock.now() })
    .execute();
}

export async function updateCoupon(tx: TransactionContext, id: string, input: CouponInput): Promise<void> {
  // This lock conflicts with the foreign key of a new copy, so the checks below see every copy.
  await tx.db.selectFrom('coupons').select('id').where('id', '=', id).forUpdate().execute();
  const stored = await selectStaffCoupons(tx).where('coupons.id', '=', id).executeTakeFirstOrThrow();
  const edited = await applyBroadcastTimes(tx, input);

  const term = stored.isIssued ? findWithdrawnTerm(stored, edited) : undefined;
  if (term)
    throw createFieldError(term, `${term} is locked because copies are issued`, {
      code: 'couponTermsLocked',
    });

  const maxClaimCount = edited.perUserLimit < stored.perUserLimit ? await getMaxClaimCount(tx, id) : 0;
  if (edited.perUserLimit < maxClaimCount) {
    const message = `perUserLimit is below the ${maxClaimCount} copies that one member has claimed`;
    throw createFieldError('perUserLimit', message, {
      code: 'couponLimitBelowIssued',
      details: { claimedCount: maxClaimCount },
    });
  }

  const claimedCount = edited.totalLimit === null ? 0 : await countCopies(tx, id);
  if (edited.totalLimit !== null && edited.totalLimit < claimedCount) {
    const message = `totalLimit is below the ${claimedCount} copies issued`;
    throw createFieldError('totalLimit', message, {
      code: 'couponLimitBelowIssued',
      details: { claimedCount },
    });
  }
  await tx.db
    .updateTable('coupons')
    .set({ ...edited, claimedCount })
    .where('id', '=', id)
    .execute();
}
