create table holidays (
  day date primary key,
  name text not null
);

-- A year is copied from the holiday library once, so that a later import does not undo what staff edit or delete.
create table imported_holiday_years (
  year integer primary key
);
