import { idParamsSchema } from '@mall/core/contract/fields';
import { dropInputSchema, liveControlsSchema, liveReportSchema } from '@mall/core/contract/live-staff';
import { z } from 'zod';
import type { Context } from '../../platform/context.ts';
import type { Api } from '../../platform/http/api.ts';
import { idempotencyHeadersSchema, readIntent } from '../../platform/http/idempotency.ts';
import { updateControls } from './controls.ts';
import { dropCoupon } from './coupon-drops.ts';
import { endStream, startStream } from './lifecycle.ts';
import { getReport } from './report.ts';
import { rotateStreamKey } from './stream-keys.ts';

export function registerStaffHostRoutes(api: Api, context: Context): void {
  api.post(
    '/staff/live-streams/:id/start',
    {
      config: { access: 'merchandiser' },
      schema: {
        operationId: 'startLiveStream',
        summary: 'Start a stream that has its own HLS address',
        params: idParamsSchema,
        response: { 204: z.undefined() },
      },
    },
    async (request, reply) => {
      await startStream(context, request.params.id);
      return reply.status(204).send();
    },
  );

  api.post(
    '/staff/live-streams/:id/end',
    {
      config: { access: 'merchandiser' },
      schema: {
        operationId: 'endLiveStream',
        summary: 'End a stream now',
        params: idParamsSchema,
        response: { 204: z.undefined() },
      },
    },
    async (request, reply) => {
      await endStream(context, request.params.id);
      return reply.status(204).send();
    },
  );

  api.post(
    '/staff/live-streams/:id/rotate-key',
    {
      config: { access: 'merchandiser' },
      schema: {
        operationId: 'rotateLiveStreamKey',
        summary: 'Replace the stream key',
        params: idParamsSchema,
        response: { 204: z.undefined() },
      },
    },
    async (request, reply) => {
      await rotateStreamKey(context, request.params.id);
      return reply.status(204).send();
    },
  );

  api.patch(
    '/staff/live-streams/:id/controls',
    {
      config: { access: 'merchandiser' },
      schema: {
        operationId: 'updateLiveControls',
        summary: 'Set the pinned product, the notice or slow mode',
        params: idParamsSchema,
        body: liveControlsSchema,
        response: { 204: z.undefined() },
      },
    },
    async (request, reply) => {
      await updateControls(context, request.params.id, request.body);
      return reply.status(204).send();
    },
  );

  api.post(
    '/staff/live-streams/:id/drops',
    {
      config: { access: 'merchandiser' },
      schema: {
        operationId: 'dropLiveCoupon',
        summary: 'Drop a first-come coupon',
        headers: idempotencyHeadersSchema,
        params: idParamsSchema,
        body: dropInputSchema,
        response: { 200: z.object({ id: z.string() }) },
      },
    },
    (request) => dropCoupon(context, readIntent(request), request.params.id, request.body),
  );

  api.get(
    '/staff/live-streams/:id/report',
    {
      config: { access: 'merchandiser' },
      schema: {
        operationId: 'getLiveReport',
        summary: 'Get viewers, orders and sales by the minute, with drops and muted members',
        params: idParamsSchema,
        response: { 200: liveReportSchema },
      },
    },
    (request) => getReport(context, request.params.id),
  );
}
