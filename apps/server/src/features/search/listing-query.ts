import type { Page } from '@mall/core/contract/pagination';
import type { ProductListQuery } from '@mall/core/contract/search';
import { splitQueryWords } from '@mall/core/search/typed-query';
import { sql, type SqlBool } from 'kysely';
import { z } from 'zod';
import type { Context } from '../../platform/context.ts';
import { anyOf } from '../../platform/database/expressions.ts';
import { buildPage, decodeCursor } from '../../platform/database/pagination.ts';
import { containsGrams, listMatchTiers, type MatchTier } from './text-match.ts';

/** A word counts as common when at least one in this many products has it. */
const SCANNED_ROWS_PER_RESULT = 50;

const sortOrders = {
  relevance: { column: 'popularity', direction: 'desc' },
  popularity: { column: 'popularity', direction: 'desc' },
  discount: { column: 'discountBasisPoints', direction: 'desc' },
  priceAsc: { column: 'salePrice', direction: 'asc' },
  priceDesc: { column: 'salePrice', direction: 'desc' },
  newest: { column: 'createdAtMs', direction: 'desc' },
} as const;

export interface ListingQuery extends Omit<ProductListQuery, 'onAir'> {
  /** Restricts the listing to these few products. */
  productIds?: string[];
}

const cursorSchema = z
  .tuple([z.int().min(0), z.int(), z.uuid()])
  .transform(([tierIndex, sortValue, productId]) => ({ tierIndex, sortValue, productId }));
type ListingKey = z.infer<typeof cursorSchema>;

/** The listings that pass the filters and follow `lastKey`, whatever their text. */
function selectCandidates(context: Context, query: ListingQuery, lastKey: ListingKey | undefined) {
  const { column, direction } = sortOrders[query.sort];
  let candidates = context.db
    .selectFrom('productListings')
    .select((eb) => ['productId', 'searchText', eb.ref(column).as('sortValue')]);
  if (query.categoryId) candidates = candidates.where('categoryId', '=', query.categoryId);
  if (query.fastShip) candidates = candidates.where('shippingType', '=', 'fast');
  if (query.productIds) candidates = candidates.where('productId', '=', anyOf(query.productIds));
  if (lastKey) {
    const operator = direction === 'asc' ? sql`>` : sql`<`;
    candidates = candidates.where(
      sql<SqlBool>`(${sql.ref(column)}, product_id) ${operator} (${lastKey.sortValue}::bigint, ${lastKey.productId})`,
    );
  }
  return candidates;
}

/**
 * Scans a bounded prefix of the sort order's index, which fills the page when the words are common, and otherwise
 * sorts what the gram index finds. The planner cannot make this choice: it assumes that grams are independent.
 */
async function findTierRows(
  context: Context,
  query: ListingQuery,
  { tier, lastKey, rowCount }: { tier: MatchTier; lastKey: ListingKey | undefined; rowCount: number },
) {
  const { direction } = sortOrders[query.sort];
  const candidates = selectCandidates(context, query, lastKey);
  const findMatches = (source: typeof candidates) =>
    context.db
      .selectFrom(source.as('candidates'))
      .select(['productId', 'sortValue'])
      .where(tier.condition)
      .orderBy('sortValue', direction)
      .orderBy('productId', direction)
      .limit(rowCount)
      .execute();

  if (tier.substrings.length === 0 || query.productIds) return findMatches(candidates);

  const scannedRows = await findMatches(
    candidates
      .orderBy('sortValue', direction)
      .orderBy('productId', direction)
      .limit(Math.max(rowCount, 20) * SCANNED_ROWS_PER_RESULT),
  );
  if (scannedRows.length === rowCount) return scannedRows;
  // OFFSET 0 keeps the planner from merging the subquery and scanning the sort order's index again.
  return findMatches(candidates.where(containsGrams(tier.substrings)).offset(sql.lit(0)));
}

/** The query behind Home, category pages and search. */
export async function findProductIds(context: Context, query: ListingQuery): Promise<Page<string>> {
  const cursorKey = decodeCursor(cursorSchema, query.cursor);
  const tiers = listMatchTiers(splitQueryWords(query.q), query.sort);

  const keys: ListingKey[] = [];
  for (const [tierIndex, tier] of tiers.entries().drop(cursorKey?.tierIndex ?? 0)) {
    const rowCount = query.limit + 1 - keys.length;
    if (rowCount === 0) break;
    const lastKey = tierIndex === cursorKey?.tierIndex ? cursorKey : undefined;
    const rows = await findTierRows(context, query, { tier, lastKey, rowCount });
    keys.push(...rows.map((row) => ({ tierIndex, ...row })));
  }

  const page = buildPage(keys, query.limit, (key) => [key.tierIndex, key.sortValue, key.productId]);
  return { items: page.items.map((key) => key.productId), nextCursor: page.nextCursor };
}
