import { CompactEncrypt, compactDecrypt } from 'jose';
import { deriveKey } from './secret-keys.ts';
import type { Settings } from './settings.ts';

/** Returns a compact JWE (AES-256-GCM) under the key that SECRET_KEY gives for `purpose`. */
export function encryptText(settings: Settings, purpose: string, text: string): Promise<string> {
  return new CompactEncrypt(new TextEncoder().encode(text))
    .setProtectedHeader({ alg: 'dir', enc: 'A256GCM' })
    .encrypt(deriveKey(settings, purpose));
}

export async function decryptText(
  settings: Settings,
  purpose: string,
  encryptedText: string,
): Promise<string> {
  const { plaintext } = await compactDecrypt(encryptedText, deriveKey(settings, purpose));
  return new TextDecoder().decode(plaintext);
}
