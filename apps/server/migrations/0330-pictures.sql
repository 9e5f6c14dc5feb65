-- One row for each stored picture, so that those which no record shows can be found and deleted.
create table pictures (
  id uuid primary key,
  -- Null if a record showed the picture at the last check.
  unused_since timestamptz
);
