import type { DepositReport } from '../contract/bank-transfers.ts';
import { DAY_MS } from '../time/durations.ts';

export type DepositSource = 'notice' | 'staff' | 'statement';

/** How far a reported time may be off: staff confirm hours later, and a statement may give only the day. */
export const REPORTED_TIME_TOLERANCE_MS = DAY_MS;

export interface KnownDeposit extends Omit<DepositReport, 'depositorName'> {
  id: string;
  /** If true, `depositedAt` is the time that this source gave. */
  isReportedBySource: boolean;
}

type DepositFacts = Omit<DepositReport, 'depositorName'>;

function getAmountKey({ accountNumber, amountWon }: DepositFacts): string {
  return `${accountNumber}:${amountWon}`;
}

function getTimeKey(deposit: DepositFacts): string {
  return `${getAmountKey(deposit)}:${deposit.depositedAt.getTime()}`;
}

/** Null without a `transactionId`. */
export function getTransactionKey(deposit: DepositFacts): string | null {
  return deposit.transactionId === null ? null : `${getAmountKey(deposit)}:${deposit.transactionId}`;
}

function getTimeDifferenceMs(report: DepositReport, deposit: KnownDeposit): number {
  return Math.abs(report.depositedAt.getTime() - deposit.depositedAt.getTime());
}

function isCompatible(report: DepositReport, deposit: KnownDeposit): boolean {
  if (report.transactionId !== null && deposit.transactionId !== null) {
    return report.transactionId === deposit.transactionId;
  }
  return getTimeDifferenceMs(report, deposit) <= REPORTED_TIME_TOLERANCE_MS;
}

/**
 * Pairs reports one to one with the known deposits that they describe; a report left out is a new deposit.
 * The strongest evidence goes first: the transaction id, then the exact time, then the nearest time.
 */
export function identifyDeposits(
  source: DepositSource,
  reports: readonly DepositReport[],
  knownDeposits: readonly KnownDeposit[],
): Map<DepositReport, KnownDeposit> {
  const depositsByReport = new Map<DepositReport, KnownDeposit>();
  const pairedDeposits = new Set<KnownDeposit>();

  function pairByKey(deposits: readonly KnownDeposit[], getKey: (facts: DepositFacts) => string | null) {
    const depositsByKey = Map.groupBy(deposits, getKey);
    for (const report of reports) {
      const key = getKey(report);
      if (key === null || depositsByReport.has(report)) continue;
      const candidates = (depositsByKey.get(key) ?? []).filter(
        (deposit) => !pairedDeposits.has(deposit) && isCompatible(report, deposit),
      );
      const [nearest] = candidates.sort(
        (first, second) => getTimeDifferenceMs(report, first) - getTimeDifferenceMs(report, second),
      );
      if (!nearest) continue;
      depositsByReport.set(report, nearest);
      pairedDeposits.add(nearest);
    }
  }

  pairByKey(knownDeposits, getTransactionKey);
  pairByKey(knownDeposits, getTimeKey);
  // The bank repeats its own times exactly, so another time from it is another deposit. Staff only estimate them.
  pairByKey(
    knownDeposits.filter((deposit) => source === 'staff' || !deposit.isReportedBySource),
    getAmountKey,
  );
  return depositsByReport;
}
