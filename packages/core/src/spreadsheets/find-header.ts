import type { ImportProblem } from '../contract/spreadsheets.ts';
import { cleanCell } from './cells.ts';
import { columnLabels, createLabelLookup, type ColumnName } from './columns.ts';
import type { ImportLayout, TableRow } from './layout.ts';

/** The header is among this many filled rows from the top. */
export const HEADER_SEARCH_ROW_COUNT = 30;
const MIN_HEADER_COLUMN_COUNT = 2;

export interface Header extends TableRow {
  columns: { name: ColumnName; index: number; header: string; letter: string }[];
  ignoredHeaders: string[];
}

function getColumnLetter(index: number): string {
  const lastLetter = String.fromCharCode('A'.charCodeAt(0) + (index % 26));
  return index < 26 ? lastLetter : getColumnLetter(Math.floor(index / 26) - 1) + lastLetter;
}

function countDistinctColumns(header: Header): number {
  return new Set(header.columns.map((column) => column.name)).size;
}

/** Finds the row that names the most columns of `layout`. Titles and notes may be above it. */
export function findHeader(layout: ImportLayout, rows: TableRow[]): Header | undefined {
  const findColumn = createLabelLookup(
    [...layout.templateColumns, ...(layout.extraColumns ?? [])],
    columnLabels,
  );
  const candidates = rows.slice(0, HEADER_SEARCH_ROW_COUNT).map((row) => {
    const candidate: Header = { ...row, columns: [], ignoredHeaders: [] };
    for (const [index, header] of row.cells.map(cleanCell).entries()) {
      const name = findColumn(header);
      if (name) candidate.columns.push({ name, index, header, letter: getColumnLetter(index) });
      else if (header) candidate.ignoredHeaders.push(header);
    }
    return candidate;
  });
  return candidates
    .filter((candidate) => countDistinctColumns(candidate) >= MIN_HEADER_COLUMN_COUNT)
    .sort((first, second) => countDistinctColumns(second) - countDistinctColumns(first))[0];
}

export function listHeaderProblems(layout: ImportLayout, { rowNumber, columns }: Header): ImportProblem[] {
  const problems: ImportProblem[] = [];
  const seenNames = new Set<ColumnName>();
  for (const { name, header } of columns) {
    if (seenNames.has(name))
      problems.push({ rowNumber, column: name, code: 'duplicateColumn', value: header });
    seenNames.add(name);
  }
  for (const column of layout.requiredColumns) {
    if (!seenNames.has(column)) problems.push({ rowNumber, column, code: 'missingColumn' });
  }
  return problems;
}
