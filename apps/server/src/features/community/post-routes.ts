import { feedQuerySchema, postInputSchema, postSchema } from '@mall/core/contract/community';
import { idParamsSchema } from '@mall/core/contract/fields';
import { createPageSchema } from '@mall/core/contract/pagination';
import { z } from 'zod';
import type { Context } from '../../platform/context.ts';
import { requireViewer } from '../../platform/http/access.ts';
import type { Api } from '../../platform/http/api.ts';
import { idempotencyHeadersSchema, readIntent } from '../../platform/http/idempotency.ts';
import type { RateLimit } from '../../platform/http/rate-limit.ts';
import { getPost, listPosts } from './read-posts.ts';
import { createPost, deletePost, setPostLiked } from './write-posts.ts';

const postRateLimit: RateLimit = { name: 'community-post', maxRequests: 10, windowSeconds: 600 };

export function registerPostRoutes(api: Api, context: Context): void {
  api.get(
    '/posts',
    {
      config: { access: 'public' },
      schema: {
        operationId: 'listPosts',
        summary: 'List the community feed, newest first',
        querystring: feedQuerySchema,
        response: { 200: createPageSchema(postSchema) },
      },
    },
    (request) => listPosts(context, request.viewer?.id, request.query),
  );

  api.get(
    '/posts/:id',
    {
      config: { access: 'public' },
      schema: {
        operationId: 'getPost',
        summary: 'Get a post',
        params: idParamsSchema,
        response: { 200: postSchema },
      },
    },
    (request) => getPost(context, request.viewer?.id, request.params.id),
  );

  api.post(
    '/posts',
    {
      config: { access: 'member', rateLimit: postRateLimit },
      schema: {
        operationId: 'createPost',
        summary: 'Write a post',
        headers: idempotencyHeadersSchema,
        body: postInputSchema,
        response: { 200: idParamsSchema },
      },
    },
    (request) => createPost(context, readIntent(request), request.body),
  );

  api.delete(
    '/posts/:id',
    {
      config: { access: 'member' },
      schema: {
        operationId: 'deletePost',
        summary: "Delete the member's post with its comments",
        params: idParamsSchema,
        response: { 204: z.undefined() },
      },
    },
    async (request, reply) => {
      await deletePost(context, requireViewer(request).id, request.params.id);
      return reply.status(204).send();
    },
  );

  api.put(
    '/posts/:id/like',
    {
      config: { access: 'member' },
      schema: {
        operationId: 'likePost',
        summary: 'Like a post',
        params: idParamsSchema,
        response: { 204: z.undefined() },
      },
    },
    async (request, reply) => {
      await setPostLiked(context, requireViewer(request).id, request.params.id, true);
      return reply.status(204).send();
    },
  );

  api.delete(
    '/posts/:id/like',
    {
      config: { access: 'member' },
      schema: {
        operationId: 'unlikePost',
        summary: "Remove the member's like",
        params: idParamsSchema,
        response: { 204: z.undefined() },
      },
    },
    async (request, reply) => {
      await setPostLiked(context, requireViewer(request).id, request.params.id, false);
      return reply.status(204).send();
    },
  );
}
