import { channelSchema, channelUpdateSchema, staffChannelSchema } from '@mall/core/contract/broadcasts';
import { createPageSchema } from '@mall/core/contract/pagination';
import { z } from 'zod';
import type { Context } from '../../platform/context.ts';
import type { Api } from '../../platform/http/api.ts';
import { getChannel, listChannels, updateChannel } from './channels.ts';

const channelParamsSchema = z.object({ id: channelSchema });

export function registerStaffChannelRoutes(api: Api, context: Context): void {
  api.get(
    '/staff/channels',
    {
      config: { access: 'merchandiser' },
      schema: {
        operationId: 'listChannels',
        summary: 'List the TV channels',
        response: { 200: createPageSchema(staffChannelSchema) },
      },
    },
    async () => ({ items: await listChannels(context), nextCursor: null }),
  );

  api.get(
    '/staff/channels/:id',
    {
      config: { access: 'merchandiser' },
      schema: {
        operationId: 'getChannel',
        summary: 'Get a TV channel',
        params: channelParamsSchema,
        response: { 200: staffChannelSchema },
      },
    },
    (request) => getChannel(context, request.params.id),
  );

  api.put(
    '/staff/channels/:id',
    {
      config: { access: 'merchandiser' },
      schema: {
        operationId: 'updateChannel',
        summary: "Set or clear a TV channel's HLS address",
        params: channelParamsSchema,
        body: channelUpdateSchema,
        response: { 200: staffChannelSchema },
      },
    },
    (request) => updateChannel(context, request.params.id, request.body),
  );
}
