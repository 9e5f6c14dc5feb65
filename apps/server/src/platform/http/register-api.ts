import type { FastifyInstance } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import type { Context } from '../context.ts';
import { assertStorable } from '../database/storable-input.ts';
import type { Feature } from '../feature.ts';
import { registerSocketRoute } from '../realtime/socket-route.ts';
import { enforceAccess } from './access.ts';
import { API_PREFIX } from './api.ts';
import { shareGuestResponses } from './guest-responses.ts';
import { createLoadSheddingHook } from './load-shedding.ts';
import { enforceRateLimits } from './rate-limit.ts';
import { recordStaffActions } from './staff-log.ts';

/** Mounts the features' routes and topics under /api, behind the access rules. /ready says whether they admit requests. */
export async function registerApi(
  app: FastifyInstance,
  context: Context,
  features: Feature[],
): Promise<void> {
  const shedLoad = createLoadSheddingHook(app, context);
  app.get('/ready', { onRequest: shedLoad }, () => ({ status: 'ok' }));

  await app.register(
    (scope, _options, finishRegistration) => {
      scope.addHook('onRequest', (_request, reply, done) => {
        // The app counts down and derives statuses by this clock, whatever the phone's says.
        reply.header('x-server-time', context.clock.now().getTime());
        reply.header('cache-control', 'no-store');
        done();
      });
      scope.addHook('onRequest', shedLoad);
      enforceAccess(scope, context);
      enforceRateLimits(scope, context);
      shareGuestResponses(scope, context);
      scope.addHook('preHandler', ({ params, query, body }, _reply, done) => {
        for (const input of [params, query, body]) assertStorable(input);
        done();
      });
      recordStaffActions(scope, context);

      const api = scope.withTypeProvider<ZodTypeProvider>();
      registerSocketRoute(
        api,
        context,
        features.flatMap((feature) => feature.topics ?? []),
      );
      for (const registerRoutes of features.flatMap((feature) => feature.routes ?? []))
        registerRoutes(api, context);
      finishRegistration();
    },
    { prefix: API_PREFIX },
  );
}
