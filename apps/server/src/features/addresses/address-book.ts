import { MAX_ADDRESS_COUNT, type Address, type SavedAddress } from '@mall/core/contract/addresses';
import { sql } from 'kysely';
import { ApiError, requireFound } from '../../platform/api-error.ts';
import type { Context } from '../../platform/context.ts';
import { defineQuery, type Placeholders } from '../../platform/database/define-query.ts';
import { runTransaction } from '../../platform/database/transaction.ts';
import { lockMemberAndClaimIntent, type Intent } from '../../platform/http/idempotency.ts';

const ADDRESS_COLUMNS = [
  'recipientName',
  'recipientPhone',
  'address',
  'addressDetail',
  'postcode',
  'deliveryNote',
] as const;

/** The address last added or shipped to comes first. */
export function listAddresses({ db }: Context, userId: string): Promise<SavedAddress[]> {
  return db
    .selectFrom('addresses')
    .select(['id', ...ADDRESS_COLUMNS])
    .where('userId', '=', userId)
    .orderBy('recency', 'desc')
    .execute();
}

export function addAddress(context: Context, intent: Intent, address: Address): Promise<SavedAddress> {
  const { userId } = intent;
  return runTransaction(context, async (tx) => {
    const { id, isNew } = await lockMemberAndClaimIntent(tx, intent);
    if (!isNew) return { id, ...address };

    if ((await listAddresses(tx, userId)).length >= MAX_ADDRESS_COUNT) {
      throw new ApiError('addressBookFull', `A member may keep at most ${MAX_ADDRESS_COUNT} addresses`, {
        details: { maxCount: MAX_ADDRESS_COUNT },
      });
    }
    await tx.db
      .insertInto('addresses')
      .values({ id, userId, ...address })
      .execute();
    return { id, ...address };
  });
}

export async function updateAddress(
  { db }: Context,
  userId: string,
  addressId: string,
  address: Address,
): Promise<SavedAddress> {
  const updated = await db
    .updateTable('addresses')
    .set(address)
    .where('id', '=', addressId)
    .where('userId', '=', userId)
    .returning(['id', ...ADDRESS_COLUMNS])
    .executeTakeFirst();
  return requireFound(updated, 'Address');
}

export async function deleteAddress({ db }: Context, userId: string, addressId: string): Promise<void> {
  const deleted = await db
    .deleteFrom('addresses')
    .where('id', '=', addressId)
    .where('userId', '=', userId)
    .returning('id')
    .executeTakeFirst();
  requireFound(deleted, 'Address');
}

const markUsedQuery = defineQuery(
  ({ db }, { userId, addressId }: Placeholders<{ userId: string; addressId: string }>) =>
    db
      .updateTable('addresses')
      .set({ recency: sql`default` })
      .where('id', '=', addressId)
      .where('userId', '=', userId)
      .returning(ADDRESS_COLUMNS),
);

/** Moves the address to the top of the member's book, and returns it for an order to copy. */
export function markAddressUsed(
  context: Context,
  userId: string,
  addressId: string,
): Promise<Address | undefined> {
  return markUsedQuery.executeTakeFirst(context, { userId, addressId });
}
