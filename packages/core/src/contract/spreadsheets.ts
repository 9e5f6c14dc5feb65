import { z } from 'zod';
import { columnNames } from '../spreadsheets/columns.ts';
import { depositResultSchema } from './bank-transfers.ts';
import { createTextSchema, idSchema, instantSchema, languageSchema } from './fields.ts';
import { createPageSchema } from './pagination.ts';

export const MAX_SPREADSHEET_ROWS = 50_000;
export const MAX_SPREADSHEET_BYTES = 30 * 1024 * 1024;
export const MAX_LISTED_PROBLEMS = 200;

const importKindSchema = z.enum(['products', 'trackingNumbers', 'deposits']);
export type ImportKind = z.infer<typeof importKindSchema>;
export const IMPORT_KINDS = importKindSchema.options;

const csvEncodingSchema = z.enum(['utf8', 'cp949', 'utf16']);
export type CsvEncoding = z.infer<typeof csvEncodingSchema>;
export const CSV_ENCODINGS = csvEncodingSchema.options;

const fileFormatSchema = z.enum(['xlsx', 'csv']);
export type FileFormat = z.infer<typeof fileFormatSchema>;
export const FILE_FORMATS = fileFormatSchema.options;

export const MIME_TYPES: Record<FileFormat, string> = {
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  csv: 'text/csv',
};

export const importKindParamsSchema = z.object({ kind: importKindSchema });

export const importQuerySchema = importKindParamsSchema.extend({
  fileName: createTextSchema(255),
  encoding: csvEncodingSchema.default('utf8').describe('Ignored for an .xlsx file'),
});
export type ImportOptions = Omit<z.infer<typeof importQuerySchema>, 'fileName'>;

export const downloadQuerySchema = z.object({
  format: fileFormatSchema.default('xlsx'),
  language: languageSchema.default('ko'),
});
export type DownloadQuery = z.infer<typeof downloadQuerySchema>;

export const problemCodeSchema = z.enum([
  'required',
  'invalidFormat',
  'notWholeNumber',
  'scientificNotation',
  'excelError',
  'lostLeadingZeros',
  'invalidDate',
  'ambiguousDate',
  'futureDate',
  'unknownChoice',
  'tooLong',
  'tooLarge',
  'tooSmall',
  'missingColumn',
  'duplicateColumn',
  'extraCells',
  'duplicateRow',
  'conflictingRows',
  'notFound',
  'aboveListPrice',
  'productHasNoOptions',
  'tooManyOptions',
  'severalShipments',
  'shipmentNotReady',
  'shipmentCancelled',
  'shipmentDelivered',
]);
export type ProblemCode = z.infer<typeof problemCodeSchema>;

const columnNameSchema = z.enum(columnNames);

const importProblemSchema = z.object({
  rowNumber: z.int().describe('As Excel numbers it'),
  column: columnNameSchema.optional(),
  code: problemCodeSchema,
  value: z.string().optional(),
  limit: z.number().optional(),
  otherRowNumber: z.int().optional(),
});
export type ImportProblem = z.infer<typeof importProblemSchema>;

const rowOutcomeSchema = z.enum([
  'created',
  'updated',
  'shipped',
  'corrected',
  ...depositResultSchema.shape.result.options,
  'unchanged',
  'stockKept',
  'skipped',
]);
export type RowOutcome = z.infer<typeof rowOutcomeSchema>;
export const ROW_OUTCOMES = rowOutcomeSchema.options;

export const importPreviewSchema = z.object({
  columns: z.array(z.object({ name: columnNameSchema, header: z.string(), letter: z.string() })),
  ignoredHeaders: z.array(z.string()),
  sampleRows: z
    .array(z.object({ rowNumber: z.int(), values: z.array(z.union([z.string(), z.number()]).nullable()) }))
    .describe('The first rows as they were understood, with values in the order of columns'),
});
export type ImportPreview = z.infer<typeof importPreviewSchema>;

export const importReportSchema = z.object({
  outcomeCounts: z.partialRecord(rowOutcomeSchema, z.int()),
  problemCount: z.int(),
  problems: z.array(importProblemSchema).describe(`The first ${MAX_LISTED_PROBLEMS}, by row`),
});
export type ImportReport = z.infer<typeof importReportSchema>;

const importSummarySchema = z.object({
  id: idSchema,
  kind: importKindSchema,
  fileName: z.string(),
  status: z.enum(['invalid', 'ready', 'applying', 'applied', 'failed']),
  rowCount: z.int(),
  processedRowCount: z.int(),
  createdAt: instantSchema,
});
export const importPageSchema = createPageSchema(importSummarySchema);

export const importSchema = importSummarySchema
  .extend({ preview: importPreviewSchema, report: importReportSchema })
  .meta({ id: 'SpreadsheetImport' });

export const shipmentExportInputSchema = z.object({
  sellerId: idSchema.nullable().describe('Null for all sellers'),
});

export const shipmentExportSchema = z.object({
  id: idSchema,
  sellerName: z.string().nullable(),
  shipmentCount: z.int(),
  createdAt: instantSchema,
});
export const shipmentExportPageSchema = createPageSchema(shipmentExportSchema);

export const sellersToExportSchema = z.object({
  sellers: z.array(z.object({ id: idSchema, name: z.string(), shipmentCount: z.int() })),
});
