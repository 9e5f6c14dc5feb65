import {
  broadcastAlarmsSchema,
  broadcastDetailSchema,
  scheduleQuerySchema,
  scheduleSchema,
} from '@mall/core/contract/broadcasts';
import { idParamsSchema } from '@mall/core/contract/fields';
import { z } from 'zod';
import type { Context } from '../../platform/context.ts';
import { requireViewer } from '../../platform/http/access.ts';
import type { Api } from '../../platform/http/api.ts';
import { listAlarms, removeAlarm, setAlarm } from './alarms.ts';
import { getBroadcastDetail, getSchedule } from './schedule.ts';

export function registerBroadcastRoutes(api: Api, context: Context): void {
  api.get(
    '/broadcasts',
    {
      config: { access: 'public', isSharedByGuests: true },
      schema: {
        operationId: 'getSchedule',
        summary: 'List the broadcasts that overlap a period of up to 24 hours',
        querystring: scheduleQuerySchema,
        response: { 200: scheduleSchema },
      },
    },
    (request) => getSchedule(context, request.viewer, request.query),
  );

  api.get(
    '/broadcasts/:id',
    {
      config: { access: 'public', isSharedByGuests: true },
      schema: {
        operationId: 'getBroadcast',
        summary: 'Get a broadcast with its products',
        params: idParamsSchema,
        response: { 200: broadcastDetailSchema },
      },
    },
    (request) => getBroadcastDetail(context, request.viewer, request.params.id),
  );

  api.get(
    '/broadcast-alarms',
    {
      config: { access: 'member' },
      schema: {
        operationId: 'listBroadcastAlarms',
        summary: 'List the broadcasts that the member has an alarm for',
        response: { 200: broadcastAlarmsSchema },
      },
    },
    async (request) => ({ items: await listAlarms(context, requireViewer(request).id) }),
  );

  api.put(
    '/broadcasts/:id/alarm',
    {
      config: { access: 'member' },
      schema: {
        operationId: 'setBroadcastAlarm',
        summary: 'Set an alarm for an upcoming broadcast',
        params: idParamsSchema,
        response: { 204: z.undefined() },
      },
    },
    async (request, reply) => {
      await setAlarm(context, requireViewer(request).id, request.params.id);
      return reply.status(204).send();
    },
  );

  api.delete(
    '/broadcasts/:id/alarm',
    {
      config: { access: 'member' },
      schema: {
        operationId: 'removeBroadcastAlarm',
        summary: 'Remove the alarm for a broadcast',
        params: idParamsSchema,
        response: { 204: z.undefined() },
      },
    },
    async (request, reply) => {
      await removeAlarm(context, requireViewer(request).id, request.params.id);
      return reply.status(204).send();
    },
  );
}
