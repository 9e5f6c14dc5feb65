import {
  queueCountsSchema,
  recordOptionSchema,
  recordOptionsParamsSchema,
  recordOptionsQuerySchema,
  staffLogEntrySchema,
  staffLogParamsSchema,
  staffLogQuerySchema,
} from '@mall/core/contract/console';
import { createPageSchema } from '@mall/core/contract/pagination';
import type { Context } from '../../platform/context.ts';
import { requireViewer } from '../../platform/http/access.ts';
import type { Api } from '../../platform/http/api.ts';
import { listRecordOptions } from './list-record-options.ts';
import { countQueues, type StaffQueue } from './queues.ts';
import { getStaffLogEntry, listStaffLog } from './staff-log.ts';

export function registerConsoleRoutes(api: Api, context: Context, queues: StaffQueue[]): void {
  api.get(
    '/staff/queue-counts',
    {
      config: { access: 'staff' },
      schema: {
        operationId: 'getQueueCounts',
        summary: 'Count the work waiting in each queue',
        response: { 200: queueCountsSchema },
      },
    },
    async (request) => ({ counts: await countQueues(context, queues, requireViewer(request).role) }),
  );

  api.get(
    '/staff/record-options/:kind',
    {
      config: { access: 'staff' },
      schema: {
        operationId: 'listRecordOptions',
        summary: 'Find records for a picker',
        params: recordOptionsParamsSchema,
        querystring: recordOptionsQuerySchema,
        response: { 200: createPageSchema(recordOptionSchema) },
      },
    },
    (request) => listRecordOptions(context, request.params.kind, request.query),
  );

  api.get(
    '/staff/log',
    {
      config: { access: 'merchandiser' },
      schema: {
        operationId: 'listStaffLog',
        summary: 'Search the staff log',
        querystring: staffLogQuerySchema,
        response: { 200: createPageSchema(staffLogEntrySchema) },
      },
    },
    (request) => listStaffLog(context, request.query),
  );

  api.get(
    '/staff/log/:id',
    {
      config: { access: 'merchandiser' },
      schema: {
        operationId: 'getStaffLogEntry',
        summary: 'Read one staff log entry',
        params: staffLogParamsSchema,
        response: { 200: staffLogEntrySchema },
      },
    },
    (request) => getStaffLogEntry(context, request.params.id),
  );
}
