create type coupon_kind as enum ('amount', 'percent');
create type coupon_target as enum ('line', 'cart');
create type coupon_source as enum ('welcome', 'monthly', 'product', 'event');

create table coupons (
  id uuid primary key default gen_random_uuid(),
  name text not null,
  -- Members claim product coupons themselves; the other sources are issued to them.
  source coupon_source not null,
  applies_to coupon_target not null,
  kind coupon_kind not null,
  value integer not null check (value > 0 and (kind = 'amount' or value <= 100)),
  max_discount integer check (max_discount > 0),
  min_order integer not null default 0 check (min_order >= 0),
  -- Null means all products.
  product_scope uuid[],
  -- The lowest level that may claim it. For a monthly coupon, the one level that receives it.
  level_required member_level,
  valid_from timestamptz not null,
  -- Exclusive.
  valid_to timestamptz check (valid_to > valid_from),
  -- The broadcast's current times override valid_from and valid_to, which keep its times as of the last save.
  broadcast_id uuid references broadcasts on delete set null,
  -- Each copy lasts this many days from its issue; valid_from and valid_to then bound the issuing only.
  valid_days integer check (valid_days > 0),
  per_user_limit integer not null default 1 check (per_user_limit > 0),
  total_limit integer check (total_limit > 0),
  -- Kept only while total_limit is set, so that other claims do not contend for this row.
  -- An edit that adds a total_limit must set it to the number of user_coupons rows.
  claimed_count integer not null default 0 check (claimed_count <= total_limit),
  created_at timestamptz not null,
  version integer not null default 1,
  -- A monthly copy without valid_days expires with its month.
  constraint coupons_expire check (valid_to is not null or valid_days is not null or source = 'monthly')
);
create index coupons_by_source on coupons (source, valid_to);
create index coupons_by_creation on coupons (created_at, id);
create index coupons_by_product on coupons using gin (product_scope);
create index coupons_for_all_products on coupons (source) where product_scope is null;
create index coupons_by_broadcast on coupons (broadcast_id) where broadcast_id is not null;

-- The status is derived: used while used_order_id is set, and otherwise available until it has expired.
create table user_coupons (
  id bigint generated always as identity primary key,
  user_id uuid not null references users,
  coupon_id uuid not null references coupons,
  -- Names the cause, such as claim:1, welcome or month:2027-01, so that repeating it issues nothing.
  issue_key text not null,
  claimed_at timestamptz not null,
  -- Null where the copy follows the coupon's dates.
  expires_at timestamptz,
  -- Set from the moment that Pay holds the copy.
  used_order_id uuid,
  constraint user_coupons_issued_once unique (user_id, coupon_id, issue_key)
);
create index user_coupons_by_coupon on user_coupons (coupon_id);
create index user_coupons_by_order on user_coupons (used_order_id) where used_order_id is not null;
