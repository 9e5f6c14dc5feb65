import type { TableRow } from '@mall/core/spreadsheets/layout';
import { SECOND_MS } from '@mall/core/time/durations';
import { unzipSync, zipSync } from 'fflate';
import readXlsxFile from 'read-excel-file/universal';
import { ApiError } from '../../../platform/api-error.ts';

const MAX_INFLATED_BYTES = 100 * 1024 * 1024;
const MAX_ENTRY_COUNT = 2000;
const ERROR_CELL_PATTERN = /(<(?:\w+:)?c\s[^<>]*)\bt="e"/g;

/** Reads only the archive's directory. No entry is inflated beyond the size declared there. */
function checkInflatedSize(bytes: Uint8Array): void {
  let inflatedBytes = 0;
  let entryCount = 0;
  unzipSync(bytes, {
    filter: ({ originalSize }) => {
      inflatedBytes += originalSize;
      entryCount += 1;
      return false;
    },
  });
  if (inflatedBytes > MAX_INFLATED_BYTES || entryCount > MAX_ENTRY_COUNT) {
    throw new ApiError(
      'spreadsheetTooLarge',
      `The workbook inflates to ${inflatedBytes} bytes in ${entryCount} entries`,
    );
  }
}

/** The reader returns an error cell such as #N/A as empty. Retyped as text, it is reported by row and column. */
function retypeErrorCells(bytes: Uint8Array): ArrayBuffer {
  const entries = unzipSync(bytes);
  for (const [name, content] of Object.entries(entries)) {
    const xml = Buffer.from(content.buffer, content.byteOffset, content.byteLength);
    if (!name.startsWith('xl/worksheets/') || !xml.includes('t="e"')) continue;
    entries[name] = Buffer.from(xml.toString().replace(ERROR_CELL_PATTERN, '$1t="str"'));
  }
  return zipSync(entries, { level: 0 }).buffer;
}

/** A number that has lost digits is given in scientific notation, which every column refuses by name. */
function formatNumber(value: number): string {
  const exceedsExcelPrecision = value >= 1e15;
  // Excel saves a number of 12 digits or more to CSV with 6 significant digits, and reopens it padded with zeros.
  const wasRoundedInCsv = value >= 1e11 && Number(value.toPrecision(6)) === value;
  return exceedsExcelPrecision || wasRoundedInCsv
    ? value.toExponential().toUpperCase()
    : String(Number(value.toPrecision(15)));
}

/** Excel stores a wall-clock time, which the reader returns as UTC. A time without a date falls before 1905. */
function formatDate(value: Date): string {
  const rounded = new Date(Math.round(value.getTime() / SECOND_MS) * SECOND_MS);
  const day = rounded.toISOString().slice(0, 10);
  const time = rounded.toISOString().slice(11, 19);
  if (rounded.getUTCFullYear() < 1905) return time;
  return time === '00:00:00' ? day : `${day} ${time}`;
}

function formatCell(value: unknown): string {
  if (value instanceof Date) return formatDate(value);
  if (typeof value === 'number') return formatNumber(value);
  return typeof value === 'string' || typeof value === 'boolean' ? String(value) : '';
}

/** Reads the filled rows of each sheet as text, so that one set of rules parses both file formats. */
export async function readXlsx(bytes: Uint8Array): Promise<TableRow[][]> {
  try {
    checkInflatedSize(bytes);
    const sheets = await readXlsxFile(retypeErrorCells(bytes));
    return sheets.map(({ data }) =>
      data
        .map((values, index) => ({ rowNumber: index + 1, cells: values.map(formatCell) }))
        .filter(({ cells }) => cells.some(Boolean)),
    );
  } catch (error) {
    if (error instanceof ApiError) throw error;
    throw new ApiError(
      'spreadsheetUnreadable',
      `The file is not a readable .xlsx workbook: ${String(error)}`,
    );
  }
}
