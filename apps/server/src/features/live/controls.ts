import type { LiveControls } from '@mall/core/contract/live-staff';
import { ApiError } from '../../platform/api-error.ts';
import type { Context } from '../../platform/context.ts';
import { runTransaction } from '../../platform/database/transaction.ts';
import { recordPin } from './chapters.ts';
import { assertNoStreamKey } from './stream-keys.ts';
import { lockStream, streamsCache } from './stream-queries.ts';

/** Changes only the given controls and leaves `version` alone, so a host never conflicts with an editor. */
export function updateControls(context: Context, id: string, controls: LiveControls): Promise<void> {
  assertNoStreamKey(controls);
  const { pinnedProductId } = controls;
  return runTransaction(context, async (tx) => {
    const { status, productIds } = await lockStream(tx, id);
    if (pinnedProductId && !productIds.includes(pinnedProductId))
      throw new ApiError('invalidInput', "pinnedProductId is not one of the stream's products");
    await tx.db.updateTable('liveStreams').set(controls).where('id', '=', id).execute();
    if (pinnedProductId && status === 'live') await recordPin(tx, id, pinnedProductId);
    streamsCache.invalidate(tx, [id]);
  });
}
