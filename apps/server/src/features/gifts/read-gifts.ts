import { idSchema, instantSchema } from '@mall/core/contract/fields';
import type { PageQuery } from '@mall/core/contract/pagination';
import { getGiftStatus } from '@mall/core/gifts/gift-machine';
import type { Day } from '@mall/core/time/kst';
import { sql, type InferResult } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import { requireFound } from '../../platform/api-error.ts';
import type { Context } from '../../platform/context.ts';
import { fetchPage, mapPage } from '../../platform/database/pagination.ts';

/** Never select the address or a tracking number here: the sender can read every result. */
function selectGifts({ db }: Context) {
  return db
    .selectFrom('gifts')
    .innerJoin('orders', 'orders.id', 'gifts.orderId')
    .innerJoin('users as senders', 'senders.id', 'gifts.senderId')
    .selectAll('gifts')
    .select((eb) => [
      'orders.status as orderStatus',
      'senders.name as senderName',
      sql<Day | null>`(
        select max(delivery_date) from shipments where order_id = orders.id and status <> 'cancelled'
      )`.as('deliveryDate'),
      jsonArrayFrom(
        eb
          .selectFrom('orderLines')
          .select(['title', 'optionLabel', 'image', 'qty'])
          .select(
            sql<number>`(select count(*) from order_units where order_line_id = order_lines.id and status = 'live')`.as(
              'liveQty',
            ),
          )
          .whereRef('orderLines.orderId', '=', 'orders.id')
          .orderBy('position'),
      ).as('lines'),
    ]);
}

type GiftQuery = ReturnType<typeof selectGifts>;

function buildGift({ clock, settings }: Context, row: InferResult<GiftQuery>[number]) {
  const status = getGiftStatus(row, clock.now());
  const liveLines = row.lines
    .filter((line) => line.liveQty > 0)
    .map((line) => ({ ...line, qty: line.liveQty }));
  return {
    ...row,
    status,
    storedStatus: row.status,
    url: `${settings.PUBLIC_URL}/gift/${row.code}`,
    deliveryDate: status === 'addressed' ? row.deliveryDate : null,
    // A partly cancelled gift shows what is left of it, and a wholly cancelled one what it was.
    lines: liveLines.length > 0 ? liveLines : row.lines,
  };
}

export type Gift = ReturnType<typeof buildGift>;

async function fetchGift(context: Context, query: GiftQuery): Promise<Gift> {
  return buildGift(context, requireFound(await query.executeTakeFirst(), 'Gift'));
}

export function getGift(context: Context, giftId: string): Promise<Gift> {
  return fetchGift(context, selectGifts(context).where('gifts.id', '=', giftId));
}

/** A code works from the payment on. */
export function getGiftByCode(context: Context, code: string): Promise<Gift> {
  return fetchGift(context, selectGifts(context).where('code', '=', code).where('expiresAt', 'is not', null));
}

export function getSentGift(context: Context, senderId: string, orderId: string): Promise<Gift> {
  return fetchGift(
    context,
    selectGifts(context).where('orderId', '=', orderId).where('senderId', '=', senderId),
  );
}

async function fetchGiftPage(context: Context, query: GiftQuery, pageQuery: PageQuery) {
  const sortKey = { 'gifts.createdAt': instantSchema, 'gifts.id': idSchema };
  return mapPage(await fetchPage(query, sortKey, 'desc', pageQuery), (row) => buildGift(context, row));
}

export function listSentGifts(context: Context, senderId: string, pageQuery: PageQuery) {
  return fetchGiftPage(context, selectGifts(context).where('senderId', '=', senderId), pageQuery);
}

/** Lists the paid gifts to the member's verified number. One that ended before sign-up may be a former holder's. */
export async function listReceivedGifts(context: Context, userId: string, pageQuery: PageQuery) {
  const { phone, createdAt } = await context.db
    .selectFrom('users')
    .select(['phone', 'createdAt'])
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  const query = selectGifts(context).where('recipientPhone', '=', phone).where('expiresAt', '>', createdAt);
  return fetchGiftPage(context, query, pageQuery);
}
