import { idParamsSchema } from '@mall/core/contract/fields';
import { createPageSchema } from '@mall/core/contract/pagination';
import { reviewListQuerySchema, reviewSchema, reviewSummarySchema } from '@mall/core/contract/reviews';
import type { Context } from '../../platform/context.ts';
import type { Api } from '../../platform/http/api.ts';
import { getReviewSummary, listProductReviews } from './read-reviews.ts';

export function registerReviewRoutes(api: Api, context: Context): void {
  api.get(
    '/products/:id/review-summary',
    {
      config: { access: 'public' },
      schema: {
        operationId: 'getReviewSummary',
        summary: "Get a product's ratings with its latest review photos and reviews",
        params: idParamsSchema,
        response: { 200: reviewSummarySchema },
      },
    },
    (request) => getReviewSummary(context, request.viewer?.id, request.params.id),
  );

  api.get(
    '/products/:id/reviews',
    {
      config: { access: 'public' },
      schema: {
        operationId: 'listProductReviews',
        summary: "List a product's visible reviews",
        params: idParamsSchema,
        querystring: reviewListQuerySchema,
        response: { 200: createPageSchema(reviewSchema) },
      },
    },
    (request) => listProductReviews(context, request.viewer?.id, request.params.id, request.query),
  );
}
