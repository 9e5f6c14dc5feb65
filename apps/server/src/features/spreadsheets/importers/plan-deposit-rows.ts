import type { ImportProblem } from '@mall/core/contract/spreadsheets';
import type { DepositRow } from '@mall/core/spreadsheets/deposit-layout';
import { getKstDay, getKstDayStart } from '@mall/core/time/kst';
import type { Context } from '../../../platform/context.ts';
import { importBankStatement, previewBankStatement } from '../../bank-transfers/record-deposits.ts';
import type { BatchPlan } from './batch-plan.ts';

export async function planDepositRows(context: Context, rows: DepositRow[]): Promise<BatchPlan> {
  const reports = rows.map((row) => ({
    ...row,
    depositedAt: new Date(row.depositedAt),
    transactionId: row.transactionId ?? null,
  }));
  const tomorrow = getKstDayStart(context.clock.now(), 1);
  const problems = reports
    .filter(({ depositedAt }) => depositedAt >= tomorrow)
    .map(({ rowNumber, depositedAt }): ImportProblem => ({
      rowNumber,
      column: 'depositedAt',
      code: 'futureDate',
      value: getKstDay(depositedAt),
    }));
  return {
    problems,
    outcomes: await previewBankStatement(context, reports),
    write: (tx) => importBankStatement(tx, reports),
  };
}
