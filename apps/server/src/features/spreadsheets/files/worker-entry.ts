import { parentPort, workerData } from 'node:worker_threads';
import { ApiError } from '../../../platform/api-error.ts';
import { readImportFile } from './read-import-file.ts';
import type { WorkerReply, WorkerTask } from './run-in-worker.ts';
import { writeSpreadsheet } from './write-spreadsheet.ts';

async function runTask(task: WorkerTask): Promise<WorkerReply<unknown>> {
  try {
    return {
      result: task.type === 'read' ? await readImportFile(task.file) : await writeSpreadsheet(task.content),
    };
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    return { refusal: { code: error.code, message: error.message, details: error.details } };
  }
}

parentPort?.postMessage(await runTask(workerData as WorkerTask));
