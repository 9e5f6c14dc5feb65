import { difference } from 'es-toolkit';
import { ApiError } from '../../platform/api-error.ts';
import type { TransactionContext } from '../../platform/context.ts';
import { anyOf } from '../../platform/database/expressions.ts';

interface Attachment {
  uploaderId: string;
  /** The review, post or message that shows the photos. */
  recordId: string;
  photoIds: readonly string[];
  isPublic: boolean;
  /** A member who may read private photos besides the uploader and staff. */
  readerId?: string;
}

/** Refuses a photo that another user uploaded, that another record shows or that was purged. */
export async function attachPhotos(tx: TransactionContext, attachment: Attachment): Promise<void> {
  const { uploaderId, recordId, photoIds, isPublic, readerId = null } = attachment;
  if (photoIds.length === 0) return;

  const attached = await tx.db
    .updateTable('photos')
    .set({ recordId, isPublic, readerId })
    .where('id', '=', anyOf(photoIds))
    .where('userId', '=', uploaderId)
    .where('recordId', 'is', null)
    .returning('id')
    .execute();
  const refusedIds = difference(
    photoIds,
    attached.map((photo) => photo.id),
  );
  if (refusedIds.length > 0) {
    throw new ApiError('photoUnavailable', 'photoIds must be unattached uploads of the caller', {
      details: { photoIds: refusedIds },
    });
  }
}

/** Makes a record's photos private and leaves them to the purge. An edit detaches, then attaches the new list. */
export async function detachPhotos(tx: TransactionContext, recordId: string): Promise<void> {
  await tx.db
    .updateTable('photos')
    .set({ recordId: null, isPublic: false, readerId: null })
    .where('recordId', '=', recordId)
    .execute();
}

export async function setPhotosPublic(
  tx: TransactionContext,
  recordId: string,
  isPublic: boolean,
): Promise<void> {
  await tx.db.updateTable('photos').set({ isPublic }).where('recordId', '=', recordId).execute();
}
