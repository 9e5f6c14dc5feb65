import type { ChatMessage } from '@mall/core/contract/chat';
import type { Insertable } from 'kysely';
import type { Context, TransactionContext } from '../../platform/context.ts';
import type { ChatMessages } from '../../platform/database/tables.generated.ts';
import { reserveSequence } from '../../platform/realtime/publish.ts';
import { announceQueueChange } from '../console/queues.ts';
import { selectSubject } from '../inquiries/subjects.ts';
import { getThread } from './threads.ts';

const MESSAGE_PAGE_SIZE = 100;

function selectMessages(context: Context) {
  return context.db
    .selectFrom('chatMessages')
    .leftJoin('users', 'users.id', 'chatMessages.senderId')
    .select([
      'threadId',
      'sequence',
      'kind',
      'users.name as senderName',
      'clientKey',
      'text',
      'photoIds',
      'sentAt',
    ])
    .select((eb) => selectSubject(context, eb.ref('chatMessages.productId'), eb.ref('chatMessages.orderId')));
}

export function getMessage(context: Context, messageId: string): Promise<ChatMessage> {
  return selectMessages(context).where('chatMessages.id', '=', messageId).executeTakeFirstOrThrow();
}

export function listMessagesAfter(
  context: Context,
  threadId: string,
  sequence: number,
): Promise<ChatMessage[]> {
  return selectMessages(context)
    .where('threadId', '=', threadId)
    .where('sequence', '>', sequence)
    .orderBy('sequence')
    .limit(MESSAGE_PAGE_SIZE)
    .execute();
}

/** With `ownerId`, another member's thread is not found. */
export async function getMessagePage(
  context: Context,
  threadId: string,
  afterSequence: number,
  ownerId?: string,
) {
  // The thread is read last, so that it reflects every `joined` or `closed` message in the page.
  const messages = await listMessagesAfter(context, threadId, afterSequence);
  const thread = await getThread(context, threadId, ownerId);
  return { thread, messages, hasMore: messages.length === MESSAGE_PAGE_SIZE };
}

/** Stores the thread's next message and publishes it after the commit. The caller holds the thread's lock. */
export async function appendMessage(
  tx: TransactionContext,
  message: Omit<Insertable<ChatMessages>, 'sequence' | 'sentAt'>,
): Promise<void> {
  const sequence = await reserveSequence(tx, `thread:${message.threadId}`);
  const sentAt = tx.clock.now();
  await tx.db
    .with('updatedThread', (db) =>
      db.updateTable('chatThreads').set({ lastMessageAt: sentAt }).where('id', '=', message.threadId),
    )
    .insertInto('chatMessages')
    .values({ ...message, sequence, sentAt })
    .execute();
  announceQueueChange(tx);
}
