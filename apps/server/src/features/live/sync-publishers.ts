import { MINUTE_MS } from '@mall/core/time/durations';
import type { Context, TransactionContext } from '../../platform/context.ts';
import { anyOf } from '../../platform/database/expressions.ts';
import { runTransaction } from '../../platform/database/transaction.ts';
import type { MediaServer } from '../../platform/media-server.ts';
import { markEnded, markLive } from './lifecycle.ts';
import { lockStream, selectStreams, streamsCache, type Stream } from './stream-queries.ts';

const RECONNECT_TIMEOUT_MS = MINUTE_MS;

type Transition = (tx: TransactionContext, stream: Stream) => Promise<void>;

async function setDisconnectedAt(tx: TransactionContext, id: string, disconnectedAt: Date | null) {
  await tx.db.updateTable('liveStreams').set({ disconnectedAt }).where('id', '=', id).execute();
  streamsCache.invalidate(tx, [id]);
}

const markDisconnected: Transition = (tx, { id }) => setDisconnectedAt(tx, id, tx.clock.now());
const markReconnected: Transition = (tx, { id }) => setDisconnectedAt(tx, id, null);

function findTransition(stream: Stream, isPublishing: boolean, now: Date): Transition | undefined {
  const { status, streamUrl, disconnectedAt } = stream;
  if (streamUrl !== null || status === 'ended') return undefined;
  if (status === 'scheduled') return isPublishing ? markLive : undefined;
  if (disconnectedAt === null) return isPublishing ? undefined : markDisconnected;
  if (isPublishing) return markReconnected;
  return now.getTime() - disconnectedAt.getTime() >= RECONNECT_TIMEOUT_MS ? markEnded : undefined;
}

/** Makes each stream's status follow its publisher. Every process runs it; the row lock lets one apply a transition. */
export async function syncPublishers(context: Context, mediaServer: MediaServer): Promise<void> {
  const publishingIds = await mediaServer.listPublishingStreamIds();
  const streams = await selectStreams(context)
    .where((eb) => eb('status', '=', 'live').or('id', '=', anyOf(publishingIds)))
    .execute();

  for (const stream of streams) {
    const isPublishing = publishingIds.includes(stream.id);
    if (!findTransition(stream, isPublishing, context.clock.now())) continue;
    await runTransaction(context, async (tx) => {
      const lockedStream = await lockStream(tx, stream.id);
      await findTransition(lockedStream, isPublishing, tx.clock.now())?.(tx, lockedStream);
    });
  }
}
