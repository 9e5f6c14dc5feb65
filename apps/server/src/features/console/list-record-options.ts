import type { RecordKind, RecordOption, RecordOptionsQuery } from '@mall/core/contract/console';
import type { Page } from '@mall/core/contract/pagination';
import { sql, type AliasableExpression } from 'kysely';
import type { Context } from '../../platform/context.ts';
import { anyOf } from '../../platform/database/expressions.ts';
import { searchProducts } from './search-products.ts';
import { searchRecords, type GramIndexedTable } from './search-records.ts';
import { fetchSortedPage, matchesSearch, type SortedRow } from './sorted-page.ts';

interface RecordSource {
  select: (db: Context['db']) => AliasableExpression<RecordOption & SortedRow>;
  /** `sortKey` is an instant and the latest comes first. Otherwise it is text, in ascending order. */
  isChronological?: boolean;
  /** Left out for a table that stays small enough to scan. */
  indexedTable?: GramIndexedTable;
}

const nullText = sql<null>`null::text`;
const kstStartText = sql<string>`format_kst_minute(starts_at)`;

const sources: Record<Exclude<RecordKind, 'products'>, RecordSource> = {
  categories: {
    select: (db) =>
      db
        .selectFrom('categories')
        .select(['id', 'name as label', 'englishName as description', 'image', 'name as sortKey']),
  },
  sellers: {
    indexedTable: 'sellers',
    select: (db) =>
      db
        .selectFrom('sellers')
        .select([
          'id',
          'name as label',
          'businessNumber as description',
          nullText.as('image'),
          'name as sortKey',
        ]),
  },
  coupons: {
    indexedTable: 'coupons',
    isChronological: true,
    select: (db) =>
      db
        .selectFrom('coupons')
        .select([
          'id',
          'name as label',
          nullText.as('description'),
          nullText.as('image'),
          'createdAt as sortKey',
        ]),
  },
  broadcasts: {
    indexedTable: 'broadcasts',
    isChronological: true,
    select: (db) =>
      db
        .selectFrom('broadcasts')
        .select([
          'id',
          'title as label',
          kstStartText.as('description'),
          nullText.as('image'),
          'startsAt as sortKey',
        ]),
  },
  events: {
    isChronological: true,
    select: (db) =>
      db
        .selectFrom('events')
        .select([
          'id',
          'title as label',
          nullText.as('description'),
          nullText.as('image'),
          'applyUntil as sortKey',
        ]),
  },
  liveStreams: {
    indexedTable: 'liveStreams',
    isChronological: true,
    select: (db) =>
      db
        .selectFrom('liveStreams')
        .select([
          'id',
          'title as label',
          kstStartText.as('description'),
          nullText.as('image'),
          'startsAt as sortKey',
        ]),
  },
};

function listProductOptions(context: Context, { ids, ...query }: RecordOptionsQuery) {
  let products = context.db
    .selectFrom('products')
    .select(['id', 'code', 'title', 'createdAt as sortKey'])
    .select(['title as label', 'code as description', sql<string | null>`images[1]`.as('image')]);
  if (ids) products = products.where('id', '=', anyOf(ids));
  return searchProducts(context, products, query);
}

/** The options of a record picker. */
export function listRecordOptions(
  context: Context,
  kind: RecordKind,
  query: RecordOptionsQuery,
): Promise<Page<RecordOption>> {
  if (kind === 'products') return listProductOptions(context, query);

  const { select, isChronological, indexedTable } = sources[kind];
  const order = isChronological ? 'latestFirst' : 'byText';
  const isMatch = matchesSearch(['label', 'description'], query.search);
  let options = context.db.selectFrom(select(context.db).as('options')).selectAll();
  if (query.ids) options = options.where('id', '=', anyOf(query.ids));
  return indexedTable
    ? searchRecords(context, { table: indexedTable, source: options, order, isMatch }, query)
    : fetchSortedPage(context, options.where(isMatch), order, query);
}
