import type { FastifyInstance, onRequestHookHandler } from 'fastify';
import { ApiError } from '../api-error.ts';
import type { Context } from '../context.ts';
import { startDatabaseProbe } from '../database/probe.ts';

/** One instance, since capturing a stack for each refusal would add to the load. */
export const overloadedError = new ApiError(
  'overloaded',
  'The server is overloaded or cannot reach its database. Retry with the same idempotency-key',
  { details: { retryAfterSeconds: 2 } },
);

/** Returns a hook that refuses new requests while the database probe fails, so that admitted ones can finish. */
export function createLoadSheddingHook(app: FastifyInstance, context: Context): onRequestHookHandler {
  const probe = startDatabaseProbe(context);
  app.addHook('onClose', probe.stop);
  return (_request, _reply, done) => {
    done(probe.isPassing() ? undefined : overloadedError);
  };
}
