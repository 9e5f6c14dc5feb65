import ImageIcon from 'lucide-react-native/icons/image';
import { useState } from 'react';
import { PixelRatio } from 'react-native';
import { IMAGE_SIZES_PX, MAX_IMAGE_SIZE_PX, type ImageSizePx } from '@mall/core/contract/images';
import { getImageSource } from '../platform/api';
import { Icon } from './icon';
import { Stack } from './layout';
import { RemoteImage } from './remote-image';
import type { Radius } from './tokens';

const PHONE_WIDTH = 400;
// A photo at 3x has over twice the bytes of one at 2x and looks the same.
const MAX_PIXEL_RATIO = 2;

function selectImageSize(longSide: number): ImageSizePx {
  const longSidePx = longSide * Math.min(PixelRatio.get(), MAX_PIXEL_RATIO);
  return IMAGE_SIZES_PX.find((sizePx) => sizePx >= longSidePx) ?? MAX_IMAGE_SIZE_PX;
}

interface PictureProps {
  /** An image path from the API. A placeholder is drawn without one. */
  path: string | null | undefined;
  /** Omit when adjacent text says the same. */
  label?: string;
  /** The width in points, which selects the rendition. */
  width?: number;
  /** Fills the parent's width, with `width` as an estimate. The default when `width` is omitted. */
  fluid?: boolean;
  aspectRatio?: number;
  radius?: Radius | 'none';
  fit?: 'cover' | 'contain';
  /** Sends the session with the request and keeps the image out of the disk cache. */
  isPrivate?: boolean;
}

export function Picture({
  path,
  label = '',
  width,
  fluid = width === undefined,
  aspectRatio = 1,
  radius = 'medium',
  fit = 'cover',
  isPrivate = false,
}: PictureProps) {
  const [failedPath, setFailedPath] = useState<string | null>(null);
  const sizePx = selectImageSize((width ?? PHONE_WIDTH) / Math.min(aspectRatio, 1));

  return (
    <Stack
      align="center"
      justify="center"
      background={fit === 'cover' ? 'surface' : undefined}
      radius={radius === 'none' ? undefined : radius}
      style={{ width: fluid ? '100%' : width, aspectRatio, overflow: 'hidden' }}
    >
      {path && path !== failedPath ? (
        <RemoteImage
          source={getImageSource(path, sizePx, { isPrivate })}
          label={label}
          fit={fit}
          isPrivate={isPrivate}
          onError={() => setFailedPath(path)}
        />
      ) : (
        <Icon icon={ImageIcon} color="outline" label={label} />
      )}
    </Stack>
  );
}
