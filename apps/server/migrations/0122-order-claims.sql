create type claim_kind as enum ('cancellation', 'return', 'exchange');
create type claim_cause as enum ('changeOfMind', 'faulty', 'notAsDescribed', 'unavailable');
create type claim_status as enum ('stopping', 'requested', 'received', 'completed', 'withdrawn', 'rejected');
create type refund_adjustment_kind as enum (
  'lineCoupon', 'cartCoupon', 'cardBenefit', 'freeShipping', 'shippingFee', 'returnShipping'
);

-- A cancellation, return or exchange of some units of a paid order.
create table order_claims (
  id uuid primary key,
  order_id uuid not null references orders on delete cascade,
  position integer not null,
  kind claim_kind not null,
  cause claim_cause not null,
  status claim_status not null,
  reason text not null,
  -- A reason that staff typed is not shown to the member.
  is_by_staff boolean not null,
  rejection_reason text check ((rejection_reason is not null) = (status = 'rejected')),
  goods_won integer not null check (goods_won >= 0),
  -- Fixed when the claim is made, and entered in the ledger when it is completed.
  refund_won integer not null check (refund_won >= 0),
  -- Those of an exchange's replacement.
  carrier carrier,
  tracking_number text,
  -- When the refund or the replacement is due.
  due_on date,
  created_at timestamptz not null,
  closed_at timestamptz,
  unique (order_id, position)
);
create index order_claims_by_status on order_claims (status, created_at, id);
create index order_claims_open_returns on order_claims (created_at, id) where status in ('requested', 'received');

create table order_claim_units (
  claim_id uuid not null references order_claims on delete cascade,
  order_line_id uuid not null,
  unit_index integer not null,
  -- Differs from the line's after an earlier exchange.
  sku_id uuid not null,
  option_label text,
  replacement_sku_id uuid,
  replacement_label text,
  primary key (claim_id, order_line_id, unit_index),
  foreign key (order_line_id, unit_index) references order_units on delete cascade
);
create index order_claim_units_by_unit on order_claim_units (order_line_id, unit_index);

-- What makes a claim's refund differ from the cost of its units. A negative amount is deducted.
create table order_claim_adjustments (
  claim_id uuid not null references order_claims on delete cascade,
  kind refund_adjustment_kind not null,
  -- The id of the coupon, the card benefit or the shipment.
  source_id uuid not null,
  amount_won integer not null check (amount_won <> 0),
  primary key (claim_id, kind, source_id)
);
