create type consent_kind as enum ('age14', 'terms', 'privacy', 'marketing', 'nightMarketing');

-- A withdrawal closes the row and a new consent opens another, so the history stays as evidence.
create table consents (
  id bigint generated always as identity primary key,
  user_id uuid not null references users,
  kind consent_kind not null,
  granted_at timestamptz not null,
  withdrawn_at timestamptz
);
create unique index consents_in_force on consents (user_id, kind) where withdrawn_at is null;
create index consents_by_user on consents (user_id, id);

-- Once verified, the id proves that its holder receives texts at the number. Using the proof deletes the row.
create table phone_verifications (
  id uuid primary key,
  phone text not null,
  code_hash text not null,
  attempt_count integer not null default 0,
  verified_at timestamptz,
  expires_at timestamptz not null
);

-- No reference to users: a row must outlive the account and a change of its number.
create table welcomed_phones (phone_hash text primary key);

create table password_resets (
  token_hash text primary key,
  user_id uuid not null references users,
  expires_at timestamptz not null
);
create index password_resets_by_user on password_resets (user_id);

-- For the staff's member search. Under the C collation, one index serves both a prefix match and its order.
create index users_by_name on users ((lower(name) collate "C"), id);
create index users_by_email on users ((email collate "C"), id);
create index users_by_phone on users ((phone collate "C"), id);
create index users_by_phone_suffix on users ((right(phone, 4) collate "C"), id);
create index users_by_creation on users (created_at, id);
