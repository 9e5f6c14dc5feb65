import { idParamsSchema } from '@mall/core/contract/fields';
import { pageQuerySchema } from '@mall/core/contract/pagination';
import {
  downloadQuerySchema,
  sellersToExportSchema,
  shipmentExportInputSchema,
  shipmentExportPageSchema,
  shipmentExportSchema,
} from '@mall/core/contract/spreadsheets';
import { getKstDay } from '@mall/core/time/kst';
import type { Context } from '../../platform/context.ts';
import type { Api } from '../../platform/http/api.ts';
import { idempotencyHeadersSchema, readIntent } from '../../platform/http/idempotency.ts';
import { sendSpreadsheet } from './send-spreadsheet.ts';
import {
  createShipmentExport,
  getShipmentExport,
  listSellersToExport,
  listShipmentExports,
} from './shipment-exports.ts';
import { writeExportFile } from './write-export-file.ts';

export function registerExportRoutes(api: Api, context: Context): void {
  api.get(
    '/staff/shipment-exports/sellers',
    {
      config: { access: 'merchandiser' },
      schema: {
        operationId: 'listSellersToExport',
        summary: 'The sellers that have shipments to export, the soonest due first',
        response: { 200: sellersToExportSchema },
      },
    },
    async () => ({ sellers: await listSellersToExport(context) }),
  );

  api.post(
    '/staff/shipment-exports',
    {
      config: { access: 'merchandiser' },
      schema: {
        operationId: 'createShipmentExport',
        summary: 'Collect the shipments that are in no export yet, and move them to preparing',
        headers: idempotencyHeadersSchema,
        body: shipmentExportInputSchema,
        response: { 200: shipmentExportSchema },
      },
    },
    async (request) => {
      const exportId = await createShipmentExport(context, readIntent(request), request.body.sellerId);
      return getShipmentExport(context, exportId);
    },
  );

  api.get(
    '/staff/shipment-exports',
    {
      config: { access: 'merchandiser' },
      schema: {
        operationId: 'listShipmentExports',
        summary: 'Exports, newest first',
        querystring: pageQuerySchema,
        response: { 200: shipmentExportPageSchema },
      },
    },
    (request) => listShipmentExports(context, request.query),
  );

  api.get(
    '/staff/shipment-exports/:id',
    {
      config: { access: 'merchandiser' },
      schema: {
        operationId: 'getShipmentExport',
        summary: 'One export',
        params: idParamsSchema,
        response: { 200: shipmentExportSchema },
      },
    },
    (request) => getShipmentExport(context, request.params.id),
  );

  api.get(
    '/staff/shipment-exports/:id/file',
    {
      config: { access: 'merchandiser', revealsMemberDetails: true },
      schema: {
        operationId: 'downloadShipmentExport',
        summary: "An export's order lines and addresses as an .xlsx or CSV file",
        params: idParamsSchema,
        querystring: downloadQuerySchema,
      },
    },
    async ({ params, query }, reply) => {
      const { id, createdAt } = await getShipmentExport(context, params.id);
      const bytes = await writeExportFile(context, id, query);
      return sendSpreadsheet(reply, `orders-${getKstDay(createdAt)}`, query.format, bytes);
    },
  );
}
