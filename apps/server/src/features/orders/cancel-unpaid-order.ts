import type { TransactionContext } from '../../platform/context.ts';
import { moveShipments } from './move-shipments.ts';

/** An order that awaited a deposit was placed, so it stays in the member's history instead of being deleted. */
export async function cancelUnpaidOrder(tx: TransactionContext, orderId: string): Promise<void> {
  await moveShipments(tx, orderId, 'cancel');
  await tx.db
    .updateTable('orderUnits')
    .set({ status: 'cancelled' })
    .where('orderLineId', 'in', tx.db.selectFrom('orderLines').select('id').where('orderId', '=', orderId))
    .execute();
}
