import type { OrderStatus } from '@mall/core/contract/orders';
import { getOrderStatus } from '@mall/core/orders/order-status';
import { getNextShipmentStatus, type ShipmentEvent } from '@mall/core/orders/shipment-machine';
import { ApiError } from '../../platform/api-error.ts';
import type { TransactionContext } from '../../platform/context.ts';

const TIME_COLUMNS: Partial<Record<OrderStatus, 'preparingAt' | 'shippedAt' | 'deliveredAt'>> = {
  preparing: 'preparingAt',
  shipped: 'shippedAt',
  delivered: 'deliveredAt',
};

/**
 * Applies `event` to the order's shipments in `shipmentIds`, by default all, and derives the order's status anew.
 * The caller holds the member's lock.
 */
export async function moveShipments(
  tx: TransactionContext,
  orderId: string,
  event: ShipmentEvent,
  shipmentIds?: readonly string[],
): Promise<void> {
  const shipments = await tx.db
    .selectFrom('shipments')
    .select(['id', 'status'])
    .where('orderId', '=', orderId)
    .execute();

  for (const shipment of shipments.filter(({ id }) => shipmentIds?.includes(id) ?? true)) {
    const status = getNextShipmentStatus(shipment.status, event);
    if (!status) {
      throw new ApiError(
        'shipmentMoveNotAllowed',
        `Shipment ${shipment.id} is ${shipment.status}, which does not allow ${event}`,
      );
    }
    const timeColumn = TIME_COLUMNS[status];
    await tx.db
      .updateTable('shipments')
      .set({ status, ...(timeColumn && { [timeColumn]: tx.clock.now() }) })
      .where('id', '=', shipment.id)
      .execute();
    shipment.status = status;
  }

  const status = getOrderStatus(shipments.map((shipment) => shipment.status));
  await tx.db.updateTable('orders').set({ status }).where('id', '=', orderId).execute();
}
