import type { Page, PageQuery } from '@mall/core/contract/pagination';
import {
  sql,
  type OrderByDirection,
  type SelectQueryBuilder,
  type SqlBool,
  type StringReference,
} from 'kysely';
import { z } from 'zod';
import { ApiError } from '../api-error.ts';
import { assertStorable } from './storable-input.ts';

/** A column that the query selects under its own name, so that a cursor can be read from a row. */
type SelectedColumn<DB, Table extends keyof DB, Row> = Extract<
  StringReference<DB, Table>,
  keyof Row | `${string}.${keyof Row & string}`
>;

/** Reads the sort key of the previous page's last row. */
export function decodeCursor<Key>(keySchema: z.ZodType<Key>, cursor: string | undefined): Key | undefined {
  if (!cursor) return undefined;
  try {
    const key = keySchema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
    assertStorable(key);
    return key;
  } catch {
    throw new ApiError('invalidInput', 'cursor is not a nextCursor of this list');
  }
}

/** Takes the rows of a query with `limit + 1`; the extra row only shows that another page exists. */
export function buildPage<Row>(rows: Row[], limit: number, getSortKey: (row: Row) => unknown[]): Page<Row> {
  const items = rows.slice(0, limit);
  const lastItem = items.at(-1);
  if (rows.length <= limit || lastItem === undefined) return { items, nextCursor: null };
  return { items, nextCursor: Buffer.from(JSON.stringify(getSortKey(lastItem))).toString('base64url') };
}

/**
 * Fetches one page of `query` in the order of the columns of `sortKey`, which together are unique. Each column's schema
 * validates its value in the cursor.
 */
export async function fetchPage<DB, Table extends keyof DB, Row extends Record<string, unknown>>(
  query: SelectQueryBuilder<DB, Table, Row>,
  sortKey: NoInfer<Partial<Record<SelectedColumn<DB, Table, Row>, z.ZodType>>>,
  direction: OrderByDirection,
  { cursor, limit }: PageQuery,
): Promise<Page<Row>> {
  const columns = Object.keys(sortKey).map((column) => sql.ref(column));
  let pageQuery = query.limit(limit + 1);
  for (const column of columns) pageQuery = pageQuery.orderBy(column, direction);

  const lastKey = decodeCursor(z.tuple(Object.values(sortKey) as [z.ZodType, ...z.ZodType[]]), cursor);
  if (lastKey) {
    const operator = direction === 'asc' ? sql`>` : sql`<`;
    pageQuery = pageQuery.where(sql<SqlBool>`(${sql.join(columns)}) ${operator} (${sql.join(lastKey)})`);
  }

  const rows: Row[] = await pageQuery.execute();
  const fieldNames = Object.keys(sortKey).map((column) => column.replace(/^\w+\./, ''));
  return buildPage(rows, limit, (row) => fieldNames.map((name) => row[name]));
}

export function mapPage<Row, Item>({ items, nextCursor }: Page<Row>, toItem: (row: Row) => Item): Page<Item> {
  return { items: items.map(toItem), nextCursor };
}
