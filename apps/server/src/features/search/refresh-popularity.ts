import { addDuration, DAY_MS } from '@mall/core/time/durations';
import { sql } from 'kysely';
import type { Context } from '../../platform/context.ts';
import { anyRowOf } from '../../platform/database/expressions.ts';
import type { RecurringJob } from '../../platform/jobs/define-job.ts';
import { invalidateListings } from './listing-cache.ts';

const POPULARITY_WINDOW_MS = 7 * DAY_MS;

/** Sets each listing's popularity to the units paid for within the window and not cancelled or returned. */
async function refreshPopularity(context: Context): Promise<void> {
  const windowStart = addDuration(context.clock.now(), -POPULARITY_WINDOW_MS);
  const recentOrderIds = context.db.selectFrom('orders').select('id').where('paidAt', '>=', windowStart);
  // SKIP LOCKED leaves the rows of a running import to the next run, so the two cannot deadlock.
  const { numAffectedRows } = await sql`
    with sales as (
      select product_id, count(*) as unit_count
      from order_lines join order_units on order_line_id = order_lines.id
      where order_id = ${anyRowOf(recentOrderIds)} and status = 'live'
      group by product_id
    ), changes as (
      select product_id, coalesce(unit_count, 0) as popularity
      from product_listings left join sales using (product_id)
      where popularity <> coalesce(unit_count, 0)
      for update of product_listings skip locked
    )
    update product_listings set popularity = changes.popularity
    from changes where changes.product_id = product_listings.product_id
  `.execute(context.db);
  if (numAffectedRows) invalidateListings(context);
}

export const refreshPopularityJob: RecurringJob = {
  name: 'refresh-popularity',
  cron: '*/10 * * * *',
  run: refreshPopularity,
};
