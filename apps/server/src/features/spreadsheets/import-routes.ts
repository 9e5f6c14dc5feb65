import { idParamsSchema } from '@mall/core/contract/fields';
import { pageQuerySchema } from '@mall/core/contract/pagination';
import {
  downloadQuerySchema,
  importKindParamsSchema,
  importPageSchema,
  importQuerySchema,
  importSchema,
  MAX_SPREADSHEET_BYTES,
} from '@mall/core/contract/spreadsheets';
import { importLayouts } from '@mall/core/spreadsheets/layouts';
import { z } from 'zod';
import type { Context } from '../../platform/context.ts';
import { requireViewer } from '../../platform/http/access.ts';
import type { Api } from '../../platform/http/api.ts';
import { readUploadedFile } from '../../platform/http/read-upload.ts';
import { startImport } from './apply-import.ts';
import { writeFileInWorker } from './files/run-in-worker.ts';
import { previewImport } from './preview-import.ts';
import { getImport, listImports } from './read-imports.ts';
import { sendSpreadsheet } from './send-spreadsheet.ts';

// An .xlsx template has empty rows in the Text format, so that Excel keeps long numbers and leading zeros.
const TEMPLATE_ROWS_JSON = JSON.stringify(Array.from({ length: 1000 }, () => ({})));

const uploadRateLimit = { name: 'import-upload', maxRequests: 120, windowSeconds: 600 };

export function registerImportRoutes(api: Api, context: Context): void {
  api.get(
    '/staff/import-templates/:kind',
    {
      config: { access: 'merchandiser' },
      schema: {
        operationId: 'downloadImportTemplate',
        summary: 'An empty .xlsx or CSV file with the headers of an import',
        params: importKindParamsSchema,
        querystring: downloadQuerySchema,
      },
    },
    async ({ params: { kind }, query }, reply) => {
      const batches = query.format === 'xlsx' ? [TEMPLATE_ROWS_JSON] : [];
      const bytes = await writeFileInWorker({
        ...query,
        columns: importLayouts[kind].templateColumns,
        batches,
      });
      return sendSpreadsheet(reply, kind, query.format, bytes);
    },
  );

  api.post(
    '/staff/imports',
    {
      config: { access: 'merchandiser', rateLimit: uploadRateLimit },
      schema: {
        operationId: 'previewImport',
        summary: 'Upload one .xlsx or CSV file and see what it would change',
        querystring: importQuerySchema,
        consumes: ['multipart/form-data'],
        body: z.unknown().describe('One file, under any field name'),
        response: { 200: importSchema },
      },
    },
    async (request) => {
      const { fileName, ...options } = request.query;
      const bytes = await readUploadedFile(request, MAX_SPREADSHEET_BYTES, 'spreadsheetTooLarge');
      return getImport(context, await previewImport(context, fileName, { ...options, bytes }));
    },
  );

  api.get(
    '/staff/imports',
    {
      config: { access: 'merchandiser' },
      schema: {
        operationId: 'listImports',
        summary: 'The imports of the last 30 days, newest first',
        querystring: pageQuerySchema,
        response: { 200: importPageSchema },
      },
    },
    (request) => listImports(context, request.query),
  );

  api.get(
    '/staff/imports/:id',
    {
      config: { access: 'merchandiser' },
      schema: {
        operationId: 'getImport',
        summary: "An import's preview, progress and result",
        params: idParamsSchema,
        response: { 200: importSchema },
      },
    },
    (request) => getImport(context, request.params.id),
  );

  api.post(
    '/staff/imports/:id/apply',
    {
      config: { access: 'merchandiser' },
      schema: {
        operationId: 'applyImport',
        summary: 'Start applying all the rows of an import, or none',
        params: idParamsSchema,
        response: { 200: importSchema },
      },
    },
    async (request) => {
      await startImport(context, requireViewer(request).id, request.params.id);
      return getImport(context, request.params.id);
    },
  );
}
