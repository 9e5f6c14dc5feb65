-- The one normalisation rule, applied to titles and to queries. It folds Unicode forms, accents and Latin case, and
-- drops zero-width characters. The "C" collation makes the result the same in every database locale.
create function normalize_search_text(input text) returns text
  language sql immutable parallel safe
  return normalize(
    regexp_replace(lower(normalize(input, nfkd) collate "C"), '[\u0300-\u036f\u200b-\u200d\ufeff]', '', 'g'),
    nfc
  );

-- A word matches a product when it is a substring of this text. For 김치 냉장고 the text holds:
--   김치 냉장고   the words, each followed by a space, so that relevance can ask for the end of a word
--   김치냉장고    the words joined, so that spacing does not matter
--   ㄱㅊㄴㅈㄱ    the initial consonants: NFD splits each syllable, and the vowels and finals are removed
create function build_search_text(title text) returns text
  language plpgsql immutable parallel safe
as $$
declare
  words text := regexp_replace(public.normalize_search_text(title), '\s+', ' ', 'g');
  joined_words text := replace(words, ' ', '');
  initials text := regexp_replace(normalize(joined_words, nfd), '[\u1160-\u11ff]', '', 'g');
begin
  return words || ' ' || joined_words || ' ' || initials;
end;
$$;

-- Every substring of one or two characters. Korean words are often too short for trigrams, and pg_trgm ignores Hangul
-- in the C locale. The cost keeps the planner from calling this for each row instead of using its index.
create function list_search_grams(input text) returns text[]
  language plpgsql immutable parallel safe cost 1000
as $$
begin
  return string_to_array(input, null)
    || array(select substr(input, start_index, 2) from generate_series(1, length(input) - 1) as start_index);
end;
$$;

-- A narrow copy of the products that shoppers can see, with every filter and sort key. Triggers keep it current.
create table product_listings (
  product_id uuid primary key references products on delete cascade,
  category_id uuid not null,
  shipping_type shipping_type not null,
  sale_price integer not null,
  discount_basis_points integer not null,
  created_at_ms bigint not null,
  -- Units sold recently. A recurring job writes it, so checkout never updates this table.
  popularity integer not null default 0,
  search_text text collate "C" not null
);
-- Every search reads the whole pending list, so it is kept far below the default of 4 MB.
create index product_listings_by_gram on product_listings using gin (list_search_grams(search_text))
  with (gin_pending_list_limit = 512);
create index product_listings_by_popularity on product_listings (popularity, product_id);
create index product_listings_by_price on product_listings (sale_price, product_id);
create index product_listings_by_discount on product_listings (discount_basis_points, product_id);
create index product_listings_by_age on product_listings (created_at_ms, product_id);
create index product_listings_by_category_popularity on product_listings (category_id, popularity, product_id);
create index product_listings_by_category_price on product_listings (category_id, sale_price, product_id);
create index product_listings_by_category_discount on product_listings (category_id, discount_basis_points, product_id);
create index product_listings_by_category_age on product_listings (category_id, created_at_ms, product_id);

-- Staff also search the products that have no listing.
create index products_unlisted_by_gram on products using gin (list_search_grams(build_search_text(title)))
  with (gin_pending_list_limit = 512) where status in ('draft', 'hidden');

create index staff_log_entries_by_reason_gram on staff_log_entries
  using gin (list_search_grams(normalize_search_text(input ->> 'reason')))
  with (gin_pending_list_limit = 512) where input ->> 'reason' is not null;

create function sync_product_listings() returns trigger
  language plpgsql
as $$
begin
  delete from product_listings
  where product_id = any (array(select id from changed_products where status in ('draft', 'hidden')));

  insert into product_listings
    (product_id, category_id, shipping_type, sale_price, discount_basis_points, created_at_ms, search_text)
  select id, category_id, shipping_type, sale_price, discount_basis_points, extract(epoch from created_at) * 1000,
    build_search_text(title)
  from changed_products
  where status in ('onSale', 'soldOut')
  on conflict (product_id) do update set
    category_id = excluded.category_id,
    shipping_type = excluded.shipping_type,
    sale_price = excluded.sale_price,
    discount_basis_points = excluded.discount_basis_points,
    created_at_ms = excluded.created_at_ms,
    search_text = excluded.search_text;
  return null;
end;
$$;

-- Once per statement, so that a bulk write updates the listings in bulk too.
create trigger products_inserted after insert on products
  referencing new table as changed_products for each statement execute function sync_product_listings();
create trigger products_updated after update on products
  referencing new table as changed_products for each statement execute function sync_product_listings();
