import { randomUUID } from 'node:crypto';
import { addDuration, MINUTE_MS, SECOND_MS } from '@mall/core/time/durations';
import { sql } from 'kysely';
import { defineServerState } from '../../platform/cluster/server-state.ts';
import type { Context } from '../../platform/context.ts';

export const AUDIENCE_INTERVAL_MS = 2 * SECOND_MS;
/** The viewers of a process that has stopped reporting no longer count after this. */
const REPORT_TTL_MS = 4 * AUDIENCE_INTERVAL_MS;

const getProcessId = defineServerState(() => randomUUID());

export function floorToMinute(instant: Date): Date {
  return addDuration(instant, -(instant.getTime() % MINUTE_MS));
}

export async function reportViewerCount(
  context: Context,
  liveStreamId: string,
  viewerCount: number,
): Promise<void> {
  const reportedAt = context.clock.now();
  const key = { liveStreamId, minute: floorToMinute(reportedAt), processId: getProcessId(context) };
  await context.db
    .insertInto('liveViewerCounts')
    .values({ ...key, viewerCount, reportedAt, peakCount: viewerCount })
    .onConflict((conflict) =>
      conflict.columns(['liveStreamId', 'minute', 'processId']).doUpdateSet({
        viewerCount,
        reportedAt,
        peakCount: sql`greatest(live_viewer_counts.peak_count, excluded.peak_count)`,
      }),
    )
    .execute();
}

export async function saveHearts({ db }: Context, id: string, count: number): Promise<void> {
  await db
    .updateTable('liveStreams')
    .set((eb) => ({ heartCount: eb('heartCount', '+', count) }))
    .where('id', '=', id)
    .execute();
}

/** The totals over all processes. */
export function getAudience({ db, clock }: Context, id: string) {
  const oldestReportAt = addDuration(clock.now(), -REPORT_TTL_MS);
  const latestReports = db
    .selectFrom('liveViewerCounts')
    .distinctOn('processId')
    .select('viewerCount')
    .where('liveStreamId', '=', id)
    .where('minute', '>=', floorToMinute(oldestReportAt))
    .where('reportedAt', '>', oldestReportAt)
    .orderBy('processId')
    .orderBy('minute', 'desc');
  return db
    .selectFrom('liveStreams')
    .select([
      'heartCount',
      sql<number>`(select coalesce(sum(viewer_count), 0) from ${latestReports} as reports)`.as('viewerCount'),
    ])
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
}
