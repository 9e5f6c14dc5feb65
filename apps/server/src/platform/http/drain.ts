import type { FastifyInstance } from 'fastify';

/** Longer than a payment's confirmation and the lookup after it. */
const DRAIN_TIMEOUT_MS = 40_000;
const IDLE_CHECK_INTERVAL_MS = 100;
const GOING_AWAY_CLOSE_CODE = 1001;

/** A `preClose` hook: sends sockets to another server, and closes each HTTP connection once its request is answered. */
export function drainConnections(app: FastifyInstance): void {
  const { server, websocketServer } = app;
  for (const socket of websocketServer.clients) socket.close(GOING_AWAY_CLOSE_CODE);
  websocketServer.close();

  // `server.close` closes only the connections that are idle at that moment, and waits for the others' keep-alive.
  const idleTimer = setInterval(() => {
    server.closeIdleConnections();
  }, IDLE_CHECK_INTERVAL_MS).unref();
  const timeoutTimer = setTimeout(() => {
    server.closeAllConnections();
  }, DRAIN_TIMEOUT_MS).unref();
  server.once('close', () => {
    clearInterval(idleTimer);
    clearTimeout(timeoutTimer);
  });
}

/** The process exits once it has drained. Repeating the signal ends it immediately. */
export function closeOnSignals(app: FastifyInstance): void {
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => {
      app.log.info({ signal }, 'Draining');
      void app.close();
    });
  }
}
