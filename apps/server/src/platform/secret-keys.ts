import { createHmac, hkdfSync } from 'node:crypto';
import type { Settings } from './settings.ts';

/** Derives a 256-bit key from SECRET_KEY. Each purpose has its own, so a value cannot be replayed across uses. */
export function deriveKey(settings: Settings, purpose: string): Uint8Array {
  return new Uint8Array(hkdfSync('sha256', settings.SECRET_KEY, '', purpose, 32));
}

/** For values that must be matched later but not stored. Without SECRET_KEY, guesses cannot be tested against it. */
export function computeKeyedHash(settings: Settings, purpose: string, value: string): string {
  return createHmac('sha256', deriveKey(settings, purpose)).update(value).digest('base64url');
}
