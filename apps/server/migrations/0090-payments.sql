create type payment_method as enum ('applePay', 'card', 'bankTransfer');
create type attempt_status as enum (
  'unknown', 'awaitingDeposit', 'paid', 'declined', 'cancelled', 'expired', 'reversed'
);
create type ledger_entry_kind as enum ('charge', 'deposit', 'deduction', 'refund');

create table card_benefits (
  id uuid primary key default gen_random_uuid(),
  payment_method payment_method not null,
  discount_percent integer not null check (discount_percent between 1 and 100),
  max_discount integer not null check (max_discount > 0),
  min_order integer not null default 0 check (min_order >= 0),
  -- Exclusive.
  valid_to timestamptz not null,
  version integer not null default 1
);
create index card_benefits_by_expiry on card_benefits (valid_to, id);

-- order_id has no foreign key here or in the ledger: these rows outlive a deleted order.
create table payment_attempts (
  id uuid primary key,
  order_id uuid not null,
  user_id uuid not null,
  method payment_method check (method is not null or amount_won = 0),
  amount_won integer not null check (amount_won >= 0),
  status attempt_status not null default 'unknown',
  created_at timestamptz not null,
  -- The end of the gateway's session, or the deposit deadline once a deposit is awaited.
  expires_at timestamptz not null,
  -- When the gateway is next asked for the outcome; null once that can no longer change.
  next_lookup_at timestamptz
);
create index payment_attempts_by_order on payment_attempts (order_id);
create unique index payment_attempts_open on payment_attempts (user_id, order_id)
  where status in ('unknown', 'awaitingDeposit');
create index payment_attempts_by_next_lookup on payment_attempts (next_lookup_at) where next_lookup_at is not null;

create table ledger_entries (
  id bigint generated always as identity primary key,
  -- Names the cause, such as payment:<attempt id>, so that repeating it records nothing.
  cause_key text not null unique,
  -- A deduction moves no money: it is the part of a unit's price that a refund withheld.
  kind ledger_entry_kind not null,
  amount_won integer not null check (amount_won > 0),
  -- Both are null for a deposit that matches no order.
  order_id uuid,
  attempt_id uuid references payment_attempts,
  created_at timestamptz not null
);
create index ledger_entries_by_order on ledger_entries (order_id);
create index ledger_entries_by_attempt on ledger_entries (attempt_id);
create index ledger_entries_by_age on ledger_entries using brin (created_at);

-- A refund enters the ledger when it is owed. This row tracks sending it.
create table refunds (
  -- Also the gateway's idempotency key.
  id uuid primary key default gen_random_uuid(),
  attempt_id uuid not null references payment_attempts,
  cause_key text not null unique,
  amount_won integer not null check (amount_won > 0),
  requested_at timestamptz not null,
  sent_at timestamptz
);
create index refunds_by_attempt on refunds (attempt_id);
create index refunds_unsent on refunds (requested_at, id) where sent_at is null;

-- Only the purge at the end of the legal retention period may delete, after `set local mall.is_purging = 'on'`.
create function refuse_history_change() returns trigger language plpgsql as $$
begin
  if tg_op = 'DELETE' and current_setting('mall.is_purging', true) = 'on' then
    return null;
  end if;
  raise exception '% on % is not allowed', tg_op, tg_table_name;
end $$;
create trigger ledger_entries_append_only before update or delete on ledger_entries
  execute function refuse_history_change();
create trigger payment_attempts_never_deleted before delete on payment_attempts
  execute function refuse_history_change();
