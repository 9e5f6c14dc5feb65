import type { PasswordChange } from '@mall/core/contract/accounts';
import { ApiError } from '../../platform/api-error.ts';
import type { Context } from '../../platform/context.ts';
import { runTransaction } from '../../platform/database/transaction.ts';
import { revokeSessions, type Viewer } from '../../platform/sessions/sessions.ts';
import { hashPassword, verifyPassword } from './passwords.ts';

function createWrongPasswordError(): ApiError {
  return new ApiError('wrongPassword', 'currentPassword does not match');
}

/** Returns the stored hash that `currentPassword` matches. */
export async function requireCurrentPassword({ db }: Context, userId: string, currentPassword: string) {
  const { passwordHash } = await db
    .selectFrom('users')
    .select('passwordHash')
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  if (!(await verifyPassword(passwordHash, currentPassword))) throw createWrongPasswordError();
  return passwordHash;
}

/** Ends the member's other sessions and voids their reset links. */
export async function changePassword(
  context: Context,
  viewer: Viewer,
  change: PasswordChange,
): Promise<void> {
  const currentHash = await requireCurrentPassword(context, viewer.id, change.currentPassword);
  const newHash = await hashPassword(change.newPassword);

  await runTransaction(context, async (tx) => {
    // Matches no row if the password was reset since it was checked.
    await tx.db
      .updateTable('users')
      .set({ passwordHash: newHash })
      .where('id', '=', viewer.id)
      .where('passwordHash', '=', currentHash)
      .returning('id')
      .executeTakeFirstOrThrow(createWrongPasswordError);
    await tx.db.deleteFrom('passwordResets').where('userId', '=', viewer.id).execute();
    await revokeSessions(tx, viewer.id, { except: viewer.sessionId });
  });
}
