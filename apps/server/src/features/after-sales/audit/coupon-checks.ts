import { sql } from 'kysely';
import type { Finding } from './finding.ts';

/** A copy names one order, so a second order that got its discount has no copy of its own. */
const couponReuse = sql<Finding>`
  select 'order ' || number as subject,
    format('it has the discount of coupon %s, but no copy of it is used by this order', source_id) as problem
  from order_discounts as discount
  join orders on orders.id = discount.order_id and delete_at is null
  where kind <> 'cardBenefit'
    and exists (
      select from order_lines as line join order_units as unit on order_line_id = line.id
      where line.order_id = orders.id and unit.status = 'live' and line.sku_id = any(scope_sku_ids)
    )
    and not exists (
      select from user_coupons
      where used_order_id = orders.id and coupon_id = source_id and user_coupons.user_id = orders.user_id
    )`;

const couponTotalLimit = sql<Finding>`
  select 'coupon ' || coupons.id as subject,
    format('%s copies exist, but its total limit is %s', count(*), total_limit) as problem
  from coupons join user_coupons on coupon_id = coupons.id
  where total_limit is not null
  group by coupons.id having count(*) > total_limit`;

const couponMemberLimit = sql<Finding>`
  select 'coupon ' || coupons.id as subject,
    format('member %s claimed it %s times, but its limit per member is %s', user_id, count(*), per_user_limit) as problem
  from coupons join user_coupons on coupon_id = coupons.id
  where issue_key like 'claim:%'
  group by coupons.id, user_id having count(*) > per_user_limit`;

export const couponChecks = { couponReuse, couponTotalLimit, couponMemberLimit };
