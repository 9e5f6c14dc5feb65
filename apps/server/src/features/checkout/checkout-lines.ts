import type { CartLineInput } from '@mall/core/contract/cart';
import { sql } from 'kysely';
import { batchLoads } from '../../platform/cluster/batch-loads.ts';
import type { Context } from '../../platform/context.ts';
import { defineRawQuery, type Placeholders } from '../../platform/database/define-query.ts';
import { toOpaqueArray } from '../../platform/database/expressions.ts';
import { selectSellerName } from '../catalog/sellers.ts';
import { countPurchasedUnits } from '../orders/count-purchased-units.ts';
import type { OrderLineDraft } from '../orders/insert-order.ts';

export interface CheckoutLine extends OrderLineDraft {
  sellerName: string;
  perMemberLimit: number | null;
  /** 0 where the product or the option is no longer on sale. */
  stock: number;
}

interface LineParams {
  productIds: string[];
  optionIds: (string | null)[];
  quantities: number[];
  broadcastIds: (string | null)[];
  liveStreamIds: (string | null)[];
  now: Date;
}

const linesQuery = defineRawQuery(
  ({ productIds, optionIds, quantities, broadcastIds, liveStreamIds, now }: Placeholders<LineParams>) => sql<
    CheckoutLine & { index: number }
  >`
    select requested.position - 1 as index,
      coalesce(option.id, product.id) as sku_id, product.id as product_id, option.id as option_id, requested.qty,
      product.title, option.label as option_label, product.images[1] as image,
      product.sale_price + coalesce(option.extra_price, 0) as unit_price,
      product.shipping_type, product.lead_days, product.per_member_limit, product.seller_id,
      ${selectSellerName(sql`product.seller_id`)} as seller_name,
      coalesce((
        select stock from stock_levels
        where sku_id = coalesce(option.id, product.id) and product.status = 'onSale' and option.is_removed is not true
      ), 0) as stock,
      featured.broadcast_id,
      (select starts_at from broadcasts where id = featured.broadcast_id and starts_at > ${now}) as preorder_starts_at,
      (
        select live_stream_id from live_stream_products
        where live_stream_id = requested.live_stream_id and product_id = product.id
      ) as live_stream_id
    from unnest(
      ${toOpaqueArray(productIds, 'uuid')}, ${toOpaqueArray(optionIds, 'uuid')}, ${toOpaqueArray(quantities, 'int')},
      ${toOpaqueArray(broadcastIds, 'uuid')}, ${toOpaqueArray(liveStreamIds, 'uuid')}
    ) with ordinality as requested (product_id, option_id, qty, broadcast_id, live_stream_id, position)
    join products as product on product.id = requested.product_id and product.status <> 'draft'
    left join product_options as option on option.id = requested.option_id and option.product_id = product.id
    left join broadcast_products as featured
      on featured.broadcast_id = requested.broadcast_id and featured.product_id = product.id
    where option.id is not null or requested.option_id is null and not exists (
      select from product_options where product_id = product.id and not is_removed
    )`,
);

const loadLineBatch = batchLoads(async (context, inputs: CartLineInput[]) => {
  const rows = await linesQuery.execute(context, {
    productIds: inputs.map((input) => input.productId),
    optionIds: inputs.map((input) => input.optionId),
    quantities: inputs.map((input) => input.qty),
    broadcastIds: inputs.map((input) => input.broadcastId),
    liveStreamIds: inputs.map((input) => input.liveStreamId),
    now: context.clock.now(),
  });
  const linesByIndex = new Map(rows.map(({ index, ...line }) => [index, line]));
  return new Map(inputs.map((input, index) => [input, linesByIndex.get(index)]));
});

/**
 * Reads the current price and stock of `lines`, in their order, past every cache. Leaves out a line that names no
 * published product or option. Drops a source that does not feature the product, such as a broadcast since edited.
 */
export async function loadCheckoutLines(context: Context, inputs: CartLineInput[]): Promise<CheckoutLine[]> {
  const linesByInput = await loadLineBatch(context, inputs);
  return inputs.flatMap((input) => linesByInput.get(input) ?? []);
}

/** Returns, by SKU id, how many units the member may still buy of each line that exceeds its product's limit. */
export async function findLinesOverLimit(
  context: Context,
  userId: string,
  lines: readonly CheckoutLine[],
): Promise<Map<string, number>> {
  const limitedProductIds = lines
    .filter((line) => line.perMemberLimit !== null)
    .map((line) => line.productId);
  const unitCounts = await countPurchasedUnits(context, userId, limitedProductIds);

  const allowedQuantities = new Map<string, number>();
  for (const { skuId, productId, qty, perMemberLimit } of lines) {
    const unitCount = unitCounts.get(productId) ?? 0;
    const allowedQty = Math.max(0, (perMemberLimit ?? Infinity) - unitCount);
    if (qty > allowedQty) allowedQuantities.set(skuId, allowedQty);
    else unitCounts.set(productId, unitCount + qty);
  }
  return allowedQuantities;
}
