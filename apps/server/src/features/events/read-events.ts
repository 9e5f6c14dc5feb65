import type { EventListQuery } from '@mall/core/contract/events';
import { idSchema, instantSchema } from '@mall/core/contract/fields';
import type { PageQuery } from '@mall/core/contract/pagination';
import { findEntryRefusal, getEventPhase } from '@mall/core/events/eligibility';
import { maskName } from '@mall/core/accounts/mask-name';
import { isIssuableAt } from '@mall/core/pricing/coupon-claims';
import { z } from 'zod';
import { requireFound } from '../../platform/api-error.ts';
import type { Context } from '../../platform/context.ts';
import { fetchPage, mapPage } from '../../platform/database/pagination.ts';
import type { Viewer } from '../../platform/sessions/sessions.ts';
import { selectCoupons } from '../coupons/coupon-queries.ts';
import { hasEventCoupon } from '../coupons/issue-coupons.ts';

/** The events that have opened, each with the entry of `userId`. */
function selectEvents({ db, clock }: Context, userId: string | null) {
  return db
    .selectFrom('events')
    .leftJoin('products', 'products.id', 'events.productId')
    .leftJoin('eventEntries as entry', (join) =>
      join.onRef('entry.eventId', '=', 'events.id').on('entry.userId', '=', userId),
    )
    .selectAll('events')
    .select(['products.images', 'entry.status as entryStatus'])
    .where('opensAt', '<=', clock.now());
}

type EventRow = Awaited<ReturnType<ReturnType<typeof selectEvents>['executeTakeFirstOrThrow']>>;

function toSummary<Row extends EventRow>({ clock }: Context, row: Row) {
  return { ...row, image: row.images?.[0] ?? null, phase: getEventPhase(row, clock.now()) };
}

/** Current events that close soonest come first, and past ones that closed last. */
export async function listEvents(
  context: Context,
  viewer: Viewer | null,
  { period, ...pageQuery }: EventListQuery,
) {
  const isCurrent = period === 'current';
  const now = context.clock.now();
  const query = selectEvents(context, viewer?.id ?? null).where('applyUntil', isCurrent ? '>' : '<=', now);
  const sortKey = { applyUntil: instantSchema, 'events.id': idSchema };
  const page = await fetchPage(query, sortKey, isCurrent ? 'asc' : 'desc', pageQuery);
  return mapPage(page, (row) => toSummary(context, row));
}

export async function listEnteredEvents(context: Context, userId: string, pageQuery: PageQuery) {
  const query = selectEvents(context, userId).select('entry.position').where('entry.userId', '=', userId);
  const page = await fetchPage(query, { 'entry.position': z.int() }, 'desc', pageQuery);
  return mapPage(page, (row) => toSummary(context, row));
}

export function listProductOptions({ db }: Context, productId: string) {
  return db
    .selectFrom('productOptions')
    .select(['id', 'label'])
    .where('productId', '=', productId)
    .where('isRemoved', '=', false)
    .orderBy('position')
    .execute();
}

async function listWinnerNames({ db }: Context, eventId: string): Promise<string[]> {
  const winners = await db
    .selectFrom('eventEntries')
    .innerJoin('users', 'users.id', 'eventEntries.userId')
    .select('users.name')
    .where('eventId', '=', eventId)
    .where('isPicked', '=', true)
    .orderBy('position')
    .execute();
  return winners.map((winner) => maskName(winner.name));
}

/** A coupon on entry that has expired or run out is named only to the members who got it. */
async function findCouponName(
  context: Context,
  viewer: Viewer | null,
  { id, couponId, couponTiming, entryStatus }: EventRow,
): Promise<string | null> {
  if (couponId === null) return null;
  const coupon = await selectCoupons(context).where('coupons.id', '=', couponId).executeTakeFirstOrThrow();
  if (couponTiming === 'selection') return coupon.name;
  if (!viewer || entryStatus === null) {
    const hasCopiesLeft = coupon.totalLimit === null || coupon.claimedCount < coupon.totalLimit;
    return hasCopiesLeft && isIssuableAt(coupon, context.clock.now()) ? coupon.name : null;
  }
  return (await hasEventCoupon(context, { couponId, eventId: id, userId: viewer.id })) ? coupon.name : null;
}

export async function getEvent(context: Context, viewer: Viewer | null, eventId: string) {
  const row = await selectEvents(context, viewer?.id ?? null)
    .select(['products.title as productTitle', 'entry.orderId'])
    .where('events.id', '=', eventId)
    .executeTakeFirst();
  const event = toSummary(context, requireFound(row, 'Event'));
  const hasApplied = event.entryStatus !== null;
  return {
    ...event,
    refusal: viewer && findEntryRefusal(event, { level: viewer.level, hasApplied }, context.clock.now()),
    couponName: await findCouponName(context, viewer, event),
    options: event.productId ? await listProductOptions(context, event.productId) : [],
    winnerNames: event.announcedAt ? await listWinnerNames(context, eventId) : [],
  };
}
