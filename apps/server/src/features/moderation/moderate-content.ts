import type { Context } from '../../platform/context.ts';
import { lockMember } from '../../platform/database/lock-member.ts';
import { runTransaction } from '../../platform/database/transaction.ts';
import { setCommentHidden } from '../community/comments.ts';
import { setPostHidden } from '../community/write-posts.ts';
import { notifyMember } from '../notifications/notify.ts';
import { setReviewHidden } from '../reviews/write-reviews.ts';
import { getContent } from './read-content.ts';
import { closeReports } from './reports.ts';

const handlersByKind = {
  review: { setHidden: setReviewHidden, messages: { hide: 'reviewHidden', restore: 'reviewRestored' } },
  post: { setHidden: setPostHidden, messages: { hide: 'postHidden', restore: 'postRestored' } },
  comment: { setHidden: setCommentHidden, messages: { hide: 'commentHidden', restore: 'commentRestored' } },
} as const;

/** Closes the content's reports and sends `reason` to its author. Repeating a decision changes nothing. */
export async function moderateContent(
  context: Context,
  contentId: string,
  decision: 'hide' | 'restore',
  reason: string,
): Promise<void> {
  const { authorId } = await getContent(context, contentId);
  const hiddenReason = decision === 'hide' ? reason : null;

  await runTransaction(context, async (tx) => {
    // Serialises concurrent decisions, so that the author is notified once.
    await lockMember(tx, authorId);
    const content = await getContent(tx, contentId);
    if (content.hiddenReason === hiddenReason) return;

    const { setHidden, messages } = handlersByKind[content.kind];
    await setHidden(tx, contentId, hiddenReason);
    await closeReports(tx, contentId);
    await notifyMember(tx, authorId, {
      message: messages[decision],
      id: content.kind === 'comment' ? content.parentId : contentId,
      params: { reason },
    });
  });
}
