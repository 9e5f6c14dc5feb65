import { hkdfSync } from 'node:crypto';
import type { Settings } from './settings.ts';

/** Derives a 256-bit key from SECRET_KEY. Each purpose has its own, so a value cannot be replayed across uses. */
export function deriveKey(settings: Settings, purpose: string): Uint8Array {
  return new Uint8Array(hkdfSync('sha256', settings.SECRET_KEY, '', purpose, 32));
}
