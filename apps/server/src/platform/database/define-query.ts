import { sql, type Compilable, type CompiledQuery, type Expression, type RawBuilder } from 'kysely';
import type { Context } from '../context.ts';

export type Database = Pick<Context, 'db'>;

/** What a query is built from in place of the values of `Params`. */
export type Placeholders<Params> = { [Key in keyof Params]: Expression<Exclude<Params[Key], undefined>> };

class Placeholder {
  readonly key: string;

  constructor(key: string) {
    this.key = key;
  }
}

/**
 * A query for a hot path: Kysely builds and compiles it once for each set of parameter names, not for each call.
 * Every value that varies, the time included, must therefore be a parameter.
 */
export function defineQuery<Params extends object, Row>(
  buildQuery: (database: Database, placeholders: Placeholders<Params>) => Compilable<Row>,
) {
  const compiledQueries = new Map<string, CompiledQuery<Row>>();

  function getCompiledQuery({ db }: Database, keys: string[]): CompiledQuery<Row> {
    const cacheKey = keys.join();
    let query = compiledQueries.get(cacheKey);
    if (!query) {
      const placeholders: Record<string, unknown> = Object.fromEntries(
        keys.map((key) => [key, sql.val(new Placeholder(key))]),
      );
      query = buildQuery({ db }, placeholders as Placeholders<Params>).compile();
      compiledQueries.set(cacheKey, query);
    }
    return query;
  }

  async function execute(database: Database, params: Params): Promise<Row[]> {
    const values = params as Record<string, unknown>;
    // As in Kysely, an undefined value leaves its column out.
    const query = getCompiledQuery(
      database,
      Object.keys(values).filter((key) => values[key] !== undefined),
    );
    const parameters = query.parameters.map((parameter) =>
      parameter instanceof Placeholder ? values[parameter.key] : parameter,
    );
    const { rows } = await database.db.executeQuery<Row>({ ...query, parameters });
    return rows;
  }

  async function executeTakeFirst(database: Database, params: Params): Promise<Row | undefined> {
    const [row] = await execute(database, params);
    return row;
  }

  async function executeTakeFirstOrThrow(database: Database, params: Params): Promise<Row> {
    const [row] = await execute(database, params);
    if (row === undefined) throw new Error('The query returned no row');
    return row;
  }

  return { execute, executeTakeFirst, executeTakeFirstOrThrow };
}

/** `defineQuery` for a statement that is written with the `sql` tag. */
export function defineRawQuery<Params extends object, Row>(
  buildStatement: (placeholders: Placeholders<Params>, database: Database) => RawBuilder<Row>,
) {
  return defineQuery<Params, Row>(({ db }, placeholders) => ({
    compile: () => buildStatement(placeholders, { db }).compile(db),
  }));
}
