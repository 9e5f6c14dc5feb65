import type { ClaimInput } from '@mall/core/contract/order-claims';
import type { ShipmentEvent } from '@mall/core/orders/shipment-machine';
import { addDuration, DAY_MS } from '@mall/core/time/durations';
import { moveShipments, setTrackings } from '@mall/server/features/orders/move-shipments';
import type { Context } from '@mall/server/platform/context';
import { runTransaction } from '@mall/server/platform/database/transaction';
import { createAddress } from '../fixtures/addresses.ts';
import { createClaim } from '../fixtures/order-claims.ts';
import { createOrder } from '../fixtures/orders.ts';
import { demoAccounts, findDemoAccount } from './accounts.ts';

const STEP_DURATION_DAYS = 0.6;

const MADE_UP_TRACKING = { carrier: 'cj', trackingNumber: '000012345678' } as const;

interface PastOrder {
  ageDays: number;
  lineCount: number;
  events: ShipmentEvent[];
  /** Made on the whole order, after its events. */
  claim?: Partial<ClaimInput>;
}

/** Oldest first. Each event follows the one before it by STEP_DURATION_DAYS. */
const PAST_ORDERS: PastOrder[] = [
  { ageDays: 24, lineCount: 1, events: ['prepare', 'ship', 'deliver'] },
  { ageDays: 12, lineCount: 1, events: [], claim: { kind: 'cancellation' } },
  {
    ageDays: 5,
    lineCount: 1,
    events: ['prepare', 'ship', 'deliver'],
    claim: { kind: 'return', cause: 'faulty', reason: '상자가 찌그러진 채로 도착했어요.' },
  },
  { ageDays: 4, lineCount: 2, events: ['prepare', 'ship', 'deliver'] },
  { ageDays: 1.5, lineCount: 1, events: ['prepare'], claim: { kind: 'cancellation' } },
  { ageDays: 1.25, lineCount: 1, events: ['prepare', 'ship'] },
  { ageDays: 0.1, lineCount: 2, events: [] },
];

export function rewindClock(context: Context, dayCount: number): Context {
  const now = addDuration(context.clock.now(), -dayCount * DAY_MS);
  return { ...context, clock: { now: () => now } };
}

/** One inexpensive, well-stocked product without options from each category. */
export function listPurchasableLines({ db }: Context) {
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
  const [{ name, phone }] = demoAccounts;
  const member = await findDemoAccount(context, 'member');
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
  for (const [orderIndex, { ageDays, lineCount, events, claim }] of PAST_ORDERS.entries()) {
    const getStepContext = (stepCount: number) =>
      rewindClock(context, ageDays - stepCount * STEP_DURATION_DAYS);
    const orderLines = lines.slice(orderIndex, orderIndex + lineCount);
    const order = await createOrder(getStepContext(0), member, orderLines, { coupons: [] });
    const trackings = order.shipments.map(({ id }) => ({ id, ...MADE_UP_TRACKING }));
    for (const [eventIndex, event] of events.entries()) {
      await runTransaction(getStepContext(eventIndex + 1), async (tx) => {
        await moveShipments(tx, order.id, event);
        if (event === 'ship') await setTrackings(tx, trackings);
      });
    }
    if (claim) await createClaim(getStepContext(events.length + 1), order, claim);
  }
}
