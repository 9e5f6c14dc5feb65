import type { ImageSizePx } from '@mall/core/contract/images';
import { getAuthorizationHeaders, resolveServerUrl } from './connection';

function resolveImageUrl(path: string, sizePx: ImageSizePx): string {
  return resolveServerUrl(`${path}?size=${sizePx}`);
}

/** A `source` for expo-image. A private image carries the session token, but only to our own server. */
export function getImageSource(path: string, sizePx: ImageSizePx, { isPrivate = false } = {}) {
  const uri = resolveImageUrl(path, sizePx);
  const headers = getAuthorizationHeaders();
  const sendsToken = isPrivate && 'authorization' in headers && uri.startsWith(resolveServerUrl('/'));
  return { uri, headers: sendsToken ? headers : undefined };
}
