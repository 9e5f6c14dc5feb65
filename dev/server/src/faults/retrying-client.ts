import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Cluster } from './cluster.ts';

const RETRY_DELAY_MS = 100;

/** Sends a request to the processes in turn, with one idempotency key, until one of them acknowledges it. */
export function createRetryingClient({ processes }: Cluster, onInternalError: (path: string) => void) {
  let requestCount = 0;

  /** Resolves to undefined when the connection fails. */
  async function fetchReply(path: string, init: RequestInit) {
    requestCount += 1;
    try {
      const response = await fetch(new URL(path, processes[requestCount % processes.length]?.url), init);
      return { status: response.status, text: await response.text() };
    } catch {
      return undefined;
    }
  }

  return async function postRequest<Body>(
    caller: { token: string },
    path: string,
    body: object,
  ): Promise<Body> {
    const headers = { authorization: `Bearer ${caller.token}`, 'idempotency-key': randomUUID() };
    const content =
      body instanceof FormData
        ? { headers, body }
        : { headers: { ...headers, 'content-type': 'application/json' }, body: JSON.stringify(body) };

    for (;;) {
      const reply = await fetchReply(path, { method: 'POST', ...content });
      if (reply?.status === 200) return JSON.parse(reply.text) as Body;
      if (reply && reply.status < 500) throw new Error(`POST ${path} was refused: ${reply.text}`);
      if (reply?.status === 500) onInternalError(path);
      await sleep(RETRY_DELAY_MS);
    }
  };
}

export type PostRequest = ReturnType<typeof createRetryingClient>;
