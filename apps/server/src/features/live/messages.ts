import { maskName } from '@mall/core/accounts/mask-name';
import type { LiveMessage } from '@mall/core/contract/live';
import { MAX_KEPT_MESSAGES } from '@mall/core/live/chat';
import type { InferResult } from 'kysely';
import type { Context } from '../../platform/context.ts';

const HISTORY_MESSAGE_COUNT = 50;

function selectMessages({ db }: Context, liveStreamId: string) {
  return db
    .selectFrom('liveMessages')
    .innerJoin('users', 'users.id', 'liveMessages.userId')
    .select(['liveMessages.id', 'sequence', 'users.name', 'isHost', 'text'])
    .where('liveStreamId', '=', liveStreamId);
}

export function toMessage({
  name,
  ...row
}: InferResult<ReturnType<typeof selectMessages>>[number]): LiveMessage {
  return { ...row, authorName: maskName(name) };
}

/** Oldest first. */
export async function listRecentMessages(context: Context, liveStreamId: string): Promise<LiveMessage[]> {
  const rows = await selectMessages(context, liveStreamId)
    .where('isDeleted', '=', false)
    .orderBy('sequence', 'desc')
    .limit(HISTORY_MESSAGE_COUNT)
    .execute();
  return rows.reverse().map(toMessage);
}

export async function listMessagesAfter(
  context: Context,
  liveStreamId: string,
  sequence: number,
): Promise<LiveMessage[]> {
  const rows = await selectMessages(context, liveStreamId)
    .where('isDeleted', '=', false)
    .where('sequence', '>', sequence)
    .orderBy('sequence')
    .limit(MAX_KEPT_MESSAGES)
    .execute();
  return rows.map(toMessage);
}
