import type { ChatMessage, ChatMessageInput, ChatSide } from '@mall/core/contract/chat';
import { addDuration, HOUR_MS } from '@mall/core/time/durations';
import { ApiError } from '../../platform/api-error.ts';
import type { Context, TransactionContext } from '../../platform/context.ts';
import { runTransaction } from '../../platform/database/transaction.ts';
import { claimIntent, lockMemberAndClaimIntent, type Intent } from '../../platform/http/idempotency.ts';
import { assertSubjectVisible } from '../inquiries/subjects.ts';
import { notifyMember } from '../notifications/notify.ts';
import { attachPhotos } from '../photos/attach-photos.ts';
import { alertConsultantsJob } from './consultants.ts';
import { getOpeningStatus } from './hours.ts';
import { appendMessage, getMessage } from './messages.ts';
import { lockOpenThread } from './threads.ts';

// A conversation that runs past closing time, or a burst of messages at night, gets no further automatic reply.
const AFTER_HOURS_IDLE_MS = HOUR_MS;

interface Submission {
  id: string;
  intent: Intent;
  side: ChatSide;
  input: ChatMessageInput;
}

async function storeMessage(
  tx: TransactionContext,
  thread: { id: string; userId: string },
  { id, intent, side, input }: Submission,
) {
  await assertSubjectVisible(tx, thread.userId, input);
  await attachPhotos(tx, {
    uploaderId: intent.userId,
    recordId: id,
    photoIds: input.photoIds,
    isPublic: false,
    readerId: thread.userId,
  });
  await appendMessage(tx, {
    ...input,
    id,
    threadId: thread.id,
    kind: side,
    senderId: intent.userId,
    clientKey: intent.key,
  });
}

async function openThread(tx: TransactionContext, userId: string) {
  const now = tx.clock.now();
  const thread = await tx.db
    .insertInto('chatThreads')
    .values({ userId, createdAt: now, lastMessageAt: now })
    .returningAll()
    .executeTakeFirstOrThrow();
  await alertConsultantsJob.enqueue(tx, { threadId: thread.id });
  return thread;
}

async function replyIfAfterHours(tx: TransactionContext, threadId: string) {
  const { hours, isOpen } = await getOpeningStatus(tx);
  if (!isOpen) await appendMessage(tx, { threadId, kind: 'afterHours', text: hours.afterHoursMessage });
}

/** Goes to the member's open thread or opens one, so a queued message still arrives after its thread was closed. */
export function sendMemberMessage(
  context: Context,
  intent: Intent,
  input: ChatMessageInput,
): Promise<ChatMessage> {
  return runTransaction(context, async (tx) => {
    const { id, isNew } = await lockMemberAndClaimIntent(tx, intent);
    if (!isNew) return getMessage(tx, id);

    const existingThread = await tx.db
      .selectFrom('chatThreads')
      .selectAll()
      .where('userId', '=', intent.userId)
      .where('status', '<>', 'closed')
      .forNoKeyUpdate()
      .executeTakeFirst();
    const thread = existingThread ?? (await openThread(tx, intent.userId));
    await storeMessage(tx, thread, { id, intent, side: 'member', input });

    const wasIdle = addDuration(thread.lastMessageAt, AFTER_HOURS_IDLE_MS) <= tx.clock.now();
    if (!existingThread || wasIdle) await replyIfAfterHours(tx, thread.id);
    return getMessage(tx, id);
  });
}

async function hasUnreadReply(
  { db }: Context,
  thread: { id: string; memberReadSequence: number },
): Promise<boolean> {
  const reply = await db
    .selectFrom('chatMessages')
    .select('id')
    .where('threadId', '=', thread.id)
    .where('sequence', '>', thread.memberReadSequence)
    .where('kind', '=', 'consultant')
    .limit(1)
    .executeTakeFirst();
  return reply !== undefined;
}

/** Only the first of several unread replies notifies the member. */
export function sendConsultantMessage(
  context: Context,
  intent: Intent,
  threadId: string,
  input: ChatMessageInput,
): Promise<ChatMessage> {
  return runTransaction(context, async (tx) => {
    const { id, isNew } = await claimIntent(tx, intent);
    if (!isNew) return getMessage(tx, id);

    const thread = await lockOpenThread(tx, threadId);
    if (thread.consultantId !== intent.userId) {
      throw new ApiError('threadNotAssigned', `Thread ${threadId} is not assigned to the caller`);
    }
    const isNotified = await hasUnreadReply(tx, thread);
    await storeMessage(tx, thread, { id, intent, side: 'consultant', input });
    if (!thread.firstAnsweredAt) {
      await tx.db
        .updateTable('chatThreads')
        .set({ firstAnsweredAt: tx.clock.now() })
        .where('id', '=', threadId)
        .execute();
    }
    if (!isNotified)
      await notifyMember(tx, thread.userId, { message: 'chatReplied', id: threadId, params: {} });
    return getMessage(tx, id);
  });
}
