import { addDuration, DAY_MS } from '@mall/core/time/durations';
import type { RecurringJob } from './define-job.ts';

const IDEMPOTENCY_KEY_RETENTION_MS = 30 * DAY_MS;

export const purgeExpiredRowsJob: RecurringJob = {
  name: 'purge-expired-rows',
  cron: '40 4 * * *',
  async run({ db, clock }) {
    const now = clock.now();
    const retentionStart = addDuration(now, -IDEMPOTENCY_KEY_RETENTION_MS);
    await db.deleteFrom('sessions').where('expiresAt', '<=', now).execute();
    await db.deleteFrom('rateLimits').where('expire', '<=', now.getTime()).execute();
    await db.deleteFrom('idempotencyKeys').where('createdAt', '<', retentionStart).execute();
  },
};
