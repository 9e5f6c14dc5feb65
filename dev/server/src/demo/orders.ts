import { addDuration, DAY_MS } from '@mall/core/time/durations';
import { moveShipments } from '@mall/server/features/orders/move-shipments';
import type { Context } from '@mall/server/platform/context';
import { runTransaction } from '@mall/server/platform/database/transaction';
import { createAddress } from '../fixtures/addresses.ts';
import { createOrder } from '../fixtures/orders.ts';
import { demoAccounts } from './accounts.ts';

const STEP_DURATION_DAYS = 0.6;

/** Oldest first. Each event follows the one before it by STEP_DURATION_DAYS. */
const PAST_ORDERS = [
  { ageDays: 24, lineCount: 1, events: ['prepare', 'ship', 'deliver'] },
  { ageDays: 4, lineCount: 2, events: ['prepare', 'ship', 'deliver'] },
  { ageDays: 1.25, lineCount: 1, events: ['prepare', 'ship'] },
  { ageDays: 0.1, lineCount: 2, events: [] },
] as const;

function rewindClock(context: Context, dayCount: number): Context {
  const now = addDuration(context.clock.now(), -dayCount * DAY_MS);
  return { ...context, clock: { now: () => now } };
}

/** One inexpensive, well-stocked product without options from each category. */
function listPurchasableLines({ db }: Context) {
  return db
    .selectFrom('products')
    .innerJoin('stockLevels', 'stockLevels.skuId', 'products.id')
    .distinctOn('categoryId')
    .select('productId')
    .where('status', '=', 'onSale')
    .where('salePrice', '<', 70_000)
    .where('stock', '>', 20)
    .where('perMemberLimit', 'is', null)
    .orderBy('categoryId')
    .orderBy('code')
    .execute();
}

/** Gives the demo member two made-up addresses and orders at several stages. */
export async function seedOrders(context: Context): Promise<void> {
  const [{ email, name, phone }] = demoAccounts;
  const member = await context.db
    .selectFrom('users')
    .select(['id', 'level'])
    .where('email', '=', email)
    .executeTakeFirstOrThrow();
  await createAddress(context, member, {
    recipientName: '박순자',
    address: '부산 해운대구 보기길 45',
    addressDetail: '2층',
    postcode: '48094',
  });
  await createAddress(context, member, {
    recipientName: name,
    recipientPhone: phone,
    deliveryNote: '문 앞에 놓아 주세요',
  });

  const lines = await listPurchasableLines(context);
  for (const { ageDays, lineCount, events } of PAST_ORDERS) {
    const order = await createOrder(rewindClock(context, ageDays), member, lines.splice(0, lineCount), {
      coupons: [],
    });
    for (const [index, event] of events.entries()) {
      const pastContext = rewindClock(context, ageDays - (index + 1) * STEP_DURATION_DAYS);
      await runTransaction(pastContext, (tx) => moveShipments(tx, order.id, event));
    }
  }
}
