import type { Address } from '@mall/core/contract/addresses';
import type { TransactionContext } from '../../platform/context.ts';

/** The caller holds the member's lock. */
export async function setOrderAddress(tx: TransactionContext, orderId: string, address: Address) {
  await tx.db.updateTable('orders').set({ address }).where('id', '=', orderId).execute();
}
