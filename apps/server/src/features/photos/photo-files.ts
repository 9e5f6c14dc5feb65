import { randomUUID } from 'node:crypto';
import type { ImageSizePx } from '@mall/core/contract/images';
import { addDuration, DAY_MS } from '@mall/core/time/durations';
import type { Expression } from 'kysely';
import { requireFound } from '../../platform/api-error.ts';
import type { Context, TransactionContext } from '../../platform/context.ts';
import { anyRowOf } from '../../platform/database/expressions.ts';
import { runTransaction } from '../../platform/database/transaction.ts';
import type { RecurringJob } from '../../platform/jobs/define-job.ts';
import { readImage, storeImage } from '../../platform/media/images.ts';
import type { MediaKey } from '../../platform/media/media-store.ts';
import type { Viewer } from '../../platform/sessions/sessions.ts';

// A draft on a device refers to its photos by id, so they outlive a short absence.
const UNATTACHED_RETENTION_MS = 7 * DAY_MS;
const PURGE_BATCH_SIZE = 100;

function getMediaKey(photo: { id: string; userId: string }): MediaKey {
  return `users/${photo.userId}/${photo.id}`;
}

/** Returns the id of the new photo, which is private and unattached. */
export async function storePhoto(context: Context, userId: string, input: Buffer): Promise<string> {
  const photo = { id: randomUUID(), userId, createdAt: context.clock.now() };
  // The row comes first, so that the purge also finds the files of an upload that was interrupted.
  await context.db.insertInto('photos').values(photo).execute();
  await storeImage(context.media, getMediaKey(photo), input);
  return photo.id;
}

export async function readPhoto(
  { db, media }: Context,
  viewer: Viewer | null,
  photoId: string,
  sizePx: ImageSizePx,
): Promise<{ data: Buffer; isPublic: boolean }> {
  let query = db.selectFrom('photos').select(['id', 'userId', 'isPublic']).where('id', '=', photoId);
  if (!viewer) {
    query = query.where('isPublic', '=', true);
  } else if (viewer.role === 'member') {
    query = query.where((eb) => eb.or({ isPublic: true, userId: viewer.id, readerId: viewer.id }));
  }
  const photo = requireFound(await query.executeTakeFirst(), 'Photo');
  return { data: await readImage(media, getMediaKey(photo), sizePx), isPublic: photo.isPublic };
}

/**
 * Deletes the photos that `photoIds` selects, and returns their count.
 * The rows stay locked until their files are gone, so a concurrent attach fails instead of losing its files.
 */
export async function deletePhotos(
  { db, media }: TransactionContext,
  photoIds: Expression<{ id: string }>,
): Promise<number> {
  const photos = await db
    .deleteFrom('photos')
    .where('id', '=', anyRowOf(photoIds))
    .returning(['id', 'userId'])
    .execute();
  await Promise.all(photos.map((photo) => media.remove(getMediaKey(photo))));
  return photos.length;
}

function purgeBatch(context: Context): Promise<number> {
  return runTransaction(context, async (tx) => {
    const expiredIds = tx.db
      .selectFrom('photos')
      .select('id')
      .where('recordId', 'is', null)
      .where('createdAt', '<', addDuration(tx.clock.now(), -UNATTACHED_RETENTION_MS))
      .limit(PURGE_BATCH_SIZE)
      .forUpdate()
      .skipLocked();
    return deletePhotos(tx, expiredIds);
  });
}

export const purgeUnattachedPhotosJob: RecurringJob = {
  name: 'purge-unattached-photos',
  cron: '50 4 * * *',
  async run(context) {
    let purgedCount;
    do purgedCount = await purgeBatch(context);
    while (purgedCount === PURGE_BATCH_SIZE);
  },
};
