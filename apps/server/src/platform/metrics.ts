import { withTimeout } from 'es-toolkit';
import { fastify, type FastifyInstance } from 'fastify';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';
import type { Context } from './context.ts';

const QUEUE_READ_TIMEOUT_MS = 5000;

function collectHttpMetrics(registry: Registry, app: FastifyInstance): void {
  const durations = new Histogram({
    name: 'http_request_duration_seconds',
    help: 'Time to answer a request, by route pattern',
    labelNames: ['method', 'route', 'status'],
    registers: [registry],
  });
  app.addHook('onResponse', ({ method, routeOptions }, reply, done) => {
    const route = routeOptions.url ?? 'unmatched';
    durations.observe({ method, route, status: reply.statusCode }, reply.elapsedTime / 1000);
    done();
  });

  new Gauge({
    name: 'websocket_connections',
    help: 'Open sockets of this process',
    registers: [registry],
    collect() {
      this.set(app.websocketServer.clients.size);
    },
  });
}

function collectDatabaseMetrics(registry: Registry, { pool, boss }: Context): void {
  new Gauge({
    name: 'database_pool_clients',
    help: 'Connections that are busy or idle, and callers that are waiting for one',
    labelNames: ['state'],
    registers: [registry],
    collect() {
      this.set({ state: 'busy' }, pool.totalCount - pool.idleCount);
      this.set({ state: 'idle' }, pool.idleCount);
      this.set({ state: 'waiting' }, pool.waitingCount);
    },
  });

  new Gauge({
    name: 'queue_jobs',
    help: 'Jobs of all processes, as last counted by pg-boss',
    labelNames: ['queue', 'state'],
    registers: [registry],
    async collect() {
      // The other metrics matter most during a database outage, so it must not fail the scrape.
      const queues = await withTimeout(() => boss.getQueues(), QUEUE_READ_TIMEOUT_MS).catch(() => []);
      this.reset();
      for (const { name, queuedCount, activeCount, failedCount } of queues) {
        this.set({ queue: name, state: 'queued' }, queuedCount);
        this.set({ queue: name, state: 'active' }, activeCount);
        this.set({ queue: name, state: 'failed' }, failedCount);
      }
    },
  });
}

/** Serves /metrics on a port of its own until `app` closes, and returns its address. Call it before `app` listens. */
export function serveMetrics(app: FastifyInstance, context: Context): Promise<string> {
  const registry = new Registry();
  collectDefaultMetrics({ register: registry });
  collectHttpMetrics(registry, app);
  collectDatabaseMetrics(registry, context);

  const metricsApp = fastify({ forceCloseConnections: true });
  metricsApp.get('/metrics', async (_request, reply) =>
    reply.type(registry.contentType).send(await registry.metrics()),
  );
  app.addHook('onClose', () => metricsApp.close());
  return metricsApp.listen({ host: context.settings.METRICS_HOST, port: context.settings.METRICS_PORT });
}
