import type { Page, PageQuery } from '@mall/core/contract/pagination';
import { sql, type Expression, type SqlBool } from 'kysely';
import type { Context } from '../../platform/context.ts';
import { containsGrams } from '../../platform/database/gram-search.ts';
import {
  fetchSortedPage,
  selectSortedRows,
  splitWords,
  type SortedRow,
  type SortOrder,
} from './sorted-page.ts';

interface Search<Row> {
  source: Expression<Row>;
  order: SortOrder;
  /** A condition on the columns of `source`. */
  isMatch: Expression<SqlBool>;
}

interface IndexLookup {
  /** A subquery of ids that includes every match. */
  candidateIds: Expression<unknown>;
  /** A search counts as common when at least one in this many rows matches it. */
  scannedRowsPerResult: number;
}

/** Each `text` repeats the expression of its table's gram index. A larger table is worth a longer scan. */
const gramIndexes = {
  broadcasts: { text: sql`title || ' ' || format_kst_minute(starts_at)`, scannedRowsPerResult: 40 },
  coupons: { text: sql`name`, scannedRowsPerResult: 20 },
  liveStreams: {
    text: sql`title || ' ' || host_name || ' ' || format_kst_minute(starts_at)`,
    scannedRowsPerResult: 5,
  },
  sellers: { text: sql`name || ' ' || representative || ' ' || business_number`, scannedRowsPerResult: 5 },
};
export type GramIndexedTable = keyof typeof gramIndexes;

export async function countRows({ db }: Context, subquery: Expression<unknown>): Promise<number> {
  const { rowCount } = await db
    .selectFrom(sql`${subquery}`.as('counted'))
    .select(({ fn }) => fn.countAll<number>().as('rowCount'))
    .executeTakeFirstOrThrow();
  return rowCount;
}

/** A bounded scan answers a common search or a short `source`, and the indexes answer the rest. */
export async function fetchSearchPage<Row extends SortedRow>(
  context: Context,
  { source, order, isMatch, candidateIds, scannedRowsPerResult }: Search<Row> & IndexLookup,
  { cursor, limit }: PageQuery,
): Promise<Page<Row>> {
  const fetchPage = (rows: Expression<Row>) => fetchSortedPage(context, rows, order, { cursor, limit });
  const scanLimit = limit * scannedRowsPerResult;
  const nextRows = selectSortedRows(source, order, { cursor, limit: scanLimit });
  const scannedPage = await fetchPage(sql`(select * from (${nextRows}) as scanned where ${isMatch})`);
  if (scannedPage.nextCursor !== null) return scannedPage;
  const isSourceExhausted = (await countRows(context, sql`(${nextRows})`)) < scanLimit;
  if (isSourceExhausted) return scannedPage;

  // OFFSET 0 keeps the planner from merging the subquery and scanning the sort order's index again.
  return fetchPage(sql`(
    select * from ${source} as candidates where id = any(array(${candidateIds})) and ${isMatch} offset 0
  )`);
}

/** Pages a `source` that selects from `table`. A match must have every word of `search` in that table's gram index. */
export function searchRecords<Row extends SortedRow>(
  context: Context,
  { table, source, order, isMatch }: Search<Row> & { table: GramIndexedTable },
  { search, ...pageQuery }: PageQuery & { search?: string },
): Promise<Page<Row>> {
  const words = splitWords(search);
  if (words.length === 0) return fetchSortedPage(context, source, order, pageQuery);

  const { text, scannedRowsPerResult } = gramIndexes[table];
  const hasGrams = containsGrams(sql`normalize_search_text(${text})`, words);
  const candidateIds = sql`select id from ${sql.table(table)} where ${hasGrams}`;
  return fetchSearchPage(context, { source, order, isMatch, candidateIds, scannedRowsPerResult }, pageQuery);
}
