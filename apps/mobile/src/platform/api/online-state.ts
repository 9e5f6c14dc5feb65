import { focusManager, onlineManager } from '@tanstack/react-query';
import { addNetworkStateListener } from 'expo-network';
import { useSyncExternalStore } from 'react';
import { resolveServerUrl } from './connection';

const PROBE_TIMEOUT_MS = 5000;
const PROBE_INTERVAL_MS = 3000;

let isProbing = false;

/**
 * "Online" means that our server answers. The device's own network state can be wrong after the app
 * returns from the background, so a change in it only triggers this probe.
 */
export async function probeServer() {
  if (isProbing) return;
  isProbing = true;
  try {
    const signal = AbortSignal.timeout(PROBE_TIMEOUT_MS);
    const response = await fetch(resolveServerUrl('/api/session'), { credentials: 'omit', signal });
    // A proxy's error page and a captive portal lack this header.
    onlineManager.setOnline(response.headers.has('x-server-time'));
  } catch {
    onlineManager.setOnline(false);
  } finally {
    isProbing = false;
  }
}

/** Returns the function that stops watching. */
export function watchOnlineState() {
  // Removes react-query's default listener, which trusts the browser's online and offline events.
  onlineManager.setEventListener(() => undefined);

  const subscription = addNetworkStateListener(() => void probeServer());
  const timer = setInterval(() => {
    if (!onlineManager.isOnline() && focusManager.isFocused()) void probeServer();
  }, PROBE_INTERVAL_MS);

  return () => {
    subscription.remove();
    clearInterval(timer);
  };
}

const subscribeToOnlineState = (listener: () => void) => onlineManager.subscribe(listener);

export function useIsOnline(): boolean {
  return useSyncExternalStore(subscribeToOnlineState, () => onlineManager.isOnline());
}
