import { staffListQuerySchema } from '@mall/core/contract/console';
import { eventInputSchema, staffEventSchema, type EventInput } from '@mall/core/contract/events';
import { idSchema, instantSchema } from '@mall/core/contract/fields';
import type { PageQuery } from '@mall/core/contract/pagination';
import { getEventPhase } from '@mall/core/events/eligibility';
import { sql } from 'kysely';
import { ApiError, createFieldError, requireFound } from '../../platform/api-error.ts';
import type { Context, TransactionContext } from '../../platform/context.ts';
import { containsText } from '../../platform/database/expressions.ts';
import { fetchPage, mapPage } from '../../platform/database/pagination.ts';
import { defineEditorRoutes } from '../console/editor-routes.ts';
import { announceQueueChange } from '../console/queues.ts';

function selectStaffEvents({ db }: Context) {
  return db
    .selectFrom('events')
    .selectAll()
    .select([
      sql<number>`coalesce(final_entry_count, (select count(*) from event_entries where event_id = events.id))`.as(
        'entryCount',
      ),
      sql<number>`(select count(*) from event_entries where event_id = events.id and is_picked)`.as(
        'pickedCount',
      ),
    ]);
}

async function listStaffEvents(context: Context, { search, ...pageQuery }: PageQuery & { search?: string }) {
  let query = selectStaffEvents(context);
  if (search) query = query.where((eb) => containsText(eb.ref('title'), search));
  const page = await fetchPage(query, { applyUntil: instantSchema, id: idSchema }, 'desc', pageQuery);
  return mapPage(page, (event) => ({ ...event, phase: getEventPhase(event, context.clock.now()) }));
}

async function getStaffEvent(context: Context, eventId: string) {
  const event = requireFound(
    await selectStaffEvents(context).where('id', '=', eventId).executeTakeFirst(),
    'Event',
  );
  return { ...event, phase: getEventPhase(event, context.clock.now()) };
}

export type StaffEvent = Awaited<ReturnType<typeof getStaffEvent>>;

/** Locks an event that can still change, and then counts its entries. */
export async function lockUnannouncedEvent(tx: TransactionContext, eventId: string): Promise<StaffEvent> {
  await tx.db.selectFrom('events').select('id').where('id', '=', eventId).forNoKeyUpdate().execute();
  const event = await getStaffEvent(tx, eventId);
  if (event.announcedAt) throw new ApiError('eventAlreadyAnnounced', `Event ${eventId} has its results`);
  return event;
}

async function resolveReferences({ db }: Context, input: EventInput): Promise<EventInput> {
  const productId = input.type === 'experienceGroup' ? input.productId : null;
  if (productId) {
    const product = await db
      .selectFrom('products')
      .select('status')
      .where('id', '=', productId)
      .executeTakeFirst();
    if (!product || product.status === 'draft')
      throw createFieldError('productId', 'productId is not a published product');
  }
  if (input.couponId) {
    const coupon = await db
      .selectFrom('coupons')
      .select('source')
      .where('id', '=', input.couponId)
      .executeTakeFirst();
    if (coupon?.source !== 'event')
      throw createFieldError('couponId', 'couponId is not a coupon whose source is event');
  }
  return { ...input, productId };
}

async function updateEvent(tx: TransactionContext, eventId: string, input: EventInput): Promise<void> {
  const event = await lockUnannouncedEvent(tx, eventId);
  const columns = await resolveReferences(tx, input);
  const changesPrize = (['productId', 'couponId', 'couponTiming'] as const).some(
    (name) => columns[name] !== event[name],
  );
  if (changesPrize && event.entryCount > 0) {
    throw new ApiError('eventHasEntries', 'The product and the coupon cannot change after the first entry');
  }
  if (columns.capacity < event.pickedCount) {
    throw new ApiError('eventCapacityExceeded', `${event.pickedCount} entries are already picked`);
  }
  await tx.db.updateTable('events').set(columns).where('id', '=', eventId).execute();
}

export const registerEventEditor = defineEditorRoutes({
  table: 'events',
  name: 'Event',
  inputSchema: eventInputSchema,
  recordSchema: staffEventSchema,
  querySchema: staffListQuerySchema,
  rowSchema: staffEventSchema,
  list: listStaffEvents,
  find: getStaffEvent,
  async insert(tx, id, input) {
    const columns = await resolveReferences(tx, input);
    await tx.db
      .insertInto('events')
      .values({ id, ...columns })
      .execute();
  },
  update: updateEvent,
  invalidateCaches: announceQueueChange,
});
