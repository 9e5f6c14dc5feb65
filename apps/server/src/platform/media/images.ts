import { IMAGE_SIZES_PX, MAX_IMAGE_SIZE_PX, type ImageSizePx } from '@mall/core/contract/images';
import { memoize } from 'es-toolkit';
import sharp from 'sharp';
import { z } from 'zod';
import { ApiError, requireFound } from '../api-error.ts';
import type { MediaKey, MediaStore } from './media-store.ts';

const MAX_INPUT_PIXELS = 50_000_000;

export const IMAGE_CONTENT_TYPE = 'image/webp';

export const imageQuerySchema = z.object({
  size: z.coerce.number().pipe(z.literal(IMAGE_SIZES_PX)).default(MAX_IMAGE_SIZE_PX),
});

function getRenditionKey(key: MediaKey, sizePx: ImageSizePx): MediaKey {
  return `${key}/${String(sizePx)}.webp`;
}

// Re-encoding applies the EXIF rotation and drops all metadata, location included.
async function encodeRenditions(input: Buffer) {
  try {
    const image = sharp(input, { limitInputPixels: MAX_INPUT_PIXELS, autoOrient: true });
    const { format, width, height } = await image.metadata();
    if (!['jpeg', 'png', 'webp'].includes(format)) throw new Error(`Unsupported format ${format}`);
    // Images are never enlarged, so the sizes beyond the original share one encoding.
    const encode = memoize((longSidePx: number) =>
      image.clone().resize(longSidePx, longSidePx, { fit: 'inside' }).webp({ effort: 2 }).toBuffer(),
    );
    const originalSizePx = Math.max(width, height);
    return await Promise.all(
      IMAGE_SIZES_PX.map(async (sizePx) => ({
        sizePx,
        data: await encode(Math.min(sizePx, originalSizePx)),
      })),
    );
  } catch {
    throw new ApiError('invalidImage', 'The file is not a JPEG, PNG or WebP image of at most 50 megapixels');
  }
}

/** Validates an uploaded image and stores one rendition for each size under `key`. */
export async function storeImage(media: MediaStore, key: MediaKey, input: Buffer): Promise<void> {
  const renditions = await encodeRenditions(input);
  await Promise.all(renditions.map(({ sizePx, data }) => media.write(getRenditionKey(key, sizePx), data)));
}

export async function readImage(media: MediaStore, key: MediaKey, sizePx: ImageSizePx): Promise<Buffer> {
  return requireFound(await media.read(getRenditionKey(key, sizePx)), 'Image');
}
