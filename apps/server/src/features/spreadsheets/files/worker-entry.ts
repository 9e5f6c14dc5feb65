import type { ErrorBody } from '@mall/core/contract/errors';
import { ApiError } from '../../../platform/api-error.ts';
import { readImportFile, type ImportFile } from './read-import-file.ts';
import { writeSpreadsheet, type SpreadsheetContent } from './write-spreadsheet.ts';

export type WorkerTask = { type: 'read'; file: ImportFile } | { type: 'write'; content: SpreadsheetContent };

/** A thrown ApiError would lose its class and code on the way to the main thread. */
export type WorkerReply<Result> = { result: Result } | { refusal: ErrorBody };

export default async function runTask(task: WorkerTask): Promise<WorkerReply<unknown>> {
  try {
    return {
      result: task.type === 'read' ? await readImportFile(task.file) : await writeSpreadsheet(task.content),
    };
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    return { refusal: { code: error.code, message: error.message, details: error.details } };
  }
}
