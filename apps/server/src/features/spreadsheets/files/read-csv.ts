import { isAscii, isUtf8 } from 'node:buffer';
import type { CsvEncoding } from '@mall/core/contract/spreadsheets';
import { findHeader, HEADER_SEARCH_ROW_COUNT } from '@mall/core/spreadsheets/find-header';
import type { ImportLayout, TableRow } from '@mall/core/spreadsheets/layout';
import { CsvError, parse, type Options } from 'csv-parse/sync';
import iconv from 'iconv-lite';
import { ApiError } from '../../../platform/api-error.ts';
import { checkRowLimit } from './row-limit.ts';

const DELIMITERS = [',', '\t', ';', '|'];
const HEADER_SEARCH_LENGTH = 64 * 1024;

function decodeText(bytes: Uint8Array, encoding: CsvEncoding): string {
  const text = iconv.decode(bytes, encoding);
  // UTF-8 Hangul can be valid in the other encodings too, where it would decode to different characters.
  const isMisreadUtf8 = encoding !== 'utf8' && !isAscii(bytes) && isUtf8(bytes);
  if (isMisreadUtf8 || text.includes('\ufffd') || text.includes('\0')) {
    throw new ApiError('spreadsheetEncodingMismatch', `The file is not text in the encoding ${encoding}`);
  }
  return text;
}

function parseRecords(text: string, delimiter: string, options: Options): TableRow[] {
  const rows: TableRow[] = [];
  parse(text, {
    delimiter,
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_column_count: true,
    relax_quotes: true,
    ltrim: true,
    on_record: (cells: string[], { records }) => {
      if (cells.some((cell) => cell.trim() !== '')) rows.push({ rowNumber: records, cells });
      // Stops at the limit, so that the rest of an oversized file is never parsed.
      checkRowLimit(rows.length - HEADER_SEARCH_ROW_COUNT);
      return null;
    },
    ...options,
  });
  return rows;
}

/** Reads the filled rows, split by the delimiter under which the file has a header of `layout`. */
export function readCsv(bytes: Uint8Array, encoding: CsvEncoding, layout: ImportLayout): TableRow[] {
  const text = decodeText(bytes, encoding);
  const prefix = text.slice(0, HEADER_SEARCH_LENGTH);
  const delimiter = DELIMITERS.find((candidate) =>
    findHeader(layout, parseRecords(prefix, candidate, { skip_records_with_error: true })),
  );
  try {
    return parseRecords(text, delimiter ?? ',', {});
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw new ApiError('spreadsheetQuoteNotClosed', error.message, {
      details: { rowNumber: Number(error.records) + 1 },
    });
  }
}
