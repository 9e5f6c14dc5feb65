import { idSchema, instantSchema } from '@mall/core/contract/fields';
import type { PageQuery } from '@mall/core/contract/pagination';
import { formatOrderNumber } from '@mall/core/orders/order-number';
import { sql, type SqlBool } from 'kysely';
import { requireFound } from '../../platform/api-error.ts';
import type { Context } from '../../platform/context.ts';
import { fetchPage } from '../../platform/database/pagination.ts';
import { selectUserName } from '../accounts/select-user-name.ts';

/** Of the joined payment attempt. Null once a failed order has been deleted. */
export const orderNumber = sql<
  string | null
>`(select number from orders where id = payment_attempts.order_id)`;

export function joinTransfers({ db }: Context) {
  return db
    .selectFrom('bankTransfers')
    .innerJoin('paymentAttempts', 'paymentAttempts.id', 'bankTransfers.attemptId')
    .select((eb) => [
      'paymentAttempts.orderId',
      'paymentAttempts.userId',
      orderNumber.as('orderNumber'),
      selectUserName(eb.ref('paymentAttempts.userId')).as('buyerName'),
    ]);
}

export function selectTransfers(context: Context) {
  return joinTransfers(context).select([
    'paymentAttempts.id',
    'paymentAttempts.status',
    'paymentAttempts.amountWon',
    'bankName',
    'accountNumber',
    'issuedAt',
    'dueAt',
    'encryptedRefundAccount',
    sql<boolean>`exists (
      select from deposits where attempt_id = bank_transfers.attempt_id and outcome = 'matched'
    )`.as('hasMatchedDeposit'),
  ]);
}

export async function getTransfer(context: Context, attemptId: string) {
  const transfer = await selectTransfers(context)
    .where('bankTransfers.attemptId', '=', attemptId)
    .executeTakeFirst();
  return requireFound(transfer, 'Bank transfer');
}

/** Throws `notFound` unless the order is the member's and its latest attempt is a bank transfer. */
export async function getOrderTransfer(context: Context, userId: string, orderId: string) {
  const transfer = await selectTransfers(context)
    .innerJoin('orders', 'orders.attemptId', 'bankTransfers.attemptId')
    .where('orders.id', '=', orderId)
    .where('orders.userId', '=', userId)
    .executeTakeFirst();
  return requireFound(transfer, 'Bank transfer');
}

function matchSearch(search: string) {
  const digits = search.normalize('NFKC').replace(/[\s-]/g, '');
  return sql<SqlBool>`bank_transfers.attempt_id = any(array(
    select attempt_id from bank_transfers where account_number = ${digits}
    union all
    select attempt_id from orders where number = ${formatOrderNumber(digits)}
    union all
    select attempt_id from orders join users on users.id = user_id
    where lower(name) collate "C" = lower(${search}) and email is not null
  ))`;
}

/** Lists the transfers that await a deposit or, with `search`, those of any status. Latest deadline first. */
export function listTransfers(context: Context, { search, ...pageQuery }: PageQuery & { search?: string }) {
  const transfers = selectTransfers(context).select('bankTransfers.attemptId');
  const query = search
    ? transfers.where(matchSearch(search))
    : transfers
        .where('dueAt', '>', context.clock.now())
        .where('paymentAttempts.status', '=', 'awaitingDeposit');
  return fetchPage(query, { dueAt: instantSchema, 'bankTransfers.attemptId': idSchema }, 'desc', pageQuery);
}
