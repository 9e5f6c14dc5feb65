import { LOW_STOCK_THRESHOLD } from '@mall/core/contract/offers';
import { uniq } from 'es-toolkit';
import { sql } from 'kysely';
import { ApiError } from '../../platform/api-error.ts';
import type { TransactionContext } from '../../platform/context.ts';
import { defineRawQuery, type Placeholders } from '../../platform/database/define-query.ts';
import { toOpaqueArray } from '../../platform/database/expressions.ts';
import { announceCatalogChange } from './catalog-changes.ts';

interface StockMove {
  skuId: string;
  /** Negative to take stock, positive to return it. */
  delta: number;
}

/** `productId` is null where the SKU was short. */
interface MoveResult {
  skuId: string;
  productId: string | null;
  isLow: boolean | null;
}

interface MoveParams {
  causeKey: string;
  skuIds: string[];
  deltas: number[];
  now: Date;
}

// An update locks rows in no defined order. Locking them by id first keeps two overlapping carts from deadlocking.
const moveQuery = defineRawQuery(
  ({ causeKey, skuIds, deltas, now }: Placeholders<MoveParams>) => sql<MoveResult>`
    with movements as (
      insert into stock_movements (sku_id, cause_key, delta, created_at)
      select sku_id, ${causeKey}, delta, ${now}
      from unnest(${toOpaqueArray(skuIds, 'uuid')}, ${toOpaqueArray(deltas, 'int')}) as moves (sku_id, delta)
      on conflict do nothing
      returning sku_id, delta
    ), locked as (
      select sku_id, stock as old_stock, stock + delta as new_stock
      from stock_levels join movements using (sku_id)
      order by sku_id
      for no key update of stock_levels
    ), moved as (
      update stock_levels set stock = new_stock
      from locked where stock_levels.sku_id = locked.sku_id and new_stock >= 0
      returning locked.sku_id, product_id, least(old_stock, new_stock) <= ${LOW_STOCK_THRESHOLD} as is_low
    )
    select sku_id, product_id, is_low from movements left join moved using (sku_id)`,
);

export function createSoldOutError(skuIds: string[]): ApiError {
  return new ApiError(
    'linesSoldOut',
    'The SKUs in details.skuIds are not on sale in the requested quantity',
    { details: { skuIds } },
  );
}

/**
 * Applies `moves`, whose SKUs are distinct, once per `causeKey`. Throws `linesSoldOut` if any SKU is short.
 * Call it last in its transaction: every other buyer of these SKUs waits from here until the commit.
 */
export async function moveStock(
  tx: TransactionContext,
  causeKey: string,
  moves: readonly StockMove[],
): Promise<void> {
  const skuIds = moves.map((move) => move.skuId);
  const deltas = moves.map((move) => move.delta);
  const rows = await moveQuery.execute(tx, { causeKey, skuIds, deltas, now: tx.clock.now() });

  const shortSkuIds = rows.filter((row) => row.productId === null).map((row) => row.skuId);
  if (shortSkuIds.length > 0) throw createSoldOutError(shortSkuIds);

  // Shoppers see a count only once stock is low, so a rush announces its last few sales and no others.
  const changedProductIds = uniq(rows.flatMap((row) => (row.isLow && row.productId ? [row.productId] : [])));
  if (changedProductIds.length > 0) announceCatalogChange(tx, changedProductIds);
}
