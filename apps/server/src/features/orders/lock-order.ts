import { ApiError, requireFound } from '../../platform/api-error.ts';
import type { Context, TransactionContext } from '../../platform/context.ts';
import { lockMember } from '../../platform/database/lock-member.ts';

/** Who acts on an order. A member reaches only their own. */
export type OrderActor = { isStaff: true } | { isStaff: false; userId: string };

export const STAFF_ACTOR: OrderActor = { isStaff: true };

/** Throws `notFound` unless `actor` may reach the order. */
export async function getBuyerId({ db }: Context, actor: OrderActor, orderId: string): Promise<string> {
  let query = db.selectFrom('orders').select('userId').where('id', '=', orderId);
  if (!actor.isStaff) query = query.where('userId', '=', actor.userId);
  return requireFound(await query.executeTakeFirst(), 'Order').userId;
}

/**
 * Locks the buyer and then the order. Read the order after this call. A tracking import holds its orders' locks until it
 * commits, so this throws `orderBusy` instead of waiting with the buyer's lock and a connection.
 */
export async function lockOrder(tx: TransactionContext, actor: OrderActor, orderId: string): Promise<void> {
  await lockMember(tx, await getBuyerId(tx, actor, orderId));
  const order = await tx.db
    .selectFrom('orders')
    .select('id')
    .where('id', '=', orderId)
    .forNoKeyUpdate()
    .skipLocked()
    .executeTakeFirst();
  if (!order)
    throw new ApiError('orderBusy', `Another transaction is moving the shipments of order ${orderId}`);
}
