import { addDuration, MINUTE_MS } from '@mall/core/time/durations';
import { getKstDayStart } from '@mall/core/time/kst';
import { sql, type RawBuilder } from 'kysely';
import type { Context, TransactionContext } from '../../platform/context.ts';
import type { DashboardMetric } from '../../platform/database/tables.generated.ts';
import { runTransaction } from '../../platform/database/transaction.ts';
import { metricQueries, type Bucket } from './metrics.ts';

/** An order becomes visible a moment after its `paid_at`, so the rollups stay this far behind the clock. */
const COMMIT_MARGIN_MS = 2 * MINUTE_MS;

/** Recomputes the buckets from the start of the watermark's day, so a repeat or a missed run changes no figure. */
export async function rollUpMetrics({ db, clock }: TransactionContext): Promise<void> {
  const { rolledUpUntil } = await db
    .selectFrom('dashboardWatermark')
    .select('rolledUpUntil')
    .forUpdate()
    .executeTakeFirstOrThrow();
  const until = addDuration(clock.now(), -COMMIT_MARGIN_MS);
  const from = getKstDayStart(rolledUpUntil < until ? rolledUpUntil : until);

  for (const [metric, selectBuckets] of Object.entries(metricQueries)) {
    await sql`delete from dashboard_rollups where metric = ${metric} and bucket_start >= ${from}`.execute(db);
    await sql`
      insert into dashboard_rollups (metric, bucket_start, subject_id, item_count, total)
      select ${metric}, * from (${selectBuckets({ from, until })}) as buckets`.execute(db);
  }
  await db.updateTable('dashboardWatermark').set({ rolledUpUntil: until }).execute();
}

/** Builds a subquery of every bucket up to the present. The one that holds the watermark has two rows. */
type SelectBuckets = (metric: DashboardMetric) => RawBuilder<Bucket>;

/** Runs `read` on one snapshot, so that a concurrent rollup cannot make it count an order twice. */
export function readMetrics<Result>(
  context: Context,
  read: (tx: TransactionContext, selectBuckets: SelectBuckets) => Promise<Result>,
): Promise<Result> {
  return runTransaction(context, async (tx) => {
    await sql`set transaction isolation level repeatable read, read only`.execute(tx.db);
    const { rolledUpUntil } = await tx.db
      .selectFrom('dashboardWatermark')
      .select('rolledUpUntil')
      .executeTakeFirstOrThrow();
    const liveRange = { from: rolledUpUntil, until: getKstDayStart(tx.clock.now(), 1) };
    return read(
      tx,
      (metric) => sql`(
        select bucket_start, subject_id, item_count, total from dashboard_rollups where metric = ${metric}
        union all ${metricQueries[metric](liveRange)}
      )`,
    );
  });
}
