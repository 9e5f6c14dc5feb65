/** Returns the function that stops watching. A page keeps running after an uncaught error, so none is fatal. */
export function watchUncaughtErrors(storeError: (error: unknown, isFatal: boolean) => Promise<void>) {
  const controller = new AbortController();
  const options = { signal: controller.signal };
  window.addEventListener('error', (event) => void storeError(event.error, false), options);
  window.addEventListener('unhandledrejection', (event) => void storeError(event.reason, false), options);
  return () => controller.abort();
}
