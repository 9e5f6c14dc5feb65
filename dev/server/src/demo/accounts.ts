import type { Role } from '@mall/core/contract/fields';
import { hashPassword } from '@mall/server/features/accounts/passwords';
import type { Context } from '@mall/server/platform/context';

export const DEMO_PASSWORD = 'onshop-demo';

/** Made-up people. No carrier assigns numbers that start with 010-0. */
export const demoAccounts = [
  { role: 'member', email: 'member@example.com', phone: '01000000001', name: '김영희' },
  { role: 'consultant', email: 'consultant@example.com', phone: '01000000002', name: '이수진' },
  { role: 'merchandiser', email: 'merchandiser@example.com', phone: '01000000003', name: '박민준' },
] as const;

export async function seedAccounts({ db, clock }: Context): Promise<void> {
  const createdAt = clock.now();
  const passwordHash = await hashPassword(DEMO_PASSWORD);
  const users = await db
    .insertInto('users')
    .values(demoAccounts.map((account) => ({ ...account, passwordHash, createdAt })))
    .returning('id')
    .execute();
  const kinds = ['age14', 'terms', 'privacy', 'marketing'] as const;
  await db
    .insertInto('consents')
    .values(users.flatMap((user) => kinds.map((kind) => ({ userId: user.id, kind, grantedAt: createdAt }))))
    .execute();
}

export function findDemoAccount({ db }: Context, role: Role) {
  return db
    .selectFrom('users')
    .select(['id', 'name', 'level'])
    .where('email', '=', `${role}@example.com`)
    .executeTakeFirstOrThrow();
}

/** A made-up member who has no contact details and cannot sign in. */
export function createDemoShopper({ db, clock }: Context, name: string) {
  return db
    .insertInto('users')
    .values({ name, createdAt: clock.now() })
    .returning(['id', 'name'])
    .executeTakeFirstOrThrow();
}
