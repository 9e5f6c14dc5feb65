import { daySchema, idSchema } from '@mall/core/contract/fields';
import type { Page, PageQuery } from '@mall/core/contract/pagination';
import { sql, type Expression, type RawBuilder, type SqlBool } from 'kysely';
import { z } from 'zod';
import type { Context } from '../../platform/context.ts';
import { containsText } from '../../platform/database/expressions.ts';
import { buildPage, decodeCursor } from '../../platform/database/pagination.ts';

const ascending = { direction: sql`asc`, operator: sql`>` };
const descending = { direction: sql`desc`, operator: sql`<` };

const sortOrders = {
  byText: { keySchema: z.string(), ...ascending },
  byPosition: { keySchema: z.int32(), ...ascending },
  byDay: { keySchema: daySchema, ...ascending },
  latestFirst: { keySchema: z.iso.datetime().startsWith('2'), ...descending },
};
export type SortOrder = keyof typeof sortOrders;

export interface SortedRow {
  id: string;
  sortKey: string | number | Date;
}

/** The first `limit` rows of `source` after `cursor`, in the order of `sortKey` and `id`. */
export function selectSortedRows<Row extends SortedRow>(
  source: Expression<Row>,
  order: SortOrder,
  { cursor, limit }: PageQuery,
): RawBuilder<Row> {
  const { keySchema, direction, operator } = sortOrders[order];
  const lastKey = decodeCursor(z.tuple([keySchema, idSchema]), cursor);
  return sql`
    select * from ${source} as records
    where ${lastKey ? sql`(sort_key, id) ${operator} (${sql.join(lastKey)})` : sql`true`}
    order by sort_key ${direction}, id ${direction}
    limit ${limit}`;
}

export async function fetchSortedPage<Row extends SortedRow>(
  { db }: Context,
  source: Expression<Row>,
  order: SortOrder,
  { cursor, limit }: PageQuery,
): Promise<Page<Row>> {
  const { rows } = await selectSortedRows(source, order, { cursor, limit: limit + 1 }).execute(db);
  return buildPage(rows, limit, (row) => [row.sortKey, row.id]);
}

export function splitWords(search = ''): string[] {
  return search.match(/\S+/g) ?? [];
}

/** Every word of `search` occurs in one of `columns`. An empty search matches every row. */
export function matchesSearch(columns: string[], search: string | undefined): Expression<SqlBool> {
  const text = sql<string>`concat_ws(' ', ${sql.join(columns.map((column) => sql.ref(column)))})`;
  const conditions = splitWords(search).map((word) => containsText(text, word));
  return sql`(${sql.join([sql`true`, ...conditions], sql` and `)})`;
}
