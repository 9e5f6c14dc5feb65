import { randomUUID } from 'node:crypto';
import type { PostgresCursor, PostgresPool, PostgresPoolClient, PostgresQueryResult } from 'kysely';
import { LRUCache } from 'lru-cache';
import { DatabaseError, type Pool } from 'pg';

export const MIN_RUN_COUNT = 10;
/** Each connection keeps a plan for every prepared statement until it closes. */
export const MAX_STATEMENT_COUNT = 500;
const MAX_STATEMENT_LENGTH = 5000;

/** The best plan of a paged list depends on how many rows its filters match, so it is planned for each call. */
const PAGED_LIST_PATTERN = /\blimit \$/;

/** "cached plan must not change result type": another process has migrated a table that the statement returns. */
const STALE_STATEMENT_CODE = '0A000';

/** Names the statements that run often. PostgreSQL parses a named one once per connection and may keep its plan. */
export function createStatementNames() {
  const names = new Map<string, string>();
  const runCounts = new LRUCache<string, number>({ max: MAX_STATEMENT_COUNT });

  function getName(text: string): string | undefined {
    const name = names.get(text);
    if (name !== undefined || names.size >= MAX_STATEMENT_COUNT) return name;
    if (text.length > MAX_STATEMENT_LENGTH || PAGED_LIST_PATTERN.test(text)) return undefined;

    const runCount = (runCounts.get(text) ?? 0) + 1;
    runCounts.set(text, runCount);
    if (runCount >= MIN_RUN_COUNT) names.set(text, randomUUID());
    return names.get(text);
  }

  return {
    getName,
    clearNames: () => {
      names.clear();
    },
  };
}

/** The pool as Kysely uses it, with frequent statements prepared. Kysely itself sends every statement unnamed. */
export function createPreparingPool(pool: Pool): PostgresPool {
  const { getName, clearNames } = createStatementNames();

  async function connect(): Promise<PostgresPoolClient> {
    const client = await pool.connect();

    async function runStatement(text: string, values: unknown[]) {
      const name = values.length > 0 ? getName(text) : undefined;
      try {
        return await client.query(name === undefined ? text : { name, text }, values);
      } catch (error) {
        if (error instanceof DatabaseError && error.code === STALE_STATEMENT_CODE) clearNames();
        throw error;
      }
    }

    function query<Row>(text: string, values: readonly unknown[]): Promise<PostgresQueryResult<Row>>;
    function query<Row>(cursor: PostgresCursor<Row>): PostgresCursor<Row>;
    function query(statement: string | PostgresCursor<unknown>, values: readonly unknown[] = []): unknown {
      if (typeof statement !== 'string') throw new TypeError('statement must be SQL text, not a cursor');
      return runStatement(statement, [...values]);
    }

    return {
      query,
      release: (destroy) => {
        client.release(destroy);
      },
    };
  }

  return { connect, end: () => pool.end(), options: pool.options };
}
