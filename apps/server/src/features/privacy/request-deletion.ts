import { MAX_DELETION_DAYS } from '@mall/core/privacy/retention';
import { addDuration, DAY_MS, HOUR_MS } from '@mall/core/time/durations';
import type { Context } from '../../platform/context.ts';
import { runTransaction } from '../../platform/database/transaction.ts';
import { revokeSessions } from '../../platform/sessions/sessions.ts';
import { requireCurrentPassword } from '../accounts/change-password.ts';
import { refuseIfLastMerchandiser } from '../accounts/change-role.ts';

// An hour short of the limit, so that a late or retried job still meets it.
const MAX_DELAY_MS = MAX_DELETION_DAYS * DAY_MS - HOUR_MS;

/** Ends the member's sessions, staff role and consents, and leaves the rest to `anonymizeMembersJob`. */
export async function requestDeletion(
  context: Context,
  userId: string,
  currentPassword: string,
): Promise<void> {
  await requireCurrentPassword(context, userId, currentPassword);

  await runTransaction(context, async (tx) => {
    const now = tx.clock.now();
    await refuseIfLastMerchandiser(tx, userId);
    await tx.db
      .updateTable('users')
      .set({ deletionRequestedAt: now, role: 'member' })
      .where('id', '=', userId)
      .execute();
    await tx.db
      .insertInto('accountDeletions')
      .values({ userId, dueAt: addDuration(now, MAX_DELAY_MS) })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    await tx.db
      .updateTable('consents')
      .set({ withdrawnAt: now })
      .where('userId', '=', userId)
      .where('withdrawnAt', 'is', null)
      .execute();
    await revokeSessions(tx, userId);
  });
}
