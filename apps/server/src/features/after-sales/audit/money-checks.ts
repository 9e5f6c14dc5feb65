import { sql } from 'kysely';
import type { Finding } from './finding.ts';

// A deposit that paid for nothing, and its refund, are recorded under a `deposit…` key and belong to no order's balance.
const attemptBalances = sql`(
  select attempt_id, sum(case kind when 'refund' then -amount_won else amount_won end) as balance_won
  from ledger_entries
  where kind <> 'deduction' and cause_key not like 'deposit%'
  group by attempt_id
)`;

// A refund is provisional while a return of its order is open.
const ordersWithOpenReturn = sql`(
  select order_id from order_claims where kind = 'return' and status in ('requested', 'received')
)`;

const adjustmentsInForce = sql`(
  select order_id, adjustment.*
  from order_claim_adjustments as adjustment
  join order_claims as claim on claim.id = claim_id and claim.status in ('stopping', 'completed')
)`;

/**
 * Charges less refunds equal the live units, the shipping fees, the deductions and the refunds that await a stop.
 * Once no return is open, nothing may stay charged for a shipment or an order that is wholly cancelled.
 */
const orderBalance = sql<Finding>`
  with live_units as (
    select order_id, sum(total) as amount_won
    from order_units join order_lines on order_lines.id = order_line_id
    where status = 'live' group by order_id
  ), shipping_fees as (
    select order_id, sum(shipping_fee) as amount_won from shipments
    where status <> 'cancelled' or order_id in ${ordersWithOpenReturn} group by order_id
  ), deductions as (
    select adjustment.order_id, -sum(amount_won) as amount_won
    from ${adjustmentsInForce} as adjustment
    left join shipments on shipments.id = source_id
    where shipments.status is distinct from 'cancelled' or adjustment.order_id in ${ordersWithOpenReturn}
    group by adjustment.order_id
  ), deferred_refunds as (
    select order_id, sum(refund_won) as amount_won from order_claims where status = 'stopping' group by order_id
  ), balances as (
    select number, coalesce(balance_won, 0) as actual_won,
      coalesce(live_units.amount_won, 0) + coalesce(shipping_fees.amount_won, 0)
        + coalesce(deductions.amount_won, 0) + coalesce(deferred_refunds.amount_won, 0) as expected_won
    from orders
    left join ${attemptBalances} as ledger using (attempt_id)
    left join live_units on live_units.order_id = orders.id
    left join shipping_fees on shipping_fees.order_id = orders.id
    -- Nothing may stay deducted from an order that is wholly cancelled.
    left join deductions on deductions.order_id = orders.id and orders.status <> 'cancelled'
    left join deferred_refunds on deferred_refunds.order_id = orders.id
    where paid_at is not null
  )
  select 'order ' || number as subject,
    format('charges less refunds are %s won, but live units and fees cost %s won', actual_won, expected_won) as problem
  from balances where actual_won <> expected_won`;

/** Once no return is open, a coupon or a card benefit stays deducted only if the live units miss its minimum. */
const discountDeduction = sql<Finding>`
  with deductions as (
    select order_id, source_id, -sum(amount_won) as deducted_won from ${adjustmentsInForce} as adjustment
    where order_id not in ${ordersWithOpenReturn}
    group by order_id, source_id having sum(amount_won) < 0
  )
  select 'order ' || number as subject,
    format('%s won of discount %s is deducted, but the live units meet its minimum', deducted_won, source_id) as problem
  from deductions
  join order_discounts as discount using (order_id, source_id)
  join orders on orders.id = order_id
  where min_order <= (
    select sum(unit_price - case when discount.kind = 'cartCoupon' then unit.line_coupon_discount else 0 end)
    from order_lines as line join order_units as unit on order_line_id = line.id
    where line.order_id = orders.id and unit.status = 'live' and line.sku_id = any(scope_sku_ids)
  )`;

const orderTotal = sql<Finding>`
  select 'order ' || number as subject,
    format('its units cost %s won, but its total less shipping is %s won', coalesce(units_won, 0), total - shipping_fee) as problem
  from orders
  left join (
    select order_id, sum(total) as units_won
    from order_units join order_lines on order_lines.id = order_line_id group by order_id
  ) as units on order_id = orders.id
  where units_won is distinct from total - shipping_fee`;

const chargeWithoutOrder = sql<Finding>`
  select 'payment attempt ' || coalesce(ledger.attempt_id::text, '(none)') as subject,
    format('%s won is charged and not refunded, but pays for no order', balance_won) as problem
  from ${attemptBalances} as ledger
  left join orders on orders.attempt_id = ledger.attempt_id and paid_at is not null
  where orders.id is null and balance_won <> 0`;

/** The ledger says what is owed, and `refunds` what is sent. */
const refundAmount = sql<Finding>`
  select 'refund ' || cause_key as subject,
    format('the ledger has %s won, but %s won is sent or queued', coalesce(owed.amount_won, 0), coalesce(refunds.amount_won, 0)) as problem
  from (select cause_key, amount_won from ledger_entries where kind = 'refund') as owed
  full join refunds using (cause_key)
  where cause_key not like 'deposit%' and owed.amount_won is distinct from refunds.amount_won`;

export const moneyChecks = { orderBalance, discountDeduction, orderTotal, chargeWithoutOrder, refundAmount };
