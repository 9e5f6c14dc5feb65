import { randomUUID } from 'node:crypto';
import { attachPhotos } from '@mall/server/features/photos/attach-photos';
import { listOrderReviewLines } from '@mall/server/features/reviews/review-lines';
import { requireFound } from '@mall/server/platform/api-error';
import type { Context } from '@mall/server/platform/context';
import { runTransaction } from '@mall/server/platform/database/transaction';
import { forEachAsync, mapAsync } from 'es-toolkit';
import { sql } from 'kysely';
import { createOrder } from '../fixtures/orders.ts';
import { createUser } from '../fixtures/users.ts';
import { rewindClock } from './orders.ts';
import { copyPicturesToPhotos } from './reviews/demo-photos.ts';
import { composeReviewText } from './reviews/review-texts.ts';

/** Made-up people. */
const REVIEWER_NAMES =
  '정미경 최은숙 강동호 윤혜진 임정순 한상철 오경자 서지현 신명희 권태식 황보라 안순옥 송재원 류현주 홍성미 문기영'.split(
    ' ',
  );
const RATINGS = [5, 5, 4, 5, 5, 5, 4, 5, 3, 5, 4, 5, 5];
const PHOTO_REVIEW_INTERVAL = 15;

/** One SKU of each product that stays well stocked after the reviewers have bought it. */
function listReviewedSkus({ db }: Context) {
  return db
    .selectFrom('products')
    .innerJoin('categories', 'categories.id', 'products.categoryId')
    .innerJoin('stockLevels', 'stockLevels.productId', 'products.id')
    .leftJoin('productOptions', 'productOptions.id', 'stockLevels.skuId')
    .distinctOn('code')
    .select([
      'products.id as productId',
      'productOptions.id as optionId',
      'categories.name as categoryName',
      'title',
      'images',
    ])
    .where('status', '=', 'onSale')
    .where('stock', '>=', 30)
    .orderBy('code')
    .orderBy('productOptions.position')
    .execute();
}

type Sku = Awaited<ReturnType<typeof listReviewedSkus>>[number];

/** Each product goes to a run of consecutive reviewers: 6 for the first product, and 2 to 4 for the others. */
function selectPurchases(skus: Sku[], reviewerIndex: number) {
  return skus.flatMap((sku, productIndex) => {
    const reviewIndex = (reviewerIndex + productIndex * 5) % REVIEWER_NAMES.length;
    const reviewCount = productIndex === 0 ? 6 : 2 + (productIndex % 3);
    return reviewIndex < reviewCount ? [{ ...sku, variantIndex: productIndex * 7 + reviewIndex }] : [];
  });
}

async function seedReviewer(context: Context, skus: Sku[], name: string, reviewerIndex: number) {
  const orderAgeDays = 35 + reviewerIndex * 2;
  const orderContext = rewindClock(context, orderAgeDays);
  const reviewer = await createUser(orderContext, {
    name,
    email: `reviewer${String(reviewerIndex + 1)}@example.com`,
    phone: `0100000${String(7000 + reviewerIndex)}`,
  });
  const purchases = selectPurchases(skus, reviewerIndex);
  const order = await createOrder(orderContext, reviewer, purchases, { coupons: [], status: 'delivered' });
  const lines = await listOrderReviewLines(context, reviewer.id, order.id);

  const reviews = await mapAsync(purchases, async ({ variantIndex, ...sku }) => {
    const line = requireFound(
      lines.find(({ productId }) => productId === sku.productId),
      'Order line',
    );
    const rating = RATINGS[variantIndex % RATINGS.length] ?? 5;
    const picturePaths = variantIndex % PHOTO_REVIEW_INTERVAL === 0 ? sku.images.slice(1, 2) : [];
    return {
      id: randomUUID(),
      userId: reviewer.id,
      productId: sku.productId,
      orderLineId: line.id,
      optionLabel: line.optionLabel,
      rating,
      text: composeReviewText(sku, rating, variantIndex),
      photoIds: await copyPicturesToPhotos(context, reviewer.id, picturePaths),
      createdAt: rewindClock(context, 1 + ((variantIndex * 11) % 30)).clock.now(),
    };
  });

  await runTransaction(context, async (tx) => {
    await tx.db
      .insertInto('reviewedOrderLines')
      .values(lines.map((line) => ({ orderLineId: line.id })))
      .execute();
    await tx.db.insertInto('reviews').values(reviews).execute();
    for (const { id: recordId, photoIds } of reviews) {
      await attachPhotos(tx, { uploaderId: reviewer.id, recordId, photoIds, isPublic: true });
    }
  });
}

async function insertProductRatings({ db }: Context) {
  const ratingCounts = [1, 2, 3, 4, 5].map((rating) => sql`count(*) filter (where rating = ${rating})`);
  await sql`
    insert into product_ratings (product_id, review_count, rating_sum, rating_counts)
    select product_id, count(*), sum(rating), array[${sql.join(ratingCounts)}]
    from reviews group by product_id`.execute(db);
}

/** Every review belongs to an order that went through checkout, so the books balance. */
export async function seedReviews(context: Context): Promise<void> {
  const skus = await listReviewedSkus(context);
  await forEachAsync(REVIEWER_NAMES, (name, index) => seedReviewer(context, skus, name, index), {
    concurrency: 4,
  });
  await insertProductRatings(context);
}
