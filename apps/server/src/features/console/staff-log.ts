import type { StaffLogQuery } from '@mall/core/contract/console';
import { ApiError } from '../../platform/api-error.ts';
import type { Context } from '../../platform/context.ts';
import { anyOf, toOpaqueArray } from '../../platform/database/expressions.ts';
import { buildPage } from '../../platform/database/pagination.ts';
import type { JsonObject } from '../../platform/database/tables.generated.ts';
import { listCandidateIds, reason } from './search-staff-log.ts';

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

/** Newest first. `search` matches part of an author or a reason, or a whole id, title or code in the request. */
export async function listStaffLog(context: Context, query: StaffLogQuery) {
  const candidateIds = await listCandidateIds(context, query);
  // For a few hundred visible ids, the planner would walk the log by time until it met a page of them.
  const entries = await selectEntries(context)
    .where('entry.id', '=', anyOf(toOpaqueArray(candidateIds, 'bigint')))
    .orderBy('entry.createdAt', 'desc')
    .orderBy('entry.id', 'desc')
    .limit(query.limit + 1)
    .execute();
  return buildPage(entries, query.limit, (entry) => [entry.createdAt, entry.id]);
}

export function getStaffLogEntry(context: Context, id: number) {
  return selectEntries(context)
    .where('entry.id', '=', id)
    .executeTakeFirstOrThrow(() => new ApiError('notFound', `No staff log entry has the id ${id}`));
}
