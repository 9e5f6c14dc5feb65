import { ACCOUNT_REST_DAYS } from '@mall/core/bank-transfers/transfer-terms';
import { addDuration, DAY_MS } from '@mall/core/time/durations';
import { sumBy } from 'es-toolkit';
import { sql } from 'kysely';
import { ApiError } from '../../platform/api-error.ts';
import type { Context, TransactionContext } from '../../platform/context.ts';

const LOW_POOL_SHARE = 0.2;

/** Makes the pool equal to BANK_ACCOUNT_NUMBERS. A number that leaves and returns keeps its rest period. */
export async function syncAccountPool({ db, settings }: Context): Promise<void> {
  const ranges = settings.BANK_ACCOUNT_NUMBERS;
  await sql`
    with allotted as (
      select distinct lpad((first::bigint + step)::text, length(first), '0') as number
      from unnest(${ranges.map(({ first }) => first)}::text[], ${ranges.map(({ size }) => size)}::int[])
        as ranges (first, size), generate_series(0, size - 1) as step
    ), removed as (
      update virtual_accounts set is_in_pool = false
      where is_in_pool and not exists (select from allotted where allotted.number = virtual_accounts.number)
    )
    insert into virtual_accounts (number, is_in_pool)
    select number, true from allotted
    where not exists (select from virtual_accounts where number = allotted.number and is_in_pool)
    order by number
    on conflict (number) do update set is_in_pool = true`.execute(db);
}

function selectAvailableAccounts({ db, clock }: Context) {
  return db
    .selectFrom('virtualAccounts')
    .where(sql<boolean>`is_in_pool`)
    .where('availableAt', '<=', clock.now());
}

/** Takes the number that has been unused longest. Its rest period starts at `dueAt`. */
export async function allocateAccount(tx: TransactionContext, dueAt: Date): Promise<string> {
  const nextNumber = selectAvailableAccounts(tx)
    .select('number')
    .orderBy('availableAt')
    .orderBy('number')
    .limit(1)
    .forNoKeyUpdate()
    .skipLocked();
  const account = await tx.db
    .updateTable('virtualAccounts')
    .set({ availableAt: addDuration(dueAt, ACCOUNT_REST_DAYS * DAY_MS) })
    .where('number', '=', nextNumber)
    .returning('number')
    .executeTakeFirst();
  if (!account)
    throw new ApiError(
      'accountPoolEmpty',
      'Every number of BANK_ACCOUNT_NUMBERS is in use or in its rest period',
    );
  return account.number;
}

/** Serialises the recording of deposits per number. A number outside the pool gets a row to lock. */
export async function lockAccounts(tx: TransactionContext, accountNumbers: string[]): Promise<void> {
  // `do update` locks a conflicting row even where its condition is false.
  await sql`
    insert into virtual_accounts (number, is_in_pool)
    select distinct number, false from unnest(${accountNumbers}::text[]) as number order by number
    on conflict (number) do update set is_in_pool = virtual_accounts.is_in_pool where false`.execute(tx.db);
}

function getPoolSize({ settings }: Context): number {
  return sumBy(settings.BANK_ACCOUNT_NUMBERS, (range) => range.size);
}

function getLowPoolThreshold(context: Context): number {
  return Math.ceil(getPoolSize(context) * LOW_POOL_SHARE);
}

/** Has one row while the pool is low, which the console's menu shows as a count. */
export function selectLowPoolWarning(context: Context) {
  const threshold = getLowPoolThreshold(context);
  const accounts = selectAvailableAccounts(context).select('number').limit(threshold);
  return sql`(select from ${accounts} as accounts having count(*) < ${threshold})`;
}

export async function getAccountPool(context: Context) {
  const { availableCount } = await selectAvailableAccounts(context)
    .select(({ fn }) => fn.countAll<number>().as('availableCount'))
    .executeTakeFirstOrThrow();
  return {
    totalCount: getPoolSize(context),
    availableCount,
    isLow: availableCount < getLowPoolThreshold(context),
  };
}
