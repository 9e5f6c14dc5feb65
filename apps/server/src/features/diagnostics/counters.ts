import type { DiagnosticBatch } from '@mall/core/contract/diagnostics';
import { addDays, getKstDay } from '@mall/core/time/kst';
import { sql } from 'kysely';
import type { Context } from '../../platform/context.ts';
import type { RecurringJob } from '../../platform/jobs/define-job.ts';

const RETENTION_DAYS = 90;

/** Adds the events to today's counters. Rows are locked in key order, so concurrent batches cannot deadlock. */
export async function countEvents({ db, clock }: Context, batch: DiagnosticBatch): Promise<void> {
  const { appVersion, platform, osVersion, model, events } = batch;
  const day = getKstDay(clock.now());
  const device = [platform, osVersion, model].filter((part) => part !== null).join(' ');
  await sql`
    with batch as (
      select * from jsonb_to_recordset(${JSON.stringify(events)}::jsonb) as event(
        type text, screen text, fingerprint text, source text, "errorName" text, "isFatal" boolean, line int, "column" int
      )
    ), counted_views as (
      insert into screen_view_counts (day, app_version, platform, screen, event_count)
      select ${day}, ${appVersion}, ${platform}, screen, count(*)
      from batch where type = 'screenView'
      group by screen order by screen
      on conflict on constraint screen_view_counts_pkey
      do update set event_count = screen_view_counts.event_count + excluded.event_count
    )
    insert into app_error_counts
      (day, app_version, device, fingerprint, source, error_name, is_fatal, position, event_count)
    select ${day}, ${appVersion}, ${device}, fingerprint, source, "errorName", "isFatal", line || ':' || "column", count(*)
    from batch where type = 'error'
    group by fingerprint, source, "errorName", "isFatal", line, "column"
    order by fingerprint, source, "errorName", "isFatal", line, "column"
    on conflict on constraint app_error_counts_pkey
    do update set event_count = app_error_counts.event_count + excluded.event_count`.execute(db);
}

export const purgeDiagnosticsJob: RecurringJob = {
  name: 'purge-diagnostics',
  cron: '20 4 * * *',
  async run({ db, clock }) {
    const lastExpiredDay = addDays(getKstDay(clock.now()), -RETENTION_DAYS);
    await db.deleteFrom('screenViewCounts').where('day', '<=', lastExpiredDay).execute();
    await db.deleteFrom('appErrorCounts').where('day', '<=', lastExpiredDay).execute();
  },
};
