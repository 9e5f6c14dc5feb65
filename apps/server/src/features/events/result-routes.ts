import { announcementSchema, entryPickSchema, staffEntrySchema } from '@mall/core/contract/events';
import { idParamsSchema } from '@mall/core/contract/fields';
import { createPageSchema, pageQuerySchema } from '@mall/core/contract/pagination';
import { z } from 'zod';
import type { Context } from '../../platform/context.ts';
import type { Api } from '../../platform/http/api.ts';
import { idempotencyHeadersSchema, readIntent } from '../../platform/http/idempotency.ts';
import { announceResults } from './announce-results.ts';
import { listEntries, setEntryPicked } from './entries.ts';

export function registerResultRoutes(api: Api, context: Context): void {
  api.get(
    '/staff/events/:id/entries',
    {
      config: { access: 'merchandiser', revealsMemberDetails: true },
      schema: {
        operationId: 'listEventEntries',
        summary: "List an event's applicants",
        params: idParamsSchema,
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(staffEntrySchema) },
      },
    },
    (request) => listEntries(context, request.params.id, request.query),
  );

  api.put(
    '/staff/event-entries/:id/pick',
    {
      config: { access: 'merchandiser' },
      schema: {
        operationId: 'pickEventEntry',
        summary: 'Pick an applicant, or undo that, before the announcement',
        params: idParamsSchema,
        body: entryPickSchema,
        response: { 204: z.undefined() },
      },
    },
    async (request, reply) => {
      await setEntryPicked(context, request.params.id, request.body.isPicked);
      return reply.status(204).send();
    },
  );

  api.post(
    '/staff/events/:id/results',
    {
      config: { access: 'merchandiser' },
      schema: {
        operationId: 'announceEventResults',
        summary: 'Announce the picked applicants, or a random draw, as the winners',
        headers: idempotencyHeadersSchema,
        params: idParamsSchema,
        body: announcementSchema,
        response: { 204: z.undefined() },
      },
    },
    async (request, reply) => {
      await announceResults(context, readIntent(request), request.params.id, request.body);
      return reply.status(204).send();
    },
  );
}
