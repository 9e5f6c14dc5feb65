import type { DownloadQuery } from '@mall/core/contract/spreadsheets';
import { columnLabels, type ColumnName } from '@mall/core/spreadsheets/columns';
import type { RowValues } from '@mall/core/spreadsheets/layout';
import { stringify } from 'csv-stringify/sync';
import writeXlsxFile, { type Cell } from 'write-excel-file/node';

// Text that Excel would turn into a number or a date on opening a CSV file.
const NUMBER_LIKE_PATTERN = /^\d[\d.,:/ eE+-]*$/;
const DEFAULT_COLUMN_WIDTH = 20;
const COLUMN_WIDTHS: Partial<Record<ColumnName, number>> = { title: 40, description: 40, address: 50 };

type Value = string | number | undefined;

export interface SpreadsheetContent extends DownloadQuery {
  columns: ColumnName[];
  /** JSON arrays of rows. As strings, they leave the main thread without being serialised all at once. */
  batches: string[];
}

function writeCsv(headers: string[], rows: Value[][]): Buffer {
  const text = stringify([headers, ...rows], {
    // Without a byte-order mark, Korean Excel reads the file as CP949.
    bom: true,
    record_delimiter: 'windows',
    quoted_match: /[\r\n;\t]/,
    escape_formulas: true,
    cast: {
      string: (value) =>
        NUMBER_LIKE_PATTERN.test(value) ? { value: `="${value}"`, escape_formulas: false } : value,
    },
  });
  return Buffer.from(text);
}

/** An empty cell gets the Text format too, so that a tracking number typed into it keeps all its digits. */
function toXlsxCell(value: Value): Cell {
  return typeof value === 'number' ? { type: Number, value } : { type: String, value, format: '@' };
}

export async function writeSpreadsheet({
  format,
  language,
  columns,
  batches,
}: SpreadsheetContent): Promise<Uint8Array> {
  const headers = columns.map((column) => columnLabels[column][language]);
  const rows = batches
    .flatMap((batch) => JSON.parse(batch) as RowValues[])
    .map((row) => columns.map((column) => row[column]));
  if (format === 'csv') return writeCsv(headers, rows);

  const headerCells = headers.map((value): Cell => ({ value, fontWeight: 'bold' }));
  return writeXlsxFile([headerCells, ...rows.map((row) => row.map(toXlsxCell))], {
    stickyRowsCount: 1,
    columns: columns.map((column) => ({ width: COLUMN_WIDTHS[column] ?? DEFAULT_COLUMN_WIDTH })),
  }).toBuffer();
}
