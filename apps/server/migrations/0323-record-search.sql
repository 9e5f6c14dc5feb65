-- Immutable, although to_char is not, because a pattern of digits depends on no setting.
create function format_kst_minute(instant timestamptz) returns text
  language plpgsql immutable parallel safe
as $$
begin
  return to_char(instant at time zone 'Asia/Seoul', 'YYYY-MM-DD HH24:MI');
end;
$$;

-- Each covers every column that the table's staff list or record picker searches.
create index broadcasts_by_gram on broadcasts
  using gin (list_search_grams(normalize_search_text(title || ' ' || format_kst_minute(starts_at))))
  with (fastupdate = off);
create index coupons_by_gram on coupons
  using gin (list_search_grams(normalize_search_text(name)))
  with (fastupdate = off);
create index live_streams_by_gram on live_streams
  using gin (list_search_grams(normalize_search_text(title || ' ' || host_name || ' ' || format_kst_minute(starts_at))))
  with (fastupdate = off);
create index sellers_by_gram on sellers
  using gin (list_search_grams(normalize_search_text(name || ' ' || representative || ' ' || business_number)))
  with (fastupdate = off);

-- Most actions never have a reason, so a search within one would otherwise read every other action's reasons.
create index staff_log_entries_by_action_with_reason on staff_log_entries (action, created_at, id)
  where input ->> 'reason' is not null;

-- The function's declared cost makes parallel workers look worthwhile, but starting one takes longer than a gram lookup.
alter function list_search_grams parallel restricted;
