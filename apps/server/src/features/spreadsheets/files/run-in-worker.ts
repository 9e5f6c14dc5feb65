import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import type { ErrorBody } from '@mall/core/contract/errors';
import { SECOND_MS } from '@mall/core/time/durations';
import { Semaphore } from 'es-toolkit';
import { ApiError } from '../../../platform/api-error.ts';
import type { ImportFile, ParsedFile } from './read-import-file.ts';
import type { SpreadsheetContent } from './write-spreadsheet.ts';

const TIMEOUT_MS = 45 * SECOND_MS;
const MAX_HEAP_MB = 512;
const LIMIT_ERROR_CODES: unknown[] = ['ABORT_ERR', 'ERR_WORKER_OUT_OF_MEMORY'];

export type WorkerTask = { type: 'read'; file: ImportFile } | { type: 'write'; content: SpreadsheetContent };
export type WorkerReply<Result> = { result: Result } | { refusal: ErrorBody };

const workerSlots = new Semaphore(2);

/** A thread per task keeps the event loop free for shoppers, and returns the task's memory when it ends. */
async function runInWorker<Result>(task: WorkerTask): Promise<Result> {
  await workerSlots.acquire();
  let worker: Worker | undefined;
  try {
    worker = new Worker(new URL('./worker-entry.ts', import.meta.url), {
      workerData: task,
      resourceLimits: { maxOldGenerationSizeMb: MAX_HEAP_MB },
    });
    const signal = AbortSignal.timeout(TIMEOUT_MS);
    const [reply] = (await once(worker, 'message', { signal })) as [WorkerReply<Result>];
    if ('result' in reply) return reply.result;
    throw new ApiError(reply.refusal.code, reply.refusal.message, { details: reply.refusal.details });
  } catch (error) {
    if (error instanceof Error && 'code' in error && LIMIT_ERROR_CODES.includes(error.code)) {
      throw new ApiError(
        'spreadsheetTooLarge',
        `The file needs more than ${TIMEOUT_MS} ms or ${MAX_HEAP_MB} MB`,
      );
    }
    throw error;
  } finally {
    await worker?.terminate();
    workerSlots.release();
  }
}

export function readFileInWorker(file: ImportFile): Promise<ParsedFile> {
  return runInWorker({ type: 'read', file });
}

export function writeFileInWorker(content: SpreadsheetContent): Promise<Uint8Array> {
  return runInWorker({ type: 'write', content });
}
