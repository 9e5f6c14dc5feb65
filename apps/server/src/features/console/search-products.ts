import type { Page, PageQuery } from '@mall/core/contract/pagination';
import { sql, type Expression } from 'kysely';
import type { Context } from '../../platform/context.ts';
import { containsGrams } from '../../platform/database/gram-search.ts';
import {
  fetchSortedPage,
  matchesSearch,
  selectSortedRows,
  splitWords,
  type SortedRow,
} from './sorted-page.ts';

/** A search counts as common when at least one in this many products matches it. */
const SCANNED_ROWS_PER_RESULT = 50;

/** A superset of the matches, from the indexes of codes, of listed titles and of unlisted titles. */
function selectCandidateIds(search: string) {
  const words = splitWords(search);
  return sql`
    select id from products where starts_with(upper(code), upper(${search}))
    union all
    select product_id from product_listings where ${containsGrams(sql`search_text`, words)}
    union all
    select id from products
    where status in ('draft', 'hidden') and ${containsGrams(sql`build_search_text(title)`, words)}`;
}

/**
 * Pages the `products` whose code starts with `search` or whose title has each of its words, newest first.
 * A bounded scan fills the page for a common search, and the indexes answer a rare one.
 */
export async function searchProducts<Row extends SortedRow & { code: string; title: string }>(
  context: Context,
  products: Expression<Row>,
  { search, ...pageQuery }: PageQuery & { search?: string },
): Promise<Page<Row>> {
  const fetchPage = (source: Expression<Row>) => fetchSortedPage(context, source, 'latestFirst', pageQuery);
  if (!search) return fetchPage(products);

  const isMatch = sql`(starts_with(upper(code), upper(${search})) or ${matchesSearch(['title'], search)})`;
  const nextProducts = selectSortedRows(products, 'latestFirst', {
    cursor: pageQuery.cursor,
    limit: pageQuery.limit * SCANNED_ROWS_PER_RESULT,
  });
  const scannedPage = await fetchPage(sql`(select * from (${nextProducts}) as scanned where ${isMatch})`);
  if (scannedPage.nextCursor !== null) return scannedPage;

  // OFFSET 0 keeps the planner from merging the subquery and scanning the sort order's index again.
  return fetchPage(sql`(
    select * from ${products} as candidates
    where id = any(array(${selectCandidateIds(search)})) and ${isMatch}
    offset 0
  )`);
}
