import { z } from 'zod';
import { idSchema, instantSchema } from './fields.ts';
import { createGraphemeTextSchema } from './grapheme-text.ts';
import { pageQuerySchema } from './pagination.ts';
import { photoIdsSchema } from './photos.ts';

export const MIN_REVIEW_LENGTH = 10;
export const MAX_REVIEW_LENGTH = 1000;

export const reviewFormSchema = z.object({
  rating: z.int().refine((rating) => rating >= 1 && rating <= 5, 'Expected 1 to 5 stars'),
  text: createGraphemeTextSchema(MAX_REVIEW_LENGTH, MIN_REVIEW_LENGTH),
});

export const reviewInputSchema = reviewFormSchema.extend({ photoIds: photoIdsSchema });
export type ReviewInput = z.infer<typeof reviewInputSchema>;

export const reviewSortSchema = z.enum(['newest', 'highest', 'lowest']);
export type ReviewSort = z.infer<typeof reviewSortSchema>;

export const reviewListQuerySchema = pageQuerySchema.extend({
  sort: reviewSortSchema.default('newest'),
  filter: z.enum(['all', 'photos']).default('all'),
});
export type ReviewListQuery = z.infer<typeof reviewListQuerySchema>;

export const reviewSchema = z
  .object({
    id: idSchema,
    authorName: z.string().describe('Masked'),
    isMine: z.boolean(),
    rating: z.int(),
    text: z.string(),
    photoIds: z.array(idSchema),
    optionLabel: z.string().nullable(),
    createdAt: instantSchema,
    isEdited: z.boolean(),
  })
  .meta({ id: 'Review' });

export const ownReviewSchema = reviewSchema.extend({
  orderLineId: idSchema.nullable(),
  productId: idSchema,
  title: z.string(),
  image: z.string().nullable(),
  hiddenReason: z.string().nullable(),
});

export const reviewSummarySchema = z.object({
  reviewCount: z.int(),
  average: z.number().nullable(),
  ratingCounts: z.array(z.int()).describe('The number of reviews with 1 star, 2 stars and so on'),
  photoIds: z.array(idSchema),
  latestReviews: z.array(reviewSchema),
});

export const reviewLineSchema = z
  .object({
    id: idSchema.describe('The order line'),
    productId: idSchema,
    title: z.string(),
    optionLabel: z.string().nullable(),
    image: z.string().nullable(),
    isSponsored: z.boolean(),
    isDelivered: z.boolean(),
    wasReviewed: z.boolean().describe('Stays true after the review is deleted'),
    review: z
      .object({ id: idSchema, rating: z.int(), text: z.string(), photoIds: z.array(idSchema) })
      .nullable(),
  })
  .meta({ id: 'ReviewLine' });
