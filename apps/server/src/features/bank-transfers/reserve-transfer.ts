import {
  FEATURED_HOLD,
  MAX_OPEN_TRANSFERS,
  MAX_UNPAID_FEATURED_UNITS,
  MAX_UNPAID_TRANSFERS_PER_DAY,
  STANDARD_HOLD,
} from '@mall/core/bank-transfers/transfer-terms';
import type { ErrorCode } from '@mall/core/contract/errors';
import { addDuration, DAY_MS } from '@mall/core/time/durations';
import { sql } from 'kysely';
import { ApiError } from '../../platform/api-error.ts';
import type { TransactionContext } from '../../platform/context.ts';
import type { Payment } from '../../platform/payment-gateway.ts';
import { allocateAccount } from './account-pool.ts';

function assertWithinLimit(code: ErrorCode, count: number, limit: number): void {
  if (count > limit) {
    throw new ApiError(code, `This order makes the count ${count}, over the limit of ${limit}`, {
      details: { limit },
    });
  }
}

function selectOpenTransfers(tx: TransactionContext, userId: string) {
  return tx.db
    .selectFrom('paymentAttempts')
    .where('userId', '=', userId)
    .where('status', 'in', ['unknown', 'awaitingDeposit'])
    .where('method', '=', 'bankTransfer');
}

function countTransfers(tx: TransactionContext, userId: string) {
  const count = tx.db.fn.countAll<number>().as('count');
  const recentOrders = tx.db
    .selectFrom('orders')
    .where('userId', '=', userId)
    .where('createdAt', '>', addDuration(tx.clock.now(), -DAY_MS))
    .select('id');
  const recentUnpaidTransfers = tx.db
    .selectFrom('paymentAttempts')
    .where('orderId', 'in', recentOrders)
    .where('method', '=', 'bankTransfer')
    .where('status', '<>', 'paid');
  return tx.db
    .selectNoFrom([
      selectOpenTransfers(tx, userId).select(count).$asScalar().$notNull().as('openCount'),
      recentUnpaidTransfers.select(count).$asScalar().$notNull().as('recentUnpaidCount'),
    ])
    .executeTakeFirstOrThrow();
}

/** Counts the member's unpaid units of each product of the order that airs or streams now or within a day. */
async function countUnpaidFeaturedUnits(
  tx: TransactionContext,
  { orderId, userId }: Payment,
): Promise<number[]> {
  const now = tx.clock.now();
  const horizon = addDuration(now, DAY_MS);
  // MATERIALIZED keeps the planner from reading every line of a best seller through the index by product.
  const { rows } = await sql<{ unitCount: number }>`
    with unpaid_lines as materialized (
      select order_id, product_id, qty from order_lines
      where order_id in ${selectOpenTransfers(tx, userId).select('orderId')}
    )
    select sum(qty) as unit_count from unpaid_lines as line
    where product_id in (select product_id from unpaid_lines where order_id = ${orderId})
      and (
        exists (
          select from broadcast_products join broadcasts on broadcasts.id = broadcast_products.broadcast_id
          where product_id = line.product_id and starts_at <= ${horizon} and ends_at > ${now}
        ) or exists (
          select from live_stream_products join live_streams on live_streams.id = live_stream_products.live_stream_id
          where product_id = line.product_id and (status = 'live' or status = 'scheduled' and starts_at <= ${horizon})
        )
      )
    group by product_id`.execute(tx.db);
  return rows.map((row) => row.unitCount);
}

/** Gives the payment an account and a deadline. Its order and attempt are already written, so the counts include them. */
export async function reserveTransfer(
  tx: TransactionContext,
  payment: Payment,
  bankName: string,
): Promise<void> {
  const { openCount, recentUnpaidCount } = await countTransfers(tx, payment.userId);
  assertWithinLimit('tooManyOpenTransfers', openCount, MAX_OPEN_TRANSFERS);
  assertWithinLimit('tooManyUnpaidTransfers', recentUnpaidCount, MAX_UNPAID_TRANSFERS_PER_DAY);
  const featuredUnitCounts = await countUnpaidFeaturedUnits(tx, payment);
  assertWithinLimit('tooManyUnpaidUnits', Math.max(0, ...featuredUnitCounts), MAX_UNPAID_FEATURED_UNITS);

  const hold = featuredUnitCounts.length > 0 ? FEATURED_HOLD : STANDARD_HOLD;
  const issuedAt = tx.clock.now();
  const dueAt = addDuration(issuedAt, hold.durationMs);
  await tx.db
    .insertInto('bankTransfers')
    .values({
      attemptId: payment.id,
      bankName,
      accountNumber: await allocateAccount(tx, dueAt),
      issuedAt,
      dueAt,
      remindAt: addDuration(dueAt, -hold.reminderLeadMs),
    })
    .execute();
}
