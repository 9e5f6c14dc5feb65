import { maskName } from '@mall/core/accounts/mask-name';
import { idSchema, instantSchema } from '@mall/core/contract/fields';
import type { PageQuery } from '@mall/core/contract/pagination';
import type { ReviewListQuery } from '@mall/core/contract/reviews';
import { getAverageRating } from '@mall/core/reviews/average-rating';
import { formatReviewText } from '@mall/core/reviews/review-text';
import { sql, type InferResult } from 'kysely';
import { z } from 'zod';
import type { Context } from '../../platform/context.ts';
import { buildPage, decodeCursor, fetchPage, mapPage } from '../../platform/database/pagination.ts';

const SUMMARY_REVIEW_COUNT = 3;
const SUMMARY_PHOTO_COUNT = 12;
const NO_RATINGS = { reviewCount: 0, ratingSum: 0, ratingCounts: [0, 0, 0, 0, 0] };

const productCursorSchema = z.tuple([z.int().min(1).max(5), instantSchema, idSchema]);

const hasPhotos = sql<boolean>`photo_ids <> '{}'`;

// The keys that precede (created_at, id). All descend, so that one row comparison continues a page over an index.
const leadingSortKeys = {
  newest: { expressions: [], getValues: () => [] },
  highest: { expressions: [sql`rating`], getValues: (rating: number) => [rating] },
  lowest: { expressions: [sql`(-rating)`], getValues: (rating: number) => [-rating] },
};

function selectReviews({ db }: Context) {
  return db
    .selectFrom('reviews')
    .innerJoin('users', 'users.id', 'reviews.userId')
    .selectAll('reviews')
    .select('users.name as authorName');
}

function toReview(row: InferResult<ReturnType<typeof selectReviews>>[number], viewerId: string | undefined) {
  return {
    ...row,
    authorName: maskName(row.authorName),
    isMine: row.userId === viewerId,
    text: formatReviewText(row),
  };
}

export async function listProductReviews(
  context: Context,
  viewerId: string | undefined,
  productId: string,
  { sort, filter, cursor, limit }: ReviewListQuery,
) {
  const { expressions, getValues } = leadingSortKeys[sort];
  const sortKeys = [...expressions, sql`reviews.created_at`, sql`reviews.id`];
  let query = selectReviews(context)
    .where('productId', '=', productId)
    .where('hiddenReason', 'is', null)
    .limit(limit + 1);
  for (const sortKey of sortKeys) query = query.orderBy(sortKey, 'desc');
  if (filter === 'photos') query = query.where(hasPhotos);

  const after = decodeCursor(productCursorSchema, cursor);
  if (after) {
    const [rating, createdAt, id] = after;
    const values = [...getValues(rating), createdAt, id];
    query = query.where(sql<boolean>`(${sql.join(sortKeys)}) < (${sql.join(values)})`);
  }
  const reviews = (await query.execute()).map((row) => toReview(row, viewerId));
  return buildPage(reviews, limit, (review) => [review.rating, review.createdAt, review.id]);
}

export async function getReviewSummary(context: Context, viewerId: string | undefined, productId: string) {
  const listNewest = (filter: ReviewListQuery['filter'], limit: number) =>
    listProductReviews(context, viewerId, productId, { sort: 'newest', filter, limit });
  const [ratings = NO_RATINGS, latest, withPhotos] = await Promise.all([
    context.db.selectFrom('productRatings').selectAll().where('productId', '=', productId).executeTakeFirst(),
    listNewest('all', SUMMARY_REVIEW_COUNT),
    listNewest('photos', SUMMARY_PHOTO_COUNT),
  ]);
  return {
    reviewCount: ratings.reviewCount,
    average: getAverageRating(ratings.ratingSum, ratings.reviewCount),
    ratingCounts: ratings.ratingCounts,
    photoIds: withPhotos.items.flatMap((review) => review.photoIds).slice(0, SUMMARY_PHOTO_COUNT),
    latestReviews: latest.items,
  };
}

/** Includes hidden reviews, with the reason. */
export async function listOwnReviews(context: Context, userId: string, pageQuery: PageQuery) {
  const query = selectReviews(context)
    .innerJoin('products', 'products.id', 'reviews.productId')
    .select(['products.title', 'products.images'])
    .where('reviews.userId', '=', userId);
  const sortKey = { 'reviews.createdAt': instantSchema, 'reviews.id': idSchema };
  return mapPage(await fetchPage(query, sortKey, 'desc', pageQuery), (row) => ({
    ...toReview(row, userId),
    title: row.title,
    image: row.images[0] ?? null,
  }));
}
