import { Client } from 'pg';
import type { Logger } from 'pino';

const RECONNECT_DELAY_MS = 500;
const MAX_PAYLOAD_BYTES = 7999;
const MAX_QUEUED_PAYLOADS = 10_000;

interface NotifyConnectionOptions {
  databaseUrl: string;
  logger: Logger;
  onPayload: (payload: string) => void;
  onReconnect: () => void;
}

/**
 * A reconnecting LISTEN/NOTIFY connection outside the pool. NOTIFY takes a database-wide lock at commit,
 * so it is sent here, in batches, and never from a business transaction.
 */
export function createNotifyConnection({
  databaseUrl,
  logger,
  onPayload,
  onReconnect,
}: NotifyConnectionOptions) {
  const queue: string[] = [];
  let client: Client | undefined;
  let flushing: Promise<void> | undefined;
  let reconnecting: Promise<void> | undefined;
  let reconnectTimer: NodeJS.Timeout | undefined;
  let isStopped = false;

  function logError(error: unknown) {
    logger.warn({ err: error }, 'LISTEN/NOTIFY failed');
  }

  function scheduleReconnect() {
    client = undefined;
    clearTimeout(reconnectTimer);
    if (isStopped) return;
    reconnectTimer = setTimeout(() => {
      reconnecting = connect().then(onReconnect).catch(logError);
    }, RECONNECT_DELAY_MS);
  }

  async function connect() {
    const newClient = new Client({
      connectionString: databaseUrl,
      keepAlive: true,
      application_name: 'onshop-listener',
    });
    newClient.on('error', logError);
    newClient.on('end', scheduleReconnect);
    newClient.on('notification', ({ payload = '' }) => {
      try {
        onPayload(payload);
      } catch (error) {
        logError(error);
      }
    });
    await newClient.connect();
    await newClient.query('listen mall');
    client = newClient;
    flushQueue();
  }

  // Payloads leave the queue only once sent, so those of a failed batch follow the reconnect.
  function flushQueue() {
    if (!client || flushing || queue.length === 0) return;
    const batch = [...queue];
    flushing = client.query("select pg_notify('mall', unnest($1::text[]))", [batch]).then(
      () => {
        queue.splice(0, batch.length);
        flushing = undefined;
        flushQueue();
      },
      (error: unknown) => {
        flushing = undefined;
        logError(error);
      },
    );
  }

  function send(payload: string) {
    const byteCount = Buffer.byteLength(payload);
    if (byteCount > MAX_PAYLOAD_BYTES || queue.length >= MAX_QUEUED_PAYLOADS) {
      logger.error({ byteCount, queuedCount: queue.length }, 'NOTIFY payload dropped');
      return;
    }
    queue.push(payload);
    flushQueue();
  }

  async function stop() {
    isStopped = true;
    clearTimeout(reconnectTimer);
    await reconnecting;
    while (flushing) await flushing;
    await client?.end();
  }

  return { start: connect, send, stop };
}
