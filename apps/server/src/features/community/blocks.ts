import { maskName } from '@mall/core/accounts/mask-name';
import { idSchema } from '@mall/core/contract/fields';
import type { PageQuery } from '@mall/core/contract/pagination';
import { ApiError, requireFound } from '../../platform/api-error.ts';
import type { Context } from '../../platform/context.ts';
import { fetchPage, mapPage } from '../../platform/database/pagination.ts';

export async function hasBlocked({ db }: Context, userId: string, blockedUserId: string): Promise<boolean> {
  const block = await db
    .selectFrom('memberBlocks')
    .select('userId')
    .where((eb) => eb.and({ userId, blockedUserId }))
    .executeTakeFirst();
  return block !== undefined;
}

export async function blockMember({ db }: Context, userId: string, blockedUserId: string): Promise<void> {
  if (blockedUserId === userId) throw new ApiError('invalidInput', "id must not be the caller's own");
  const member = await db.selectFrom('users').select('id').where('id', '=', blockedUserId).executeTakeFirst();
  await db
    .insertInto('memberBlocks')
    .values({ userId, blockedUserId: requireFound(member, 'Member').id })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function unblockMember({ db }: Context, userId: string, blockedUserId: string): Promise<void> {
  await db
    .deleteFrom('memberBlocks')
    .where((eb) => eb.and({ userId, blockedUserId }))
    .execute();
}

export async function listBlockedMembers({ db }: Context, userId: string, pageQuery: PageQuery) {
  const query = db
    .selectFrom('memberBlocks')
    .innerJoin('users', 'users.id', 'blockedUserId')
    .select(['blockedUserId', 'users.name'])
    .where('userId', '=', userId);
  const page = await fetchPage(query, { blockedUserId: idSchema }, 'asc', pageQuery);
  return mapPage(page, ({ blockedUserId, name }) => ({ id: blockedUserId, name: maskName(name) }));
}
