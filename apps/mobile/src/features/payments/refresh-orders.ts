import { queryClient } from '../../platform/query/query-client';

/** The queries with product cards, whose maximum-benefit prices change when a coupon is used or restored. */
const PRODUCT_QUERIES = [
  'home',
  'offers',
  'products',
  'product-lists',
  'saved-products',
  'broadcasts',
  'live-streams',
];

/** The first key element of every query that a payment or another change of an order affects. */
const AFFECTED_QUERIES = [
  'orders',
  'cart',
  'coupons',
  'addresses',
  'gifts',
  'membership',
  'staff',
  ...PRODUCT_QUERIES,
];

export function refreshOrders(): void {
  for (const name of AFFECTED_QUERIES) void queryClient.invalidateQueries({ queryKey: [name] });
}
