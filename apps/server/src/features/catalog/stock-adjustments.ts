import type { StockAdjustmentInput } from '@mall/core/contract/catalog-staff';
import type { PageQuery } from '@mall/core/contract/pagination';
import { sql } from 'kysely';
import { z } from 'zod';
import { ApiError, requireFound } from '../../platform/api-error.ts';
import type { Context, TransactionContext } from '../../platform/context.ts';
import { fetchPage } from '../../platform/database/pagination.ts';
import { runTransaction } from '../../platform/database/transaction.ts';
import { claimIntent, type Intent } from '../../platform/http/idempotency.ts';
import { moveStock } from './move-stock.ts';

interface Adjustment {
  productId: string;
  skuId: string;
  delta: number;
  stockAfter: number;
}

/** Adds `adjustments` to their products' history and moves the stock. Like `moveStock`, call it last. */
export async function applyAdjustments(
  tx: TransactionContext,
  { causeKey, staffId, reason }: { causeKey: string; staffId: string; reason: string },
  adjustments: readonly Adjustment[],
): Promise<void> {
  await sql`
    insert into stock_adjustments (product_id, sku_id, delta, stock_after, reason, staff_id, created_at)
    select *, ${reason}, ${staffId}::uuid, ${tx.clock.now()}::timestamptz
    from json_to_recordset(${JSON.stringify(adjustments)})
      as given ("productId" uuid, "skuId" uuid, delta int, "stockAfter" int)`.execute(tx.db);
  await moveStock(tx, causeKey, adjustments);
}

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

    const cause = { causeKey: `adjustment:${id}`, staffId: intent.userId, reason };
    await applyAdjustments(tx, cause, [{ productId, skuId, delta, stockAfter }]);
  });
}

export function listStockAdjustments({ db }: Context, productId: string, pageQuery: PageQuery) {
  const query = db
    .selectFrom('stockAdjustments')
    .innerJoin('users', 'users.id', 'staffId')
    .leftJoin('productOptions', 'productOptions.id', 'skuId')
    .selectAll('stockAdjustments')
    .select(['label as optionLabel', 'users.name as staffName'])
    .where('stockAdjustments.productId', '=', productId);
  return fetchPage(query, { 'stockAdjustments.id': z.int() }, 'desc', pageQuery);
}
