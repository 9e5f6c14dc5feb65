import { getRandomValues } from 'expo-crypto';
import { useCallback, useRef } from 'react';
import { isTransientError } from './api-error';

type IdempotencyHeader = Record<'idempotency-key', string>;

/** For an intent that is stored and sent later. Screens use `useIdempotencyKey`. */
export function createIdempotencyKey(): string {
  // A version 4 UUID. Browsers lack randomUUID on plain HTTP, such as a server on the local network.
  const bytes = getRandomValues(new Uint8Array(15));
  const hex = Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
  return hex.replace(/(.{8})(.{4})(.{3})(.{3})(.{12})/, '$1-$2-4$3-8$4-$5');
}

/**
 * Returns `withIdempotencyKey(intent, send)`. While the outcome of a request is unknown, an equal
 * `intent` reuses its key, so a retry cannot apply twice. A success or a refusal discards the key.
 */
export function useIdempotencyKey() {
  const keysByIntent = useRef(new Map<string, string>());

  return useCallback(
    async <Result>(intent: unknown, send: (header: IdempotencyHeader) => Promise<Result>) => {
      const serializedIntent = JSON.stringify(intent);
      const key = keysByIntent.current.get(serializedIntent) ?? createIdempotencyKey();
      keysByIntent.current.set(serializedIntent, key);
      try {
        const result = await send({ 'idempotency-key': key });
        keysByIntent.current.delete(serializedIntent);
        return result;
      } catch (error) {
        if (!isTransientError(error)) keysByIntent.current.delete(serializedIntent);
        throw error;
      }
    },
    [],
  );
}
