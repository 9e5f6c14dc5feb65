import { ApiError, requireFound } from '../../platform/api-error.ts';
import type { Context, TransactionContext } from '../../platform/context.ts';
import { runTransaction } from '../../platform/database/transaction.ts';
import { notifyMember } from '../notifications/notify.ts';
import { listConsultants } from './consultants.ts';
import { appendMessage } from './messages.ts';
import { lockOpenThread, lockThread } from './threads.ts';

async function assignThread(
  tx: TransactionContext,
  thread: { id: string; userId: string },
  consultantId: string,
) {
  if (consultantId === thread.userId)
    throw new ApiError('forbidden', 'Staff cannot be the consultant of their own thread');
  await tx.db
    .updateTable('chatThreads')
    .set({ status: 'active', consultantId })
    .where('id', '=', thread.id)
    .execute();
  await appendMessage(tx, { threadId: thread.id, kind: 'joined', senderId: consultantId });
}

/** Of several consultants who take a thread at once, the first to lock it gets it. */
export function takeThread(context: Context, consultantId: string, threadId: string): Promise<void> {
  return runTransaction(context, async (tx) => {
    const thread = await lockOpenThread(tx, threadId);
    if (thread.consultantId === consultantId) return;
    if (thread.status === 'active')
      throw new ApiError('threadAlreadyTaken', `Another consultant has thread ${threadId}`);
    await assignThread(tx, thread, consultantId);
  });
}

/** Any staff member may hand a thread over, so that none is stuck with an absent consultant. */
export function handOverThread(context: Context, threadId: string, consultantId: string): Promise<void> {
  return runTransaction(context, async (tx) => {
    const thread = await lockOpenThread(tx, threadId);
    if (thread.consultantId === consultantId) return;
    const { items: consultants } = await listConsultants(tx);
    requireFound(
      consultants.find(({ id }) => id === consultantId),
      'Consultant',
    );
    await assignThread(tx, thread, consultantId);
    await notifyMember(tx, consultantId, { message: 'chatHandedOver', id: threadId, params: {} });
  });
}

/** With `ownerId`, another member's thread is not found. */
export function closeThread(context: Context, threadId: string, ownerId?: string): Promise<void> {
  return runTransaction(context, async (tx) => {
    const thread = await lockThread(tx, threadId);
    if (ownerId && ownerId !== thread.userId) throw new ApiError('notFound', 'Thread not found');
    if (thread.status === 'closed') return;
    await tx.db
      .updateTable('chatThreads')
      .set({ status: 'closed', closedAt: tx.clock.now() })
      .where('id', '=', threadId)
      .execute();
    await appendMessage(tx, { threadId, kind: 'closed' });
  });
}
