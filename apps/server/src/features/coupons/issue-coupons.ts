import { getCopyExpiry, isIssuableAt } from '@mall/core/pricing/coupon-claims';
import { getKstMonth, getKstMonthStart } from '@mall/core/time/kst';
import { sql } from 'kysely';
import type { Context, TransactionContext } from '../../platform/context.ts';
import { anyOf } from '../../platform/database/expressions.ts';
import { hasNotEnded, selectCoupons, type Coupon } from './coupon-queries.ts';

interface Issue {
  coupon: Coupon;
  userIds: readonly string[];
  issueKey: string;
  /** For a coupon without validDays. By default its copies follow its dates. */
  defaultExpiry?: Date;
}

/** Locks a capped coupon until the commit. Returns null where there is no cap. */
async function lockRemainingCount({ db }: TransactionContext, coupon: Coupon): Promise<number | null> {
  // This lock waits for an edit in progress, which may be adding a cap, but not for other issues.
  const uncappedCoupon = await db
    .selectFrom('coupons')
    .select('id')
    .where('id', '=', coupon.id)
    .where('totalLimit', 'is', null)
    .forKeyShare()
    .executeTakeFirst();
  if (uncappedCoupon) return null;
  const { totalLimit, claimedCount } = await db
    .selectFrom('coupons')
    .select(['totalLimit', 'claimedCount'])
    .where('id', '=', coupon.id)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();
  return totalLimit === null ? null : totalLimit - claimedCount;
}

/** Returns the members who got a copy: those who had none under `issueKey`, as far as the cap allows. */
async function issueCopies(
  tx: TransactionContext,
  { coupon, userIds, issueKey, defaultExpiry }: Issue,
): Promise<string[]> {
  const now = tx.clock.now();
  if (userIds.length === 0 || !isIssuableAt(coupon, now)) return [];

  const remainingCount = await lockRemainingCount(tx, coupon);
  const { rows } = await sql<{ userId: string }>`
    insert into user_coupons (user_id, coupon_id, issue_key, claimed_at, expires_at)
    select recipient_id, ${coupon.id}, ${issueKey}, ${now}, ${getCopyExpiry(coupon, now) ?? defaultExpiry ?? null}
    from unnest(${userIds}::uuid[]) as recipient_id
    where ${remainingCount === null} or not exists (
      select from user_coupons where user_id = recipient_id and coupon_id = ${coupon.id} and issue_key = ${issueKey}
    )
    limit ${remainingCount}
    on conflict on constraint user_coupons_issued_once do nothing
    returning user_id
  `.execute(tx.db);

  if (remainingCount !== null) {
    await tx.db
      .updateTable('coupons')
      .set((eb) => ({ claimedCount: eb('claimedCount', '+', rows.length) }))
      .where('id', '=', coupon.id)
      .execute();
  }
  return rows.map((row) => row.userId);
}

/** Lists the coupons of `source` that would be issued now. */
export async function listIssuableCoupons(
  context: Context,
  source: 'welcome' | 'monthly',
): Promise<Coupon[]> {
  const now = context.clock.now();
  const coupons = await selectCoupons(context)
    .where('source', '=', source)
    .where(hasNotEnded(now))
    .orderBy('coupons.createdAt')
    .orderBy('coupons.id')
    .execute();
  return coupons.filter((coupon) => isIssuableAt(coupon, now));
}

/** Returns the coupons that were issued. The caller decides whether the member's phone number has had them. */
export async function issueWelcomeCoupons(tx: TransactionContext, userId: string): Promise<Coupon[]> {
  const issuedCoupons = [];
  for (const coupon of await listIssuableCoupons(tx, 'welcome')) {
    const recipientIds = await issueCopies(tx, { coupon, userIds: [userId], issueKey: 'welcome' });
    if (recipientIds.length > 0) issuedCoupons.push(coupon);
  }
  return issuedCoupons;
}

/**
 * Issues the current month's coupons to one batch of members by their level, and returns those who got any.
 * A member is served once a month, even if their level changes.
 */
export async function issueMonthlyCoupons(
  tx: TransactionContext,
  userIds: readonly string[],
): Promise<string[]> {
  const now = tx.clock.now();
  const issueKey = `month:${getKstMonth(now)}`;
  const members = await tx.db
    .selectFrom('users')
    .select(['id', 'level'])
    .where('id', '=', anyOf(userIds))
    // A scalar subquery is always an index lookup per member. NOT EXISTS can be planned as a scan of the whole table.
    .where(
      sql<boolean>`(select id from user_coupons where user_id = users.id and issue_key = ${issueKey} limit 1) is null`,
    )
    .orderBy('id')
    .execute();

  const servedIds = new Set<string>();
  for (const coupon of await listIssuableCoupons(tx, 'monthly')) {
    const levelMembers = members.filter(
      ({ level }) => coupon.levelRequired === null || coupon.levelRequired === level,
    );
    const recipientIds = await issueCopies(tx, {
      coupon,
      userIds: levelMembers.map((member) => member.id),
      issueKey,
      defaultExpiry: getKstMonthStart(now, 1),
    });
    for (const id of recipientIds) servedIds.add(id);
  }
  return [...servedIds];
}

function getEventIssueKey(eventId: string): string {
  return `event:${eventId}`;
}

/** Issues `couponId` once per member and event, and returns the members who got it. */
export async function issueEventCoupon(
  tx: TransactionContext,
  { couponId, eventId, userIds }: { couponId: string; eventId: string; userIds: readonly string[] },
): Promise<string[]> {
  const coupon = await selectCoupons(tx).where('coupons.id', '=', couponId).executeTakeFirstOrThrow();
  return issueCopies(tx, { coupon, userIds, issueKey: getEventIssueKey(eventId) });
}

export async function hasEventCoupon(
  { db }: Context,
  { couponId, eventId, userId }: { couponId: string; eventId: string; userId: string },
): Promise<boolean> {
  const copy = await db
    .selectFrom('userCoupons')
    .select('id')
    .where((eb) => eb.and({ userId, couponId, issueKey: getEventIssueKey(eventId) }))
    .executeTakeFirst();
  return copy !== undefined;
}
