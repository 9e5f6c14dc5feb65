import { timeoutManager } from '@tanstack/react-query';

/**
 * Returns a function that cancels TanStack Query's timeouts. Its retry delay and its persister's throttle last a second
 * and survive `queryClient.clear()`, which is longer than Jest waits for a worker to exit.
 */
export function trackQueryTimeouts(): () => void {
  const timeoutIds: ReturnType<typeof setTimeout>[] = [];
  timeoutManager.setTimeoutProvider<ReturnType<typeof setTimeout>>({
    setTimeout(callback, delayMs) {
      const timeoutId = setTimeout(callback, delayMs);
      timeoutIds.push(timeoutId);
      return timeoutId;
    },
    clearTimeout: (timeoutId) => clearTimeout(timeoutId),
    setInterval: (callback, delayMs) => setInterval(callback, delayMs),
    clearInterval: (intervalId) => clearInterval(intervalId),
  });
  return () => timeoutIds.forEach((timeoutId) => clearTimeout(timeoutId));
}
