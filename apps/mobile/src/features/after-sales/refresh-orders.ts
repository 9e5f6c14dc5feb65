import { queryClient } from '../../platform/query/query-client';

/** The first key element of every query that a change of an order affects. */
const AFFECTED_QUERIES = ['orders', 'coupons', 'offers', 'gifts', 'membership', 'staff'];

export function refreshOrders(): void {
  for (const name of AFFECTED_QUERIES) void queryClient.invalidateQueries({ queryKey: [name] });
}
