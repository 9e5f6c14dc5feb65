import {
  chatMessageInputSchema,
  chatMessageSchema,
  chatStatusSchema,
  messagePageQuerySchema,
  messagePageSchema,
  threadSummarySchema,
} from '@mall/core/contract/chat';
import { idParamsSchema } from '@mall/core/contract/fields';
import { createPageSchema, pageQuerySchema } from '@mall/core/contract/pagination';
import { z } from 'zod';
import type { Context } from '../../platform/context.ts';
import { requireViewer } from '../../platform/http/access.ts';
import type { Api } from '../../platform/http/api.ts';
import { idempotencyHeadersSchema, readIntent } from '../../platform/http/idempotency.ts';
import type { RateLimit } from '../../platform/http/rate-limit.ts';
import { getChatStatus } from './hours.ts';
import { getMessagePage } from './messages.ts';
import { closeThread } from './move-thread.ts';
import { sendMemberMessage } from './send-message.ts';
import { listMemberThreads } from './threads.ts';

export const chatRateLimit: RateLimit = { name: 'chat-message', maxRequests: 60, windowSeconds: 60 };

export function registerChatRoutes(api: Api, context: Context): void {
  api.get(
    '/chat',
    {
      config: { access: 'public' },
      schema: {
        operationId: 'getChatStatus',
        summary: "Get the opening hours and the caller's latest thread",
        response: { 200: chatStatusSchema },
      },
    },
    (request) => getChatStatus(context, request.viewer),
  );

  api.post(
    '/chat/messages',
    {
      config: { access: 'member', rateLimit: chatRateLimit },
      schema: {
        operationId: 'sendChatMessage',
        summary: 'Send a message, opening a thread where the caller has no open one',
        headers: idempotencyHeadersSchema,
        body: chatMessageInputSchema,
        response: { 200: chatMessageSchema },
      },
    },
    (request) => sendMemberMessage(context, readIntent(request), request.body),
  );

  api.get(
    '/chat/threads',
    {
      config: { access: 'member' },
      schema: {
        operationId: 'listChatThreads',
        summary: "List the caller's threads",
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(threadSummarySchema) },
      },
    },
    (request) => listMemberThreads(context, requireViewer(request).id, request.query),
  );

  api.get(
    '/chat/threads/:id/messages',
    {
      config: { access: 'member' },
      schema: {
        operationId: 'listChatMessages',
        summary: 'Get a thread and its messages after a sequence number',
        params: idParamsSchema,
        querystring: messagePageQuerySchema,
        response: { 200: messagePageSchema },
      },
    },
    (request) => getMessagePage(context, request.params.id, request.query.after, requireViewer(request).id),
  );

  api.post(
    '/chat/threads/:id/close',
    {
      config: { access: 'member' },
      schema: {
        operationId: 'closeMyChatThread',
        summary: 'End a consultation',
        params: idParamsSchema,
        response: { 204: z.undefined() },
      },
    },
    async (request, reply) => {
      await closeThread(context, request.params.id, requireViewer(request).id);
      return reply.status(204).send();
    },
  );
}
