import { uniq } from 'es-toolkit';
import { sql } from 'kysely';
import { ApiError, createFieldError } from '../../platform/api-error.ts';
import type { TransactionContext } from '../../platform/context.ts';
import { isConstraintViolation } from '../../platform/database/expressions.ts';
import { listOverlappingBroadcasts, type BroadcastRow } from './broadcast-queries.ts';

async function replaceProducts({ db }: TransactionContext, broadcastId: string, productIds: string[]) {
  await db.deleteFrom('broadcastProducts').where('broadcastId', '=', broadcastId).execute();
  try {
    await db
      .insertInto('broadcastProducts')
      .values(uniq(productIds).map((productId, position) => ({ broadcastId, productId, position })))
      .execute();
  } catch (error) {
    if (!isConstraintViolation(error, 'broadcast_products_product_id_fkey')) throw error;
    throw createFieldError('productIds', 'productIds contains an unknown product');
  }
}

/** Inserts or replaces a broadcast, unless it would overlap another on its channel. The caller holds the schedule's lock. */
export async function saveBroadcast(
  tx: TransactionContext,
  { productIds, ...broadcast }: BroadcastRow,
): Promise<void> {
  const overlapping = await listOverlappingBroadcasts(tx, broadcast, broadcast.channel);
  const conflicting = overlapping.find(({ id }) => id !== broadcast.id);
  if (conflicting) {
    throw new ApiError('broadcastOverlap', `The time overlaps broadcast ${conflicting.id}`, {
      details: { title: conflicting.title },
    });
  }
  await tx.db
    .insertInto('broadcasts')
    .values(broadcast)
    .onConflict((conflict) => conflict.column('id').doUpdateSet(broadcast))
    .execute();
  await replaceProducts(tx, broadcast.id, productIds);
}

export async function updateTimes({ db }: TransactionContext, broadcasts: BroadcastRow[]): Promise<void> {
  await sql`
    update broadcasts
    set starts_at = moved.starts_at, ends_at = moved.ends_at, version = version + 1
    from unnest(
      ${broadcasts.map(({ id }) => id)}::uuid[],
      ${broadcasts.map(({ startsAt }) => startsAt)}::timestamptz[],
      ${broadcasts.map(({ endsAt }) => endsAt)}::timestamptz[]
    ) as moved (id, starts_at, ends_at)
    where broadcasts.id = moved.id`.execute(db);
}
