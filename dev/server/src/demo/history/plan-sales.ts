import type { TransactionContext } from '@mall/server/platform/context';
import { sql } from 'kysely';

export const HISTORY_DAYS = 30;
const EVERYDAY_ORDER_COUNT = 1200;
const ORDERS_PER_BROADCAST = 45;

/** Only prices at which shipping is free, and not the largest appliances. */
const selectSkus = sql`
  select sku_id, product.id as product_id, option.id as option_id, option_label, title, images[1] as image, seller_id,
    shipping_type, lead_days, sale_price + coalesce(extra_price, 0) as unit_price
  from current_skus
  join products as product on product.id = current_skus.product_id
  left join product_options as option on option.id = sku_id
  where status = 'onSale' and per_member_limit is null and sale_price between 30000 and 300000`;

/** Fills the temporary table `planned_sales` with one row for each made-up order of one unit. */
export async function planSales({ db, clock }: TransactionContext, buyerIds: string[]): Promise<void> {
  const now = sql`${clock.now()}::timestamptz`;
  await sql`
    create temporary table planned_sales on commit drop as
    with skus as (${selectSkus}),
    featured as (
      select distinct on (date_trunc('day', starts_at, 'Asia/Seoul')) broadcast_id, starts_at, ends_at, sku_id
      from broadcasts join broadcast_products on broadcast_id = broadcasts.id join skus using (product_id)
      where ends_at between ${now} - interval '3 days' and ${now}
      order by date_trunc('day', starts_at, 'Asia/Seoul'), starts_at desc
    ), purchases as (
      select ${now} - random() ^ 0.85 * ${HISTORY_DAYS} * interval '1 day' as paid_at, null::uuid as broadcast_id,
        sku_ids[1 + floor(random() ^ 2 * cardinality(sku_ids))] as sku_id
      from generate_series(1, ${EVERYDAY_ORDER_COUNT}::integer),
        (select array_agg(sku_id order by md5(title), option_label) as sku_ids from skus) as choices
      union all
      select starts_at + (random() + random() + random()) / 3 * (ends_at - starts_at), broadcast_id, sku_id
      from featured, generate_series(1, ${ORDERS_PER_BROADCAST}::integer)
    ), numbered as (
      select *, row_number() over (order by paid_at)::integer as serial from purchases
    )
    select gen_random_uuid() as id, gen_random_uuid() as attempt_id, serial, broadcast_id, skus.*,
      date_trunc('second', paid_at) as paid_at,
      (${buyerIds}::uuid[])[1 + serial % ${buyerIds.length}] as user_id,
      case when paid_at < ${now} - interval '2 days' then 'delivered' else 'shipped' end::order_status as status,
      coupon.id as coupon_id, coupon.name as coupon_name, coalesce(coupon.discount, 0) as discount
    from numbered
    join skus using (sku_id)
    left join lateral (
      select id, name, least(case kind when 'amount' then value else unit_price * value / 100 end, max_discount) as discount
      from coupons
      where serial % 3 > 0 and source = 'product' and product_id = any(product_scope) and min_order <= unit_price
        and level_required is null and total_limit is null
      order by name
      limit 1
    ) as coupon on true`.execute(db);
}
