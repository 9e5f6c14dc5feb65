import { maskName } from '@mall/core/accounts/mask-name';
import type { LiveMessage } from '@mall/core/contract/live';
import { MAX_KEPT_MESSAGES } from '@mall/core/live/chat';
import { SECOND_MS } from '@mall/core/time/durations';
import type { InferResult } from 'kysely';
import { ApiError } from '../../platform/api-error.ts';
import type { Context, TransactionContext } from '../../platform/context.ts';
import { lockMember } from '../../platform/database/lock-member.ts';
import { runTransaction } from '../../platform/database/transaction.ts';
import { claimIntent, type Intent } from '../../platform/http/idempotency.ts';
import { reserveSequence } from '../../platform/realtime/publish.ts';
import type { Viewer } from '../../platform/sessions/sessions.ts';
import { assertLive, getStream, type Stream } from './stream-queries.ts';
import { wordFilterCache } from './word-list.ts';

const HISTORY_MESSAGE_COUNT = 50;

function selectMessages({ db }: Context, liveStreamId: string) {
  return db
    .selectFrom('liveMessages')
    .innerJoin('users', 'users.id', 'liveMessages.userId')
    .select(['liveMessages.id', 'sequence', 'users.name', 'isHost', 'text'])
    .where('liveStreamId', '=', liveStreamId);
}

function toMessage({ name, ...row }: InferResult<ReturnType<typeof selectMessages>>[number]): LiveMessage {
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

async function assertMayChat(
  tx: TransactionContext,
  userId: string,
  { id: liveStreamId, slowModeSeconds }: Stream,
) {
  if (slowModeSeconds > 0) await lockMember(tx, userId);
  const { isMuted, lastSentAt } = await tx.db
    .selectNoFrom(({ exists, selectFrom }) => [
      exists(
        selectFrom('liveMutes')
          .select('userId')
          .where((eb) => eb.and({ liveStreamId, userId })),
      ).as('isMuted'),
      selectFrom('liveMessages')
        .select((eb) => eb.fn.max('createdAt').as('createdAt'))
        .where((eb) => eb.and({ liveStreamId, userId }))
        .as('lastSentAt'),
    ])
    .executeTakeFirstOrThrow();
  if (isMuted) throw new ApiError('chatMuted', 'The member is muted in this stream');
  if (slowModeSeconds === 0 || lastSentAt === null) return;

  const waitSeconds = Math.ceil(
    slowModeSeconds - (tx.clock.now().getTime() - lastSentAt.getTime()) / SECOND_MS,
  );
  if (waitSeconds > 0) {
    throw new ApiError('slowMode', `Slow mode allows one message every ${slowModeSeconds} seconds`, {
      details: { waitSeconds },
    });
  }
}

export async function postMessage(
  context: Context,
  author: Viewer,
  intent: Intent,
  liveStreamId: string,
  typedText: string,
): Promise<LiveMessage> {
  const stream = await getStream(context, liveStreamId);
  assertLive(stream);
  // Line breaks would let one message fill the chat.
  const text = typedText.replace(/\s+/g, ' ');
  const containsBannedWord = await wordFilterCache.get(context);
  if (containsBannedWord(text)) throw new ApiError('bannedWord', 'text contains a banned word');

  const isHost = author.role === 'merchandiser';
  return runTransaction(context, async (tx) => {
    const { id, isNew } = await claimIntent(tx, intent);
    if (!isNew)
      return toMessage(
        await selectMessages(tx, liveStreamId).where('liveMessages.id', '=', id).executeTakeFirstOrThrow(),
      );
    if (!isHost) await assertMayChat(tx, author.id, stream);
    const sequence = await reserveSequence(tx, `live:${liveStreamId}`);
    await tx.db
      .insertInto('liveMessages')
      .values({ id, liveStreamId, sequence, userId: author.id, isHost, text, createdAt: tx.clock.now() })
      .execute();
    return toMessage({ id, sequence, name: author.name, isHost, text });
  });
}
