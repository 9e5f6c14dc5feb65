import { idParamsSchema } from '@mall/core/contract/fields';
import { createPageSchema, pageQuerySchema } from '@mall/core/contract/pagination';
import { ownReviewSchema, reviewInputSchema, reviewLineSchema } from '@mall/core/contract/reviews';
import { z } from 'zod';
import type { Context } from '../../platform/context.ts';
import { requireViewer } from '../../platform/http/access.ts';
import type { Api } from '../../platform/http/api.ts';
import { idempotencyHeadersSchema, readIntent } from '../../platform/http/idempotency.ts';
import type { RateLimit } from '../../platform/http/rate-limit.ts';
import { listOwnReviews } from './read-reviews.ts';
import { getReviewLine, listOrderReviewLines, listUnreviewedLines } from './review-lines.ts';
import { createReview, deleteReview, updateReview } from './write-reviews.ts';

const reviewRateLimit: RateLimit = { name: 'review', maxRequests: 30, windowSeconds: 600 };

export function registerReviewMemberRoutes(api: Api, context: Context): void {
  api.get(
    '/review-lines',
    {
      config: { access: 'member' },
      schema: {
        operationId: 'listUnreviewedLines',
        summary: "List the member's delivered order lines that await a review",
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(reviewLineSchema) },
      },
    },
    (request) => listUnreviewedLines(context, requireViewer(request).id, request.query),
  );

  api.get(
    '/orders/:id/review-lines',
    {
      config: { access: 'member' },
      schema: {
        operationId: 'listOrderReviewLines',
        summary: "List an order's lines with the review of each",
        params: idParamsSchema,
        response: { 200: z.array(reviewLineSchema) },
      },
    },
    (request) => listOrderReviewLines(context, requireViewer(request).id, request.params.id),
  );

  api.get(
    '/review-lines/:id',
    {
      config: { access: 'member' },
      schema: {
        operationId: 'getReviewLine',
        summary: 'Get an order line with its review',
        params: idParamsSchema,
        response: { 200: reviewLineSchema },
      },
    },
    (request) => getReviewLine(context, requireViewer(request).id, request.params.id),
  );

  api.post(
    '/review-lines/:id/review',
    {
      config: { access: 'member', rateLimit: reviewRateLimit },
      schema: {
        operationId: 'createReview',
        summary: 'Review a delivered order line, once',
        headers: idempotencyHeadersSchema,
        params: idParamsSchema,
        body: reviewInputSchema,
        response: { 200: idParamsSchema },
      },
    },
    (request) => createReview(context, readIntent(request), request.params.id, request.body),
  );

  api.get(
    '/reviews',
    {
      config: { access: 'member' },
      schema: {
        operationId: 'listOwnReviews',
        summary: "List the member's reviews, hidden ones included",
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(ownReviewSchema) },
      },
    },
    (request) => listOwnReviews(context, requireViewer(request).id, request.query),
  );

  api.put(
    '/reviews/:id',
    {
      config: { access: 'member', rateLimit: reviewRateLimit },
      schema: {
        operationId: 'updateReview',
        summary: "Edit the member's review",
        params: idParamsSchema,
        body: reviewInputSchema,
        response: { 200: idParamsSchema },
      },
    },
    (request) => updateReview(context, requireViewer(request).id, request.params.id, request.body),
  );

  api.delete(
    '/reviews/:id',
    {
      config: { access: 'member' },
      schema: {
        operationId: 'deleteReview',
        summary: "Delete the member's review",
        params: idParamsSchema,
        response: { 204: z.undefined() },
      },
    },
    async (request, reply) => {
      await deleteReview(context, requireViewer(request).id, request.params.id);
      return reply.status(204).send();
    },
  );
}
