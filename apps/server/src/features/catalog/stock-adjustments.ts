import type { StockAdjustmentInput } from '@mall/core/contract/catalog-staff';
import type { PageQuery } from '@mall/core/contract/pagination';
import { z } from 'zod';
import { ApiError, requireFound } from '../../platform/api-error.ts';
import type { Context } from '../../platform/context.ts';
import { buildPage, decodeCursor } from '../../platform/database/pagination.ts';
import { runTransaction } from '../../platform/database/transaction.ts';
import { claimIntent, type Intent } from '../../platform/http/idempotency.ts';
import { moveStock } from './move-stock.ts';

/** Adds `delta` to the current stock, once per `intent`, so units that sold meanwhile stay sold. */
export function adjustStock(
  context: Context,
  intent: Intent,
  productId: string,
  { skuId, delta, reason }: StockAdjustmentInput,
): Promise<void> {
  return runTransaction(context, async (tx) => {
    const { id, isNew } = await claimIntent(tx, intent);
    if (!isNew) return;

    const level = await tx.db
      .selectFrom('stockLevels')
      .select('stock')
      .where('skuId', '=', skuId)
      .where('productId', '=', productId)
      .forNoKeyUpdate()
      .executeTakeFirst();
    const { stock } = requireFound(level, 'SKU');
    const stockAfter = stock + delta;
    if (stockAfter < 0) {
      throw new ApiError('stockBelowZero', `delta ${delta} exceeds the stock of ${stock}`, {
        details: { stock },
      });
    }

    await tx.db
      .insertInto('stockAdjustments')
      .values({
        productId,
        skuId,
        delta,
        stockAfter,
        reason,
        staffId: intent.userId,
        createdAt: tx.clock.now(),
      })
      .execute();
    await moveStock(tx, `adjustment:${id}`, [{ skuId, delta }]);
  });
}

export async function listStockAdjustments({ db }: Context, productId: string, { cursor, limit }: PageQuery) {
  const [lastId] = decodeCursor(z.tuple([z.int()]), cursor) ?? [];
  let query = db
    .selectFrom('stockAdjustments')
    .innerJoin('users', 'users.id', 'staffId')
    .leftJoin('productOptions', 'productOptions.id', 'skuId')
    .selectAll('stockAdjustments')
    .select(['label as optionLabel', 'users.name as staffName'])
    .where('stockAdjustments.productId', '=', productId)
    .orderBy('stockAdjustments.id', 'desc')
    .limit(limit + 1);
  if (lastId !== undefined) query = query.where('stockAdjustments.id', '<', lastId);
  return buildPage(await query.execute(), limit, ({ id }) => [id]);
}
