import type { Clock } from '@mall/server/platform/clock';

export interface SettableClock extends Clock {
  set(time: Date | string): void;
  advance(durationMs: number): void;
}

/** Keeps ticking from whatever time it is set to, unless `isFrozen`. */
export function createSettableClock({ isFrozen = false } = {}): SettableClock {
  const createdAtMs = Date.now();
  const readBaseMs = () => (isFrozen ? createdAtMs : Date.now());
  let offsetMs = 0;
  return {
    now: () => new Date(readBaseMs() + offsetMs),
    set(time) {
      offsetMs = new Date(time).getTime() - readBaseMs();
    },
    advance(durationMs) {
      offsetMs += durationMs;
    },
  };
}
