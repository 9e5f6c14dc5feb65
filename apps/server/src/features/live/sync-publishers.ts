import { addDuration, MINUTE_MS } from '@mall/core/time/durations';
import type { Context, TransactionContext } from '../../platform/context.ts';
import { anyOf } from '../../platform/database/expressions.ts';
import { runTransaction } from '../../platform/database/transaction.ts';
import type { MediaServer } from '../../platform/media-server.ts';
import { markEnded, markLive } from './lifecycle.ts';
import { lockStream, selectStreams, streamsCache, type Stream } from './stream-queries.ts';

const RECONNECT_TIMEOUT_MS = MINUTE_MS;
/** Longer, because viewers may still have a picture while only the control API is unreachable. */
const OUTAGE_TIMEOUT_MS = 5 * MINUTE_MS;

type Transition = (tx: TransactionContext, stream: Stream) => Promise<void>;

async function setDisconnectedAt(tx: TransactionContext, id: string, disconnectedAt: Date | null) {
  await tx.db.updateTable('liveStreams').set({ disconnectedAt }).where('id', '=', id).execute();
  streamsCache.invalidate(tx, [id]);
}

async function setUnreachableSince({ db }: Context, id: string, unreachableSince: Date | null) {
  await db.updateTable('liveStreams').set({ unreachableSince }).where('id', '=', id).execute();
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

/** Ends the streams whose media server has been unreachable for OUTAGE_TIMEOUT_MS. */
function recordOutage(context: Context): Promise<void> {
  return runTransaction(context, async (tx) => {
    const now = tx.clock.now();
    const streams = await selectStreams(tx)
      .where('status', '=', 'live')
      .where('streamUrl', 'is', null)
      .orderBy('id')
      .forNoKeyUpdate()
      .execute();
    for (const stream of streams) {
      if (stream.unreachableSince === null) await setUnreachableSince(tx, stream.id, now);
      else if (now >= addDuration(stream.unreachableSince, OUTAGE_TIMEOUT_MS)) await markEnded(tx, stream);
    }
  });
}

/** Makes each stream's status follow its publisher. Every process runs it; the row lock lets one apply a transition. */
export async function syncPublishers(context: Context, mediaServer: MediaServer): Promise<void> {
  const publishingIds = await mediaServer.listPublishingStreamIds().catch(async (error: unknown) => {
    await recordOutage(context);
    throw error;
  });
  const streams = await selectStreams(context)
    .where((eb) => eb('status', '=', 'live').or('id', '=', anyOf(publishingIds)))
    .execute();

  for (const stream of streams) {
    // Any process that gets an answer clears it, so one that is cut off alone ends no stream.
    if (stream.unreachableSince !== null) await setUnreachableSince(context, stream.id, null);
    const isPublishing = publishingIds.includes(stream.id);
    if (!findTransition(stream, isPublishing, context.clock.now())) continue;
    await runTransaction(context, async (tx) => {
      const lockedStream = await lockStream(tx, stream.id);
      await findTransition(lockedStream, isPublishing, tx.clock.now())?.(tx, lockedStream);
    });
  }
}
