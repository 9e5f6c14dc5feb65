create type event_type as enum ('event', 'experienceGroup');
create type event_coupon_timing as enum ('entry', 'selection');
create type event_entry_status as enum ('applied', 'selected', 'notSelected');

create table events (
  id uuid primary key default gen_random_uuid(),
  type event_type not null,
  title text not null,
  description text not null,
  level_required member_level,
  -- The number of winners. Any number of members may apply.
  capacity integer not null check (capacity > 0),
  opens_at timestamptz not null,
  apply_until timestamptz not null check (apply_until > opens_at),
  -- What each winner of an experience group receives.
  product_id uuid references products check ((product_id is not null) = (type = 'experienceGroup')),
  coupon_id uuid references coupons,
  coupon_timing event_coupon_timing not null default 'selection',
  announced_at timestamptz,
  -- Stored at the announcement, so that listing past events counts no entries.
  final_entry_count integer,
  version integer not null default 1
);
create index events_by_deadline on events (apply_until, id);

create table event_entries (
  id uuid primary key,
  position bigint generated always as identity,
  event_id uuid not null references events,
  user_id uuid not null references users,
  status event_entry_status not null default 'applied',
  comment text not null default '',
  -- For an experience group. The address is erased at the announcement; a winner's order has its own copy.
  address jsonb,
  option_id uuid references product_options,
  -- Staff's choice so far, which the member does not see before the announcement.
  is_picked boolean not null default false,
  order_id uuid references orders on delete set null,
  is_notice_due boolean not null default false,
  applied_at timestamptz not null,
  constraint event_entries_once unique (event_id, user_id)
);
create index event_entries_by_event on event_entries (event_id, position);
create index event_entries_by_user on event_entries (user_id, position);
create index event_entries_picked on event_entries (event_id, position) where is_picked;
create index event_entries_to_notify on event_entries (event_id, status) where is_notice_due;
create index event_entries_by_option on event_entries (option_id) where option_id is not null;
create index event_entries_by_order on event_entries (order_id) where order_id is not null;
