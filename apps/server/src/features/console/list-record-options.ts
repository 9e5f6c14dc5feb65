import type { RecordKind, RecordOption, RecordOptionsQuery } from '@mall/core/contract/console';
import { idSchema } from '@mall/core/contract/fields';
import { sql, type AliasableExpression } from 'kysely';
import { z } from 'zod';
import type { Context } from '../../platform/context.ts';
import { anyOf, containsText } from '../../platform/database/expressions.ts';
import { buildPage, decodeCursor } from '../../platform/database/pagination.ts';

interface RecordSource {
  select: (db: Context['db']) => AliasableExpression<RecordOption & { sortKey: string | Date }>;
  /** `sortKey` is an instant and the latest comes first. Otherwise it is text, in ascending order. */
  isChronological?: boolean;
}

const nullText = sql<null>`null::text`;
const kstStartText = sql<string>`to_char(starts_at at time zone 'Asia/Seoul', 'YYYY-MM-DD HH24:MI')`;

const sources: Record<RecordKind, RecordSource> = {
  products: {
    select: (db) =>
      db
        .selectFrom('products')
        .select([
          'id',
          'title as label',
          'code as description',
          sql<string | null>`images[1]`.as('image'),
          'code as sortKey',
        ]),
  },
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

/** The options of a record picker. Every word of `search` must occur in the label or the description. */
export async function listRecordOptions(
  { db }: Context,
  kind: RecordKind,
  { search = '', ids, cursor, limit }: RecordOptionsQuery,
) {
  const { select, isChronological } = sources[kind];
  const direction = isChronological ? 'desc' : 'asc';
  const lastKey = decodeCursor(z.tuple([isChronological ? z.iso.datetime() : z.string(), idSchema]), cursor);

  let query = db
    .selectFrom(select(db).as('options'))
    .selectAll()
    .orderBy('sortKey', direction)
    .orderBy('id', direction)
    .limit(limit + 1);
  if (ids) query = query.where('id', '=', anyOf(ids));
  if (lastKey)
    query = query.where((eb) =>
      eb(eb.refTuple('sortKey', 'id'), isChronological ? '<' : '>', eb.tuple(...lastKey)),
    );
  for (const word of search.match(/\S+/g) ?? []) {
    query = query.where((eb) =>
      eb.or([containsText(eb.ref('label'), word), containsText(eb.ref('description'), word)]),
    );
  }
  return buildPage(await query.execute(), limit, (option) => [option.sortKey, option.id]);
}
