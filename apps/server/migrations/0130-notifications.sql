create table notifications (
  user_id uuid not null references users,
  -- The number within the topic user:<user_id>.
  sequence integer not null,
  type text not null,
  target_id text not null,
  -- A key of the message catalogue, which the app renders in the reader's language.
  message text not null,
  params jsonb not null,
  -- Names the cause of a bulk notice, such as broadcast:<id>, so that repeating it notifies nobody twice.
  cause_key text,
  is_read boolean not null default false,
  created_at timestamptz not null,
  primary key (user_id, sequence)
);
create unique index notifications_by_cause on notifications (cause_key, user_id) where cause_key is not null;
create index notifications_by_age on notifications using brin (created_at);

-- Marketing notices that wait for the morning.
create table held_notices (
  cause_key text primary key,
  type text not null,
  target_id text not null,
  message text not null,
  params jsonb not null
);

create table held_notice_recipients (
  cause_key text not null references held_notices,
  user_id uuid not null references users,
  primary key (cause_key, user_id)
);

create table muted_notification_kinds (
  user_id uuid not null references users,
  kind text not null,
  primary key (user_id, kind)
);

-- A device has a token while it is signed in and permits notifications.
create table device_tokens (
  session_id uuid primary key references sessions on delete cascade,
  token uuid not null default gen_random_uuid(),
  user_id uuid not null references users,
  -- The last notification that the device acknowledged.
  delivered_sequence integer not null
);
