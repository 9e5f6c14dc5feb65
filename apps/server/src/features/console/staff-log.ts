import type { StaffLogQuery } from '@mall/core/contract/console';
import { idSchema } from '@mall/core/contract/fields';
import { addDays, getKstInstant } from '@mall/core/time/kst';
import { sql, type SqlBool } from 'kysely';
import { z } from 'zod';
import { ApiError } from '../../platform/api-error.ts';
import type { Context } from '../../platform/context.ts';
import { anyOf, containsText } from '../../platform/database/expressions.ts';
import { buildPage, decodeCursor } from '../../platform/database/pagination.ts';
import type { JsonObject } from '../../platform/database/tables.generated.ts';

// Both expressions repeat those of the table's indexes.
const reason = sql<string | null>`(input ->> 'reason')`;
const inputTexts = sql`jsonb_path_query_array(input, 'strict $.** ? (@.type() == "string")')`;

// Skips through the index from one author to the next. Unlike a filter on role, it includes former staff.
const authorIds = sql<string>`(
  with recursive authors (id) as (
    (select staff_id from staff_log_entries order by staff_id limit 1)
    union all
    select (select staff_id from staff_log_entries where staff_id > authors.id order by staff_id limit 1)
    from authors where id is not null
  )
  select id from authors
)`;

function selectEntries({ db }: Context) {
  return db
    .selectFrom('staffLogEntries as entry')
    .innerJoin('users', 'users.id', 'entry.staffId')
    .select([
      'entry.id',
      'users.name as staffName',
      'users.email as staffEmail',
      'action',
      'targetId',
      reason.as('reason'),
      'input',
      'statusCode',
      'entry.createdAt',
    ])
    .$narrowType<{ input: JsonObject }>();
}

async function buildSearchCondition({ db }: Context, search: string) {
  const authors = await db
    .selectFrom('users')
    .select('id')
    .where('id', 'in', authorIds)
    .where((eb) => eb.or([containsText(eb.ref('name'), search), containsText(eb.ref('email'), search)]))
    .execute();
  const id = idSchema.safeParse(search).data;
  const exactText = id ?? search;
  const matchesReason = id === undefined ? containsText(reason, search) : sql.lit(false);

  // array() makes the planner use the indexes; it would otherwise walk the whole log for a rare match.
  return sql<SqlBool>`(
    staff_id = ${anyOf(authors.map((author) => author.id))}
    or entry.id = any(array(
      select id from staff_log_entries
      where target_id = ${exactText} or ${inputTexts} ? ${exactText} or ${matchesReason}
    ))
  )`;
}

/** Newest first. `search` matches part of an author or a reason, or a whole id, title or code in the request. */
export async function listStaffLog(
  context: Context,
  { search, action, from, to, cursor, limit }: StaffLogQuery,
) {
  const lastKey = decodeCursor(z.tuple([z.int()]), cursor);
  let query = selectEntries(context)
    .orderBy('entry.id', 'desc')
    .limit(limit + 1);
  if (lastKey) query = query.where('entry.id', '<', lastKey[0]);
  if (action) query = query.where('action', '=', action);
  if (from) query = query.where('entry.createdAt', '>=', getKstInstant(from));
  if (to) query = query.where('entry.createdAt', '<', getKstInstant(addDays(to, 1)));
  if (search) query = query.where(await buildSearchCondition(context, search));
  return buildPage(await query.execute(), limit, (entry) => [entry.id]);
}

export function getStaffLogEntry(context: Context, id: number) {
  return selectEntries(context)
    .where('entry.id', '=', id)
    .executeTakeFirstOrThrow(() => new ApiError('notFound', `No staff log entry has the id ${id}`));
}
