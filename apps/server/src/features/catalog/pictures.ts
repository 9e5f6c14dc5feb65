import { randomUUID } from 'node:crypto';
import type { ImageSizePx } from '@mall/core/contract/images';
import type { Context } from '../../platform/context.ts';
import { API_PREFIX } from '../../platform/http/api.ts';
import { readImage, storeImage } from '../../platform/media/images.ts';
import type { MediaKey } from '../../platform/media/media-store.ts';

function getMediaKey(pictureId: string): MediaKey {
  return `pictures/${pictureId}`;
}

/** Stores a public picture and returns the path that serves it. A stored picture never changes. */
export async function storePicture({ media }: Context, input: Buffer): Promise<string> {
  const pictureId = randomUUID();
  await storeImage(media, getMediaKey(pictureId), input);
  return `${API_PREFIX}/pictures/${pictureId}`;
}

export function readPicture({ media }: Context, pictureId: string, sizePx: ImageSizePx): Promise<Buffer> {
  return readImage(media, getMediaKey(pictureId), sizePx);
}
