import { addDuration, MINUTE_MS } from '@mall/core/time/durations';
import type { Expression } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import { ApiError } from '../../platform/api-error.ts';
import type { Context, TransactionContext } from '../../platform/context.ts';
import { defineQuery, type Database, type Placeholders } from '../../platform/database/define-query.ts';
import type { RecurringJob } from '../../platform/jobs/define-job.ts';

const FAILED_ORDER_RETENTION_MS = 30 * MINUTE_MS;

export interface OrderContents {
  isFromCart: boolean;
  giftId: string | null;
  lines: { skuId: string; qty: number; title: string }[];
}

function selectLines({ db }: Database, orderId: string | Expression<string>) {
  return jsonArrayFrom(
    db
      .selectFrom('orderLines')
      .select(['skuId', 'qty', 'title'])
      .where('orderId', '=', orderId)
      .orderBy('position'),
  ).as('lines');
}

export function getOrderContents(context: Context, orderId: string): Promise<OrderContents> {
  return context.db
    .selectFrom('orders')
    .select(['isFromCart', 'giftId', selectLines(context, orderId)])
    .where('id', '=', orderId)
    .executeTakeFirstOrThrow();
}

const markPaidQuery = defineQuery(
  ({ db }, { orderId, paidAt }: Placeholders<{ orderId: string; paidAt: Date }>) =>
    db
      .with('paidShipments', (creator) =>
        creator.updateTable('shipments').set({ status: 'paid' }).where('orderId', '=', orderId),
      )
      .updateTable('orders')
      .set({ status: 'paid', paidAt })
      .where('id', '=', orderId)
      .where('status', '=', 'pending')
      .returning(['isFromCart', 'giftId', selectLines({ db }, orderId)]),
);

/** The `pay` move of a whole order, in one round trip. Throws unless the order is pending. */
export function markOrderPaid(tx: TransactionContext, orderId: string): Promise<OrderContents> {
  return markPaidQuery.executeTakeFirstOrThrow(tx, { orderId, paidAt: tx.clock.now() });
}

/** After a failed attempt, the order can be paid again until it is deleted. */
export async function scheduleOrderDeletion(tx: TransactionContext, orderId: string): Promise<void> {
  const deleteAt = addDuration(tx.clock.now(), FAILED_ORDER_RETENTION_MS);
  await tx.db.updateTable('orders').set({ deleteAt }).where('id', '=', orderId).execute();
}

/**
 * Deletes the member's order whose last attempt failed, so that a new quote can be written under its id and number.
 * Returns undefined where there is no such order any more.
 */
export async function deleteOrderForRetry(tx: TransactionContext, userId: string, orderId: string) {
  const order = await tx.db
    .selectFrom('orders')
    .select(['id', 'number', 'deleteAt'])
    .where('id', '=', orderId)
    .where('userId', '=', userId)
    .forUpdate()
    .executeTakeFirst();
  if (!order) return undefined;
  if (!order.deleteAt) {
    throw new ApiError(
      'orderNotPayable',
      `Order ${orderId} is not pending, or its last attempt is still open`,
    );
  }
  await tx.db.deleteFrom('orders').where('id', '=', orderId).execute();
  return { id: order.id, number: order.number };
}

export const deleteFailedOrdersJob: RecurringJob = {
  name: 'delete-failed-orders',
  cron: '* * * * *',
  async run({ db, clock }) {
    await db.deleteFrom('orders').where('deleteAt', '<=', clock.now()).execute();
  },
};
