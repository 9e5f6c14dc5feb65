import { subtle } from 'node:crypto';
import { memoize } from 'es-toolkit';
import { errors, jwtVerify, SignJWT } from 'jose';
import { LRUCache } from 'lru-cache';
import { defineServerState } from '../cluster/server-state.ts';
import type { Context } from '../context.ts';
import { deriveKey } from '../secret-keys.ts';
import type { Settings } from '../settings.ts';

// Deriving and importing the key costs more than checking a signature with it.
const getSigningKey = memoize((settings: Settings) =>
  subtle.importKey('raw', deriveKey(settings, 'session-token'), { name: 'HMAC', hash: 'SHA-256' }, false, [
    'sign',
    'verify',
  ]),
);

// A signature never turns invalid, so it is checked once. Expiry and revocation are the session row's.
const getVerifiedTokens = defineServerState(() => new LRUCache<string, string>({ max: 50_000 }));

export async function signSessionToken({ settings }: Context, sessionId: string): Promise<string> {
  return new SignJWT()
    .setProtectedHeader({ alg: 'HS256' })
    .setJti(sessionId)
    .sign(await getSigningKey(settings));
}

/** Returns the session id, or undefined for a token that this mall did not sign. */
export async function verifySessionToken(context: Context, token: string): Promise<string | undefined> {
  const verifiedTokens = getVerifiedTokens(context);
  const sessionId = verifiedTokens.get(token);
  if (sessionId !== undefined) return sessionId;
  try {
    const { payload } = await jwtVerify(token, await getSigningKey(context.settings), {
      algorithms: ['HS256'],
    });
    verifiedTokens.set(token, payload.jti);
    return payload.jti;
  } catch (error) {
    if (error instanceof errors.JOSEError) return undefined;
    throw error;
  }
}
