import path from 'node:path';
import { readPicture } from '@mall/server/features/catalog/pictures';
import { storePhoto } from '@mall/server/features/photos/photo-files';
import type { Context } from '@mall/server/platform/context';

/** Uploads copies of product pictures as the member's photos, and returns their ids. */
export function copyPicturesToPhotos(context: Context, userId: string, picturePaths: string[]) {
  return Promise.all(
    picturePaths.map(async (picturePath) =>
      storePhoto(context, userId, await readPicture(context, path.basename(picturePath), 400)),
    ),
  );
}
