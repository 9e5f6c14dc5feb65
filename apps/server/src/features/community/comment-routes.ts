import { commentInputSchema, commentSchema } from '@mall/core/contract/community';
import { idParamsSchema } from '@mall/core/contract/fields';
import { createPageSchema, pageQuerySchema } from '@mall/core/contract/pagination';
import { z } from 'zod';
import type { Context } from '../../platform/context.ts';
import { requireViewer } from '../../platform/http/access.ts';
import type { Api } from '../../platform/http/api.ts';
import { idempotencyHeadersSchema, readIntent } from '../../platform/http/idempotency.ts';
import type { RateLimit } from '../../platform/http/rate-limit.ts';
import { createComment, deleteComment, listComments } from './comments.ts';

const commentRateLimit: RateLimit = { name: 'community-comment', maxRequests: 30, windowSeconds: 600 };

export function registerCommentRoutes(api: Api, context: Context): void {
  api.get(
    '/posts/:id/comments',
    {
      config: { access: 'public' },
      schema: {
        operationId: 'listComments',
        summary: "List a post's comments, newest first",
        params: idParamsSchema,
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(commentSchema) },
      },
    },
    (request) => listComments(context, request.viewer?.id, request.params.id, request.query),
  );

  api.post(
    '/posts/:id/comments',
    {
      config: { access: 'member', rateLimit: commentRateLimit },
      schema: {
        operationId: 'createComment',
        summary: 'Comment on a post',
        headers: idempotencyHeadersSchema,
        params: idParamsSchema,
        body: commentInputSchema,
        response: { 200: idParamsSchema },
      },
    },
    (request) => createComment(context, readIntent(request), request.params.id, request.body.text),
  );

  api.delete(
    '/comments/:id',
    {
      config: { access: 'member' },
      schema: {
        operationId: 'deleteComment',
        summary: "Delete the member's comment",
        params: idParamsSchema,
        response: { 204: z.undefined() },
      },
    },
    async (request, reply) => {
      await deleteComment(context, requireViewer(request).id, request.params.id);
      return reply.status(204).send();
    },
  );
}
