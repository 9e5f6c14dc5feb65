import type { FastifyInstance, FastifyRequest } from 'fastify';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { ApiError } from '../api-error.ts';
import type { Context } from '../context.ts';
import { computeKeyedHash } from '../secret-keys.ts';
import { appendHook } from './append-hook.ts';
import { getClientAddress } from './client-address.ts';

/** Routes that share a name share the allowance. */
export interface RateLimit {
  name: string;
  maxRequests: number;
  windowSeconds: number;
}

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Counted per member, and per address for guests. Carriers share addresses, so be generous with guests. */
    rateLimit?: RateLimit;
  }
}

function createLimiter(context: Context, limit: RateLimit): RateLimiterPostgres {
  return new RateLimiterPostgres({
    storeClient: context.pool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: limit.name,
    points: limit.maxRequests,
    duration: limit.windowSeconds,
  });
}

// Subjects are personal data, so only a keyed hash is stored.
function hashSubject({ settings }: Context, subject: string): string {
  return computeKeyedHash(settings, 'rate-limit', subject);
}

/** Counts one request of `subject` (a member, phone number or address) across all processes. Call it outside transactions. */
export async function consumeRateLimit(context: Context, limit: RateLimit, subject: string): Promise<void> {
  try {
    await createLimiter(context, limit).consume(hashSubject(context, subject));
  } catch (error) {
    if (!(error instanceof RateLimiterRes)) throw error;
    throw new ApiError('rateLimited', `Rate limit ${limit.name} exceeded`, {
      details: { retryAfterSeconds: Math.ceil(error.msBeforeNext / 1000) },
    });
  }
}

export async function resetRateLimit(context: Context, limit: RateLimit, subject: string): Promise<void> {
  await createLimiter(context, limit).delete(hashSubject(context, subject));
}

export function enforceRateLimits(app: FastifyInstance, context: Context): void {
  app.addHook('onRoute', (route) => {
    const rateLimit = route.config?.rateLimit;
    if (!rateLimit) return;
    route.onRequest = appendHook(route.onRequest, (request: FastifyRequest) =>
      consumeRateLimit(context, rateLimit, request.viewer?.id ?? getClientAddress(request)),
    );
  });
}
