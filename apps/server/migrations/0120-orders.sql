create type order_status as enum ('pending', 'paid', 'preparing', 'shipped', 'delivered', 'cancelled', 'returned');
create type order_unit_status as enum ('live', 'cancelled', 'returned');
create type order_discount_kind as enum ('lineCoupon', 'cartCoupon', 'cardBenefit');
create type carrier as enum ('cj', 'hanjin', 'lotte', 'koreaPost', 'logen', 'kyungdong');

create sequence order_serials;

-- An order is history: its amounts, titles and address are copies, and refunds are recorded in the ledger.
create table orders (
  id uuid primary key,
  -- What shoppers and staff read to each other, such as 20270111-61803399.
  number text not null unique,
  user_id uuid not null references users,
  -- That of the least advanced live shipment.
  status order_status not null default 'pending',
  subtotal integer not null,
  coupon_discount integer not null,
  card_discount integer not null,
  shipping_fee integer not null,
  total integer not null check (total >= 0 and total = subtotal - coupon_discount - card_discount + shipping_fee),
  payment_method payment_method check (payment_method is not null or total = 0),
  -- The latest attempt, which for a paid order is the one that paid it.
  attempt_id uuid not null,
  is_preorder boolean not null default false,
  -- The free order of an experience group's winner, whose review is labelled.
  is_sponsored boolean not null default false,
  -- Those of the first line that has one.
  broadcast_id uuid,
  live_stream_id uuid,
  -- Null for a gift until its recipient enters one.
  address jsonb,
  gift_id uuid,
  -- Whether payment removes the order's lines from the cart.
  is_from_cart boolean not null default false,
  created_at timestamptz not null,
  paid_at timestamptz,
  -- Set while the latest attempt has failed. The order then holds no stock and no coupon.
  delete_at timestamptz check (delete_at is null or status = 'pending')
);
create index orders_by_user on orders (user_id, created_at, id);
create index orders_by_creation on orders (created_at, id);
create index orders_by_status on orders (status, created_at, id);
create index orders_by_payment on orders (paid_at) where paid_at is not null;
create index orders_by_deletion on orders (delete_at) where delete_at is not null;

-- One per delivery group.
create table shipments (
  id uuid primary key,
  order_id uuid not null references orders on delete cascade,
  position integer not null,
  seller_id uuid not null references sellers,
  shipping_type shipping_type not null,
  shipping_fee integer not null check (shipping_fee >= 0),
  status order_status not null default 'pending',
  delivery_date date not null,
  carrier carrier,
  tracking_number text,
  preparing_at timestamptz,
  shipped_at timestamptz,
  delivered_at timestamptz,
  unique (order_id, position)
);
create index shipments_by_seller on shipments (seller_id, status);

create table order_lines (
  id uuid primary key,
  order_id uuid not null references orders on delete cascade,
  shipment_id uuid not null references shipments on delete cascade,
  position integer not null,
  product_id uuid not null references products,
  option_id uuid,
  sku_id uuid not null generated always as (coalesce(option_id, product_id)) stored,
  title text not null,
  option_label text,
  image text,
  unit_price integer not null check (unit_price >= 0),
  qty integer not null check (qty between 1 and 99),
  lead_days integer not null,
  -- Where the shopper found the product. No foreign keys: the record stays if the broadcast or stream is deleted.
  broadcast_id uuid,
  live_stream_id uuid,
  -- The start of the broadcast, where that was still upcoming at purchase.
  preorder_starts_at timestamptz,
  unique (order_id, position),
  foreign key (option_id, product_id) references product_options (id, product_id)
);
create index order_lines_by_shipment on order_lines (shipment_id);
create index order_lines_by_product on order_lines (product_id);
create index order_lines_by_broadcast on order_lines (broadcast_id) where broadcast_id is not null;
create index order_lines_by_live_stream on order_lines (live_stream_id) where live_stream_id is not null;

-- Each unit's share of every discount. Its total is what cancelling it refunds, before deductions.
create table order_units (
  order_line_id uuid not null references order_lines on delete cascade,
  unit_index integer not null,
  line_coupon_discount integer not null,
  cart_coupon_discount integer not null,
  card_discount integer not null,
  total integer not null check (total >= 0),
  status order_unit_status not null default 'live',
  primary key (order_line_id, unit_index)
);

-- The terms of each discount at purchase, so that a partial cancellation can test its minimum again.
create table order_discounts (
  order_id uuid not null references orders on delete cascade,
  -- The id of the coupon or the card benefit.
  source_id uuid not null,
  kind order_discount_kind not null,
  -- Null for a card benefit.
  name text,
  amount integer not null check (amount > 0),
  min_order integer not null,
  -- The lines that min_order tests and that share the amount.
  scope_sku_ids uuid[] not null,
  primary key (order_id, source_id)
);
