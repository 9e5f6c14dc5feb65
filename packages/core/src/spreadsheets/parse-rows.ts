import type { z } from 'zod';
import { problemCodeSchema, type ImportProblem } from '../contract/spreadsheets.ts';
import { cleanCell, wholeNumberCell } from './cells.ts';
import type { Header } from './find-header.ts';
import type { ImportLayout, NamedCells, NumberedRow, RowValues, TableRow } from './layout.ts';

const MAX_QUOTED_LENGTH = 60;
const EXCEL_ERROR_PATTERN = /^#(N\/A|NAME\?|(VALUE|REF|DIV\/0|NUM|NULL|SPILL|CALC)!)$/;
const TOTAL_LABEL_PATTERN = /^(합 ?계|총 ?계|소 ?계|총합계|(grand |sub)?total):?$/i;

function mapCellsToColumns(header: Header, cells: string[]): NamedCells {
  const namedCells: NamedCells = {};
  for (const { name, index } of header.columns) {
    if (cells[index]) namedCells[name] = cells[index];
  }
  return namedCells;
}

function isRepeatedHeader({ columns }: Header, cells: string[]): boolean {
  return columns.every(({ index, header }) => cells[index] === header);
}

function isTotalRow(cells: string[]): boolean {
  const [label = '', ...sums] = cells.filter(Boolean);
  return TOTAL_LABEL_PATTERN.test(label) && sums.every((sum) => wholeNumberCell.safeParse(sum).success);
}

function describeIssue(issue: z.core.$ZodIssue): Pick<ImportProblem, 'code' | 'limit'> {
  if (issue.code === 'too_big') {
    return { code: issue.origin === 'string' ? 'tooLong' : 'tooLarge', limit: Number(issue.maximum) };
  }
  if (issue.code === 'too_small' && issue.origin !== 'string')
    return { code: 'tooSmall', limit: Number(issue.minimum) };
  return { code: problemCodeSchema.safeParse(issue.message).data ?? 'invalidFormat' };
}

function listCellProblems(
  layout: ImportLayout,
  rowNumber: number,
  cells: NamedCells,
  { issues }: z.ZodError,
) {
  return layout.templateColumns.flatMap((column): ImportProblem[] => {
    const issue = issues.findLast(({ path }) => path[0] === column);
    if (!issue) return [];
    const value = cells[column]?.slice(0, MAX_QUOTED_LENGTH);
    return [
      { rowNumber, column, value, ...(value === undefined ? { code: 'required' } : describeIssue(issue)) },
    ];
  });
}

function parseCells(
  layout: ImportLayout,
  rowNumber: number,
  cells: NamedCells,
): NumberedRow<RowValues> | ImportProblem[] {
  const errorColumns = layout.templateColumns.filter((column) =>
    EXCEL_ERROR_PATTERN.test(cells[column] ?? ''),
  );
  if (errorColumns.length > 0) {
    return errorColumns.map((column) => ({ rowNumber, column, code: 'excelError', value: cells[column] }));
  }
  const result = layout.rowSchema.safeParse(cells);
  return result.success
    ? { ...result.data, rowNumber }
    : listCellProblems(layout, rowNumber, cells, result.error);
}

/** Turns the rows below `header` into values. Each row is parsed, counted as skipped, or part of a problem. */
export function parseRows(layout: ImportLayout, header: Header, tableRows: TableRow[]) {
  const parsedRows: { row: NumberedRow<RowValues>; groupCell?: string }[] = [];
  const problems: ImportProblem[] = [];
  const invalidGroupCells = new Set<string | undefined>();
  const headerWidth = header.cells.findLastIndex((cell) => cleanCell(cell) !== '') + 1;
  // Some programs end every row but the header with a separator.
  const shortestRowLength = tableRows.reduce((length, row) => Math.min(length, row.cells.length), Infinity);
  const maxCellCount = Math.max(header.cells.length, shortestRowLength);
  let skippedCount = 0;

  for (const { rowNumber, cells: rawCells } of tableRows) {
    const cells = rawCells.map(cleanCell);
    // An unquoted separator, as in 29,900, moves every later cell under the wrong header.
    if (cells.length > maxCellCount || cells.slice(headerWidth).some(Boolean)) {
      problems.push({ rowNumber, code: 'extraCells' });
      continue;
    }

    const namedCells = mapCellsToColumns(header, cells);
    const input = layout.prepareCells ? layout.prepareCells(namedCells) : namedCells;
    if (!input || isRepeatedHeader(header, cells) || isTotalRow(cells)) {
      skippedCount += 1;
      continue;
    }

    const groupCell = input[layout.groupColumn];
    const result = parseCells(layout, rowNumber, input);
    if (Array.isArray(result)) {
      problems.push(...result);
      invalidGroupCells.add(groupCell);
    } else {
      parsedRows.push({ row: result, groupCell });
    }
  }

  // Checking the rest of a group without its invalid row would report problems that the file does not have.
  const rows = parsedRows.filter(({ groupCell }) => !invalidGroupCells.has(groupCell)).map(({ row }) => row);
  return { rows, problems, skippedCount };
}
