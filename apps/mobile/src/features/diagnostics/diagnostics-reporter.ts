import { SCREEN_NAMES } from '@mall/core/diagnostics/allowed-values';
import { buildErrorEvent } from '@mall/core/diagnostics/build-error-event';
import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { onErrorReported, reportError, takeErrorReports } from '../../platform/error-reports';
import { navigationRef } from '../../platform/navigation';
import { queueEvent, restoreErrors, sendQueuedEvents } from './event-queue';
import { watchUncaughtErrors } from './watch-uncaught-errors';

const SEND_INTERVAL_MS = 30_000;

function watchReportedErrors() {
  function queueReports() {
    for (const { error, source } of takeErrorReports())
      void queueEvent(buildErrorEvent(error, source, false));
  }

  queueReports();
  return onErrorReported(queueReports);
}

/** Going back to a screen does not count it again, which would inflate the funnel. */
function watchScreenViews() {
  const countedRouteKeys = new Set<string>();

  function queueView() {
    const route = navigationRef.getCurrentRoute();
    const screen = SCREEN_NAMES.find((name) => name === route?.name);
    if (!route || !screen || countedRouteKeys.has(route.key)) return;
    countedRouteKeys.add(route.key);
    void queueEvent({ type: 'screenView', screen });
  }

  queueView();
  return navigationRef.addListener('state', queueView);
}

function scheduleBatches() {
  const timer = setInterval(() => void sendQueuedEvents(), SEND_INTERVAL_MS);
  return () => clearInterval(timer);
}

export default function DiagnosticsReporter() {
  useEffect(() => {
    restoreErrors().then(sendQueuedEvents, (error: unknown) => reportError({ error, source: 'StartUp' }));
    const cleanups = [
      watchReportedErrors(),
      watchUncaughtErrors((error, isFatal) => queueEvent(buildErrorEvent(error, 'Uncaught', isFatal))),
      watchScreenViews(),
      scheduleBatches(),
      focusManager.subscribe(() => void sendQueuedEvents()),
    ];
    return () => cleanups.forEach((cleanup) => cleanup());
  }, []);
  return null;
}
