import { reasonBodySchema } from '@mall/core/contract/console';
import { idParamsSchema } from '@mall/core/contract/fields';
import {
  moderationItemSchema,
  moderationQuerySchema,
  reportInputSchema,
} from '@mall/core/contract/moderation';
import { createPageSchema } from '@mall/core/contract/pagination';
import { z } from 'zod';
import type { Context } from '../../platform/context.ts';
import { requireViewer } from '../../platform/http/access.ts';
import type { Api } from '../../platform/http/api.ts';
import type { RateLimit } from '../../platform/http/rate-limit.ts';
import { moderateContent } from './moderate-content.ts';
import { getContent, listContent } from './read-content.ts';
import { closeReports, reportContent } from './reports.ts';

const reportRateLimit: RateLimit = { name: 'content-report', maxRequests: 20, windowSeconds: 600 };

export function registerModerationRoutes(api: Api, context: Context): void {
  api.post(
    '/reports',
    {
      config: { access: 'member', rateLimit: reportRateLimit },
      schema: {
        operationId: 'reportContent',
        summary: 'Report a review, post or comment',
        body: reportInputSchema,
        response: { 204: z.undefined() },
      },
    },
    async (request, reply) => {
      await reportContent(context, requireViewer(request).id, request.body);
      return reply.status(204).send();
    },
  );

  api.get(
    '/staff/moderation',
    {
      config: { access: 'merchandiser' },
      schema: {
        operationId: 'listModerationItems',
        summary: 'List reviews, posts and comments, by default the reported ones',
        querystring: moderationQuerySchema,
        response: { 200: createPageSchema(moderationItemSchema) },
      },
    },
    (request) => listContent(context, request.query),
  );

  api.get(
    '/staff/moderation/:id',
    {
      config: { access: 'merchandiser' },
      schema: {
        operationId: 'getModerationItem',
        summary: 'Get a review, post or comment with its open reports',
        params: idParamsSchema,
        response: { 200: moderationItemSchema },
      },
    },
    (request) => getContent(context, request.params.id),
  );

  api.post(
    '/staff/moderation/:id/hide',
    {
      config: { access: 'merchandiser' },
      schema: {
        operationId: 'hideContent',
        summary: 'Hide content, with a reason for its author',
        params: idParamsSchema,
        body: reasonBodySchema,
        response: { 204: z.undefined() },
      },
    },
    async (request, reply) => {
      await moderateContent(context, request.params.id, 'hide', request.body.reason);
      return reply.status(204).send();
    },
  );

  api.post(
    '/staff/moderation/:id/restore',
    {
      config: { access: 'merchandiser' },
      schema: {
        operationId: 'restoreContent',
        summary: 'Restore hidden content, with a reason for its author',
        params: idParamsSchema,
        body: reasonBodySchema,
        response: { 204: z.undefined() },
      },
    },
    async (request, reply) => {
      await moderateContent(context, request.params.id, 'restore', request.body.reason);
      return reply.status(204).send();
    },
  );

  api.post(
    '/staff/moderation/:id/dismiss',
    {
      config: { access: 'merchandiser' },
      schema: {
        operationId: 'dismissReports',
        summary: 'Close the reports and leave the content as it is',
        params: idParamsSchema,
        response: { 204: z.undefined() },
      },
    },
    async (request, reply) => {
      await closeReports(context, request.params.id);
      return reply.status(204).send();
    },
  );
}
