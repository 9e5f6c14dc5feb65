import { SECOND_MS } from '@mall/core/time/durations';
import type { FastifyInstance, onRequestHookHandler, onSendHookHandler } from 'fastify';
import { getInvalidationCount } from '../cluster/cache.ts';
import type { Context } from '../context.ts';
import { appendHook } from './append-hook.ts';

/** A second outlasts V8's young generation, so each stored body grows the heap. A popular page is among the first. */
const MAX_BODY_COUNT = 200;

declare module 'fastify' {
  interface FastifyContextConfig {
    /** For a read whose answer to a guest changes only with its URL, the clock or a cache invalidation. */
    isSharedByGuests?: boolean;
  }
  interface FastifyRequest {
    /** Where a guest's response is to be stored. Null for a member, and for a response that came from there. */
    guestBodies: Map<string, string> | null;
  }
}

/**
 * Prices and serialises a page once for all the guests who ask for it within the same second of the clock.
 * Any cache invalidation ends that second early. Register it after `enforceAccess`, which finds the viewer.
 */
export function shareGuestResponses(app: FastifyInstance, context: Context): void {
  let current = { second: 0, invalidationCount: 0, bodiesByUrl: new Map<string, string>() };

  // The map is replaced, not cleared, so a request that began before the change stores its body in the discarded one.
  function getCurrentBodies(): Map<string, string> {
    const second = Math.floor(context.clock.now().getTime() / SECOND_MS);
    const invalidationCount = getInvalidationCount(context);
    if (second !== current.second || invalidationCount !== current.invalidationCount)
      current = { second, invalidationCount, bodiesByUrl: new Map() };
    return current.bodiesByUrl;
  }

  const sendStoredBody: onRequestHookHandler = (request, reply, done) => {
    const bodiesByUrl = request.viewer ? null : getCurrentBodies();
    const body = bodiesByUrl?.get(request.url);
    if (body) {
      reply.type('application/json; charset=utf-8').send(body);
      return;
    }
    request.guestBodies = bodiesByUrl;
    done();
  };

  const storeBody: onSendHookHandler = ({ guestBodies, url }, reply, payload, done) => {
    const isStorable = reply.statusCode === 200 && typeof payload === 'string';
    if (isStorable && guestBodies && guestBodies.size < MAX_BODY_COUNT) guestBodies.set(url, payload);
    done();
  };

  app.decorateRequest('guestBodies', null);
  app.addHook('onRoute', (route) => {
    if (!route.config?.isSharedByGuests || route.method !== 'GET') return;
    route.onRequest = appendHook(route.onRequest, sendStoredBody);
    route.onSend = appendHook(route.onSend, storeBody);
  });
}
