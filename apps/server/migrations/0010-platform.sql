create type user_role as enum ('member', 'consultant', 'merchandiser');
-- Declared in ascending order, so that levels compare with < and >.
create type member_level as enum ('welcome', 'silver', 'gold', 'vip');

create table users (
  id uuid primary key default gen_random_uuid(),
  -- Email, phone and password hash are null once the member is anonymised.
  email text unique,
  phone text unique,
  password_hash text,
  name text not null,
  role user_role not null default 'member',
  level member_level not null default 'welcome',
  biometric_enabled boolean not null default false,
  created_at timestamptz not null,
  deletion_requested_at timestamptz
);
create index users_staff on users (role) where role <> 'member';

create table sessions (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users,
  device_name text not null,
  created_at timestamptz not null,
  expires_at timestamptz not null
);
create index sessions_by_user on sessions (user_id);
create index sessions_by_expiry on sessions (expires_at);

create table topic_sequences (
  topic text primary key,
  last_sequence integer not null
);

-- The columns are those that rate-limiter-flexible expects. Unlogged: losing counters in a crash is harmless.
create unlogged table rate_limits (
  key varchar(255) primary key,
  points integer not null default 0,
  expire bigint
);

create table idempotency_keys (
  user_id uuid not null,
  key uuid not null,
  request_hash text not null,
  result_id uuid not null,
  created_at timestamptz not null,
  primary key (user_id, key)
);
create index idempotency_keys_by_age on idempotency_keys using brin (created_at);
