import { createEmitter } from './create-emitter';

interface ErrorReport {
  error: unknown;
  /** The route name of the screen that failed, or the name of the failing module. */
  source: string;
}

/** Unexpected errors that the app recovered from. Crash reporting subscribes with `onErrorReported`. */
export const { emit: reportError, subscribe: onErrorReported } = createEmitter<ErrorReport>();
