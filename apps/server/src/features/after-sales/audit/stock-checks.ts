import { sql } from 'kysely';
import type { Finding } from './finding.ts';

const stockLevel = sql<Finding>`
  select 'SKU ' || sku_id || coalesce(' of product ' || code, '') as subject,
    format('its stock is %s, but its movements sum to %s', coalesce(stock, 0), coalesce(moved_count, 0)) as problem
  from stock_levels
  full join (select sku_id, sum(delta) as moved_count from stock_movements group by sku_id) as moved using (sku_id)
  left join products on products.id = product_id
  where coalesce(stock, 0) <> coalesce(moved_count, 0)`;

/** An order's attempt takes its units from stock, and gives them back only if the order goes unpaid. */
const stockHold = sql<Finding>`
  with holds as (
    select number, line.sku_id, -coalesce(taken.delta, 0) - coalesce(released.delta, 0) as actual_count,
      case when paid_at is not null or (status = 'pending' and delete_at is null) then qty else 0 end as expected_count
    from orders
    join order_lines as line on line.order_id = orders.id
    left join stock_movements as taken on taken.sku_id = line.sku_id and taken.cause_key = 'hold:' || attempt_id
    left join stock_movements as released on released.sku_id = line.sku_id and released.cause_key = 'release:' || attempt_id
  )
  select 'order ' || number as subject,
    format('it took %s of SKU %s from stock, not %s', actual_count, sku_id, expected_count) as problem
  from holds where actual_count <> expected_count`;

export const stockChecks = { stockLevel, stockHold };
