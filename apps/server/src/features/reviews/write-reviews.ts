import type { ReviewInput } from '@mall/core/contract/reviews';
import { pick } from 'es-toolkit';
import { ApiError, requireFound } from '../../platform/api-error.ts';
import type { Context, TransactionContext } from '../../platform/context.ts';
import { runTransaction } from '../../platform/database/transaction.ts';
import { claimIntent, type Intent } from '../../platform/http/idempotency.ts';
import { attachPhotos, detachPhotos, setPhotosPublic } from '../photos/attach-photos.ts';
import { addToRatings, removeFromRatings } from './product-ratings.ts';
import { getReviewLine } from './review-lines.ts';

function selectLockedReview(tx: TransactionContext, reviewId: string) {
  return tx.db
    .selectFrom('reviews')
    .select(['productId', 'rating', 'hiddenReason'])
    .where('id', '=', reviewId)
    .forNoKeyUpdate();
}

async function claimOrderLine(tx: TransactionContext, userId: string, orderLineId: string) {
  const line = await getReviewLine(tx, userId, orderLineId);
  if (!line.isDelivered) throw new ApiError('notReviewable', 'The order line has no delivered unit');

  const claimed = await tx.db
    .insertInto('reviewedOrderLines')
    .values({ orderLineId })
    .onConflict((conflict) => conflict.doNothing())
    .returning('orderLineId')
    .executeTakeFirst();
  if (!claimed) throw new ApiError('alreadyReviewed', 'The order line has been reviewed before');
  return line;
}

export function createReview(context: Context, intent: Intent, orderLineId: string, input: ReviewInput) {
  return runTransaction(context, async (tx) => {
    const { userId } = intent;
    const { id, isNew } = await claimIntent(tx, intent);
    if (!isNew) return { id };

    const line = await claimOrderLine(tx, userId, orderLineId);
    await attachPhotos(tx, { uploaderId: userId, recordId: id, photoIds: input.photoIds, isPublic: true });
    const review = {
      ...input,
      ...pick(line, ['productId', 'optionLabel', 'isSponsored']),
      id,
      userId,
      orderLineId,
      hiddenReason: null,
      createdAt: tx.clock.now(),
    };
    await tx.db.insertInto('reviews').values(review).execute();
    await addToRatings(tx, review);
    return { id };
  });
}

/** A hidden review stays hidden. */
export function updateReview(context: Context, userId: string, reviewId: string, input: ReviewInput) {
  return runTransaction(context, async (tx) => {
    const review = requireFound(
      await selectLockedReview(tx, reviewId).where('userId', '=', userId).executeTakeFirst(),
      'Review',
    );
    await detachPhotos(tx, reviewId);
    await attachPhotos(tx, {
      uploaderId: userId,
      recordId: reviewId,
      photoIds: input.photoIds,
      isPublic: review.hiddenReason === null,
    });
    await tx.db
      .updateTable('reviews')
      .set({ ...input, isEdited: true })
      .where('id', '=', reviewId)
      .execute();
    await removeFromRatings(tx, review);
    await addToRatings(tx, { ...review, rating: input.rating });
    return { id: reviewId };
  });
}

export function deleteReview(context: Context, userId: string, reviewId: string): Promise<void> {
  return runTransaction(context, async (tx) => {
    const deleted = await tx.db
      .deleteFrom('reviews')
      .where('id', '=', reviewId)
      .where('userId', '=', userId)
      .returning(['productId', 'rating', 'hiddenReason'])
      .executeTakeFirst();
    const review = requireFound(deleted, 'Review');
    await detachPhotos(tx, reviewId);
    await removeFromRatings(tx, review);
  });
}

/** Hides the review, or restores it when `hiddenReason` is null. */
export async function setReviewHidden(
  tx: TransactionContext,
  reviewId: string,
  hiddenReason: string | null,
): Promise<void> {
  const review = requireFound(await selectLockedReview(tx, reviewId).executeTakeFirst(), 'Review');
  await tx.db.updateTable('reviews').set({ hiddenReason }).where('id', '=', reviewId).execute();
  await setPhotosPublic(tx, reviewId, hiddenReason === null);
  await removeFromRatings(tx, review);
  await addToRatings(tx, { ...review, hiddenReason });
}
