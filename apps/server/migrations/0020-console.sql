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
create index staff_log_entries_by_staff on staff_log_entries (staff_id, created_at, id);
create index staff_log_entries_by_action on staff_log_entries (action, created_at, id);
create index staff_log_entries_by_target on staff_log_entries (target_id) where target_id is not null;
create index staff_log_entries_by_time on staff_log_entries (created_at, id);
create index staff_log_entries_with_reason on staff_log_entries (created_at, id) where input ->> 'reason' is not null;
-- Every string in the request at any depth, so that a bulk action is found by each of its ids.
create index staff_log_entries_by_input on staff_log_entries
  using gin (jsonb_path_query_array(input, 'strict $.** ? (@.type() == "string")'));
