import {
  entryInputSchema,
  eventDetailSchema,
  eventListQuerySchema,
  eventSummarySchema,
} from '@mall/core/contract/events';
import { idParamsSchema } from '@mall/core/contract/fields';
import { createPageSchema, pageQuerySchema } from '@mall/core/contract/pagination';
import { z } from 'zod';
import type { Context } from '../../platform/context.ts';
import { requireViewer } from '../../platform/http/access.ts';
import type { Api } from '../../platform/http/api.ts';
import { idempotencyHeadersSchema, readIntent } from '../../platform/http/idempotency.ts';
import { applyToEvent } from './apply-to-event.ts';
import { getEvent, listEnteredEvents, listEvents } from './read-events.ts';

const entryRateLimit = { name: 'event-entry', maxRequests: 30, windowSeconds: 600 };

export function registerEventRoutes(api: Api, context: Context): void {
  api.get(
    '/events',
    {
      config: { access: 'public' },
      schema: {
        operationId: 'listEvents',
        summary: 'List current or past events',
        querystring: eventListQuerySchema,
        response: { 200: createPageSchema(eventSummarySchema) },
      },
    },
    (request) => listEvents(context, request.viewer, request.query),
  );

  api.get(
    '/events/:id',
    {
      config: { access: 'public' },
      schema: {
        operationId: 'getEvent',
        summary: "Get an event with the caller's eligibility and the results",
        params: idParamsSchema,
        response: { 200: eventDetailSchema },
      },
    },
    (request) => getEvent(context, request.viewer, request.params.id),
  );

  api.post(
    '/events/:id/entries',
    {
      config: { access: 'member', rateLimit: entryRateLimit },
      schema: {
        operationId: 'applyToEvent',
        summary: 'Apply to an event',
        headers: idempotencyHeadersSchema,
        params: idParamsSchema,
        body: entryInputSchema,
        response: { 204: z.undefined() },
      },
    },
    async (request, reply) => {
      await applyToEvent(context, readIntent(request), request.params.id, request.body);
      return reply.status(204).send();
    },
  );

  api.get(
    '/event-entries',
    {
      config: { access: 'member' },
      schema: {
        operationId: 'listEnteredEvents',
        summary: 'List the events that the caller applied to',
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(eventSummarySchema) },
      },
    },
    (request) => listEnteredEvents(context, requireViewer(request).id, request.query),
  );
}
