import type { ShipmentQuery } from '@mall/core/contract/after-sales';
import { daySchema, idSchema } from '@mall/core/contract/fields';
import { sql } from 'kysely';
import type { Context } from '../../platform/context.ts';
import { anyOf } from '../../platform/database/expressions.ts';
import { containsIndexedText } from '../../platform/database/gram-search.ts';
import { fetchPage } from '../../platform/database/pagination.ts';
import { selectSellerName } from '../catalog/sellers.ts';
import { matchOrderId } from './order-search.ts';

/** The title of the shipment's first line that is not cancelled. */
export const shipmentTitle = sql<string>`(
  select title from order_lines join order_units on order_line_id = order_lines.id
  where shipment_id = shipments.id and order_units.status <> 'cancelled'
  order by order_lines.position limit 1
)`;

/** A gift cannot be worked on until its recipient has entered an address. */
export function selectAddressedShipments({ db }: Context, status: ShipmentQuery['status']) {
  return db
    .selectFrom('shipments')
    .innerJoin('orders', 'orders.id', 'shipments.orderId')
    .select('shipments.id')
    .where('shipments.status', '=', status)
    .where('orders.address', 'is not', null);
}

async function findSellerIds({ db }: Context, search: string): Promise<string[]> {
  const sellers = await db
    .selectFrom('sellers')
    .select('id')
    .where((eb) => containsIndexedText(eb.ref('name'), search))
    .execute();
  return sellers.map((seller) => seller.id);
}

/** Lists the shipments under way, the soonest due first. */
export async function listShipments(context: Context, { status, search, ...pageQuery }: ShipmentQuery) {
  let query = selectAddressedShipments(context, status)
    .innerJoin('users', 'users.id', 'orders.userId')
    .select((eb) => [
      'number as orderNumber',
      'users.name as buyerName',
      selectSellerName(eb.ref('shipments.sellerId')).as('sellerName'),
      shipmentTitle.as('title'),
      'shipments.status',
      'deliveryDate',
      'carrier',
      'trackingNumber',
    ]);
  if (search) {
    // Read apart, so that a search that names no seller is planned as a lookup by order.
    const sellerIds = await findSellerIds(context, search);
    query = query.where((eb) => {
      const isOrderMatch = matchOrderId(eb.ref('orderId'), search);
      return sellerIds.length > 0
        ? eb.or([isOrderMatch, eb('sellerId', '=', anyOf(sellerIds))])
        : isOrderMatch;
    });
  }
  return fetchPage(query, { deliveryDate: daySchema, 'shipments.id': idSchema }, 'asc', pageQuery);
}
