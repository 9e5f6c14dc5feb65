import { dashboardQuerySchema } from '@mall/core/contract/dashboard';
import { diagnosticBatchSchema, diagnosticReportSchema } from '@mall/core/contract/diagnostics';
import { z } from 'zod';
import type { Context } from '../../platform/context.ts';
import type { Api } from '../../platform/http/api.ts';
import { countEvents } from './counters.ts';
import { getDiagnosticReport } from './report.ts';

const batchRateLimit = { name: 'diagnostic-batches', maxRequests: 120, windowSeconds: 60 };

export function registerDiagnosticRoutes(api: Api, context: Context): void {
  api.post(
    '/diagnostics',
    {
      config: { access: 'public', rateLimit: batchRateLimit },
      schema: {
        operationId: 'sendDiagnostics',
        summary: 'Count a batch of error and usage events',
        body: diagnosticBatchSchema,
        response: { 204: z.undefined() },
      },
    },
    async (request, reply) => {
      await countEvents(context, request.body);
      return reply.status(204).send();
    },
  );

  api.get(
    '/staff/diagnostics',
    {
      config: { access: 'merchandiser' },
      schema: {
        operationId: 'getDiagnosticReport',
        summary: 'Get errors by app version and the funnel from view to paid',
        querystring: dashboardQuerySchema,
        response: { 200: diagnosticReportSchema },
      },
    },
    (request) => getDiagnosticReport(context, request.query.dayCount),
  );
}
