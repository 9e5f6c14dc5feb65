import type { ReportInput } from '@mall/core/contract/moderation';
import { ApiError } from '../../platform/api-error.ts';
import type { Context } from '../../platform/context.ts';
import { isConstraintViolation } from '../../platform/database/expressions.ts';
import { announceQueueChange } from '../console/queues.ts';
import { getContent } from './read-content.ts';

/** A member's second report of the same content changes nothing. */
export async function reportContent(
  context: Context,
  userId: string,
  { contentId, reason }: ReportInput,
): Promise<void> {
  const { kind, authorId, hiddenReason } = await getContent(context, contentId);
  if (authorId === userId) throw new ApiError('forbidden', "contentId names the caller's own content");
  if (hiddenReason !== null) return;

  try {
    await context.db
      .insertInto('contentReports')
      .values({ [`${kind}Id`]: contentId, userId, reason, createdAt: context.clock.now() })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  } catch (error) {
    const wasDeleted = isConstraintViolation(error, `content_reports_${kind}_id_fkey`);
    throw wasDeleted ? new ApiError('notFound', 'Content not found') : error;
  }
  announceQueueChange(context);
}

export async function closeReports(context: Context, contentId: string): Promise<void> {
  await context.db
    .updateTable('contentReports')
    .set({ isOpen: false })
    .where('contentId', '=', contentId)
    .execute();
  announceQueueChange(context);
}
