-- With the category in the same index, a search within one fetches no match from the others.
drop index product_listings_by_gram;
create index product_listings_by_gram on product_listings
  using gin (list_search_grams(search_text), (array[category_id]))
  with (gin_pending_list_limit = 512);
