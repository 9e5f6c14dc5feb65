import { sumBy } from 'es-toolkit';
import { sql, type RawBuilder } from 'kysely';
import type { DashboardMetric } from '../../platform/database/tables.generated.ts';

interface TimeRange {
  from: Date;
  /** Exclusive. */
  until: Date;
}

/** A row of `dashboard_rollups`, without its metric. */
export interface Bucket {
  bucketStart: Date;
  subjectId: string | null;
  itemCount: number;
  total: number;
}

function isWithin(column: string, { from, until }: TimeRange) {
  return sql`${sql.ref(column)} >= ${from} and ${sql.ref(column)} < ${until}`;
}

function selectSales(range: TimeRange) {
  return sql<Bucket>`
    select date_trunc('day', paid_at, 'Asia/Seoul'), null::uuid, count(*), sum(total)
    from orders
    where ${isWithin('paid_at', range)} and not is_sponsored
    group by 1`;
}

// OFFSET 0 makes these lateral subqueries read by order id, so their cost follows the range and not the table's size.
function selectBroadcastSales(range: TimeRange) {
  return sql<Bucket>`
    select date_trunc('minute', paid_at), lines.broadcast_id, count(*), sum(lines.total)
    from orders
    cross join lateral (
      select broadcast_id, sum(total) as total
      from order_lines join order_units on order_line_id = order_lines.id
      where order_id = orders.id
      group by broadcast_id
      offset 0
    ) as lines
    where ${isWithin('paid_at', range)} and lines.broadcast_id is not null
    group by 1, 2`;
}

function selectCouponUse(range: TimeRange) {
  return sql<Bucket>`
    select date_trunc('day', paid_at, 'Asia/Seoul'), source_id, count(*), sum(amount)
    from orders
    cross join lateral (
      select source_id, amount from order_discounts where order_id = orders.id and kind <> 'cardBenefit' offset 0
    ) as discounts
    where ${isWithin('paid_at', range)}
    group by 1, 2`;
}

function selectFirstReplies(table: 'chat_threads' | 'inquiries', range: TimeRange) {
  return sql<Bucket>`
    select date_trunc('day', first_answered_at, 'Asia/Seoul'), null::uuid, count(*),
      extract(epoch from sum(first_answered_at - created_at))::bigint
    from ${sql.table(table)}
    where ${isWithin('first_answered_at', range)}
    group by 1`;
}

/** Each computes the buckets of a range from the source tables, with its columns in the order of `Bucket`. */
export const metricQueries: Record<DashboardMetric, (range: TimeRange) => RawBuilder<Bucket>> = {
  sales: selectSales,
  broadcastSales: selectBroadcastSales,
  couponUse: selectCouponUse,
  chatReplies: (range) => selectFirstReplies('chat_threads', range),
  inquiryReplies: (range) => selectFirstReplies('inquiries', range),
};

export function sumSales(buckets: Bucket[] = []) {
  return {
    orderCount: sumBy(buckets, ({ itemCount }) => itemCount),
    salesWon: sumBy(buckets, ({ total }) => total),
  };
}
