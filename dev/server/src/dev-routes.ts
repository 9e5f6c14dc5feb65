import { instantSchema } from '@mall/core/contract/fields';
import type { Api } from '@mall/server/platform/http/api';
import type { Server } from '@mall/server/server';
import { z } from 'zod';
import { registerFeedRoutes } from './looping-feed/routes.ts';
import { runDueJobs } from './run-jobs.ts';
import type { Outbox } from './stand-ins/outbox.ts';
import type { SettableClock } from './stand-ins/settable-clock.ts';

/** The looping feed, and what the dev panel reads and sets. */
export function registerDevRoutes(
  server: Server,
  { clock, outbox }: { clock: SettableClock; outbox: Outbox },
): void {
  const api: Api = server.app.withTypeProvider();

  registerFeedRoutes(api);

  api.get('/dev/outbox', () => ({ messages: outbox.messages }));

  api.get('/dev/clock', () => ({ now: clock.now() }));

  api.put('/dev/clock', { schema: { body: z.object({ now: instantSchema }) } }, async (request) => {
    clock.set(request.body.now);
    await runDueJobs(server);
    return { now: clock.now() };
  });
}
