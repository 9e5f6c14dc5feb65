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
