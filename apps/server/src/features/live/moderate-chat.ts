import type { LiveEvent } from '@mall/core/contract/live';
import { requireFound } from '../../platform/api-error.ts';
import type { Context } from '../../platform/context.ts';
import { runTransaction } from '../../platform/database/transaction.ts';
import { publishTransientEvent } from '../../platform/realtime/publish.ts';

/** Returns the author's id. */
export async function deleteMessage(context: Context, liveStreamId: string, id: string): Promise<string> {
  const message = await context.db
    .updateTable('liveMessages')
    .set({ isDeleted: true })
    .where((eb) => eb.and({ liveStreamId, id }))
    .returning('userId')
    .executeTakeFirst();
  const { userId } = requireFound(message, 'Message');
  const event: LiveEvent = { type: 'messageDeleted', id };
  publishTransientEvent(context, `live:${liveStreamId}`, event);
  return userId;
}

export async function setMuted(
  { db }: Context,
  liveStreamId: string,
  userId: string,
  isMuted: boolean,
): Promise<void> {
  await db
    .updateTable('liveChatAuthors')
    .set({ isMuted })
    .where((eb) => eb.and({ liveStreamId, userId }))
    .execute();
}

/** Deletes the message and mutes its author for the rest of the stream. */
export function muteAuthor(context: Context, liveStreamId: string, messageId: string): Promise<void> {
  return runTransaction(context, async (tx) => {
    const userId = await deleteMessage(tx, liveStreamId, messageId);
    await setMuted(tx, liveStreamId, userId, true);
  });
}
