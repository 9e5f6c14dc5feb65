import { randomUUID } from 'node:crypto';
import type { InquiryInput, InquiryPostInput } from '@mall/core/contract/inquiries';
import { ApiError, requireFound } from '../../platform/api-error.ts';
import type { Context, TransactionContext } from '../../platform/context.ts';
import { runTransaction } from '../../platform/database/transaction.ts';
import { claimIntent, type Intent } from '../../platform/http/idempotency.ts';
import { announceQueueChange } from '../console/queues.ts';
import { notifyMember } from '../notifications/notify.ts';
import { attachPhotos, detachPhotos, setPhotosPublic } from '../photos/attach-photos.ts';
import { assertSubjectVisible } from './subjects.ts';

/** Staff can still answer a full inquiry. */
const MAX_POST_COUNT = 50;

interface NewPost extends InquiryPostInput {
  id: string;
  authorId: string;
  isAnswer: boolean;
}

async function insertPost(
  tx: TransactionContext,
  inquiry: { id: string; userId: string; isPrivate: boolean },
  post: NewPost,
) {
  await attachPhotos(tx, {
    uploaderId: post.authorId,
    recordId: post.id,
    photoIds: post.photoIds,
    isPublic: !inquiry.isPrivate,
    readerId: inquiry.userId,
  });
  await tx.db
    .insertInto('inquiryPosts')
    .values({ ...post, inquiryId: inquiry.id, createdAt: tx.clock.now() })
    .execute();
  announceQueueChange(tx);
}

/** With `ownerId`, another member's inquiry is not found. */
async function lockInquiry({ db }: TransactionContext, inquiryId: string, ownerId?: string) {
  let query = db.selectFrom('inquiries').selectAll().where('id', '=', inquiryId);
  if (ownerId) query = query.where('userId', '=', ownerId);
  const inquiry = requireFound(await query.forUpdate().executeTakeFirst(), 'Inquiry');
  const posts = await db.selectFrom('inquiryPosts').select('id').where('inquiryId', '=', inquiryId).execute();
  return { ...inquiry, posts };
}

export function createInquiry(
  context: Context,
  intent: Intent,
  input: InquiryInput,
): Promise<{ id: string }> {
  const { userId } = intent;
  const { title, body, photoIds, productId, orderId } = input;
  return runTransaction(context, async (tx) => {
    const { id, isNew } = await claimIntent(tx, intent);
    if (!isNew) return { id };

    await assertSubjectVisible(tx, userId, input);
    const now = tx.clock.now();
    const isPrivate = input.isPrivate || !productId || Boolean(orderId);
    const inquiry = {
      id,
      userId,
      productId,
      orderId,
      title,
      isPrivate,
      createdAt: now,
      statusChangedAt: now,
    };
    await tx.db.insertInto('inquiries').values(inquiry).execute();
    await insertPost(tx, inquiry, { id: randomUUID(), authorId: userId, isAnswer: false, body, photoIds });
    return { id };
  });
}

/** Reopens an answered inquiry. One that is still open keeps its position in the queue. */
export function addFollowUp(
  context: Context,
  intent: Intent,
  inquiryId: string,
  input: InquiryPostInput,
): Promise<void> {
  return runTransaction(context, async (tx) => {
    const { id, isNew } = await claimIntent(tx, intent);
    if (!isNew) return;

    const inquiry = await lockInquiry(tx, inquiryId, intent.userId);
    if (inquiry.posts.length >= MAX_POST_COUNT)
      throw new ApiError('inquiryFull', `The inquiry has ${MAX_POST_COUNT} posts`);
    await insertPost(tx, inquiry, { ...input, id, authorId: intent.userId, isAnswer: false });
    await tx.db
      .updateTable('inquiries')
      .set({ status: 'open', statusChangedAt: tx.clock.now() })
      .where('id', '=', inquiryId)
      .where('status', '=', 'answered')
      .execute();
  });
}

export function answerInquiry(
  context: Context,
  intent: Intent,
  inquiryId: string,
  input: InquiryPostInput,
): Promise<void> {
  return runTransaction(context, async (tx) => {
    const { id, isNew } = await claimIntent(tx, intent);
    if (!isNew) return;

    const inquiry = await lockInquiry(tx, inquiryId);
    const now = tx.clock.now();
    await insertPost(tx, inquiry, { ...input, id, authorId: intent.userId, isAnswer: true });
    await tx.db
      .updateTable('inquiries')
      .set({ status: 'answered', statusChangedAt: now, firstAnsweredAt: inquiry.firstAnsweredAt ?? now })
      .where('id', '=', inquiryId)
      .execute();
    await notifyMember(tx, inquiry.userId, { message: 'inquiryAnswered', id: inquiryId, params: {} });
  });
}

/** For a public question that shows personal details or abuse. */
export function makeInquiryPrivate(context: Context, inquiryId: string): Promise<void> {
  return runTransaction(context, async (tx) => {
    const { posts } = await lockInquiry(tx, inquiryId);
    for (const post of posts) await setPhotosPublic(tx, post.id, false);
    await tx.db.updateTable('inquiries').set({ isPrivate: true }).where('id', '=', inquiryId).execute();
  });
}

/** An answered inquiry is a record of a complaint, which the mall must keep. */
export function deleteInquiry(context: Context, userId: string, inquiryId: string): Promise<void> {
  return runTransaction(context, async (tx) => {
    const { posts, firstAnsweredAt } = await lockInquiry(tx, inquiryId, userId);
    if (firstAnsweredAt)
      throw new ApiError('inquiryAlreadyAnswered', 'An answered inquiry cannot be deleted');
    for (const post of posts) await detachPhotos(tx, post.id);
    await tx.db.deleteFrom('inquiries').where('id', '=', inquiryId).execute();
    announceQueueChange(tx);
  });
}
