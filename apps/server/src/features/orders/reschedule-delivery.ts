import { getShipmentDeliveryDate } from '@mall/core/orders/shipment-date';
import type { TransactionContext } from '../../platform/context.ts';
import { getHolidays } from '../delivery/holidays.ts';

/** Counts the order's delivery dates again from now: when its deposit arrives, or when a gift gets its address. */
export async function rescheduleDelivery(tx: TransactionContext, orderId: string): Promise<void> {
  const holidays = await getHolidays(tx);
  const lines = await tx.db
    .selectFrom('orderLines')
    .innerJoin('shipments', 'shipments.id', 'orderLines.shipmentId')
    .select(['shipmentId', 'shippingType', 'leadDays', 'preorderStartsAt'])
    .where('orderLines.orderId', '=', orderId)
    .execute();

  for (const [shipmentId, shipmentLines] of Map.groupBy(lines, (line) => line.shipmentId)) {
    const deliveryDate = getShipmentDeliveryDate(shipmentLines, tx.clock.now(), holidays);
    await tx.db.updateTable('shipments').set({ deliveryDate }).where('id', '=', shipmentId).execute();
  }
}
