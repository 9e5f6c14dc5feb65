-- The grams that a text must have to contain `query_text`. A gram index reads every row id of each gram that it is
-- asked for, so this leaves out the single characters, which are the most common and which their pairs imply.
create function list_query_grams(query_text text) returns text[]
  language plpgsql immutable parallel safe
as $$
declare
  normalized_text text := public.normalize_search_text(query_text);
begin
  return array(
    select gram from unnest(public.list_search_grams(normalized_text)) as gram
    where length(gram) = least(length(normalized_text), 2)
  );
end;
$$;

-- For the shipment search. Sellers are rarely written, so this index keeps no pending list.
create index sellers_by_name_gram on sellers using gin (list_search_grams(normalize_search_text(name)))
  with (fastupdate = off);
