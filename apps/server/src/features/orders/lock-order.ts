import { requireFound } from '../../platform/api-error.ts';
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

/** Every change of an order is made under its buyer's lock. Read the order after this call. */
export async function lockOrder(tx: TransactionContext, actor: OrderActor, orderId: string): Promise<void> {
  await lockMember(tx, await getBuyerId(tx, actor, orderId));
}
