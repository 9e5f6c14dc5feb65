import { randomUUID } from 'node:crypto';
import { addressSchema } from '@mall/core/contract/addresses';
import { quoteOrder, type Quote } from '@mall/core/pricing/quote';
import type { Day } from '@mall/core/time/kst';
import { ApiError } from '../../platform/api-error.ts';
import type { TransactionContext } from '../../platform/context.ts';
import { moveStock } from '../catalog/move-stock.ts';
import { getHolidays } from '../delivery/holidays.ts';
import { insertOrder, type OrderLineDraft } from '../orders/insert-order.ts';
import { markOrderPaid } from '../orders/pending-orders.ts';
import { getNextAttemptState } from '../payments/attempt-state.ts';
import { openAttempt, updateAttemptState } from '../payments/attempts.ts';

/** Ordered by option, so that stock is locked in the same order as at checkout. */
function listWinningEntries({ db }: TransactionContext, eventId: string) {
  return db
    .selectFrom('eventEntries as entry')
    .innerJoin('events', 'events.id', 'entry.eventId')
    .innerJoin('products', 'products.id', 'events.productId')
    .leftJoin('productOptions', 'productOptions.id', 'entry.optionId')
    .select([
      'entry.id',
      'entry.userId',
      'entry.address',
      'entry.optionId',
      'productOptions.label as optionLabel',
    ])
    .select(['products.id as productId', 'products.title', 'images', 'sellerId', 'shippingType', 'leadDays'])
    .where('entry.eventId', '=', eventId)
    .where('entry.isPicked', '=', true)
    .orderBy('entry.optionId')
    .execute();
}

type WinningEntry = Awaited<ReturnType<typeof listWinningEntries>>[number];

function toFreeLine(entry: WinningEntry): OrderLineDraft {
  return {
    ...entry,
    skuId: entry.optionId ?? entry.productId,
    image: entry.images[0] ?? null,
    unitPrice: 0,
    qty: 1,
    broadcastId: null,
    liveStreamId: null,
    preorderStartsAt: null,
  };
}

function quoteWithoutShippingFee(line: OrderLineDraft, now: Date): Quote<OrderLineDraft> {
  const quote = quoteOrder({ lines: [line], coupons: [], benefits: [], method: null, now }, []);
  return {
    ...quote,
    groups: quote.groups.map((group) => ({ ...group, shippingFee: 0 })),
    shippingFee: 0,
    total: 0,
  };
}

async function createWinnerOrder(tx: TransactionContext, entry: WinningEntry, holidays: ReadonlySet<Day>) {
  const { userId } = entry;
  const orderId = randomUUID();
  const now = tx.clock.now();
  const line = toFreeLine(entry);
  const attempt = await openAttempt(tx, { id: randomUUID(), orderId, userId, method: null, amountWon: 0 });
  await insertOrder(tx, {
    id: orderId,
    userId,
    attemptId: attempt.id,
    quote: quoteWithoutShippingFee(line, now),
    couponNames: new Map(),
    paymentMethod: null,
    destination: { address: addressSchema.parse(entry.address) },
    isFromCart: false,
    isSponsored: true,
    holidays,
  });
  await updateAttemptState(tx, attempt, getNextAttemptState(attempt, { status: 'paid' }, now));
  await markOrderPaid(tx, orderId);
  await tx.db.updateTable('eventEntries').set({ orderId }).where('id', '=', entry.id).execute();
  return { attemptId: attempt.id, skuId: line.skuId };
}

/** Gives each picked entry a paid order of 0 won and erases every entry's address. Call it last, since it locks stock. */
export async function createWinnerOrders(tx: TransactionContext, eventId: string): Promise<void> {
  const holidays = await getHolidays(tx);
  const holds = [];
  for (const entry of await listWinningEntries(tx, eventId))
    holds.push(await createWinnerOrder(tx, entry, holidays));
  await tx.db.updateTable('eventEntries').set({ address: null }).where('eventId', '=', eventId).execute();
  try {
    for (const { attemptId, skuId } of holds)
      await moveStock(tx, `hold:${attemptId}`, [{ skuId, delta: -1 }]);
  } catch (error) {
    if (!(error instanceof ApiError && error.code === 'linesSoldOut')) throw error;
    throw new ApiError('eventStockShort', `The stock does not cover the ${holds.length} winners`);
  }
}
