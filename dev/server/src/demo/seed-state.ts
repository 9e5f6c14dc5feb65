// Seed steps call use cases that commit on their own, so a marker row stands for the transaction around them.
import type { Client, Pool } from 'pg';

type SeedState = 'started' | 'complete';

export async function readSeedState(connection: Pool | Client): Promise<SeedState | undefined> {
  const table = await connection.query(
    "select from pg_tables where schemaname = 'demo' and tablename = 'seed'",
  );
  if (table.rowCount === 0) return undefined;
  const { rows } = await connection.query<{ state: SeedState }>('select state from demo.seed');
  return rows[0]?.state;
}

export async function markSeedStarted(pool: Pool): Promise<void> {
  await pool.query("create schema demo; create table demo.seed as select 'started' as state");
}

export async function markSeedComplete(pool: Pool): Promise<void> {
  await pool.query("update demo.seed set state = 'complete'");
}

/**
 * Empties a database whose seed was interrupted. Call it before the migrations. Nothing else is lost: the mall
 * was empty when the seed started, and the dev server listens only after the seed completes.
 */
export async function discardInterruptedSeed(client: Client): Promise<void> {
  if ((await readSeedState(client)) !== 'started') return;
  await client.query('drop schema demo, pgboss, public cascade; create schema public');
}
