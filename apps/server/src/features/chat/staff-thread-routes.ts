import {
  chatMessageInputSchema,
  chatMessageSchema,
  consultantListSchema,
  handOverSchema,
  messagePageQuerySchema,
  messagePageSchema,
  staffThreadSummarySchema,
  threadQueueQuerySchema,
} from '@mall/core/contract/chat';
import { idParamsSchema } from '@mall/core/contract/fields';
import { memberOverviewSchema } from '@mall/core/contract/inquiries';
import { createPageSchema } from '@mall/core/contract/pagination';
import { z } from 'zod';
import type { Context } from '../../platform/context.ts';
import { requireViewer } from '../../platform/http/access.ts';
import type { Api } from '../../platform/http/api.ts';
import { idempotencyHeadersSchema, readIntent } from '../../platform/http/idempotency.ts';
import { listConsultants } from './consultants.ts';
import { getMessagePage } from './messages.ts';
import { closeThread, handOverThread, takeThread } from './move-thread.ts';
import { sendConsultantMessage } from './send-message.ts';
import { getThreadMember, listThreadQueue } from './threads.ts';

const replyRateLimit = { name: 'chat-reply', maxRequests: 1200, windowSeconds: 600 };

export function registerStaffThreadRoutes(api: Api, context: Context): void {
  api.get(
    '/staff/chat/threads',
    {
      config: { access: 'staff' },
      schema: {
        operationId: 'listChatQueue',
        summary: 'List waiting, active or closed threads',
        querystring: threadQueueQuerySchema,
        response: { 200: createPageSchema(staffThreadSummarySchema) },
      },
    },
    (request) => listThreadQueue(context, requireViewer(request).id, request.query),
  );

  api.get(
    '/staff/chat/threads/:id/member',
    {
      config: { access: 'staff', revealsMemberDetails: true },
      schema: {
        operationId: 'getChatMember',
        summary: "Get a thread's member with their recent orders",
        params: idParamsSchema,
        response: { 200: memberOverviewSchema },
      },
    },
    (request) => getThreadMember(context, request.params.id),
  );

  api.get(
    '/staff/chat/threads/:id/messages',
    {
      config: { access: 'staff', revealsMemberDetails: true },
      schema: {
        operationId: 'listStaffChatMessages',
        summary: 'Get a thread and its messages after a sequence number',
        params: idParamsSchema,
        querystring: messagePageQuerySchema,
        response: { 200: messagePageSchema },
      },
    },
    (request) => getMessagePage(context, request.params.id, request.query.after),
  );

  api.post(
    '/staff/chat/threads/:id/messages',
    {
      config: { access: 'staff', rateLimit: replyRateLimit },
      schema: {
        operationId: 'sendStaffChatMessage',
        summary: 'Reply in a thread that the caller has taken',
        headers: idempotencyHeadersSchema,
        params: idParamsSchema,
        body: chatMessageInputSchema,
        response: { 200: chatMessageSchema },
      },
    },
    (request) => sendConsultantMessage(context, readIntent(request), request.params.id, request.body),
  );

  api.post(
    '/staff/chat/threads/:id/take',
    {
      config: { access: 'staff' },
      schema: {
        operationId: 'takeChatThread',
        summary: 'Take a waiting thread',
        params: idParamsSchema,
        response: { 204: z.undefined() },
      },
    },
    async (request, reply) => {
      await takeThread(context, requireViewer(request).id, request.params.id);
      return reply.status(204).send();
    },
  );

  api.post(
    '/staff/chat/threads/:id/hand-over',
    {
      config: { access: 'staff' },
      schema: {
        operationId: 'handOverChatThread',
        summary: 'Assign a thread to another consultant',
        params: idParamsSchema,
        body: handOverSchema,
        response: { 204: z.undefined() },
      },
    },
    async (request, reply) => {
      await handOverThread(context, request.params.id, request.body.consultantId);
      return reply.status(204).send();
    },
  );

  api.post(
    '/staff/chat/threads/:id/close',
    {
      config: { access: 'staff' },
      schema: {
        operationId: 'closeChatThread',
        summary: 'Close a thread',
        params: idParamsSchema,
        response: { 204: z.undefined() },
      },
    },
    async (request, reply) => {
      await closeThread(context, request.params.id);
      return reply.status(204).send();
    },
  );

  api.get(
    '/staff/chat/consultants',
    {
      config: { access: 'staff' },
      schema: {
        operationId: 'listConsultants',
        summary: 'List the staff who can take a thread',
        response: { 200: consultantListSchema },
      },
    },
    () => listConsultants(context),
  );
}
