import { useEffect, useState } from 'react';
import { createEmitter } from '../create-emitter';

/** Smaller differences are network latency, not a change of either clock. */
const MIN_CORRECTION_MS = 1000;

const corrections = createEmitter();
let offsetMs = 0;

export function syncServerClock(headers: Headers) {
  const serverTime = headers.get('x-server-time');
  // A response from an HTTP cache carries the time at which it was first sent.
  const isCacheable = /max-age=[1-9]/.test(headers.get('cache-control') ?? '');
  if (serverTime === null || isCacheable) return;

  const measuredOffsetMs = Number(serverTime) - Date.now();
  if (Math.abs(measuredOffsetMs - offsetMs) < MIN_CORRECTION_MS) return;
  offsetMs = measuredOffsetMs;
  corrections.emit();
}

export function getServerNow(): Date {
  return new Date(Date.now() + offsetMs);
}

/** The server's time. Renders again at each multiple of `intervalMs`, by default on the minute. */
export function useServerNow(intervalMs = 60_000): Date {
  const [now, setNow] = useState(getServerNow);

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    function updateNow() {
      const serverNow = getServerNow();
      setNow(serverNow);
      clearTimeout(timer);
      timer = setTimeout(updateNow, intervalMs - (serverNow.getTime() % intervalMs));
    }
    updateNow();
    const unsubscribe = corrections.subscribe(updateNow);
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [intervalMs]);

  return now;
}
