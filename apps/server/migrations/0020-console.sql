create table staff_log_entries (
  id bigint generated always as identity primary key,
  staff_id uuid not null references users,
  -- The operationId of the route.
  action text not null,
  target_id text,
  -- The request's parameters and body, without personal fields.
  input jsonb not null,
  -- Null until the request is answered: the entry is written first, so that no action escapes the log.
  status_code integer,
  created_at timestamptz not null
);
create index staff_log_entries_by_staff on staff_log_entries (staff_id, id);
create index staff_log_entries_by_action on staff_log_entries (action, id);
create index staff_log_entries_by_target on staff_log_entries (target_id, id) where target_id is not null;
