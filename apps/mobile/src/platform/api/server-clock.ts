import { useEffect, useState } from 'react';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { createStoreStorage } from '../storage';

/** Smaller differences are network latency, not a change of either clock. */
const MIN_CORRECTION_MS = 1000;

/** Stored, so that a device with a wrong clock still finds today's schedule after an offline start. */
export const clockOffsetStore = create<{ offsetMs: number }>()(
  persist(() => ({ offsetMs: 0 }), {
    name: 'clock-offset',
    storage: createStoreStorage(),
    skipHydration: true,
  }),
);

export function syncServerClock(headers: Headers) {
  const serverTime = headers.get('x-server-time');
  // A response from an HTTP cache carries the time at which it was first sent.
  const isCacheable = /max-age=[1-9]/.test(headers.get('cache-control') ?? '');
  if (serverTime === null || isCacheable) return;

  const measuredOffsetMs = Number(serverTime) - Date.now();
  if (Math.abs(measuredOffsetMs - clockOffsetStore.getState().offsetMs) < MIN_CORRECTION_MS) return;
  clockOffsetStore.setState({ offsetMs: measuredOffsetMs });
}

export function getServerNow(): Date {
  return new Date(Date.now() + clockOffsetStore.getState().offsetMs);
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
    const unsubscribe = clockOffsetStore.subscribe(updateNow);
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [intervalMs]);

  return now;
}
