import type { Context } from '@mall/server/platform/context';
import { sql } from 'kysely';

/** The connections to this database that are blocked on a lock. Poll it to stage a race. */
export async function countLockWaiters({ db }: Context): Promise<number> {
  const { rows } = await sql`
    select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`.execute(db);
  return rows.length;
}
