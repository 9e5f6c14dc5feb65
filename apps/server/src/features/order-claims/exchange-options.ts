import { sql } from 'kysely';
import type { Context } from '../../platform/context.ts';

interface ExchangeOption {
  lineId: string;
  skuId: string;
  /** Null for a product without options. */
  label: string | null;
  stock: number;
}

/** The SKUs that each line of the order can be exchanged for: those of its product that cost the same as its own. */
export async function listExchangeOptions({ db }: Context, orderId: string): Promise<ExchangeOption[]> {
  const { rows } = await sql<ExchangeOption>`
    select line.id as line_id, level.sku_id, option.label, level.stock
    from order_lines as line
    left join product_options as bought on bought.id = line.option_id
    join stock_levels as level on level.product_id = line.product_id
    left join product_options as option on option.id = level.sku_id
    where line.order_id = ${orderId}
      and option.is_removed is not true
      and coalesce(option.extra_price, 0) = coalesce(bought.extra_price, 0)
    order by line.position, option.position`.execute(db);
  return rows;
}
