create table holidays (
  id uuid primary key default gen_random_uuid(),
  day date not null unique,
  name text not null,
  version integer not null default 1
);

-- A year is copied from the holiday library once, so that a later import does not undo what staff edit or delete.
create table imported_holiday_years (
  year integer primary key
);
