import type { StaffLogQuery } from '@mall/core/contract/console';
import { idSchema, instantSchema } from '@mall/core/contract/fields';
import { addDays, getKstInstant } from '@mall/core/time/kst';
import { sql, type Expression, type SqlBool } from 'kysely';
import { z } from 'zod';
import type { Context } from '../../platform/context.ts';
import { anyRowOf, containsText } from '../../platform/database/expressions.ts';
import { containsIndexedText } from '../../platform/database/gram-search.ts';
import { decodeCursor } from '../../platform/database/pagination.ts';
import { countRows } from './search-records.ts';

const SCANNED_REASONS_PER_RESULT = 25;

const cursorSchema = z.tuple([instantSchema, z.int()]);

// Both expressions repeat those of the table's indexes.
export const reason = sql<string | null>`(input ->> 'reason')`;
const inputTexts = sql`jsonb_path_query_array(input, 'strict $.** ? (@.type() == "string")')`;

// Skips through the index from one author to the next. Unlike a filter on role, it includes former staff.
const authorIds = sql<{ id: string }>`(
  with recursive authors (id) as (
    (select staff_id from staff_log_entries order by staff_id limit 1)
    union all
    select (select staff_id from staff_log_entries where staff_id > authors.id order by staff_id limit 1)
    from authors where id is not null
  )
  select id from authors
)`;

/** One page under every filter but `search`. */
function selectPageIds({ db }: Context, { action, from, to, cursor, limit }: StaffLogQuery) {
  let query = db
    .selectFrom('staffLogEntries')
    .select('id')
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc')
    .limit(limit + 1);
  if (action) query = query.where('action', '=', action);
  if (from) query = query.where('createdAt', '>=', getKstInstant(from));
  if (to) query = query.where('createdAt', '<', getKstInstant(addDays(to, 1)));
  const lastKey = decodeCursor(cursorSchema, cursor);
  return lastKey ? query.where((eb) => eb(eb.refTuple('createdAt', 'id'), '<', eb.tuple(...lastKey))) : query;
}

/** Makes the planner use the index of `condition`; it would otherwise walk the whole log for a rare match. */
function matchThroughIndex(condition: Expression<SqlBool>) {
  return sql<SqlBool>`id = any(array(select id from staff_log_entries where ${condition}))`;
}

function listAuthorMatches(context: Context, query: StaffLogQuery, search: string) {
  const authorPage = selectPageIds(context, query).where('staffId', '=', sql.ref<string>('users.id'));
  return context.db
    .selectFrom('users')
    .crossJoinLateral(authorPage.as('page'))
    .select('page.id')
    .where('users.id', '=', anyRowOf(authorIds))
    .where((eb) => eb.or([containsText(eb.ref('name'), search), containsText(eb.ref('email'), search)]))
    .execute();
}

function listExactMatches(context: Context, query: StaffLogQuery, text: string) {
  return selectPageIds(context, query)
    .where(matchThroughIndex(sql`target_id = ${text} or ${inputTexts} ? ${text}`))
    .execute();
}

/** A common word fills the page from the next few reasons. A rare one is looked up by its grams. */
async function listReasonMatches(context: Context, query: StaffLogQuery, search: string) {
  const scanLimit = query.limit * SCANNED_REASONS_PER_RESULT;
  const nextReasons = selectPageIds(context, { ...query, limit: scanLimit })
    .select(['createdAt', 'input'])
    .where(reason, 'is not', null);
  const scannedMatches = await context.db
    .selectFrom(nextReasons.as('scanned'))
    .select('id')
    .where(containsText(reason, search))
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc')
    .limit(query.limit + 1)
    .execute();
  if (scannedMatches.length > query.limit) return scannedMatches;
  const isLogExhausted = (await countRows(context, nextReasons)) < scanLimit;
  if (isLogExhausted) return scannedMatches;

  const isMatch = containsIndexedText(reason, search);
  return selectPageIds(context, query).where(matchThroughIndex(isMatch)).execute();
}

/** Returns a superset of the page's ids: one page for each way in which `search` can match. */
export async function listCandidateIds(context: Context, query: StaffLogQuery): Promise<number[]> {
  const { search } = query;
  const pages = search
    ? [
        listAuthorMatches(context, query, search),
        listExactMatches(context, query, idSchema.safeParse(search).data ?? search),
        listReasonMatches(context, query, search),
      ]
    : [selectPageIds(context, query).execute()];
  return (await Promise.all(pages)).flat().map(({ id }) => id);
}
