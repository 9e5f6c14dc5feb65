import type { Page, PageQuery } from '@mall/core/contract/pagination';
import { sql, type Expression } from 'kysely';
import type { Context } from '../../platform/context.ts';
import { containsGrams } from '../../platform/database/gram-search.ts';
import { fetchSearchPage } from './search-records.ts';
import { fetchSortedPage, matchesSearch, splitWords, type SortedRow } from './sorted-page.ts';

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

/** Pages the `products` whose code starts with `search` or whose title has each of its words, newest first. */
export function searchProducts<Row extends SortedRow & { code: string; title: string }>(
  context: Context,
  products: Expression<Row>,
  { search, ...pageQuery }: PageQuery & { search?: string },
): Promise<Page<Row>> {
  if (!search) return fetchSortedPage(context, products, 'latestFirst', pageQuery);
  return fetchSearchPage(
    context,
    {
      source: products,
      order: 'latestFirst',
      isMatch: sql`(starts_with(upper(code), upper(${search})) or ${matchesSearch(['title'], search)})`,
      candidateIds: selectCandidateIds(search),
      scannedRowsPerResult: SCANNED_ROWS_PER_RESULT,
    },
    pageQuery,
  );
}
