import { SECOND_MS } from '@mall/core/time/durations';
import { z } from 'zod';
import { ApiError } from '../../platform/api-error.ts';
import type { Context } from '../../platform/context.ts';
import type { Api } from '../../platform/http/api.ts';
import { repeatTask } from './repeat-task.ts';
import { canPublish } from './stream-keys.ts';
import { syncPublishers } from './sync-publishers.ts';

const authorizationSchema = z.object({
  action: z.string().max(20),
  path: z.string().max(200),
  password: z.string().max(200),
});

/** Polls rather than taking MediaMTX's hooks, because a hook that fires during a restart is lost. */
function pollPublishers(api: Api, context: Context) {
  const { mediaServer } = context;
  if (!mediaServer) return;
  let stopPolling: (() => Promise<void>) | undefined;
  api.addHook('onReady', () => {
    stopPolling = repeatTask(context, 'sync-publishers', SECOND_MS, () =>
      syncPublishers(context, mediaServer),
    );
  });
  api.addHook('onClose', async () => {
    await stopPolling?.();
  });
}

export function registerIngestRoutes(api: Api, context: Context): void {
  pollPublishers(api, context);

  api.post(
    '/live-ingest/authorize',
    {
      config: { access: 'signed' },
      schema: {
        operationId: 'authorizePublisher',
        summary: "Check a publisher's stream key for MediaMTX",
        body: authorizationSchema,
        response: { 204: z.undefined() },
      },
    },
    async ({ body }, reply) => {
      if (body.action !== 'publish' || !(await canPublish(context, body.path, body.password)))
        throw new ApiError('unauthenticated', 'The stream key is wrong, or the stream has ended');
      return reply.status(204).send();
    },
  );
}
