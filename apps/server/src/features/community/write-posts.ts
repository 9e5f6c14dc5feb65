import type { PostInput } from '@mall/core/contract/community';
import { requireFound } from '../../platform/api-error.ts';
import type { Context, TransactionContext } from '../../platform/context.ts';
import { runTransaction } from '../../platform/database/transaction.ts';
import { claimIntent, type Intent } from '../../platform/http/idempotency.ts';
import { attachPhotos, detachPhotos, setPhotosPublic } from '../photos/attach-photos.ts';
import { isVisibleTo } from './visibility.ts';

/** Every write to a post's likes or comments locks the post first, which is the order that deleting it takes. */
export async function lockVisiblePost(tx: TransactionContext, viewerId: string, postId: string) {
  const post = await tx.db
    .selectFrom('posts')
    .select('userId')
    .where('id', '=', postId)
    .where(isVisibleTo(viewerId, 'posts'))
    .forNoKeyUpdate()
    .executeTakeFirst();
  return requireFound(post, 'Post');
}

export async function adjustPostCount(
  tx: TransactionContext,
  postId: string,
  column: 'likeCount' | 'commentCount',
  delta: number,
): Promise<void> {
  await tx.db
    .updateTable('posts')
    .set(column, (eb) => eb(column, '+', delta))
    .where('id', '=', postId)
    .execute();
}

export function createPost(context: Context, intent: Intent, input: PostInput) {
  return runTransaction(context, async (tx) => {
    const { userId } = intent;
    const { id, isNew } = await claimIntent(tx, intent);
    if (!isNew) return { id };

    await attachPhotos(tx, { uploaderId: userId, recordId: id, photoIds: input.photoIds, isPublic: true });
    await tx.db
      .insertInto('posts')
      .values({ ...input, id, userId, createdAt: tx.clock.now() })
      .execute();
    return { id };
  });
}

export function deletePost(context: Context, userId: string, postId: string): Promise<void> {
  return runTransaction(context, async (tx) => {
    const deleted = await tx.db
      .deleteFrom('posts')
      .where('id', '=', postId)
      .where('userId', '=', userId)
      .returning('id')
      .executeTakeFirst();
    await detachPhotos(tx, requireFound(deleted, 'Post').id);
  });
}

export function setPostLiked(context: Context, userId: string, postId: string, isLiked: boolean) {
  return runTransaction(context, async (tx) => {
    await lockVisiblePost(tx, userId, postId);
    const like = { postId, userId };
    const statement = isLiked
      ? tx.db
          .insertInto('postLikes')
          .values(like)
          .onConflict((conflict) => conflict.doNothing())
          .returning('postId')
      : tx.db
          .deleteFrom('postLikes')
          .where((eb) => eb.and(like))
          .returning('postId');
    const changedRow = await statement.executeTakeFirst();
    if (changedRow) await adjustPostCount(tx, postId, 'likeCount', isLiked ? 1 : -1);
  });
}

/** Hides the post, or restores it when `hiddenReason` is null. */
export async function setPostHidden(
  tx: TransactionContext,
  postId: string,
  hiddenReason: string | null,
): Promise<void> {
  await tx.db.updateTable('posts').set({ hiddenReason }).where('id', '=', postId).execute();
  await setPhotosPublic(tx, postId, hiddenReason === null);
}
