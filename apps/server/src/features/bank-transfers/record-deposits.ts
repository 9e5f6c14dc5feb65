import type { DepositSource } from '@mall/core/bank-transfers/identify-deposits';
import type { DepositReport, DepositResult } from '@mall/core/contract/bank-transfers';
import { chunk } from 'es-toolkit';
import { sql } from 'kysely';
import type { Context, TransactionContext } from '../../platform/context.ts';
import { runTransaction } from '../../platform/database/transaction.ts';
import { announceQueueChange } from '../console/queues.ts';
import { recordUnmatchedDeposits } from '../payments/ledger.ts';
import { lockAccounts } from './account-pool.ts';
import { applyDeposits, applyDepositsJob } from './apply-deposits.ts';
import { planDeposits, type NewDeposit } from './plan-deposits.ts';
import { getTransfer } from './read-transfers.ts';

const DEPOSITS_PER_JOB = 200;

async function insertDeposits(tx: TransactionContext, deposits: NewDeposit[]): Promise<void> {
  await sql`
    insert into deposits
      (id, account_number, amount_won, depositor_name, deposited_at, transaction_id, attempt_id, outcome, recorded_at)
    select *, ${tx.clock.now()}::timestamptz from json_to_recordset(${JSON.stringify(deposits)}) as given (
      id uuid, "accountNumber" text, "amountWon" int, "depositorName" text, "depositedAt" timestamptz,
      "transactionId" text, "attemptId" uuid, outcome deposit_outcome
    )`.execute(tx.db);
}

/** Also gives a deposit its transaction id, where this report is the first to have one. */
async function insertReports(
  tx: TransactionContext,
  source: DepositSource,
  deposits: (DepositReport & { id: string })[],
): Promise<void> {
  // The planner knows the length of an array. It assumes 100 rows of JSON, and scans all deposits for them.
  await sql`
    with given as (
      select * from unnest(
        ${deposits.map(({ id }) => id)}::uuid[],
        ${deposits.map(({ depositedAt }) => depositedAt)}::timestamptz[],
        ${deposits.map(({ transactionId }) => transactionId)}::text[]
      ) as given (id, deposited_at, transaction_id)
    ), identified as (
      update deposits set transaction_id = given.transaction_id from given
      where deposits.id = given.id and given.transaction_id is not null
    )
    insert into deposit_reports (deposit_id, source, deposited_at)
    select id, ${source}::deposit_source, deposited_at from given
    on conflict do nothing`.execute(tx.db);
}

async function recordDeposits(
  tx: TransactionContext,
  source: DepositSource,
  reports: readonly DepositReport[],
) {
  await lockAccounts(
    tx,
    reports.map((report) => report.accountNumber),
  );
  const plan = await planDeposits(tx, source, reports);
  const { newDeposits, repeatedDeposits } = plan;

  await insertDeposits(tx, newDeposits);
  await insertReports(tx, source, [...newDeposits, ...repeatedDeposits]);
  await recordUnmatchedDeposits(
    tx,
    newDeposits.filter(({ outcome }) => outcome !== 'matched'),
  );
  for (const batch of chunk(
    newDeposits.filter(({ attemptId }) => attemptId !== null),
    DEPOSITS_PER_JOB,
  )) {
    await applyDepositsJob.enqueue(tx, { depositIds: batch.map(({ id }) => id) });
  }
  announceQueueChange(tx);
  return plan;
}

/** Records one deposit and applies it at once. The stored job covers a crash between the two. */
export async function reportDeposit(
  context: Context,
  source: Exclude<DepositSource, 'statement'>,
  report: DepositReport,
): Promise<{ result: DepositResult }> {
  const { newDeposits } = await runTransaction(context, (tx) => recordDeposits(tx, source, [report]));
  const [deposit] = newDeposits;
  if (!deposit) return { result: 'alreadyRecorded' };
  await applyDeposits(context, [deposit.id]);
  return { result: deposit.outcome };
}

/** Staff may confirm days later without correcting the time, so without a `transactionId` the amount alone decides. */
export async function confirmDeposit(
  context: Context,
  attemptId: string,
  report: Omit<DepositReport, 'accountNumber'>,
): Promise<{ result: DepositResult }> {
  const { accountNumber } = await getTransfer(context, attemptId);
  const equalDeposit = await context.db
    .selectFrom('deposits')
    .select('id')
    .where('attemptId', '=', attemptId)
    .where('amountWon', '=', report.amountWon)
    .executeTakeFirst();
  if (equalDeposit && report.transactionId === null) return { result: 'alreadyRecorded' };
  return reportDeposit(context, 'staff', { ...report, accountNumber });
}

/** Returns what `importBankStatement` would, and writes nothing. */
export async function previewBankStatement(
  context: Context,
  rows: readonly DepositReport[],
): Promise<DepositResult[]> {
  return (await planDeposits(context, 'statement', rows)).results;
}

/**
 * Records a statement and returns each row's result. Jobs mark the matched orders paid after the commit.
 * Pass the whole file in one call: equal rows without a `transactionId` are separate deposits only within one call.
 */
export async function importBankStatement(
  tx: TransactionContext,
  rows: readonly DepositReport[],
): Promise<DepositResult[]> {
  return (await recordDeposits(tx, 'statement', rows)).results;
}
