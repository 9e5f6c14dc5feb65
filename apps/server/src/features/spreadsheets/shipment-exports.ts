import { idSchema, instantSchema } from '@mall/core/contract/fields';
import type { PageQuery } from '@mall/core/contract/pagination';
import { MAX_SPREADSHEET_ROWS } from '@mall/core/contract/spreadsheets';
import { sql } from 'kysely';
import { ApiError, requireFound } from '../../platform/api-error.ts';
import type { Context, TransactionContext } from '../../platform/context.ts';
import { fetchPage } from '../../platform/database/pagination.ts';
import { runTransaction } from '../../platform/database/transaction.ts';
import { claimIntent, findIntentResultId, type Intent } from '../../platform/http/idempotency.ts';
import { exportShipments } from '../after-sales/export-shipments.ts';

const SHIPMENTS_PER_TRANSACTION = 250;
const MAX_LISTED_SELLERS = 200;

/** Includes shipments that staff moved to preparing by hand. */
function selectUnexportedShipments({ db }: Context) {
  return db
    .selectFrom('shipments')
    .innerJoin('orders', 'orders.id', 'shipments.orderId')
    .leftJoin('exportedShipments', 'exportedShipments.shipmentId', 'shipments.id')
    .where('shipments.status', 'in', ['paid', 'preparing'])
    .where('orders.address', 'is not', null)
    .where('exportedShipments.shipmentId', 'is', null);
}

export function listSellersToExport(context: Context) {
  return selectUnexportedShipments(context)
    .innerJoin('sellers', 'sellers.id', 'shipments.sellerId')
    .select(({ fn }) => ['sellers.id', 'sellers.name', fn.countAll<number>().as('shipmentCount')])
    .groupBy('sellers.id')
    .orderBy(({ fn }) => fn.min('deliveryDate'))
    .orderBy('sellers.name')
    .limit(MAX_LISTED_SELLERS)
    .execute();
}

/** Short transactions keep each order's lock brief. After a crash, the next export takes what was already moved. */
async function preparePaidShipments(context: Context, sellerId: string | null): Promise<void> {
  const options = { sellerId: sellerId ?? undefined, limit: SHIPMENTS_PER_TRANSACTION };
  for (let movedCount = 0; movedCount < MAX_SPREADSHEET_ROWS;) {
    const shipmentIds = await runTransaction(context, (tx) => exportShipments(tx, options));
    if (shipmentIds.length === 0) return;
    movedCount += shipmentIds.length;
  }
}

/** Takes as many shipments as fit in a file that can be imported again, the soonest due first. Returns how many. */
async function assignShipments(
  tx: TransactionContext,
  exportId: string,
  sellerId: string | null,
): Promise<number> {
  let candidates = selectUnexportedShipments(tx)
    .innerJoin('orderLines', 'orderLines.shipmentId', 'shipments.id')
    .select([
      'shipments.id',
      sql`sum(count(*)) over (order by delivery_date, shipments.id)`.as('runningRowCount'),
    ])
    .where('shipments.status', '=', 'preparing')
    .groupBy('shipments.id');
  if (sellerId) candidates = candidates.where('shipments.sellerId', '=', sellerId);
  const { numAffectedRows } = await sql`
    insert into exported_shipments (shipment_id, export_id)
    select id, ${exportId} from ${candidates} as candidates where running_row_count <= ${MAX_SPREADSHEET_ROWS}
    on conflict do nothing`.execute(tx.db);
  return Number(numAffectedRows);
}

/** Puts each shipment in at most one export, so that no seller is asked to ship it twice. Returns the export's id. */
export async function createShipmentExport(
  context: Context,
  intent: Intent,
  sellerId: string | null,
): Promise<string> {
  const existingId = await findIntentResultId(context, intent);
  if (existingId) return existingId;

  await preparePaidShipments(context, sellerId);
  return runTransaction(context, async (tx) => {
    const { id, isNew } = await claimIntent(tx, intent);
    if (!isNew) return id;
    const shipmentCount = await assignShipments(tx, id, sellerId);
    if (shipmentCount === 0) throw new ApiError('nothingToExport', 'No shipment is waiting to be exported');
    await tx.db
      .insertInto('shipmentExports')
      .values({ id, sellerId, shipmentCount, createdAt: tx.clock.now() })
      .execute();
    return id;
  });
}

function selectExports({ db }: Context) {
  return db
    .selectFrom('shipmentExports')
    .select(['id', 'shipmentCount', 'createdAt'])
    .select((eb) =>
      eb.selectFrom('sellers').select('name').whereRef('sellers.id', '=', 'sellerId').as('sellerName'),
    );
}

export async function getShipmentExport(context: Context, exportId: string) {
  return requireFound(await selectExports(context).where('id', '=', exportId).executeTakeFirst(), 'Export');
}

export function listShipmentExports(context: Context, pageQuery: PageQuery) {
  return fetchPage(selectExports(context), { createdAt: instantSchema, id: idSchema }, 'desc', pageQuery);
}
