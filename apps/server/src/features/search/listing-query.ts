import type { Page } from '@mall/core/contract/pagination';
import type { ProductListQuery } from '@mall/core/contract/search';
import { splitQueryWords } from '@mall/core/search/typed-query';
import { sql, type Expression, type SqlBool } from 'kysely';
import { z } from 'zod';
import type { Context } from '../../platform/context.ts';
import { anyOf } from '../../platform/database/expressions.ts';
import { containsGrams } from '../../platform/database/gram-search.ts';
import { buildPage, decodeCursor } from '../../platform/database/pagination.ts';
import { listMatchTiers, type MatchTier } from './text-match.ts';

/** A word counts as common when at least one in this many products has it. */
const SCANNED_ROWS_PER_RESULT = 50;
/** Lower, because a category has fewer matches to sort, and the planner would sort all its rows for a longer scan. */
const SCANNED_CATEGORY_ROWS_PER_RESULT = 10;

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

/** A tier that the previous pages have not exhausted. */
interface RemainingTier extends MatchTier {
  index: number;
  followsCursor: Expression<SqlBool>;
}

function followsKey({ sort }: ListingQuery, { sortValue, productId }: ListingKey): Expression<SqlBool> {
  const { column, direction } = sortOrders[sort];
  const operator = direction === 'asc' ? sql`>` : sql`<`;
  return sql`(${sql.ref(column)}, product_id) ${operator} (${sortValue}::bigint, ${productId})`;
}

function listRemainingTiers(query: ListingQuery): RemainingTier[] {
  const cursorKey = decodeCursor(cursorSchema, query.cursor);
  return listMatchTiers(splitQueryWords(query.q), query.sort)
    .map((tier, index) => ({
      ...tier,
      index,
      followsCursor: index === cursorKey?.tierIndex ? followsKey(query, cursorKey) : sql.lit(true),
    }))
    .slice(cursorKey?.tierIndex);
}

/** The same test twice, in the forms that the sort orders' indexes and the gram index can answer. */
const categoryTests = {
  // With `=`, the planner drops the category from the sort keys, and may then filter the index of all listings.
  sortIndex: (categoryId: string) => sql<SqlBool>`category_id = ${anyOf([categoryId])}`,
  gramIndex: (categoryId: string) => sql<SqlBool>`array[category_id] @> array[${categoryId}::uuid]`,
};

/** The listings that pass the filters, whatever their text. */
function selectCandidates({ db }: Context, query: ListingQuery, index: keyof typeof categoryTests) {
  let candidates = db
    .selectFrom('productListings')
    .select((eb) => ['productId', 'searchText', eb.ref(sortOrders[query.sort].column).as('sortValue')]);
  if (query.categoryId) candidates = candidates.where(categoryTests[index](query.categoryId));
  if (query.fastShip) candidates = candidates.where('shippingType', '=', 'fast');
  if (query.productIds) candidates = candidates.where('productId', '=', anyOf(query.productIds));
  return candidates;
}

/** Reads a bounded prefix of the sort order's index, which fills a page when the tier's words are common. */
async function scanTier(context: Context, query: ListingQuery, tier: RemainingTier): Promise<ListingKey[]> {
  const { direction } = sortOrders[query.sort];
  const rowCount = query.limit + 1;
  const rowsPerResult = query.categoryId ? SCANNED_CATEGORY_ROWS_PER_RESULT : SCANNED_ROWS_PER_RESULT;
  const nextCandidates = selectCandidates(context, query, 'sortIndex')
    .where(tier.followsCursor)
    .$if(query.categoryId !== undefined, (candidates) => candidates.orderBy('categoryId', direction))
    .orderBy('sortValue', direction)
    .orderBy('productId', direction)
    .limit(tier.substrings.length > 0 ? Math.max(rowCount, 20) * rowsPerResult : rowCount);
  const rows = await context.db
    .selectFrom(nextCandidates.as('candidates'))
    .select(['productId', 'sortValue'])
    .where(tier.condition)
    .orderBy('sortValue', direction)
    .orderBy('productId', direction)
    .limit(rowCount)
    .execute();
  return rows.map((row) => ({ tierIndex: tier.index, ...row }));
}

/** Sorts what one lookup in the gram index finds for all of `tiers`. */
async function lookUpTiers(
  context: Context,
  query: ListingQuery,
  tiers: RemainingTier[],
): Promise<ListingKey[]> {
  const broadestTier = tiers.at(-1);
  if (!broadestTier) return [];

  const { direction } = sortOrders[query.sort];
  const tierCases = tiers.map(
    ({ condition, followsCursor, index }) =>
      sql`when ${condition} and ${followsCursor} then ${sql.lit(index)}`,
  );
  const candidates = selectCandidates(context, query, 'gramIndex')
    .select(sql<number | null>`case ${sql.join(tierCases, sql` `)} end`.as('tierIndex'))
    .where(containsGrams(sql`search_text`, broadestTier.substrings))
    .where((eb) => eb.or(tiers.map((tier) => tier.followsCursor)))
    // OFFSET 0 keeps the planner from merging the subquery and scanning the sort order's index again.
    .offset(sql.lit(0));
  return context.db
    .selectFrom(candidates.as('candidates'))
    .select(['tierIndex', 'sortValue', 'productId'])
    .where('tierIndex', 'is not', null)
    .$narrowType<{ tierIndex: number }>()
    .orderBy('tierIndex')
    .orderBy('sortValue', direction)
    .orderBy('productId', direction)
    .limit(query.limit + 1)
    .execute();
}

/**
 * Scans each tier until one fills a page, and looks up the rare ones that precede it. The planner cannot make this
 * choice: it assumes that grams are independent.
 */
async function findListingKeys(context: Context, query: ListingQuery): Promise<ListingKey[]> {
  const rareTiers: RemainingTier[] = [];
  for (const tier of listRemainingTiers(query)) {
    const scannedKeys = await scanTier(context, query, tier);
    const isScanSufficient = scannedKeys.length > query.limit || tier.substrings.length === 0;
    if (isScanSufficient) return [...(await lookUpTiers(context, query, rareTiers)), ...scannedKeys];
    rareTiers.push(tier);
  }
  return lookUpTiers(context, query, rareTiers);
}

/** The query behind Home, category pages and search. */
export async function findProductIds(context: Context, query: ListingQuery): Promise<Page<string>> {
  const keys = await findListingKeys(context, query);
  const page = buildPage(keys, query.limit, (key) => [key.tierIndex, key.sortValue, key.productId]);
  return { items: page.items.map((key) => key.productId), nextCursor: page.nextCursor };
}
