-- The files are in the media store, under users/<user_id>/<id>/.
create table photos (
  id uuid primary key,
  user_id uuid not null references users,
  -- The review, post or message that shows the photo. Null before it is attached and after it is detached.
  record_id uuid,
  is_public boolean not null default false check (not is_public or record_id is not null),
  -- A member who may read the photo besides its uploader and staff.
  reader_id uuid references users,
  created_at timestamptz not null
);
create index photos_by_user on photos (user_id);
create index photos_by_record on photos (record_id) where record_id is not null;
create index photos_unattached on photos (created_at) where record_id is null;
