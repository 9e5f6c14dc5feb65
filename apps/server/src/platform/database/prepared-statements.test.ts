import { startTestServer } from '@mall/dev-server/testing/test-server';
import { range } from 'es-toolkit';
import { sql } from 'kysely';
import { afterAll, expect, test, vi } from 'vitest';
import { defineQuery, type Placeholders } from './define-query.ts';
import { createStatementNames, MAX_STATEMENT_COUNT, MIN_RUN_COUNT } from './prepared-statements.ts';

const server = await startTestServer();
afterAll(server.close);

function listFinalNames(texts: string[]): (string | undefined)[] {
  const { getName } = createStatementNames();
  return texts.map((text) =>
    range(MIN_RUN_COUNT)
      .map(() => getName(text))
      .at(-1),
  );
}

test('a frequent statement is prepared', async () => {
  const { rows } = await server.db.connection().execute(async (db) => {
    for (const index of range(MIN_RUN_COUNT)) await sql`select ${index}::int`.execute(db);
    return sql`select statement from pg_prepared_statements`.execute(db);
  });

  expect(rows).toContainEqual({ statement: 'select $1::int' });
});

test('a paged list is never named', () => {
  expect(listFinalNames(['select id from orders where status = $1 limit $2'])).toEqual([undefined]);
});

test('the number of named statements is bounded', () => {
  const texts = range(MAX_STATEMENT_COUNT + 1).map((index) => `select $1 + ${index}`);

  expect(listFinalNames(texts).filter(Boolean)).toHaveLength(MAX_STATEMENT_COUNT);
});

test('a statement whose columns a migration changed fails once and is then prepared again', async () => {
  await server.db.connection().execute(async (db) => {
    const selectSample = () => sql`select * from samples where id = ${1}`.execute(db);
    await sql`create temporary table samples as select 1 as id`.execute(db);
    await Promise.all(range(MIN_RUN_COUNT).map(selectSample));
    await sql`alter table samples add column label text`.execute(db);

    await expect(selectSample()).rejects.toThrow('cached plan must not change result type');
    const results = await Promise.all(range(MIN_RUN_COUNT).map(selectSample));
    expect(results.at(-1)?.rows).toEqual([{ id: 1, label: null }]);
  });
});

test('a defined query is built once and takes the values of each call', async () => {
  const recordBuild = vi.fn();
  const query = defineQuery(({ db }, { label }: Placeholders<{ label: string }>) => {
    recordBuild();
    return db.selectNoFrom(sql<string>`${label}::text`.as('rowLabel'));
  });

  expect(await query.execute(server, { label: 'first' })).toEqual([{ rowLabel: 'first' }]);
  expect(await query.execute(server, { label: 'second' })).toEqual([{ rowLabel: 'second' }]);
  expect(recordBuild).toHaveBeenCalledOnce();
});

test('a defined query takes an optional parameter that its first call lacked', async () => {
  const query = defineQuery(({ db }, { label }: Placeholders<{ label?: string }>) =>
    db.selectNoFrom(sql<string>`${label ?? 'default'}::text`.as('label')),
  );

  expect(await query.execute(server, { label: undefined })).toEqual([{ label: 'default' }]);
  expect(await query.execute(server, { label: 'given' })).toEqual([{ label: 'given' }]);
});
