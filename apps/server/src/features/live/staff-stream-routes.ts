import { idParamsSchema } from '@mall/core/contract/fields';
import { liveHeadingSchema } from '@mall/core/contract/live';
import {
  liveStreamInputSchema,
  liveStreamUpdateSchema,
  staffLiveListQuerySchema,
  staffLiveStreamSchema,
} from '@mall/core/contract/live-staff';
import { createPageSchema } from '@mall/core/contract/pagination';
import { z } from 'zod';
import type { Context } from '../../platform/context.ts';
import type { Api } from '../../platform/http/api.ts';
import { idempotencyHeadersSchema, readIntent } from '../../platform/http/idempotency.ts';
import { createStream, deleteStream, getStaffStream, updateStream } from './edit-stream.ts';
import { listStaffStreams } from './list-streams.ts';

export function registerStaffStreamRoutes(api: Api, context: Context): void {
  api.get(
    '/staff/live-streams',
    {
      config: { access: 'merchandiser' },
      schema: {
        operationId: 'listStaffLiveStreams',
        summary: 'List streams to edit',
        querystring: staffLiveListQuerySchema,
        response: { 200: createPageSchema(liveHeadingSchema) },
      },
    },
    (request) => listStaffStreams(context, request.query),
  );

  api.get(
    '/staff/live-streams/:id',
    {
      config: { access: 'merchandiser' },
      schema: {
        operationId: 'getStaffLiveStream',
        summary: 'Get a stream with its ingest address and key',
        params: idParamsSchema,
        response: { 200: staffLiveStreamSchema },
      },
    },
    (request) => getStaffStream(context, request.params.id),
  );

  api.post(
    '/staff/live-streams',
    {
      config: { access: 'merchandiser' },
      schema: {
        operationId: 'createLiveStream',
        summary: 'Schedule a stream',
        headers: idempotencyHeadersSchema,
        body: liveStreamInputSchema,
        response: { 200: staffLiveStreamSchema },
      },
    },
    (request) => createStream(context, readIntent(request), request.body),
  );

  api.put(
    '/staff/live-streams/:id',
    {
      config: { access: 'merchandiser' },
      schema: {
        operationId: 'updateLiveStream',
        summary: 'Edit a stream',
        params: idParamsSchema,
        body: liveStreamUpdateSchema,
        response: { 200: staffLiveStreamSchema },
      },
    },
    (request) => updateStream(context, request.params.id, request.body),
  );

  api.delete(
    '/staff/live-streams/:id',
    {
      config: { access: 'merchandiser' },
      schema: {
        operationId: 'deleteLiveStream',
        summary: 'Delete a stream with its chat and recording',
        params: idParamsSchema,
        response: { 204: z.undefined() },
      },
    },
    async (request, reply) => {
      await deleteStream(context, request.params.id);
      return reply.status(204).send();
    },
  );
}
