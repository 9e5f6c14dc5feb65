import type { LiveStreamInput, LiveStreamUpdate } from '@mall/core/contract/live-staff';
import { uniq } from 'es-toolkit';
import { ApiError, requireFound } from '../../platform/api-error.ts';
import type { Context, TransactionContext } from '../../platform/context.ts';
import { isConstraintViolation } from '../../platform/database/expressions.ts';
import { runTransaction } from '../../platform/database/transaction.ts';
import { claimIntent, type Intent } from '../../platform/http/idempotency.ts';
import { advanceVersion } from '../console/advance-version.ts';
import { announceMoveJob, releaseAlarmsJob } from './alarms.ts';
import { getRecordingDirectory } from './recordings.ts';
import { announceStreamChange } from './stream-changes.ts';
import { assertNoStreamKey, getIngest } from './stream-keys.ts';
import { lockStream, selectStreams } from './stream-queries.ts';

export async function getStaffStream(context: Context, id: string) {
  const stream = requireFound(
    await selectStreams(context).where('id', '=', id).executeTakeFirst(),
    'Live stream',
  );
  return { ...stream, ingest: getIngest(context, stream) };
}

function assertVideoSource({ mediaServer }: Context, streamUrl: string | null) {
  if (streamUrl === null && !mediaServer)
    throw new ApiError('streamUrlRequired', 'streamUrl is required, because no media server is configured');
}

/** A product that stays keeps its pin and chapter. */
async function saveProducts({ db }: TransactionContext, liveStreamId: string, productIds: string[]) {
  await db
    .deleteFrom('liveStreamProducts')
    .where('liveStreamId', '=', liveStreamId)
    .where('productId', 'not in', productIds)
    .execute();
  try {
    await db
      .insertInto('liveStreamProducts')
      .values(uniq(productIds).map((productId, position) => ({ liveStreamId, productId, position })))
      .onConflict((conflict) =>
        conflict
          .columns(['liveStreamId', 'productId'])
          .doUpdateSet((eb) => ({ position: eb.ref('excluded.position') })),
      )
      .execute();
  } catch (error) {
    if (!isConstraintViolation(error, 'live_stream_products_product_id_fkey')) throw error;
    throw new ApiError('invalidInput', 'productIds contains an unknown product');
  }
}

export function createStream(context: Context, intent: Intent, { productIds, ...columns }: LiveStreamInput) {
  assertNoStreamKey(columns);
  assertVideoSource(context, columns.streamUrl);
  return runTransaction(context, async (tx) => {
    const { id, isNew } = await claimIntent(tx, intent);
    if (isNew) {
      await tx.db
        .insertInto('liveStreams')
        .values({ id, ...columns })
        .execute();
      await saveProducts(tx, id, productIds);
      announceStreamChange(tx, id);
    }
    return getStaffStream(tx, id);
  });
}

export function updateStream(
  context: Context,
  id: string,
  { productIds, version, ...columns }: LiveStreamUpdate,
) {
  assertNoStreamKey(columns);
  return runTransaction(context, async (tx) => {
    await advanceVersion(tx, 'liveStreams', id, version);
    const stream = await lockStream(tx, id);
    if (stream.status !== 'ended') assertVideoSource(tx, columns.streamUrl);

    const startsAt = stream.status === 'scheduled' ? columns.startsAt : stream.startsAt;
    const disconnectedAt = columns.streamUrl === null ? stream.disconnectedAt : null;
    await tx.db
      .updateTable('liveStreams')
      .set({ ...columns, startsAt, disconnectedAt })
      .where('id', '=', id)
      .execute();
    await saveProducts(tx, id, productIds);
    if (startsAt.getTime() !== stream.startsAt.getTime()) await announceMoveJob.enqueue(tx, { id });
    announceStreamChange(tx, id);
    return getStaffStream(tx, id);
  });
}

export async function deleteStream(context: Context, id: string): Promise<void> {
  await runTransaction(context, async (tx) => {
    const { status, title } = await lockStream(tx, id);
    if (status === 'live')
      throw new ApiError('streamStillLive', `Live stream ${id} must end before it is deleted`);
    await tx.db.deleteFrom('liveStreams').where('id', '=', id).execute();
    await releaseAlarmsJob.enqueue(tx, { id, title, message: 'liveCancelled' });
    announceStreamChange(tx, id);
  });
  await context.media.remove(getRecordingDirectory(id));
}
