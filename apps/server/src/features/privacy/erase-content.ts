import { sortBy } from 'es-toolkit';
import type { TransactionContext } from '../../platform/context.ts';
import { anyRowOf } from '../../platform/database/expressions.ts';
import { adjustPostCount } from '../community/write-posts.ts';
import { deletePhotos } from '../photos/photo-files.ts';
import { removeFromRatings } from '../reviews/product-ratings.ts';

async function eraseReviews(tx: TransactionContext, userId: string): Promise<void> {
  const reviews = await tx.db
    .deleteFrom('reviews')
    .where('userId', '=', userId)
    .returning(['productId', 'rating', 'hiddenReason'])
    .execute();
  for (const review of sortBy(reviews, ['productId'])) await removeFromRatings(tx, review);
}

// Like every other write to likes and comments, this locks their posts first.
async function lockAffectedPosts({ db }: TransactionContext, userId: string): Promise<void> {
  const postIds = db
    .selectFrom('postLikes')
    .select('postId')
    .where('userId', '=', userId)
    .union(db.selectFrom('postComments').select('postId').where('userId', '=', userId));
  await db
    .selectFrom('posts')
    .select('id')
    .where('id', '=', anyRowOf(postIds))
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
}

async function eraseCommunityActivity(tx: TransactionContext, userId: string): Promise<void> {
  await lockAffectedPosts(tx, userId);
  await tx.db.deleteFrom('posts').where('userId', '=', userId).execute();
  await tx.db.deleteFrom('memberBlocks').where('blockedUserId', '=', userId).execute();

  const likes = await tx.db
    .deleteFrom('postLikes')
    .where('userId', '=', userId)
    .returning('postId')
    .execute();
  for (const { postId } of likes) await adjustPostCount(tx, postId, 'likeCount', -1);

  const comments = await tx.db
    .deleteFrom('postComments')
    .where('userId', '=', userId)
    .returning(['postId', 'hiddenReason'])
    .execute();
  for (const { postId, hiddenReason } of comments) {
    if (hiddenReason === null) await adjustPostCount(tx, postId, 'commentCount', -1);
  }
}

/** Inquiries are retained as complaints, so they only leave the product pages. */
async function hideInquiries({ db }: TransactionContext, userId: string): Promise<void> {
  await db.updateTable('inquiries').set({ isPrivate: true }).where('userId', '=', userId).execute();
  const postIds = db
    .selectFrom('inquiryPosts')
    .innerJoin('inquiries', 'inquiries.id', 'inquiryPosts.inquiryId')
    .select('inquiryPosts.id')
    .where('inquiries.userId', '=', userId);
  await db.updateTable('photos').set({ isPublic: false }).where('recordId', '=', anyRowOf(postIds)).execute();
}

/** Leaves the photos of chats and inquiries, which are purged with them. */
async function erasePhotos(tx: TransactionContext, userId: string): Promise<void> {
  const recordIds = tx.db
    .selectFrom('reviews')
    .select('id')
    .where('userId', '=', userId)
    .unionAll(tx.db.selectFrom('posts').select('id').where('userId', '=', userId));
  const photoIds = tx.db
    .selectFrom('photos')
    .select('id')
    .where('userId', '=', userId)
    .where((eb) => eb('recordId', 'is', null).or('recordId', '=', anyRowOf(recordIds)));
  await deletePhotos(tx, photoIds);
}

/** Removes what the member published, and corrects the ratings and counters that included it. */
export async function eraseContent(tx: TransactionContext, userId: string): Promise<void> {
  // First, because the photos are found through their reviews and posts.
  await erasePhotos(tx, userId);
  await eraseReviews(tx, userId);
  await eraseCommunityActivity(tx, userId);
  await hideInquiries(tx, userId);
}
