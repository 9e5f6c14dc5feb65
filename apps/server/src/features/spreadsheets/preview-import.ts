import { addFindings } from '@mall/core/spreadsheets/report';
import type { Context } from '../../platform/context.ts';
import { runTransaction } from '../../platform/database/transaction.ts';
import type { ImportFile } from './files/read-import-file.ts';
import { readFileInWorker } from './files/run-in-worker.ts';
import { planBatch } from './importers/plan-batch.ts';

/** Checks a file and stores what it would change, with its rows if it has no problem. Returns the import's id. */
export async function previewImport(context: Context, fileName: string, file: ImportFile): Promise<string> {
  const { rowCount, preview, batches, report: fileReport } = await readFileInWorker(file);
  let report = fileReport;
  for (const rowsJson of batches) report = addFindings(report, await planBatch(context, file.kind, rowsJson));
  const isValid = report.problemCount === 0;

  return runTransaction(context, async ({ db, clock }) => {
    const { id: importId } = await db
      .insertInto('spreadsheetImports')
      .values({
        kind: file.kind,
        fileName,
        status: isValid ? 'ready' : 'invalid',
        rowCount,
        preview: JSON.stringify(preview),
        report: JSON.stringify(report),
        createdAt: clock.now(),
      })
      .returning('id')
      .executeTakeFirstOrThrow();
    if (!isValid) return importId;
    for (const [position, rowsJson] of batches.entries()) {
      await db.insertInto('spreadsheetImportBatches').values({ importId, position, rowsJson }).execute();
    }
    return importId;
  });
}
