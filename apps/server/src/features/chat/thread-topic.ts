import {
  threadSignalSchema,
  type ChatSide,
  type ThreadEvent,
  type ThreadSignal,
} from '@mall/core/contract/chat';
import { idSchema } from '@mall/core/contract/fields';
import type { Context } from '../../platform/context.ts';
import { publishTransientEvent } from '../../platform/realtime/publish.ts';
import type { TopicHandler } from '../../platform/realtime/topic-handler.ts';
import type { Viewer } from '../../platform/sessions/sessions.ts';
import { announceQueueChange } from '../console/queues.ts';
import { markTargetRead } from '../notifications/inbox.ts';
import { listMessagesAfter } from './messages.ts';

async function findParticipants({ db }: Context, threadId: string) {
  if (!idSchema.safeParse(threadId).success) return undefined;
  return db
    .selectFrom('chatThreads')
    .select(['userId as member', 'consultantId as consultant'])
    .where('id', '=', threadId)
    .executeTakeFirst();
}

/** The mark only advances, and only to a message that exists. */
async function markRead(context: Context, threadId: string, side: ChatSide, sequence: number) {
  const column = `${side}ReadSequence` as const;
  const message = context.db
    .selectFrom('chatMessages')
    .select('id')
    .where('threadId', '=', threadId)
    .where('sequence', '=', sequence);
  const { numUpdatedRows } = await context.db
    .updateTable('chatThreads')
    .set(column, sequence)
    .where('id', '=', threadId)
    .where(column, '<', sequence)
    .where((eb) => eb.exists(message))
    .executeTakeFirstOrThrow();
  if (numUpdatedRows === 0n) return;
  const event: ThreadEvent = { type: 'read', side, sequence };
  publishTransientEvent(context, `thread:${threadId}`, event);
  if (side === 'consultant') announceQueueChange(context);
}

/** Staff who only look at a thread neither type in it nor mark it read. */
async function handleSignal(context: Context, viewer: Viewer, threadId: string, signal: ThreadSignal) {
  const participants = await findParticipants(context, threadId);
  const side = (['member', 'consultant'] as const).find(
    (candidate) => participants?.[candidate] === viewer.id,
  );
  if (!side) return;
  if (signal.type === 'read') {
    await markRead(context, threadId, side, signal.sequence);
    await markTargetRead(context, viewer.id, threadId);
  } else {
    const event: ThreadEvent = { type: 'typing', side };
    publishTransientEvent(context, `thread:${threadId}`, event);
  }
}

export const threadTopic: TopicHandler = {
  kind: 'thread',
  async canJoin(context, viewer, threadId) {
    if (!viewer) return false;
    const participants = await findParticipants(context, threadId);
    return participants !== undefined && (viewer.role !== 'member' || participants.member === viewer.id);
  },
  async readEventsAfter(context, threadId, afterSequence) {
    const messages = await listMessagesAfter(context, threadId, afterSequence);
    return messages.map((message) => ({ type: 'newMessage', sequence: message.sequence, message }));
  },
  onSignal(context, viewer, threadId, rawSignal) {
    const signal = threadSignalSchema.safeParse(rawSignal).data;
    if (!viewer || !signal) return;
    handleSignal(context, viewer, threadId, signal).catch((error: unknown) => {
      context.logger.warn({ err: error, threadId }, 'Could not handle a chat signal');
    });
  },
};
