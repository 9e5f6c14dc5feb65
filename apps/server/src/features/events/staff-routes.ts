import { staffListQuerySchema } from '@mall/core/contract/console';
import {
  announcementSchema,
  entryPickSchema,
  eventInputSchema,
  eventUpdateSchema,
  staffEntrySchema,
  staffEventSchema,
} from '@mall/core/contract/events';
import { idParamsSchema } from '@mall/core/contract/fields';
import { createPageSchema, pageQuerySchema } from '@mall/core/contract/pagination';
import { z } from 'zod';
import type { Context } from '../../platform/context.ts';
import type { Api } from '../../platform/http/api.ts';
import { idempotencyHeadersSchema, readIntent } from '../../platform/http/idempotency.ts';
import { announceResults } from './announce-results.ts';
import { createEvent, deleteEvent, getStaffEvent, listStaffEvents, updateEvent } from './edit-events.ts';
import { listEntries, setEntryPicked } from './entries.ts';

export function registerStaffEventRoutes(api: Api, context: Context): void {
  api.get(
    '/staff/events',
    {
      config: { access: 'merchandiser' },
      schema: {
        operationId: 'listStaffEvents',
        summary: 'List events to edit',
        querystring: staffListQuerySchema,
        response: { 200: createPageSchema(staffEventSchema) },
      },
    },
    (request) => listStaffEvents(context, request.query),
  );

  api.get(
    '/staff/events/:id',
    {
      config: { access: 'merchandiser' },
      schema: {
        operationId: 'getStaffEvent',
        summary: 'Get an event to edit',
        params: idParamsSchema,
        response: { 200: staffEventSchema },
      },
    },
    (request) => getStaffEvent(context, request.params.id),
  );

  api.post(
    '/staff/events',
    {
      config: { access: 'merchandiser' },
      schema: {
        operationId: 'createEvent',
        summary: 'Create an event or an experience group',
        headers: idempotencyHeadersSchema,
        body: eventInputSchema,
        response: { 200: staffEventSchema },
      },
    },
    (request) => createEvent(context, readIntent(request), request.body),
  );

  api.put(
    '/staff/events/:id',
    {
      config: { access: 'merchandiser' },
      schema: {
        operationId: 'updateEvent',
        summary: 'Edit an event',
        params: idParamsSchema,
        body: eventUpdateSchema,
        response: { 200: staffEventSchema },
      },
    },
    (request) => updateEvent(context, request.params.id, request.body),
  );

  api.delete(
    '/staff/events/:id',
    {
      config: { access: 'merchandiser' },
      schema: {
        operationId: 'deleteEvent',
        summary: 'Delete an event that has no entries',
        params: idParamsSchema,
        response: { 204: z.void() },
      },
    },
    async (request, reply) => {
      await deleteEvent(context, request.params.id);
      return reply.status(204).send();
    },
  );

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
        response: { 204: z.void() },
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
        response: { 204: z.void() },
      },
    },
    async (request, reply) => {
      await announceResults(context, readIntent(request), request.params.id, request.body);
      return reply.status(204).send();
    },
  );
}
