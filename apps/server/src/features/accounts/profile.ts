import type { Context } from '../../platform/context.ts';
import { runTransaction } from '../../platform/database/transaction.ts';
import { refreshViewer } from '../../platform/sessions/sessions.ts';
import { consumeVerifiedPhone } from './phone-verification.ts';
import { rethrowDuplicateAsRefusal } from './unique-details.ts';

export async function getAccount({ db }: Context, userId: string) {
  const [user, consents] = await Promise.all([
    db
      .selectFrom('users')
      .select(['name', 'email', 'phone', 'biometricEnabled', 'createdAt'])
      .where('id', '=', userId)
      .executeTakeFirstOrThrow(),
    db
      .selectFrom('consents')
      .select(['kind', 'grantedAt'])
      .where('userId', '=', userId)
      .where('withdrawnAt', 'is', null)
      .orderBy('kind')
      .execute(),
  ]);
  return { ...user, consents };
}

export async function changeName(context: Context, userId: string, name: string): Promise<void> {
  await context.db.updateTable('users').set({ name }).where('id', '=', userId).execute();
  await refreshViewer(context, userId);
}

export function changePhone(context: Context, userId: string, verificationId: string): Promise<void> {
  return runTransaction(context, async (tx) => {
    const phone = await consumeVerifiedPhone(tx, verificationId);
    await tx.db
      .updateTable('users')
      .set({ phone })
      .where('id', '=', userId)
      .execute()
      .catch(rethrowDuplicateAsRefusal);
  });
}

export async function setBiometricEnabled(
  { db }: Context,
  userId: string,
  biometricEnabled: boolean,
): Promise<void> {
  await db.updateTable('users').set({ biometricEnabled }).where('id', '=', userId).execute();
}
