import { sql } from 'kysely';
import type { TransactionContext } from '../../platform/context.ts';
import { announceCatalogChange } from '../catalog/catalog-changes.ts';

interface RatedReview {
  productId: string;
  rating: number;
  hiddenReason: string | null;
}

async function adjustRatings(tx: TransactionContext, review: RatedReview, countDelta: 1 | -1): Promise<void> {
  const { productId, rating, hiddenReason } = review;
  if (hiddenReason !== null) return;

  await tx.db
    .insertInto('productRatings')
    .values({ productId, reviewCount: 0, ratingSum: 0 })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  await sql`
    update product_ratings
    set review_count = review_count + ${countDelta},
      rating_sum = rating_sum + ${countDelta * rating},
      rating_counts[${rating}] = rating_counts[${rating}] + ${countDelta}
    where product_id = ${productId}`.execute(tx.db);
  announceCatalogChange(tx, [productId]);
}

/** Does nothing for a hidden review. */
export function addToRatings(tx: TransactionContext, review: RatedReview): Promise<void> {
  return adjustRatings(tx, review, 1);
}

/** Does nothing for a hidden review. */
export function removeFromRatings(tx: TransactionContext, review: RatedReview): Promise<void> {
  return adjustRatings(tx, review, -1);
}
