import { sql } from 'kysely';
import type { Context } from '../../platform/context.ts';

/** Whether the mall still owes the member a delivery, a decision on a claim, or money. */
export async function hasOpenOrders({ db }: Context, userId: string): Promise<boolean> {
  const { rows } = await sql`
    select id from orders
    where user_id = ${userId} and status in ('pending', 'paid', 'preparing', 'shipped') and delete_at is null
    union all
    select order_id from order_claims join orders on orders.id = order_id
    where user_id = ${userId} and order_claims.status in ('stopping', 'requested', 'received')
    union all
    select order_id from payment_attempts
    where user_id = ${userId} and id = any(array(
      select attempt_id from refunds where sent_at is null
      union all
      select attempt_id from deposits where outcome <> 'matched' and resolution is null
    ))
    limit 1`.execute(db);
  return rows.length > 0;
}
