import type { PageQuery } from '@mall/core/contract/pagination';
import { z } from 'zod';
import { ApiError, requireFound } from '../../platform/api-error.ts';
import type { Context, TransactionContext } from '../../platform/context.ts';
import { fetchPage, mapPage } from '../../platform/database/pagination.ts';
import { runTransaction } from '../../platform/database/transaction.ts';
import { claimIntent, type Intent } from '../../platform/http/idempotency.ts';
import { notifyMember } from '../notifications/notify.ts';
import { hasBlocked } from './blocks.ts';
import { addMaskedAuthor, isVisibleTo } from './visibility.ts';
import { adjustPostCount, lockVisiblePost } from './write-posts.ts';

/** Newest first, so that a new comment is on the first page. */
export async function listComments(
  { db }: Context,
  viewerId: string | undefined,
  postId: string,
  pageQuery: PageQuery,
) {
  const query = db
    .selectFrom('postComments')
    .innerJoin('posts', 'posts.id', 'postComments.postId')
    .innerJoin('users', 'users.id', 'postComments.userId')
    .selectAll('postComments')
    .select('users.name as authorName')
    .where('postId', '=', postId)
    .where(isVisibleTo(viewerId, 'posts'))
    .where(isVisibleTo(viewerId, 'postComments'));
  return mapPage(await fetchPage(query, { position: z.int() }, 'desc', pageQuery), addMaskedAuthor);
}

export function createComment(context: Context, intent: Intent, postId: string, text: string) {
  return runTransaction(context, async (tx) => {
    const { userId } = intent;
    const { id, isNew } = await claimIntent(tx, intent);
    if (!isNew) return { id };

    const post = await lockVisiblePost(tx, userId, postId);
    await tx.db
      .insertInto('postComments')
      .values({ id, postId, userId, text, createdAt: tx.clock.now() })
      .execute();
    await adjustPostCount(tx, postId, 'commentCount', 1);
    if (post.userId !== userId && !(await hasBlocked(tx, post.userId, userId))) {
      await notifyMember(tx, post.userId, { message: 'postCommented', id: postId, params: {} });
    }
    return { id };
  });
}

// The comment is read after its post is locked, so it cannot change before the commit.
async function lockComment({ db }: TransactionContext, commentId: string) {
  const comments = db.selectFrom('postComments').where('postComments.id', '=', commentId);
  await db
    .selectFrom('posts')
    .select('id')
    .where('id', '=', comments.select('postId'))
    .forNoKeyUpdate()
    .execute();
  return requireFound(
    await comments.select(['postId', 'userId', 'hiddenReason']).executeTakeFirst(),
    'Comment',
  );
}

export function deleteComment(context: Context, userId: string, commentId: string): Promise<void> {
  return runTransaction(context, async (tx) => {
    const comment = await lockComment(tx, commentId);
    if (comment.userId !== userId) throw new ApiError('notFound', 'Comment not found');
    await tx.db.deleteFrom('postComments').where('id', '=', commentId).execute();
    if (comment.hiddenReason === null) await adjustPostCount(tx, comment.postId, 'commentCount', -1);
  });
}

/** Hides the comment, or restores it when `hiddenReason` is null. */
export async function setCommentHidden(
  tx: TransactionContext,
  commentId: string,
  hiddenReason: string | null,
): Promise<void> {
  const comment = await lockComment(tx, commentId);
  await tx.db.updateTable('postComments').set({ hiddenReason }).where('id', '=', commentId).execute();
  const wasVisible = comment.hiddenReason === null;
  const isVisible = hiddenReason === null;
  if (isVisible !== wasVisible) await adjustPostCount(tx, comment.postId, 'commentCount', isVisible ? 1 : -1);
}
