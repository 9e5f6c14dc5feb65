import { randomUUID } from 'node:crypto';
import type { ImageSizePx } from '@mall/core/contract/images';
import type { Context } from '../../platform/context.ts';
import { API_PREFIX } from '../../platform/http/api.ts';
import { readImage, storeImage } from '../../platform/media/images.ts';
import type { MediaKey } from '../../platform/media/media-store.ts';

export const PICTURE_PATH_PREFIX = `${API_PREFIX}/pictures/`;

function getMediaKey(pictureId: string): MediaKey {
  return `pictures/${pictureId}`;
}

/** Stores a public picture and returns the path that serves it. A stored picture never changes. */
export async function storePicture({ db, clock, media }: Context, input: Buffer): Promise<string> {
  const pictureId = randomUUID();
  // The row comes first, so that the purge also finds the files of an upload that was interrupted.
  await db.insertInto('pictures').values({ id: pictureId, unusedSince: clock.now() }).execute();
  await storeImage(media, getMediaKey(pictureId), input);
  return PICTURE_PATH_PREFIX + pictureId;
}

export function readPicture({ media }: Context, pictureId: string, sizePx: ImageSizePx): Promise<Buffer> {
  return readImage(media, getMediaKey(pictureId), sizePx);
}

/** The row goes last, so that the purge repeats a deletion that was interrupted. */
export async function deletePicture({ db, media }: Context, pictureId: string): Promise<void> {
  await media.remove(getMediaKey(pictureId));
  await db.deleteFrom('pictures').where('id', '=', pictureId).execute();
}
