import type { StoredCartLine } from '@mall/core/contract/cart';
import { sql } from 'kysely';
import { requireFound } from '../../platform/api-error.ts';
import { batchLoads } from '../../platform/cluster/batch-loads.ts';
import type { Context } from '../../platform/context.ts';
import { defineQuery, type Database, type Placeholders } from '../../platform/database/define-query.ts';
import { anyOf, toOpaqueArray, toOpaqueId } from '../../platform/database/expressions.ts';

/** For the update of an upsert: a line that is added again without a source keeps the one that it had. */
export const sourceColumnUpdates = {
  broadcastId: sql<string | null>`coalesce(excluded.broadcast_id, cart_lines.broadcast_id)`,
  liveStreamId: sql<string | null>`coalesce(excluded.live_stream_id, cart_lines.live_stream_id)`,
};

const cartLinesQuery = defineQuery(({ db }, { userIds }: Placeholders<{ userIds: string[] }>) =>
  db
    .selectFrom('cartLines')
    .select(['userId', 'productId', 'optionId', 'qty', 'isSelected', 'broadcastId', 'liveStreamId'])
    .where('userId', '=', anyOf(toOpaqueArray(userIds, 'uuid')))
    .orderBy('position', 'desc'),
);

const loadCartBatch = batchLoads(async (context, userIds) =>
  Map.groupBy(await cartLinesQuery.execute(context, { userIds }), (line) => line.userId),
);

/** Newest first. */
export async function loadCartLines(context: Context, userId: string): Promise<StoredCartLine[]> {
  const linesByUser = await loadCartBatch(context, [userId]);
  return linesByUser.get(userId) ?? [];
}

export type MemberCartLine = StoredCartLine & { userId: string };

/** Builds the values of an insert. A source is stored only if it features the product. */
export function buildCartLineValues({ db }: Database, line: MemberCartLine | Placeholders<MemberCartLine>) {
  const { userId, productId, optionId, qty, isSelected, broadcastId, liveStreamId } = line;
  return {
    userId,
    productId,
    optionId,
    qty,
    isSelected,
    broadcastId: db
      .selectFrom('broadcastProducts')
      .select('broadcastId')
      .where('broadcastId', '=', toOpaqueId(broadcastId))
      .where('productId', '=', productId),
    liveStreamId: db
      .selectFrom('liveStreamProducts')
      .select('liveStreamId')
      .where('liveStreamId', '=', toOpaqueId(liveStreamId))
      .where('productId', '=', productId),
  };
}

export async function setCartSelection(
  { db }: Context,
  userId: string,
  skuIds: readonly string[],
  isSelected: boolean,
): Promise<void> {
  await db
    .updateTable('cartLines')
    .set({ isSelected })
    .where('userId', '=', userId)
    .where('skuId', '=', anyOf(skuIds))
    .execute();
}

export async function setCartLineQty(
  { db }: Context,
  userId: string,
  skuId: string,
  qty: number,
): Promise<void> {
  const line = await db
    .updateTable('cartLines')
    .set({ qty })
    .where('userId', '=', userId)
    .where('skuId', '=', skuId)
    .returning('skuId')
    .executeTakeFirst();
  requireFound(line, 'Cart line');
}

const deleteLinesQuery = defineQuery(
  ({ db }, { userId, skuIds }: Placeholders<{ userId: string; skuIds: readonly string[] }>) =>
    db
      .deleteFrom('cartLines')
      .where('userId', '=', userId)
      .where('skuId', '=', anyOf(toOpaqueArray(skuIds, 'uuid'))),
);

export async function removeCartLines(
  context: Context,
  userId: string,
  skuIds: readonly string[],
): Promise<void> {
  await deleteLinesQuery.execute(context, { userId, skuIds });
}
