import { addDuration, DAY_MS } from '@mall/core/time/durations';
import type { RecurringJob } from '../../platform/jobs/define-job.ts';

const RETENTION_MS = 30 * DAY_MS;

/** Previews quote their files, depositors' names included, so they are not kept for good. */
export const purgeImportsJob: RecurringJob = {
  name: 'purge-imports',
  cron: '40 4 * * *',
  async run({ db, clock }) {
    await db
      .deleteFrom('spreadsheetImports')
      .where('createdAt', '<', addDuration(clock.now(), -RETENTION_MS))
      .where('status', '<>', 'applying')
      .execute();
  },
};
