create type chat_thread_status as enum ('waiting', 'active', 'closed');
create type chat_message_kind as enum ('member', 'consultant', 'afterHours', 'joined', 'closed');

create table chat_threads (
  id uuid primary key default gen_random_uuid(),
  -- The order of arrival, which is that of the queue.
  position bigint generated always as identity,
  user_id uuid not null references users,
  consultant_id uuid references users check (consultant_id is not null or status <> 'active'),
  status chat_thread_status not null default 'waiting',
  member_read_sequence integer not null default 0,
  consultant_read_sequence integer not null default 0,
  created_at timestamptz not null,
  last_message_at timestamptz not null,
  first_answered_at timestamptz,
  closed_at timestamptz check ((closed_at is not null) = (status = 'closed'))
);
create unique index chat_threads_one_open on chat_threads (user_id) where status <> 'closed';
create index chat_threads_by_user on chat_threads (user_id, position);
create index chat_threads_by_status on chat_threads (status, position);
create index chat_threads_by_creation on chat_threads (created_at);

create table chat_messages (
  id uuid primary key default gen_random_uuid(),
  thread_id uuid not null references chat_threads on delete cascade,
  sequence integer not null,
  kind chat_message_kind not null,
  -- For `joined`, the consultant who joined. Null for `afterHours` and `closed`.
  sender_id uuid references users,
  -- The idempotency key, by which the sending device recognises its queued message.
  client_key uuid,
  text text not null default '',
  photo_ids uuid[] not null default '{}',
  product_id uuid references products,
  order_id uuid references orders on delete set null,
  sent_at timestamptz not null,
  unique (thread_id, sequence)
);
create index chat_messages_by_product on chat_messages (product_id) where product_id is not null;
create index chat_messages_by_order on chat_messages (order_id) where order_id is not null;

-- One row.
create table chat_hours (
  id boolean primary key default true check (id),
  -- Minutes after 00:00 KST.
  opening_minute integer not null,
  closing_minute integer not null check (closing_minute > opening_minute),
  opens_on_weekends boolean not null,
  opens_on_holidays boolean not null,
  -- Empty for the app's own wording, in the member's language.
  after_hours_message text not null,
  version integer not null default 1
);
insert into chat_hours (opening_minute, closing_minute, opens_on_weekends, opens_on_holidays, after_hours_message)
values (9 * 60, 18 * 60, false, false, '');

create table chat_saved_replies (
  id uuid primary key default gen_random_uuid(),
  title text not null,
  text text not null,
  version integer not null default 1
);
create index chat_saved_replies_by_title on chat_saved_replies (title, id);
