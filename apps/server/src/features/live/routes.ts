import { idParamsSchema } from '@mall/core/contract/fields';
import {
  liveDetailSchema,
  liveHeadingSchema,
  liveListQuerySchema,
  liveSummarySchema,
} from '@mall/core/contract/live';
import { createPageSchema } from '@mall/core/contract/pagination';
import { z } from 'zod';
import { requireFound } from '../../platform/api-error.ts';
import type { Context } from '../../platform/context.ts';
import { requireViewer } from '../../platform/http/access.ts';
import type { Api } from '../../platform/http/api.ts';
import { listAlarms, removeAlarm, setAlarm } from './alarms.ts';
import { listStreams } from './list-streams.ts';
import { getRecordingDirectory } from './recordings.ts';
import { getStreamDetail } from './stream-detail.ts';
import { HLS_FILE_NAME_PATTERN, PLAYLIST_FILE_NAME } from './write-hls.ts';

export function registerLiveRoutes(api: Api, context: Context): void {
  api.get(
    '/live-streams',
    {
      config: { access: 'public' },
      schema: {
        operationId: 'listLiveStreams',
        summary: 'List live streams, scheduled ones or replays',
        querystring: liveListQuerySchema,
        response: { 200: createPageSchema(liveSummarySchema) },
      },
    },
    (request) => listStreams(context, request.query),
  );

  api.get(
    '/live-streams/:id',
    {
      config: { access: 'public' },
      schema: {
        operationId: 'getLiveStream',
        summary: 'Get a stream and its products',
        params: idParamsSchema,
        response: { 200: liveDetailSchema },
      },
    },
    (request) => getStreamDetail(context, request.params.id),
  );

  api.get(
    '/live-streams/:id/recording/:fileName',
    {
      config: { access: 'public' },
      schema: {
        operationId: 'getLiveRecordingFile',
        summary: "Get the HLS playlist or a segment of a stream's recording",
        params: idParamsSchema.extend({ fileName: z.string().regex(HLS_FILE_NAME_PATTERN) }),
      },
    },
    async ({ params: { id, fileName } }, reply) => {
      const file = requireFound(
        await context.media.read(`${getRecordingDirectory(id)}/${fileName}`),
        'Recording',
      );
      return reply
        .type(fileName === PLAYLIST_FILE_NAME ? 'application/vnd.apple.mpegurl' : 'video/mp4')
        .header('cache-control', 'public, max-age=86400')
        .send(file);
    },
  );

  api.get(
    '/live-alarms',
    {
      config: { access: 'member' },
      schema: {
        operationId: 'listLiveAlarms',
        summary: "List the member's alarms for scheduled streams",
        response: { 200: z.object({ items: z.array(liveHeadingSchema) }) },
      },
    },
    async (request) => ({ items: await listAlarms(context, requireViewer(request).id) }),
  );

  api.put(
    '/live-streams/:id/alarm',
    {
      config: { access: 'member' },
      schema: {
        operationId: 'setLiveAlarm',
        summary: 'Ask to be told when a stream goes live',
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
    '/live-streams/:id/alarm',
    {
      config: { access: 'member' },
      schema: {
        operationId: 'removeLiveAlarm',
        summary: "Remove a stream's alarm",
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
