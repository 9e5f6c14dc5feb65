import { mapKeys } from 'es-toolkit';
import { sql, type Expression } from 'kysely';
import { toSnakeCase } from './camel-case.ts';
import type { DB } from './tables.generated.ts';

export function toJsonRows(rows: readonly Record<string, unknown>[]): string {
  return JSON.stringify(rows.map((row) => mapKeys(row, (_value, key) => toSnakeCase(key))));
}

/** An insert of `toJsonRows(rows)`. Its SQL text is the same for any number of rows, even none. */
export function insertJsonRows<Table extends keyof DB>(
  tableName: Table,
  columnNames: readonly (keyof DB[Table] & string)[],
  jsonRows: Expression<string>,
) {
  const table = sql.table(tableName);
  const columns = sql.join(columnNames.map((name) => sql.ref(name)));
  return sql`insert into ${table} (${columns}) select ${columns} from json_populate_recordset(null::${table}, ${jsonRows})`;
}
