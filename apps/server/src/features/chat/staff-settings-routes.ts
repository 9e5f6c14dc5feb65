import {
  chatHoursSchema,
  savedReplyInputSchema,
  savedReplySchema,
  savedReplyUpdateSchema,
} from '@mall/core/contract/chat';
import { staffListQuerySchema } from '@mall/core/contract/console';
import { idParamsSchema } from '@mall/core/contract/fields';
import { createPageSchema } from '@mall/core/contract/pagination';
import { z } from 'zod';
import type { Context } from '../../platform/context.ts';
import type { Api } from '../../platform/http/api.ts';
import { idempotencyHeadersSchema, readIntent } from '../../platform/http/idempotency.ts';
import { getChatHours, updateChatHours } from './hours.ts';
import {
  createSavedReply,
  deleteSavedReply,
  getSavedReply,
  listSavedReplies,
  updateSavedReply,
} from './saved-replies.ts';

export function registerStaffChatSettingsRoutes(api: Api, context: Context): void {
  api.get(
    '/staff/chat/hours',
    {
      config: { access: 'staff' },
      schema: {
        operationId: 'getChatHours',
        summary: 'Get the opening hours to edit',
        response: { 200: chatHoursSchema },
      },
    },
    () => getChatHours(context),
  );

  api.put(
    '/staff/chat/hours',
    {
      config: { access: 'staff' },
      schema: {
        operationId: 'updateChatHours',
        summary: 'Edit the opening hours and the after-hours message',
        body: chatHoursSchema,
        response: { 200: chatHoursSchema },
      },
    },
    (request) => updateChatHours(context, request.body),
  );

  api.get(
    '/staff/chat/saved-replies',
    {
      config: { access: 'staff' },
      schema: {
        operationId: 'listSavedReplies',
        summary: 'List saved replies',
        querystring: staffListQuerySchema,
        response: { 200: createPageSchema(savedReplySchema) },
      },
    },
    (request) => listSavedReplies(context, request.query),
  );

  api.get(
    '/staff/chat/saved-replies/:id',
    {
      config: { access: 'staff' },
      schema: {
        operationId: 'getSavedReply',
        summary: 'Get a saved reply',
        params: idParamsSchema,
        response: { 200: savedReplySchema },
      },
    },
    (request) => getSavedReply(context, request.params.id),
  );

  api.post(
    '/staff/chat/saved-replies',
    {
      config: { access: 'staff' },
      schema: {
        operationId: 'createSavedReply',
        summary: 'Create a saved reply',
        headers: idempotencyHeadersSchema,
        body: savedReplyInputSchema,
        response: { 200: savedReplySchema },
      },
    },
    (request) => createSavedReply(context, readIntent(request), request.body),
  );

  api.put(
    '/staff/chat/saved-replies/:id',
    {
      config: { access: 'staff' },
      schema: {
        operationId: 'updateSavedReply',
        summary: 'Edit a saved reply',
        params: idParamsSchema,
        body: savedReplyUpdateSchema,
        response: { 200: savedReplySchema },
      },
    },
    (request) => updateSavedReply(context, request.params.id, request.body),
  );

  api.delete(
    '/staff/chat/saved-replies/:id',
    {
      config: { access: 'staff' },
      schema: {
        operationId: 'deleteSavedReply',
        summary: 'Delete a saved reply',
        params: idParamsSchema,
        response: { 204: z.undefined() },
      },
    },
    async (request, reply) => {
      await deleteSavedReply(context, request.params.id);
      return reply.status(204).send();
    },
  );
}
