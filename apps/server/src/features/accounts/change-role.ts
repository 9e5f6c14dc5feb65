import type { Role } from '@mall/core/contract/fields';
import { ApiError, requireFound } from '../../platform/api-error.ts';
import type { Context, TransactionContext } from '../../platform/context.ts';
import { runTransaction } from '../../platform/database/transaction.ts';
import { refreshViewer } from '../../platform/sessions/sessions.ts';

/** Locks every merchandiser, so that two cannot remove each other at once. Call it before any other lock. */
export async function refuseIfLastMerchandiser(tx: TransactionContext, userId: string): Promise<void> {
  const merchandisers = await tx.db
    .selectFrom('users')
    .select('id')
    .where('role', '=', 'merchandiser')
    .where('deletionRequestedAt', 'is', null)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  if (merchandisers.length === 1 && merchandisers[0]?.id === userId) {
    throw new ApiError('lastMerchandiser', 'The mall needs at least one merchandiser');
  }
}

export function changeRole(context: Context, memberId: string, role: Role): Promise<void> {
  return runTransaction(context, async (tx) => {
    if (role !== 'merchandiser') await refuseIfLastMerchandiser(tx, memberId);
    const member = await tx.db
      .updateTable('users')
      .set({ role })
      .where('id', '=', memberId)
      .returning('deletionRequestedAt')
      .executeTakeFirst();
    if (requireFound(member, 'Member').deletionRequestedAt && role !== 'member') {
      throw new ApiError(
        'accountBeingDeleted',
        'An account that is being deleted cannot be given a staff role',
      );
    }
    await refreshViewer(tx, memberId);
  });
}
