import { MAX_QUEUE_COUNT, QUEUES_TOPIC } from '@mall/core/contract/console';
import type { Role } from '@mall/core/contract/fields';
import { sql, type Expression } from 'kysely';
import type { Context } from '../../platform/context.ts';
import { publishTransientEvent } from '../../platform/realtime/publish.ts';
import type { TopicHandler } from '../../platform/realtime/topic-handler.ts';

/** Work that waits for staff. The console's menu shows its count. */
export interface StaffQueue {
  name: string;
  access: 'staff' | 'merchandiser';
  /** Builds, without executing, a query that has one row per waiting item. */
  selectWaiting: (context: Context) => Expression<unknown>;
}

declare module '../../platform/feature.ts' {
  interface Feature {
    staffQueues?: StaffQueue[];
  }
}

export const queuesTopic: TopicHandler = {
  kind: 'staff',
  canJoin: (_context, viewer, id) =>
    `staff:${id}` === QUEUES_TOPIC && viewer !== null && viewer.role !== 'member',
  // Each frame makes a console fetch, so a rush of orders must not send one per order.
  batchIntervalMs: 500,
};

/** Makes open consoles refresh their counts and queue lists, after the commit. */
export function announceQueueChange(context: Context): void {
  publishTransientEvent(context, QUEUES_TOPIC, { type: 'queuesChanged' });
}

/** Counts the queues that `role` may work, in one statement. */
export async function countQueues(
  context: Context,
  queues: StaffQueue[],
  role: Role,
): Promise<Record<string, number>> {
  const countQueries = queues
    .filter(({ access }) => access === 'staff' || access === role)
    .map(
      ({ name, selectWaiting }) => sql`
      select ${name}::text as name, count(*)::integer as count
      from (select from ${selectWaiting(context)} as waiting limit ${MAX_QUEUE_COUNT}) as capped`,
    );
  if (countQueries.length === 0) return {};

  const { rows } = await sql<{
    name: string;
    count: number;
  }>`${sql.join(countQueries, sql` union all `)}`.execute(context.db);
  return Object.fromEntries(rows.map(({ name, count }) => [name, count]));
}
