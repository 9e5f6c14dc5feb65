import { normalizeEmail, normalizePhoneNumber } from '@mall/core/accounts/contact-details';
import { idSchema } from '@mall/core/contract/fields';
import { formatOrderNumber } from '@mall/core/orders/order-number';
import { sql, type Expression, type SqlBool } from 'kysely';

type Condition = Expression<SqlBool>;

/** Leaves out the retained orders of anonymised members, whose `email` is null. Only an order's number or id finds those. */
function excludeAnonymizedBuyers(condition: Condition): Condition {
  return sql`(${condition} and (select email is not null from users where users.id = orders.user_id))`;
}

function matchBuyer(userCondition: Condition): Condition {
  return sql`orders.user_id = any(array(select id from users where ${userCondition} and email is not null))`;
}

function matchPaidOrder(condition: Condition): Condition {
  return sql`(orders.paid_at is not null and ${condition})`;
}

function matchGift(giftCondition: Condition): Condition {
  return excludeAnonymizedBuyers(
    sql`orders.id = any(array(select order_id from gifts where ${giftCondition}))`,
  );
}

function matchAddress(addressCondition: Condition): Condition {
  return excludeAnonymizedBuyers(matchPaidOrder(addressCondition));
}

function matchPhone(phone: string): Condition[] {
  return [
    matchBuyer(sql`phone = ${phone}`),
    matchAddress(sql`orders.address ->> 'recipientPhone' = ${phone}`),
    matchGift(sql`recipient_phone = ${phone}`),
  ];
}

/** The ways in which `search` can name an order. Each is a condition on `orders` that one index answers. */
export function listSearchConditions(search: string): Condition[] {
  const text = search.normalize('NFKC');
  const digits = text.replace(/[\s-]/g, '');
  const phone = normalizePhoneNumber(text);

  if (idSchema.safeParse(text).success)
    return [excludeAnonymizedBuyers(sql`orders.user_id = ${text}`), sql`orders.id = ${text}`];
  if (/^\d{16}$/.test(digits)) return [sql`orders.number = ${formatOrderNumber(digits)}`];
  if (/^\d{8}$/.test(digits)) {
    return [matchPaidOrder(sql`right(orders.number, 8) = ${digits}`), ...matchPhone(`010${digits}`)];
  }
  if (/^\d{4}$/.test(digits)) return [matchBuyer(sql`right(phone, 4) collate "C" = ${digits}`)];
  if (/^0\d+$/.test(phone)) return matchPhone(phone);
  if (text.includes('@')) return [matchBuyer(sql`email = ${normalizeEmail(text)}`)];
  return [
    matchBuyer(sql`lower(name) collate "C" = lower(${search})`),
    matchAddress(sql`lower(orders.address ->> 'recipientName') = lower(${search})`),
    matchGift(sql`lower(recipient_name) = lower(${search})`),
  ];
}

/** Tests whether `orderId` is that of an order that `search` names. The orders are found first, by their indexes. */
export function matchOrderId(orderId: Expression<string>, search: string): Condition {
  const selections = listSearchConditions(search).map(
    (condition) => sql`select id from orders where ${condition}`,
  );
  return sql`${orderId} = any(array(${sql.join(selections, sql` union all `)}))`;
}
