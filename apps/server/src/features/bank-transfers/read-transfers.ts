import { idSchema, instantSchema } from '@mall/core/contract/fields';
import type { PageQuery } from '@mall/core/contract/pagination';
import { sql, type SqlBool } from 'kysely';
import { z } from 'zod';
import { requireFound } from '../../platform/api-error.ts';
import type { Context } from '../../platform/context.ts';
import { buildPage, decodeCursor } from '../../platform/database/pagination.ts';

/** Every list of this feature is ordered by an instant and an id. */
export const cursorSchema = z.tuple([instantSchema, idSchema]);

/** The order is a left join because a failed one is deleted. */
export function joinTransfers({ db }: Context) {
  return db
    .selectFrom('bankTransfers')
    .innerJoin('paymentAttempts', 'paymentAttempts.id', 'bankTransfers.attemptId')
    .innerJoin('users', 'users.id', 'paymentAttempts.userId')
    .leftJoin('orders', 'orders.id', 'paymentAttempts.orderId')
    .select([
      'paymentAttempts.orderId',
      'paymentAttempts.userId',
      'orders.number as orderNumber',
      'users.name as buyerName',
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
    .where('orders.id', '=', orderId)
    .where('orders.userId', '=', userId)
    .whereRef('orders.attemptId', '=', 'bankTransfers.attemptId')
    .executeTakeFirst();
  return requireFound(transfer, 'Bank transfer');
}

function matchSearch(search: string) {
  const digits = search.normalize('NFKC').replace(/[\s-]/g, '');
  return sql<SqlBool>`bank_transfers.attempt_id = any(array(
    select attempt_id from bank_transfers where account_number = ${digits}
    union all
    select attempt_id from orders where number = ${`${digits.slice(0, 8)}-${digits.slice(8)}`}
    union all
    select attempt_id from orders join users on users.id = user_id
    where lower(name) collate "C" = lower(${search}) and email is not null
  ))`;
}

/** Lists the transfers that await a deposit or, with `search`, those of any status. Latest deadline first. */
export async function listTransfers(
  context: Context,
  { search, cursor, limit }: PageQuery & { search?: string },
) {
  let query = selectTransfers(context)
    .orderBy('dueAt', 'desc')
    .orderBy('bankTransfers.attemptId', 'desc')
    .limit(limit + 1);
  query = search
    ? query.where(matchSearch(search))
    : query.where('dueAt', '>', context.clock.now()).where('paymentAttempts.status', '=', 'awaitingDeposit');
  const lastKey = decodeCursor(cursorSchema, cursor);
  if (lastKey)
    query = query.where((eb) =>
      eb(eb.refTuple('dueAt', 'bankTransfers.attemptId'), '<', eb.tuple(...lastKey)),
    );
  return buildPage(await query.execute(), limit, (transfer) => [transfer.dueAt, transfer.id]);
}
