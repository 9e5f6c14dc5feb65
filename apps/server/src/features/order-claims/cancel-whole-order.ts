import { randomUUID } from 'node:crypto';
import type { TransactionContext } from '../../platform/context.ts';
import { loadClaimableOrder } from './claimable-order.ts';
import { openClaim } from './open-claim.ts';

/**
 * Cancels what is left of a paid order, and does nothing where nothing is. Throws `shipmentMoveNotAllowed` if any of it
 * has shipped. The caller holds the member's lock and, unless it is an unaddressed gift, the order's.
 */
export async function cancelWholeOrder(tx: TransactionContext, orderId: string): Promise<void> {
  const order = await loadClaimableOrder(tx, orderId);
  const liveUnits = order.units.filter((unit) => unit.status === 'live');
  if (liveUnits.length === 0) return;

  const unitsByLineId = Map.groupBy(liveUnits, (unit) => unit.orderLineId);
  await openClaim(tx, order, {
    id: randomUUID(),
    kind: 'cancellation',
    cause: 'changeOfMind',
    reason: '',
    isByStaff: false,
    lines: Array.from(unitsByLineId, ([lineId, units]) => ({ lineId, qty: units.length })),
  });
}
