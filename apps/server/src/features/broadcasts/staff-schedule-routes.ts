import { getDayPeriod } from '@mall/core/broadcasts/schedule';
import {
  broadcastInputSchema,
  broadcastUpdateSchema,
  channelDaySchema,
  dayCopySchema,
  extensionSchema,
  staffBroadcastSchema,
} from '@mall/core/contract/broadcasts';
import { idParamsSchema } from '@mall/core/contract/fields';
import { z } from 'zod';
import type { Context } from '../../platform/context.ts';
import type { Api } from '../../platform/http/api.ts';
import { idempotencyHeadersSchema, readIntent } from '../../platform/http/idempotency.ts';
import { getBroadcastRow, listOverlappingBroadcasts } from './broadcast-queries.ts';
import {
  copyDay,
  createBroadcast,
  deleteBroadcast,
  extendBroadcast,
  updateBroadcast,
} from './edit-schedule.ts';

export function registerStaffScheduleRoutes(api: Api, context: Context): void {
  api.get(
    '/staff/broadcasts',
    {
      config: { access: 'merchandiser' },
      schema: {
        operationId: 'listStaffBroadcasts',
        summary: "List one day of a channel's schedule",
        querystring: channelDaySchema,
        response: { 200: z.object({ items: z.array(staffBroadcastSchema) }) },
      },
    },
    async ({ query }) => ({
      items: await listOverlappingBroadcasts(context, getDayPeriod(query.day), query.channel),
    }),
  );

  api.get(
    '/staff/broadcasts/:id',
    {
      config: { access: 'merchandiser' },
      schema: {
        operationId: 'getStaffBroadcast',
        summary: 'Get a broadcast to edit',
        params: idParamsSchema,
        response: { 200: staffBroadcastSchema },
      },
    },
    (request) => getBroadcastRow(context, request.params.id),
  );

  api.post(
    '/staff/broadcasts',
    {
      config: { access: 'merchandiser' },
      schema: {
        operationId: 'createBroadcast',
        summary: 'Schedule a broadcast',
        headers: idempotencyHeadersSchema,
        body: broadcastInputSchema,
        response: { 200: staffBroadcastSchema },
      },
    },
    (request) => createBroadcast(context, readIntent(request), request.body),
  );

  api.put(
    '/staff/broadcasts/:id',
    {
      config: { access: 'merchandiser' },
      schema: {
        operationId: 'updateBroadcast',
        summary: 'Edit or move a broadcast',
        params: idParamsSchema,
        body: broadcastUpdateSchema,
        response: { 200: staffBroadcastSchema },
      },
    },
    (request) => updateBroadcast(context, request.params.id, request.body),
  );

  api.delete(
    '/staff/broadcasts/:id',
    {
      config: { access: 'merchandiser' },
      schema: {
        operationId: 'deleteBroadcast',
        summary: 'Cancel a broadcast',
        params: idParamsSchema,
        response: { 204: z.undefined() },
      },
    },
    async (request, reply) => {
      await deleteBroadcast(context, request.params.id);
      return reply.status(204).send();
    },
  );

  api.post(
    '/staff/broadcasts/:id/extend',
    {
      config: { access: 'merchandiser' },
      schema: {
        operationId: 'extendBroadcast',
        summary: 'Extend a broadcast and delay the later ones',
        headers: idempotencyHeadersSchema,
        params: idParamsSchema,
        body: extensionSchema,
        response: { 204: z.undefined() },
      },
    },
    async (request, reply) => {
      await extendBroadcast(context, readIntent(request), request.params.id, request.body.minutes);
      return reply.status(204).send();
    },
  );

  api.post(
    '/staff/broadcasts/copy-day',
    {
      config: { access: 'merchandiser' },
      schema: {
        operationId: 'copyBroadcastDay',
        summary: "Copy a day of a channel's schedule to another day",
        headers: idempotencyHeadersSchema,
        body: dayCopySchema,
        response: { 204: z.undefined() },
      },
    },
    async (request, reply) => {
      await copyDay(context, readIntent(request), request.body);
      return reply.status(204).send();
    },
  );
}
