import { requireFound } from '../../platform/api-error.ts';
import type { Context } from '../../platform/context.ts';

const MAX_LISTED_CONSENTS = 50;

export function selectMembers({ db }: Context) {
  return db
    .selectFrom('users')
    .select(['id', 'name', 'email', 'phone', 'role', 'level', 'createdAt', 'deletionRequestedAt']);
}

export async function getMember(context: Context, memberId: string) {
  const [member, consents] = await Promise.all([
    selectMembers(context).where('id', '=', memberId).executeTakeFirst(),
    context.db
      .selectFrom('consents')
      .select(['id', 'kind', 'grantedAt', 'withdrawnAt'])
      .where('userId', '=', memberId)
      .orderBy('id', 'desc')
      .limit(MAX_LISTED_CONSENTS)
      .execute(),
  ]);
  return { ...requireFound(member, 'Member'), consents };
}

/** Carriers reassign numbers, and the new holder cannot sign up while the previous holder's account has it. */
export async function releasePhone({ db }: Context, memberId: string): Promise<void> {
  const member = await db
    .updateTable('users')
    .set({ phone: null })
    .where('id', '=', memberId)
    .returning('id')
    .executeTakeFirst();
  requireFound(member, 'Member');
}
