import { randomBytes } from 'node:crypto';
import { ApiError } from '../../platform/api-error.ts';
import type { Context } from '../../platform/context.ts';
import { hashPassword } from './passwords.ts';
import { rethrowDuplicateAsRefusal } from './unique-details.ts';

/**
 * Returns the generated password. An existing account is never promoted: emails are not verified at
 * sign-up, so anyone could have registered the operator's.
 */
export async function createFirstMerchandiser(
  { db, clock }: Pick<Context, 'db' | 'clock'>,
  details: { email: string; name: string },
): Promise<string> {
  const merchandiser = await db
    .selectFrom('users')
    .select('id')
    .where('role', '=', 'merchandiser')
    .where('deletionRequestedAt', 'is', null)
    .executeTakeFirst();
  if (merchandiser) {
    throw new ApiError(
      'forbidden',
      'A merchandiser already exists. Grant further roles in the staff console.',
    );
  }

  const password = randomBytes(15).toString('base64url');
  await db
    .insertInto('users')
    .values({
      ...details,
      role: 'merchandiser',
      passwordHash: await hashPassword(password),
      createdAt: clock.now(),
    })
    .execute()
    .catch(rethrowDuplicateAsRefusal);
  return password;
}
