import type { ImportPreview, ImportOptions, ImportReport } from '@mall/core/contract/spreadsheets';
import { findHeader, listHeaderProblems, type Header } from '@mall/core/spreadsheets/find-header';
import type { ImportLayout, NumberedRow, RowValues, TableRow } from '@mall/core/spreadsheets/layout';
import { importLayouts } from '@mall/core/spreadsheets/layouts';
import { parseRows } from '@mall/core/spreadsheets/parse-rows';
import { addFindings, createReport } from '@mall/core/spreadsheets/report';
import { ApiError } from '../../../platform/api-error.ts';
import { readCsv } from './read-csv.ts';
import { readXlsx } from './read-xlsx.ts';
import { checkRowLimit } from './row-limit.ts';

const ROWS_PER_BATCH = 250;
const SAMPLE_ROW_COUNT = 5;
// A ZIP archive, and the compound file of an .xls or a password-protected workbook.
const WORKBOOK_SIGNATURES = ['504b0304', 'd0cf11e0'];

export interface ImportFile extends ImportOptions {
  bytes: Uint8Array;
}

export interface ParsedFile {
  rowCount: number;
  preview: ImportPreview;
  report: ImportReport;
  /** JSON arrays of rows. As strings, they reach the main thread without being deserialised all at once. */
  batches: string[];
}

function findTable(layout: ImportLayout, sheets: TableRow[][]) {
  const tables = sheets.flatMap((rows) => {
    const header = findHeader(layout, rows);
    return header ? [{ header, rows: rows.filter(({ rowNumber }) => rowNumber > header.rowNumber) }] : [];
  });
  if (tables.length === 0) {
    throw new ApiError(
      'spreadsheetHeaderNotFound',
      `No row names the columns ${layout.templateColumns.join(', ')}`,
    );
  }
  const [table, ...otherTables] = tables.filter(({ rows }) => rows.length > 0);
  if (!table) throw new ApiError('spreadsheetHasNoRows', 'The file has no rows below its header');
  if (otherTables.length > 0)
    throw new ApiError('spreadsheetHasSeveralTables', 'More than one sheet has rows to import');
  checkRowLimit(table.rows.length);
  return table;
}

function buildBatches({ groupColumn }: ImportLayout, rows: RowValues[]): string[] {
  const batches: string[] = [];
  let batch: RowValues[] = [];
  for (const group of Map.groupBy(rows, (row) => row[groupColumn]).values()) {
    batch = batch.concat(group);
    if (batch.length < ROWS_PER_BATCH) continue;
    batches.push(JSON.stringify(batch));
    batch = [];
  }
  if (batch.length > 0) batches.push(JSON.stringify(batch));
  return batches;
}

function buildPreview({ columns, ignoredHeaders }: Header, rows: NumberedRow<RowValues>[]): ImportPreview {
  const sampleRows = rows
    .slice(0, SAMPLE_ROW_COUNT)
    .map((row) => ({ rowNumber: row.rowNumber, values: columns.map(({ name }) => row[name] ?? null) }));
  return { columns, ignoredHeaders, sampleRows };
}

/** Everything about an import that needs no database. Throws an ApiError for a file that has no readable table. */
export async function readImportFile({ kind, encoding, bytes }: ImportFile): Promise<ParsedFile> {
  const layout = importLayouts[kind];
  const isWorkbook = WORKBOOK_SIGNATURES.includes(Buffer.from(bytes.subarray(0, 4)).toString('hex'));
  const table = findTable(layout, isWorkbook ? await readXlsx(bytes) : [readCsv(bytes, encoding, layout)]);

  const headerProblems = listHeaderProblems(layout, table.header);
  const { rows, problems, skippedCount } =
    headerProblems.length > 0
      ? { rows: [], problems: headerProblems, skippedCount: 0 }
      : parseRows(layout, table.header, table.rows);
  return {
    rowCount: table.rows.length,
    preview: buildPreview(table.header, rows),
    report: addFindings(createReport(skippedCount), { outcomes: [], problems }),
    batches: buildBatches(layout, rows),
  };
}
