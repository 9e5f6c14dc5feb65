import { SECOND_MS } from './time/durations.ts';

export const MAX_OVERLOAD_RETRIES = 3;
const MAX_RETRY_AFTER_SECONDS = 5;

/** Jitter keeps the clients that were refused together from returning together. */
export function getOverloadRetryDelayMs(retryAfterSeconds: number): number {
  return Math.min(retryAfterSeconds || 1, MAX_RETRY_AFTER_SECONDS) * SECOND_MS * (1 + Math.random() / 2);
}
