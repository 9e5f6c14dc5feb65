import type { ImportProblem, RowOutcome } from '@mall/core/contract/spreadsheets';
import type { Findings } from '@mall/core/spreadsheets/report';
import type { TrackingRow } from '@mall/core/spreadsheets/tracking-layout';
import type { Context, TransactionContext } from '../../../platform/context.ts';
import { anyOf } from '../../../platform/database/expressions.ts';
import { advanceShipments, shipShipments } from '../../after-sales/advance-shipments.ts';
import type { BatchPlan } from './batch-plan.ts';

function listShipments({ db }: Context, orderNumbers: string[]) {
  return db
    .selectFrom('orders')
    .innerJoin('shipments', 'shipments.orderId', 'orders.id')
    .select([
      'shipments.id',
      'shipments.status',
      'position',
      'carrier',
      'trackingNumber',
      'number as orderNumber',
    ])
    .select((eb) => eb('address', 'is not', null).as('hasAddress'))
    .where('number', '=', anyOf(orderNumbers))
    .execute();
}

type Shipment = Awaited<ReturnType<typeof listShipments>>[number];

function findShipment(
  { rowNumber, orderNumber, shipmentNumber }: TrackingRow,
  shipments: Shipment[],
): Shipment | ImportProblem {
  if (shipments.length === 0)
    return { rowNumber, column: 'orderNumber', code: 'notFound', value: orderNumber };
  if (shipmentNumber === undefined && shipments.length > 1)
    return { rowNumber, column: 'shipmentNumber', code: 'severalShipments' };
  const shipment = shipments.find(({ position }) => position + 1 === (shipmentNumber ?? 1));
  return shipment ?? { rowNumber, column: 'shipmentNumber', code: 'notFound', value: String(shipmentNumber) };
}

function hasSameTracking(row: TrackingRow, other: TrackingRow | Shipment): boolean {
  return row.carrier === other.carrier && row.trackingNumber === other.trackingNumber;
}

function getOutcome(row: TrackingRow, shipment: Shipment): RowOutcome | ImportProblem {
  const location = { rowNumber: row.rowNumber, column: 'orderNumber', value: row.orderNumber } as const;
  if (hasSameTracking(row, shipment)) return 'unchanged';
  if (shipment.status === 'cancelled') return { ...location, code: 'shipmentCancelled' };
  if (shipment.status === 'delivered' || shipment.status === 'returned')
    return { ...location, code: 'shipmentDelivered' };
  if (shipment.status === 'pending' || !shipment.hasAddress) return { ...location, code: 'shipmentNotReady' };
  return shipment.status === 'shipped' ? 'corrected' : 'shipped';
}

async function writeTrackings(
  tx: TransactionContext,
  rowsByShipment: Map<Shipment, TrackingRow>,
): Promise<void> {
  const changes = Array.from(rowsByShipment)
    .filter(([shipment, row]) => !hasSameTracking(row, shipment))
    .map(([{ id, status }, { carrier, trackingNumber }]) => ({ id, status, carrier, trackingNumber }));
  // A seller may ship an order that staff never exported.
  const paidIds = changes.filter(({ status }) => status === 'paid').map(({ id }) => id);
  if (paidIds.length > 0) await advanceShipments(tx, 'prepare', paidIds);
  if (changes.length > 0) await shipShipments(tx, changes);
}

/** Gives one outcome per shipment: an exported file has a row for each of a shipment's lines. */
export async function planTrackingRows(context: Context, rows: TrackingRow[]): Promise<BatchPlan> {
  const shipments = await listShipments(
    context,
    rows.map((row) => row.orderNumber),
  );
  const shipmentsByOrder = Map.groupBy(shipments, (shipment) => shipment.orderNumber);
  const rowsByShipment = new Map<Shipment, TrackingRow>();
  const { outcomes, problems }: Findings = { outcomes: [], problems: [] };

  for (const row of rows) {
    const shipment = findShipment(row, shipmentsByOrder.get(row.orderNumber) ?? []);
    if ('code' in shipment) {
      problems.push(shipment);
      continue;
    }
    const firstRow = rowsByShipment.get(shipment);
    if (!firstRow) rowsByShipment.set(shipment, row);
    else if (!hasSameTracking(row, firstRow)) {
      const column = row.carrier === firstRow.carrier ? 'trackingNumber' : 'carrier';
      problems.push({
        rowNumber: row.rowNumber,
        column,
        code: 'conflictingRows',
        otherRowNumber: firstRow.rowNumber,
      });
    }
  }
  for (const [shipment, row] of rowsByShipment) {
    const outcome = getOutcome(row, shipment);
    if (typeof outcome === 'string') outcomes.push(outcome);
    else problems.push(outcome);
  }
  return { outcomes, problems, write: (tx) => writeTrackings(tx, rowsByShipment) };
}
