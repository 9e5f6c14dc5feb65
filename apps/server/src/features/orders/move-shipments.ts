import type { OrderStatus, Tracking } from '@mall/core/contract/orders';
import { getOrderStatus } from '@mall/core/orders/order-status';
import { getNextShipmentStatus, type ShipmentEvent } from '@mall/core/orders/shipment-machine';
import { sql } from 'kysely';
import { ApiError } from '../../platform/api-error.ts';
import type { TransactionContext } from '../../platform/context.ts';
import { anyOf } from '../../platform/database/expressions.ts';

const TIME_COLUMNS: Partial<Record<OrderStatus, 'preparingAt' | 'shippedAt' | 'deliveredAt'>> = {
  preparing: 'preparingAt',
  shipped: 'shippedAt',
  delivered: 'deliveredAt',
};

interface Shipment {
  id: string;
  orderId: string;
  status: OrderStatus;
}

function requireNextStatus({ id, status }: Shipment, event: ShipmentEvent): OrderStatus {
  const nextStatus = getNextShipmentStatus(status, event);
  if (!nextStatus) {
    throw new ApiError(
      'shipmentMoveNotAllowed',
      `Shipment ${id} is ${status}, which does not allow ${event}`,
    );
  }
  return nextStatus;
}

async function updateOrderStatuses(tx: TransactionContext, shipments: Shipment[]): Promise<void> {
  const shipmentsByOrderId = Map.groupBy(shipments, (shipment) => shipment.orderId);
  const statuses = Array.from(shipmentsByOrderId.values(), (orderShipments) =>
    getOrderStatus(orderShipments.map((shipment) => shipment.status)),
  );
  await sql`
    update orders set status = derived.status
    from unnest(${[...shipmentsByOrderId.keys()]}::uuid[], ${statuses}::order_status[]) as derived (id, status)
    where orders.id = derived.id and orders.status <> derived.status`.execute(tx.db);
}

/**
 * Applies `event` to those shipments of the orders that are in `shipmentIds`, by default all, and derives each order's
 * status anew. The caller holds the orders' locks. The buyer's is enough for an unpaid or unaddressed order, which cannot ship.
 */
export async function moveShipmentsOfOrders(
  tx: TransactionContext,
  orderIds: readonly string[],
  event: ShipmentEvent,
  shipmentIds?: readonly string[],
): Promise<void> {
  const shipments = await tx.db
    .selectFrom('shipments')
    .select(['id', 'orderId', 'status'])
    .where('orderId', '=', anyOf(orderIds))
    .execute();
  const movedIds = new Set(shipmentIds ?? shipments.map(({ id }) => id));
  const movedShipments = shipments.filter(({ id }) => movedIds.has(id));
  for (const shipment of movedShipments) shipment.status = requireNextStatus(shipment, event);

  for (const [status, group] of Map.groupBy(movedShipments, (shipment) => shipment.status)) {
    const timeColumn = TIME_COLUMNS[status];
    await tx.db
      .updateTable('shipments')
      .set({ status, ...(timeColumn && { [timeColumn]: tx.clock.now() }) })
      .where('id', '=', anyOf(group.map(({ id }) => id)))
      .execute();
  }
  await updateOrderStatuses(tx, shipments);
}

export function moveShipments(
  tx: TransactionContext,
  orderId: string,
  event: ShipmentEvent,
  shipmentIds?: readonly string[],
): Promise<void> {
  return moveShipmentsOfOrders(tx, [orderId], event, shipmentIds);
}

export async function setTrackings(
  tx: TransactionContext,
  shipments: readonly (Tracking & { id: string })[],
): Promise<void> {
  await sql`
    update shipments set carrier = given.carrier, tracking_number = given.tracking_number
    from unnest(
      ${shipments.map(({ id }) => id)}::uuid[],
      ${shipments.map(({ carrier }) => carrier)}::carrier[],
      ${shipments.map(({ trackingNumber }) => trackingNumber)}::text[]
    ) as given (id, carrier, tracking_number)
    where shipments.id = given.id`.execute(tx.db);
}
