import type { PolicyInput, PolicyKind } from '@mall/core/contract/policies';
import { ApiError, requireFound } from '../../platform/api-error.ts';
import type { Context } from '../../platform/context.ts';

/** The latest version, unless `version` names an earlier one. */
export async function getPolicy({ db }: Context, kind: PolicyKind, version?: number) {
  let query = db
    .selectFrom('policyVersions')
    .selectAll()
    .where('kind', '=', kind)
    .orderBy('version', 'desc')
    .limit(1);
  if (version !== undefined) query = query.where('version', '=', version);
  return requireFound(await query.executeTakeFirst(), 'Policy');
}

function createVersionConflictError(): ApiError {
  return new ApiError('versionConflict', 'version is not the latest version of the policy');
}

export async function publishPolicy(context: Context, kind: PolicyKind, { version, ...texts }: PolicyInput) {
  const latest = await getPolicy(context, kind);
  if (version !== latest.version) throw createVersionConflictError();
  if (texts.koreanText === latest.koreanText && texts.englishText === latest.englishText) return latest;

  // The primary key refuses the second of two concurrent edits.
  return context.db
    .insertInto('policyVersions')
    .values({ kind, version: version + 1, ...texts, publishedAt: context.clock.now() })
    .onConflict((conflict) => conflict.doNothing())
    .returningAll()
    .executeTakeFirstOrThrow(createVersionConflictError);
}
