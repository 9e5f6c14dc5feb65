import type { TransactionContext } from '@mall/server/platform/context';
import { sql } from 'kysely';
import { SAMPLE_ADDRESS } from '../../fixtures/addresses.ts';

// An order, its one shipment and its one line share an id.
const statements = [
  sql`
    insert into orders (
      id, number, user_id, status, subtotal, coupon_discount, card_discount, shipping_fee, total, payment_method,
      attempt_id, broadcast_id, address, created_at, paid_at
    )
    select sale.id, to_char(paid_at at time zone 'Asia/Seoul', 'YYYYMMDD-') || (70000000 + serial), user_id, status,
      unit_price, discount, 0, 0, unit_price - discount, 'card', attempt_id, broadcast_id,
      ${JSON.stringify(SAMPLE_ADDRESS)}::jsonb || jsonb_build_object('recipientName', name, 'recipientPhone', phone),
      paid_at, paid_at
    from planned_sales as sale join users on users.id = user_id`,
  sql`
    insert into shipments (
      id, order_id, position, seller_id, shipping_type, shipping_fee, status, delivery_date, carrier, tracking_number,
      preparing_at, shipped_at, delivered_at
    )
    select id, id, 0, seller_id, shipping_type, 0, status, (paid_at at time zone 'Asia/Seoul')::date + 2, 'cj',
      lpad(serial::text, 12, '0'), paid_at, paid_at, case status when 'delivered' then paid_at + interval '2 days' end
    from planned_sales`,
  sql`
    insert into order_lines (
      id, order_id, shipment_id, position, product_id, option_id, title, option_label, image, unit_price, qty, lead_days,
      broadcast_id
    )
    select id, id, id, 0, product_id, option_id, title, option_label, image, unit_price, 1, lead_days, broadcast_id
    from planned_sales`,
  sql`
    insert into order_units (order_line_id, unit_index, line_coupon_discount, cart_coupon_discount, card_discount, total)
    select id, 0, discount, 0, 0, unit_price - discount from planned_sales`,
  sql`
    insert into order_discounts (order_id, source_id, kind, name, amount, min_order, scope_sku_ids)
    select id, coupon_id, 'lineCoupon', coupon_name, discount, 0, array[sku_id] from planned_sales where discount > 0`,
  sql`
    insert into user_coupons (user_id, coupon_id, issue_key, claimed_at, used_order_id)
    select user_id, coupon_id, 'demo:' || serial, paid_at, id from planned_sales where discount > 0`,
  sql`
    insert into payment_attempts (id, order_id, user_id, method, amount_won, status, created_at, expires_at)
    select attempt_id, id, user_id, 'card', unit_price - discount, 'paid', paid_at, paid_at from planned_sales`,
  sql`
    insert into ledger_entries (cause_key, kind, amount_won, order_id, attempt_id, created_at)
    select 'payment:' || attempt_id, 'charge', unit_price - discount, id, attempt_id, paid_at from planned_sales`,
  sql`
    insert into test_gateway.payments (id, status, amount_won)
    select attempt_id, 'paid', unit_price - discount from planned_sales`,
  // Each SKU first receives the units that it sells here, so its stock stays as the catalogue gives it.
  sql`
    insert into stock_movements (sku_id, cause_key, delta, created_at)
    select sku_id, 'demo-history', count(*), min(paid_at) from planned_sales group by sku_id
    union all
    select sku_id, 'hold:' || attempt_id, -1, paid_at from planned_sales`,
];

/** Stores `planned_sales` as checkout would have, in bulk, since a thousand real checkouts would slow the first start. */
export async function insertSales({ db }: TransactionContext): Promise<void> {
  for (const statement of statements) await statement.execute(db);
}
