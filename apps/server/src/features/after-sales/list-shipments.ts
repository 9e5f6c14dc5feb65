import type { ShipmentQuery } from '@mall/core/contract/after-sales';
import { daySchema, idSchema } from '@mall/core/contract/fields';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Context } from '../../platform/context.ts';
import { containsText } from '../../platform/database/expressions.ts';
import { buildPage, decodeCursor } from '../../platform/database/pagination.ts';
import { listSearchConditions } from './order-search.ts';

const cursorSchema = z.tuple([daySchema, idSchema]);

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

/** Lists the shipments under way, the soonest due first. */
export async function listShipments(context: Context, { status, search, cursor, limit }: ShipmentQuery) {
  let query = selectAddressedShipments(context, status)
    .innerJoin('users', 'users.id', 'orders.userId')
    .innerJoin('sellers', 'sellers.id', 'shipments.sellerId')
    .select([
      'number as orderNumber',
      'users.name as buyerName',
      'sellers.name as sellerName',
      shipmentTitle.as('title'),
      'shipments.status',
      'deliveryDate',
      'carrier',
      'trackingNumber',
    ])
    .orderBy('deliveryDate')
    .orderBy('shipments.id')
    .limit(limit + 1);
  if (search) {
    query = query.where((eb) =>
      eb.or([containsText(eb.ref('sellers.name'), search), ...listSearchConditions(search)]),
    );
  }
  const lastKey = decodeCursor(cursorSchema, cursor);
  if (lastKey) {
    query = query.where((eb) => eb(eb.refTuple('deliveryDate', 'shipments.id'), '>', eb.tuple(...lastKey)));
  }
  return buildPage(await query.execute(), limit, (shipment) => [shipment.deliveryDate, shipment.id]);
}
