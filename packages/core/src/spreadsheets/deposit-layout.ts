import { z } from 'zod';
import { depositNoticeSchema } from '../contract/bank-transfers.ts';
import { identifierCell, instantCell, wholeNumberCell } from './cells.ts';
import type { ImportLayout, NamedCells, NumberedRow } from './layout.ts';

const { accountNumber, amountWon, depositorName, transactionId } = depositNoticeSchema.shape;

const rowSchema = z.object({
  depositedAt: instantCell,
  accountNumber: identifierCell.pipe(accountNumber),
  amountWon: wholeNumberCell.pipe(amountWon),
  depositorName,
  transactionId: identifierCell.pipe(transactionId).optional(),
});
export type DepositRow = NumberedRow<z.infer<typeof rowSchema>>;

function isBlankOrZero(cell: string | undefined): boolean {
  return cell === undefined || wholeNumberCell.safeParse(cell).data === 0;
}

function prepareCells(cells: NamedCells): NamedCells | undefined {
  const isWithdrawal = !isBlankOrZero(cells.withdrawalWon) && isBlankOrZero(cells.amountWon);
  if (isWithdrawal) return undefined;
  if (cells.depositedAt === undefined || cells.depositTime === undefined) return cells;
  return { ...cells, depositedAt: `${cells.depositedAt} ${cells.depositTime}` };
}

export const depositLayout: ImportLayout = {
  templateColumns: rowSchema.keyof().options,
  extraColumns: ['depositTime', 'withdrawalWon'],
  requiredColumns: ['depositedAt', 'accountNumber', 'amountWon'],
  groupColumn: 'accountNumber',
  prepareCells,
  rowSchema,
};
