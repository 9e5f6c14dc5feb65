import { MINUTE_MS } from '@mall/core/time/durations';
import { Kysely } from 'kysely';
import { Pool, TypeOverrides, types } from 'pg';
import type { Logger } from 'pino';
import type { Settings } from '../settings.ts';
import { camelCaseResultPlugin, SnakeCaseDialect } from './camel-case.ts';
import { createPreparingPool } from './prepared-statements.ts';
import type { DB } from './tables.generated.ts';

const typeParsers = new TypeOverrides();
// Counts and sums of won stay far below 2^53.
typeParsers.setTypeParser(types.builtins.INT8, Number);
typeParsers.setTypeParser(types.builtins.NUMERIC, Number);
// A date column is a KST day; a Date would shift it by the process's time zone.
typeParsers.setTypeParser(types.builtins.DATE, String);

export function createPool(
  settings: Pick<Settings, 'DATABASE_URL' | 'DATABASE_POOL_SIZE'>,
  logger: Logger,
): Pool {
  const pool = new Pool({
    connectionString: settings.DATABASE_URL,
    max: settings.DATABASE_POOL_SIZE,
    keepAlive: true,
    // A connection that closes takes its prepared statements along, and the default closes one after 10 seconds.
    idleTimeoutMillis: 10 * MINUTE_MS,
    types: typeParsers,
  });
  // Without listeners, a cut connection would end the process. The pool discards the client by itself.
  const logError = (error: Error) => {
    logger.warn({ err: error }, 'Database connection failed');
  };
  pool.on('error', logError);
  pool.on('connect', (client) => client.on('error', logError));
  return pool;
}

export function createQueryBuilder(pool: Pool): Kysely<DB> {
  const dialect = new SnakeCaseDialect({ pool: createPreparingPool(pool) });
  return new Kysely<DB>({ dialect, plugins: [camelCaseResultPlugin] });
}
