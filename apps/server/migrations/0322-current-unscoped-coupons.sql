-- Keyed by the latest time at which the coupon can end, so that a quote does not read the expired ones. A coupon that
-- is tied to a broadcast moves with it, and so has no such bound.
drop index coupons_for_all_products;
create index coupons_for_all_products on coupons (coalesce(case when broadcast_id is null then valid_to end, 'infinity'))
  where source = 'product' and product_scope is null;
