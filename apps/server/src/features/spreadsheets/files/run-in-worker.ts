import { SECOND_MS } from '@mall/core/time/durations';
import { Piscina } from 'piscina';
import { ApiError } from '../../../platform/api-error.ts';
import type { ImportFile, ParsedFile } from './read-import-file.ts';
import type { WorkerReply, WorkerTask } from './worker-entry.ts';
import type { SpreadsheetContent } from './write-spreadsheet.ts';

const TIMEOUT_MS = 45 * SECOND_MS;
const MAX_HEAP_MB = 512;

// An idle thread exits, which returns the memory that a large file took.
const pool = new Piscina<WorkerTask, WorkerReply<unknown>>({
  filename: new URL('./worker-entry.ts', import.meta.url).href,
  minThreads: 0,
  maxThreads: 2,
  idleTimeout: 10 * SECOND_MS,
  resourceLimits: { maxOldGenerationSizeMb: MAX_HEAP_MB },
});

function isOutOfMemory(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ERR_WORKER_OUT_OF_MEMORY';
}

async function runInWorker<Result>(task: WorkerTask): Promise<Result> {
  const signal = AbortSignal.timeout(TIMEOUT_MS);
  const reply = await pool.run(task, { signal }).catch((error: unknown) => {
    if (!signal.aborted && !isOutOfMemory(error)) throw error;
    throw new ApiError(
      'spreadsheetTooLarge',
      `The file needs more than ${TIMEOUT_MS} ms or ${MAX_HEAP_MB} MB`,
    );
  });
  if ('result' in reply) return reply.result as Result;
  throw new ApiError(reply.refusal.code, reply.refusal.message, { details: reply.refusal.details });
}

export function readFileInWorker(file: ImportFile): Promise<ParsedFile> {
  return runInWorker({ type: 'read', file });
}

export function writeFileInWorker(content: SpreadsheetContent): Promise<Uint8Array> {
  return runInWorker({ type: 'write', content });
}
