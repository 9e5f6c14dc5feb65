-- For the staff's order search and shipment lists. An unpaid order is found through its buyer or its whole number,
-- so that pressing Pay writes to none of these.
create index orders_by_serial on orders (right(number, 8)) where paid_at is not null;
create index orders_by_recipient_name on orders (lower(address ->> 'recipientName'), created_at, id)
  where paid_at is not null;
create index orders_by_recipient_phone on orders ((address ->> 'recipientPhone'), created_at, id)
  where paid_at is not null;
-- The planner ignores a partial index's statistics, and without these it walks all orders by date instead.
create statistics order_serials_spread on (right(number, 8)) from orders;
create statistics order_recipient_names_spread on (lower(address ->> 'recipientName')) from orders;
create statistics order_recipient_phones_spread on (address ->> 'recipientPhone') from orders;

create index shipments_under_way on shipments (status, delivery_date, id)
  where status in ('paid', 'preparing', 'shipped');
