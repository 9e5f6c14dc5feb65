/** Returns the function that stops watching. */
export function watchUncaughtErrors(storeError: (error: unknown, isFatal: boolean) => Promise<void>) {
  const defaultHandler = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal = false) => {
    // The default handler ends the process after a fatal error, so it runs last.
    void storeError(error, isFatal).finally(() => defaultHandler(error, isFatal));
  });
  return () => ErrorUtils.setGlobalHandler(defaultHandler);
}
