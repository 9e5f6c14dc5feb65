import { MAX_SPREADSHEET_ROWS } from '@mall/core/contract/spreadsheets';
import { ApiError } from '../../../platform/api-error.ts';

export function checkRowLimit(rowCount: number): void {
  if (rowCount > MAX_SPREADSHEET_ROWS) {
    throw new ApiError('spreadsheetTooManyRows', `The file has more than ${MAX_SPREADSHEET_ROWS} rows`);
  }
}
