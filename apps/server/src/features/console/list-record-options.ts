import type { RecordKind, RecordOption, RecordOptionsQuery } from '@mall/core/contract/console';
import type { Page } from '@mall/core/contract/pagination';
import { sql, type AliasableExpression } from 'kysely';
import type { Context } from '../../platform/context.ts';
import { anyOf } from '../../platform/database/expressions.ts';
import { searchProducts } from './search-products.ts';
import { fetchSortedPage, matchesSearch, type SortedRow } from './sorted-page.ts';

interface RecordSource {
  select: (db: Context['db']) => AliasableExpression<RecordOption & SortedRow>;
  /** `sortKey` is an instant and the latest comes first. Otherwise it is text, in ascending order. */
  isChronological?: boolean;
}

const nullText = sql<null>`null::text`;
const kstStartText = sql<string>`to_char(starts_at at time zone 'Asia/Seoul', 'YYYY-MM-DD HH24:MI')`;

const sources: Record<Exclude<RecordKind, 'products'>, RecordSource> = {
  categories: {
    select: (db) =>
      db
        .selectFrom('categories')
        .select(['id', 'name as label', 'englishName as description', 'image', 'name as sortKey']),
  },
  sellers: {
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

  const { select, isChronological } = sources[kind];
  let options = context.db
    .selectFrom(select(context.db).as('options'))
    .selectAll()
    .where(matchesSearch(['label', 'description'], query.search));
  if (query.ids) options = options.where('id', '=', anyOf(query.ids));
  return fetchSortedPage(context, options, isChronological ? 'latestFirst' : 'byText', query);
}
