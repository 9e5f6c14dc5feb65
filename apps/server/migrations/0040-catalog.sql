create type shipping_type as enum ('fast', 'standard');
create type product_status as enum ('draft', 'onSale', 'soldOut', 'hidden');

create table sellers (
  id uuid primary key default gen_random_uuid(),
  name text not null unique,
  representative text not null,
  business_number text not null,
  mail_order_number text not null,
  address text not null,
  phone text not null,
  email text not null,
  version integer not null default 1
);

create table categories (
  id uuid primary key default gen_random_uuid(),
  name text not null unique,
  english_name text not null,
  image text,
  position integer not null default 0,
  version integer not null default 1
);

create table products (
  id uuid primary key default gen_random_uuid(),
  -- The code that staff, sellers and spreadsheets know the product by.
  code text not null unique,
  title text not null,
  description text not null default '',
  images text[] not null default '{}',
  list_price integer not null check (list_price > 0),
  sale_price integer not null check (sale_price between 0 and list_price),
  -- A sort key only; the rate that shoppers see comes from the pricing rules.
  discount_basis_points integer not null
    generated always as ((list_price - sale_price)::bigint * 10000 / list_price) stored,
  category_id uuid not null references categories,
  seller_id uuid not null references sellers,
  shipping_type shipping_type not null,
  lead_days integer not null check (lead_days > 0),
  -- As set by staff. A product that is onSale with no stock left also shows as sold out.
  status product_status not null,
  per_member_limit integer check (per_member_limit > 0),
  created_at timestamptz not null,
  version integer not null default 1
);
create index products_by_creation on products (created_at, id);
create index products_by_code_prefix on products (upper(code) text_pattern_ops);
create index products_by_status on products (status, created_at, id);
create index products_by_category on products (category_id, created_at, id);
create index products_by_seller on products (seller_id);

create table product_options (
  id uuid primary key default gen_random_uuid(),
  product_id uuid not null references products,
  label text not null,
  extra_price integer not null check (extra_price >= 0),
  position integer not null,
  -- Orders and stock movements refer to an option, so a removed one is kept.
  is_removed boolean not null default false,
  -- Deferrable, so that it is checked after the statement and one save can swap two labels.
  unique (product_id, label) deferrable,
  -- Cart and order lines refer to this pair, so that their index by product also serves the foreign key.
  unique (id, product_id)
);

-- Stock has a narrow table of its own, so that a rush updates no product row and waits on no foreign-key lock.
-- A SKU is an option, or a product that has none: sku_id is coalesce(option id, product id).
create table stock_levels (
  sku_id uuid primary key,
  product_id uuid not null references products,
  stock integer not null check (stock >= 0)
) with (fillfactor = 70);
create index stock_levels_by_product on stock_levels (product_id);

create table stock_movements (
  sku_id uuid not null,
  -- Names the cause, such as hold:<attempt id>, so that repeating it moves nothing.
  cause_key text not null,
  delta integer not null,
  created_at timestamptz not null,
  primary key (sku_id, cause_key)
);

-- Leaves out removed options, and a product's own SKU while it has options.
create view current_skus as
select sku_id, stock_levels.product_id, label as option_label, stock
from stock_levels
left join product_options on product_options.id = sku_id
where coalesce(
  not is_removed,
  (select count(*) = 0 from product_options where product_id = stock_levels.product_id and not is_removed)
);

-- Who changed stock in the console, and why. Each row has a stock movement.
create table stock_adjustments (
  id bigint generated always as identity primary key,
  product_id uuid not null references products,
  sku_id uuid not null,
  delta integer not null,
  stock_after integer not null,
  reason text not null,
  staff_id uuid not null references users,
  created_at timestamptz not null
);
create index stock_adjustments_by_product on stock_adjustments (product_id, id);
