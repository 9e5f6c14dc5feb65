import type { LiveMessage } from '@mall/core/contract/live';
import { addDuration, SECOND_MS } from '@mall/core/time/durations';
import { sql } from 'kysely';
import { ApiError } from '../../platform/api-error.ts';
import type { Context } from '../../platform/context.ts';
import { isConstraintViolation } from '../../platform/database/expressions.ts';
import { sequenceChannel } from '../../platform/realtime/publish.ts';
import type { Viewer } from '../../platform/sessions/sessions.ts';
import { toMessage } from './messages.ts';
import { assertNoStreamKey } from './stream-keys.ts';
import { assertLive, getStream } from './stream-queries.ts';
import { wordFilterCache } from './word-list.ts';

interface MessageInput {
  liveStreamId: string;
  idempotencyKey: string;
  text: string;
}

interface NewMessage extends MessageInput {
  userId: string;
  isHost: boolean;
}

/**
 * One statement, so that the room's sequence counter is never locked across a round trip.
 * Stores nothing when the author is muted, is too early for slow mode, or has used the idempotency key before.
 */
async function insertMessage(context: Context, message: NewMessage, slowModeSeconds: number) {
  const { liveStreamId, userId, isHost, text, idempotencyKey } = message;
  const now = context.clock.now();
  const topic = `live:${liveStreamId}`;
  try {
    const { rows } = await sql<{ id: string; sequence: number }>`
      with admitted as (
        insert into live_chat_authors as author (live_stream_id, user_id, last_sent_at)
        values (${liveStreamId}, ${userId}, ${now})
        on conflict (live_stream_id, user_id) do update set last_sent_at = excluded.last_sent_at
        where not author.is_muted
          and (${slowModeSeconds === 0} or author.last_sent_at <= ${addDuration(now, -slowModeSeconds * SECOND_MS)})
        returning user_id
      ), counter as (
        insert into topic_sequences (topic, last_sequence) select ${topic}, 1 from admitted
        on conflict (topic) do update set last_sequence = topic_sequences.last_sequence + 1
        returning last_sequence
      )
      insert into live_messages (live_stream_id, sequence, user_id, is_host, text, idempotency_key, created_at)
      select ${liveStreamId}, last_sequence, ${userId}, ${isHost}, ${text}, ${idempotencyKey}, ${now} from counter
      returning id, sequence`.execute(context.db);
    const [stored] = rows;
    if (stored) context.bus.publish(sequenceChannel, { topic, sequence: stored.sequence });
    return stored;
  } catch (error) {
    if (isConstraintViolation(error, 'live_messages_sent_once')) return undefined;
    throw error;
  }
}

async function findRepeatedMessage(
  { db }: Context,
  { userId, idempotencyKey, liveStreamId, text }: NewMessage,
) {
  const stored = await db
    .selectFrom('liveMessages')
    .selectAll()
    .where((eb) => eb.and({ userId, idempotencyKey }))
    .executeTakeFirst();
  if (stored && (stored.liveStreamId !== liveStreamId || stored.text !== text))
    throw new ApiError(
      'idempotencyKeyReused',
      `idempotency-key ${idempotencyKey} was used for a different message`,
    );
  return stored;
}

async function createRefusal(
  { db, clock }: Context,
  { liveStreamId, userId }: NewMessage,
  slowModeSeconds: number,
) {
  const { isMuted, lastSentAt } = await db
    .selectFrom('liveChatAuthors')
    .selectAll()
    .where((eb) => eb.and({ liveStreamId, userId }))
    .executeTakeFirstOrThrow();
  if (isMuted) return new ApiError('chatMuted', 'The member is muted in this stream');
  const elapsedSeconds = (clock.now().getTime() - lastSentAt.getTime()) / SECOND_MS;
  return new ApiError('slowMode', `Slow mode allows one message every ${slowModeSeconds} seconds`, {
    details: { waitSeconds: Math.max(1, Math.ceil(slowModeSeconds - elapsedSeconds)) },
  });
}

export async function postMessage(
  context: Context,
  author: Pick<Viewer, 'id' | 'name' | 'role'>,
  input: MessageInput,
): Promise<LiveMessage> {
  const stream = await getStream(context, input.liveStreamId);
  assertLive(stream);
  assertNoStreamKey(input);
  // Line breaks would let one message fill the chat.
  const text = input.text.replace(/\s+/g, ' ');
  const containsBannedWord = await wordFilterCache.get(context);
  if (containsBannedWord(text)) throw new ApiError('bannedWord', 'text contains a banned word');

  const isHost = author.role === 'merchandiser';
  const slowModeSeconds = isHost ? 0 : stream.slowModeSeconds;
  const message = { ...input, text, userId: author.id, isHost };
  const stored =
    (await insertMessage(context, message, slowModeSeconds)) ?? (await findRepeatedMessage(context, message));
  if (!stored) throw await createRefusal(context, message, slowModeSeconds);
  return toMessage({ id: stored.id, sequence: stored.sequence, name: author.name, isHost, text });
}
