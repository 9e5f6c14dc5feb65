import type { Tracking } from '@mall/core/contract/orders';
import { ApiError } from '../../platform/api-error.ts';
import type { TransactionContext } from '../../platform/context.ts';
import { anyOf, anyRowOf } from '../../platform/database/expressions.ts';
import { announceQueueChange } from '../console/queues.ts';
import { moveShipmentsOfOrders, setTrackings } from '../orders/move-shipments.ts';
import { enqueueShipmentNotices } from './shipment-notices.ts';

const STEPS = {
  prepare: { status: 'preparing', message: 'shipmentPreparing' },
  ship: { status: 'shipped', message: 'shipmentShipped' },
  deliver: { status: 'delivered', message: 'shipmentDelivered' },
} as const;

/**
 * Locks the shipments' orders, in id order so that two batches cannot deadlock, and then reads the shipments.
 * The buyers stay unlocked, so they can check out during a long import.
 */
export async function lockShipments({ db }: TransactionContext, shipmentIds: readonly string[]) {
  const shipments = db
    .selectFrom('shipments')
    .innerJoin('orders', 'orders.id', 'shipments.orderId')
    .where('shipments.id', '=', anyOf(shipmentIds));
  await db
    .selectFrom('orders')
    .select('id')
    .where('id', '=', anyRowOf(shipments.select('orderId')))
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  return shipments
    .select((eb) => [
      'shipments.id',
      'orderId',
      'shipments.status',
      eb('address', 'is not', null).as('hasAddress'),
    ])
    .execute();
}

/**
 * Moves all the shipments one step, or throws and moves none. Those that have just made the step are skipped, so a
 * repeat changes nothing. Returns how many moved.
 */
export async function advanceShipments(
  tx: TransactionContext,
  event: keyof typeof STEPS,
  shipmentIds: readonly string[],
): Promise<number> {
  const shipments = await lockShipments(tx, shipmentIds);
  if (shipments.length < new Set(shipmentIds).size) throw new ApiError('notFound', 'Shipment not found');
  const unaddressed = shipments.find((shipment) => !shipment.hasAddress);
  if (unaddressed) {
    throw new ApiError(
      'shipmentHasNoAddress',
      `Shipment ${unaddressed.id} is a gift that has no address yet`,
    );
  }

  const { status, message } = STEPS[event];
  const movedShipments = shipments.filter((shipment) => shipment.status !== status);
  const movedIds = movedShipments.map((shipment) => shipment.id);
  const orderIds = movedShipments.map((shipment) => shipment.orderId);
  await moveShipmentsOfOrders(tx, orderIds, event, movedIds);
  await enqueueShipmentNotices(tx, message, movedIds);
  announceQueueChange(tx);
  return movedIds.length;
}

/** `advanceShipments` to shipped. For a shipment that has already shipped, it corrects the tracking. */
export async function shipShipments(
  tx: TransactionContext,
  shipments: readonly (Tracking & { id: string })[],
): Promise<number> {
  const shipmentIds = shipments.map((shipment) => shipment.id);
  const movedCount = await advanceShipments(tx, 'ship', shipmentIds);
  await setTrackings(tx, shipments);
  return movedCount;
}
