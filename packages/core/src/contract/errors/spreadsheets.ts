export const spreadsheetErrorStatuses = {
  spreadsheetTooLarge: 413,
  spreadsheetTooManyRows: 413,
  spreadsheetUnreadable: 400,
  spreadsheetEncodingMismatch: 400,
  spreadsheetQuoteNotClosed: 400,
  spreadsheetHeaderNotFound: 400,
  spreadsheetHasSeveralTables: 400,
  spreadsheetHasNoRows: 400,
  importHasProblems: 409,
  importInProgress: 409,
  nothingToExport: 409,
} as const;
