import { createEmitter } from './create-emitter';

interface ErrorReport {
  error: unknown;
  /** The route name of the screen that failed, or the name of the failing module. */
  source: string;
}

const MAX_PENDING_REPORTS = 20;

const reports = createEmitter<ErrorReport>();
// Crash reporting loads after the first screen, so earlier reports wait here.
const pendingReports: ErrorReport[] = [];

/** For unexpected errors that the app recovered from. */
export function reportError(report: ErrorReport) {
  if (pendingReports.length < MAX_PENDING_REPORTS) pendingReports.push(report);
  reports.emit(report);
}

export const onErrorReported = reports.subscribe;

/** Returns the reports made since the last call. */
export function takeErrorReports(): ErrorReport[] {
  return pendingReports.splice(0);
}
