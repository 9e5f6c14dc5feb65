import type { RecurringJob } from '../../platform/jobs/define-job.ts';

// Hourly, because a verification holds the number of someone who may never have signed up.
export const purgeExpiredCodesJob: RecurringJob = {
  name: 'purge-expired-codes',
  cron: '20 * * * *',
  async run({ db, clock }) {
    const now = clock.now();
    await db.deleteFrom('phoneVerifications').where('expiresAt', '<=', now).execute();
    await db.deleteFrom('passwordResets').where('expiresAt', '<=', now).execute();
  },
};
