import { SECOND_MS } from '@mall/core/time/durations';
import { ApiError } from '../../platform/api-error.ts';
import type { Context, TransactionContext } from '../../platform/context.ts';
import { runTransaction } from '../../platform/database/transaction.ts';
import { releaseAlarmsJob } from './alarms.ts';
import { recordPin, saveChapters } from './chapters.ts';
import { saveRecordingJob } from './recordings.ts';
import { announceStreamChange } from './stream-changes.ts';
import { assertLive, lockStream, type Stream } from './stream-queries.ts';

/** `stream` is locked and scheduled. */
export async function markLive(
  tx: TransactionContext,
  { id, title, pinnedProductId }: Stream,
): Promise<void> {
  await tx.db
    .updateTable('liveStreams')
    .set({ status: 'live', startsAt: tx.clock.now() })
    .where('id', '=', id)
    .execute();
  if (pinnedProductId) await recordPin(tx, id, pinnedProductId);
  await releaseAlarmsJob.enqueue(tx, { id, title, message: 'liveStarted' });
  announceStreamChange(tx, id);
}

/** `stream` is locked and live. */
export async function markEnded(tx: TransactionContext, { id, startsAt, streamUrl }: Stream): Promise<void> {
  const endedAt = tx.clock.now();
  const isRecorded = streamUrl === null;
  await tx.db
    .updateTable('liveStreams')
    .set({ status: 'ended', endedAt, disconnectedAt: null, recordingStatus: isRecorded ? 'pending' : 'none' })
    .where('id', '=', id)
    .execute();
  const durationSeconds = (endedAt.getTime() - startsAt.getTime()) / SECOND_MS;
  await saveChapters(tx, id, [{ startsAt, durationSeconds }]);
  if (isRecorded) await saveRecordingJob.enqueue(tx, { id });
  announceStreamChange(tx, id);
}

/** For a stream with an address of its own. One that uses the media server starts when its host publishes. */
export function startStream(context: Context, id: string): Promise<void> {
  return runTransaction(context, async (tx) => {
    const stream = await lockStream(tx, id);
    if (stream.status === 'live') return;
    if (stream.status === 'ended') throw new ApiError('streamAlreadyStarted', `Live stream ${id} has ended`);
    if (stream.streamUrl === null)
      throw new ApiError('streamUrlRequired', 'A stream without streamUrl starts when its host publishes');
    await markLive(tx, stream);
  });
}

export function endStream(context: Context, id: string): Promise<void> {
  return runTransaction(context, async (tx) => {
    const stream = await lockStream(tx, id);
    if (stream.status === 'ended') return;
    assertLive(stream);
    await markEnded(tx, stream);
  });
}
