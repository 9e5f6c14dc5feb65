import type { Language } from '@mall/core/contract/fields';
import type { DownloadQuery } from '@mall/core/contract/spreadsheets';
import { carrierNames } from '@mall/core/orders/carriers';
import type { ColumnName } from '@mall/core/spreadsheets/columns';
import type { RowValues } from '@mall/core/spreadsheets/layout';
import { trackingLayout } from '@mall/core/spreadsheets/tracking-layout';
import { chunk } from 'es-toolkit';
import type { Context } from '../../platform/context.ts';
import { anyOf } from '../../platform/database/expressions.ts';
import { listLinesToShip } from '../after-sales/export-shipments.ts';
import { writeFileInWorker } from './files/run-in-worker.ts';

const SHIPMENTS_PER_QUERY = 250;

const COLUMNS: ColumnName[] = [
  ...trackingLayout.templateColumns,
  'recipientName',
  'recipientPhone',
  'postcode',
  'address',
  'deliveryNote',
  'seller',
  'code',
  'title',
  'option',
  'qty',
  'deliveryDate',
];

async function listShipmentIds({ db }: Context, exportId: string): Promise<string[]> {
  const shipments = await db
    .selectFrom('exportedShipments')
    .innerJoin('shipments', 'shipments.id', 'exportedShipments.shipmentId')
    .innerJoin('orders', 'orders.id', 'shipments.orderId')
    .select('shipments.id')
    .where('exportId', '=', exportId)
    .where('orders.address', 'is not', null)
    .orderBy('orders.number')
    .execute();
  return shipments.map(({ id }) => id);
}

async function listRows(context: Context, shipmentIds: string[], language: Language): Promise<RowValues[]> {
  const trackings = await context.db
    .selectFrom('shipments')
    .select(['id', 'carrier', 'trackingNumber'])
    .where('id', '=', anyOf(shipmentIds))
    .execute();
  const trackingsById = new Map(trackings.map((tracking) => [tracking.id, tracking]));
  const lines = await listLinesToShip(context, shipmentIds);
  return lines.map(({ address, ...line }) => {
    const tracking = trackingsById.get(line.shipmentId);
    return {
      orderNumber: line.orderNumber,
      shipmentNumber: line.shipmentPosition + 1,
      carrier: tracking?.carrier ? carrierNames[tracking.carrier][language] : undefined,
      trackingNumber: tracking?.trackingNumber ?? undefined,
      recipientName: address.recipientName,
      recipientPhone: address.recipientPhone,
      postcode: address.postcode,
      address: `${address.address} ${address.addressDetail}`.trim(),
      deliveryNote: address.deliveryNote,
      seller: line.sellerName,
      code: line.productCode,
      title: line.title,
      option: line.optionLabel ?? undefined,
      qty: line.qty,
      deliveryDate: line.deliveryDate,
    };
  });
}

/** Writes the export's shipments as they are now: without cancelled units, and with any tracking numbers. */
export async function writeExportFile(
  context: Context,
  exportId: string,
  query: DownloadQuery,
): Promise<Uint8Array> {
  const batches: string[] = [];
  for (const shipmentIds of chunk(await listShipmentIds(context, exportId), SHIPMENTS_PER_QUERY)) {
    batches.push(JSON.stringify(await listRows(context, shipmentIds, query.language)));
  }
  return writeFileInWorker({ ...query, columns: COLUMNS, batches });
}
