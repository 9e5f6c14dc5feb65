import type { ReviewPeriod } from '@mall/core/membership/levels';
import { sql } from 'kysely';
import type { Context } from '../../platform/context.ts';

/**
 * Selects users with `paidWon`: their payments in `period`, less the refunds of those payments.
 * A refund of an older payment lowers nothing, and a surplus deposit raises nothing.
 */
export function selectPaidTotals({ db }: Context, period: ReviewPeriod) {
  const paidWon = sql<number>`(
    select coalesce(sum(least(balance.amount_won, attempt.amount_won)), 0)
    from payment_attempts as attempt
    cross join lateral (
      select sum(case kind when 'refund' then -amount_won else amount_won end) as amount_won, min(created_at) as paid_at
      from ledger_entries
      where attempt_id = attempt.id and kind <> 'deduction' and created_at < ${period.endsAt}
    ) as balance
    where attempt.user_id = users.id and attempt.status = 'paid' and balance.paid_at >= ${period.startsAt}
  )`;
  return db.selectFrom('users').select(['id', 'level', paidWon.as('paidWon')]);
}
