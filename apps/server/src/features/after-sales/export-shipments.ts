import type { Address } from '@mall/core/contract/addresses';
import { sql } from 'kysely';
import type { Context, TransactionContext } from '../../platform/context.ts';
import { anyOf } from '../../platform/database/expressions.ts';
import { advanceShipments, lockShipments } from './advance-shipments.ts';
import { selectAddressedShipments } from './list-shipments.ts';

/**
 * Hands up to `limit` paid shipments to their sellers, the soonest due first, which makes them preparing. Leaves out
 * gifts that have no address. Returns their ids.
 */
export async function exportShipments(
  tx: TransactionContext,
  { sellerId, limit }: { sellerId?: string; limit: number },
): Promise<string[]> {
  let query = selectAddressedShipments(tx, 'paid')
    .orderBy('deliveryDate')
    .orderBy('shipments.id')
    .limit(limit);
  if (sellerId) query = query.where('sellerId', '=', sellerId);
  const candidateIds = (await query.execute()).map(({ id }) => id);

  // A member may have cancelled between the read and the lock.
  const shipments = await lockShipments(tx, candidateIds);
  const shipmentIds = shipments.filter(({ status }) => status === 'paid').map(({ id }) => id);
  await advanceShipments(tx, 'prepare', shipmentIds);
  return shipmentIds;
}

/** What the sellers pack: a row for each line of the shipments, without its cancelled units. */
export function listLinesToShip({ db }: Context, shipmentIds: readonly string[]) {
  return db
    .selectFrom('shipments')
    .innerJoin('orders', 'orders.id', 'shipments.orderId')
    .innerJoin('sellers', 'sellers.id', 'shipments.sellerId')
    .innerJoin('orderLines', 'orderLines.shipmentId', 'shipments.id')
    .innerJoin('products', 'products.id', 'orderLines.productId')
    .innerJoin('orderUnits', 'orderUnits.orderLineId', 'orderLines.id')
    .select(({ fn }) => [
      'shipments.id as shipmentId',
      'shipments.position as shipmentPosition',
      'deliveryDate',
      'orders.number as orderNumber',
      sql<Address>`orders.address`.as('address'),
      'sellers.name as sellerName',
      'products.code as productCode',
      'orderLines.title',
      'optionLabel',
      fn.countAll<number>().as('qty'),
    ])
    .where('shipments.id', '=', anyOf(shipmentIds))
    .where('orderUnits.status', '=', 'live')
    .groupBy(['shipments.id', 'orders.id', 'sellers.id', 'orderLines.id', 'products.id'])
    .orderBy('orders.number')
    .orderBy('orderLines.position')
    .execute();
}
