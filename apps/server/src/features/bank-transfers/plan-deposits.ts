import { randomUUID } from 'node:crypto';
import { classifyDeposit } from '@mall/core/bank-transfers/classify-deposit';
import {
  getTransactionKey,
  identifyDeposits,
  REPORTED_TIME_TOLERANCE_MS,
  type DepositSource,
} from '@mall/core/bank-transfers/identify-deposits';
import type { DepositOutcome, DepositReport, DepositResult } from '@mall/core/contract/bank-transfers';
import { addDuration } from '@mall/core/time/durations';
import { sortBy, uniq, uniqBy } from 'es-toolkit';
import type { Context } from '../../platform/context.ts';
import { anyOf } from '../../platform/database/expressions.ts';
import { selectTransfers } from './read-transfers.ts';

export interface NewDeposit extends DepositReport {
  id: string;
  attemptId: string | null;
  outcome: DepositOutcome;
}

async function listKnownDeposits({ db }: Context, source: DepositSource, accountNumbers: string[]) {
  const deposits = await db
    .selectFrom('deposits')
    .select(['id', 'accountNumber', 'amountWon', 'transactionId', 'depositedAt'])
    // A subquery, because with the outdated statistics that follow a large import a join gets a quadratic plan.
    .select((eb) =>
      eb
        .selectFrom('depositReports')
        .select('depositReports.depositedAt')
        .whereRef('depositId', '=', 'deposits.id')
        .where('source', '=', source)
        .as('reportedAt'),
    )
    .where('accountNumber', '=', anyOf(accountNumbers))
    .execute();
  return deposits.map(({ reportedAt, ...deposit }) => ({
    ...deposit,
    depositedAt: reportedAt ?? deposit.depositedAt,
    isReportedBySource: reportedAt !== null,
  }));
}

async function loadTransfersByAccount(context: Context, accountNumbers: string[]) {
  const transfers = await context.db
    .selectFrom(selectTransfers(context).as('transfers'))
    .select(['id', 'accountNumber', 'status', 'amountWon', 'issuedAt', 'dueAt', 'hasMatchedDeposit'])
    .where('accountNumber', '=', anyOf(accountNumbers))
    .orderBy('issuedAt')
    .execute();
  return Map.groupBy(transfers, (transfer) => transfer.accountNumber);
}

/** Works out what recording `reports` would do, in two queries and with no write. `results` is in their order. */
export async function planDeposits(
  context: Context,
  source: DepositSource,
  reports: readonly DepositReport[],
) {
  const accountNumbers = uniq(reports.map((report) => report.accountNumber));
  const distinctReports = uniqBy(reports, (report) => getTransactionKey(report) ?? report);
  const knownDeposits = identifyDeposits(
    source,
    distinctReports,
    await listKnownDeposits(context, source, accountNumbers),
  );
  const transfersByAccount = await loadTransfersByAccount(context, accountNumbers);

  const newReports = distinctReports.filter((report) => !knownDeposits.has(report));
  const newDeposits = new Map<DepositReport, NewDeposit>();
  for (const report of sortBy(newReports, ['depositedAt'])) {
    // Numbers are reused, so a deposit belongs to the transfer that had its number at the time.
    const latestIssuedAt = addDuration(report.depositedAt, REPORTED_TIME_TOLERANCE_MS);
    const transfer = transfersByAccount
      .get(report.accountNumber)
      ?.findLast(({ issuedAt }) => issuedAt <= latestIssuedAt);
    const outcome = classifyDeposit(report, transfer);
    if (transfer && outcome === 'matched') transfer.hasMatchedDeposit = true;
    newDeposits.set(report, { ...report, id: randomUUID(), attemptId: transfer?.id ?? null, outcome });
  }

  return {
    newDeposits: [...newDeposits.values()],
    repeatedDeposits: Array.from(knownDeposits, ([report, { id }]) => ({ ...report, id })),
    results: reports.map((report): DepositResult => newDeposits.get(report)?.outcome ?? 'alreadyRecorded'),
  };
}
