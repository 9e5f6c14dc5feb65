import { idSchema } from '@mall/core/contract/fields';
import type { ImportReport } from '@mall/core/contract/spreadsheets';
import { addFindings, createReport } from '@mall/core/spreadsheets/report';
import { retry } from 'es-toolkit';
import { sql, type Updateable } from 'kysely';
import { z } from 'zod';
import { ApiError } from '../../platform/api-error.ts';
import type { Context, TransactionContext } from '../../platform/context.ts';
import { isConstraintViolation } from '../../platform/database/expressions.ts';
import type { SpreadsheetImports } from '../../platform/database/tables.generated.ts';
import { preferIndexScans } from '../../platform/database/prefer-index-scans.ts';
import { runTransaction } from '../../platform/database/transaction.ts';
import { defineJob } from '../../platform/jobs/define-job.ts';
import { planBatch } from './importers/plan-batch.ts';
import { finishProductImport } from './importers/write-products.ts';
import { getImport } from './read-imports.ts';

const importJobSchema = z.object({ importId: idSchema, staffId: idSchema });

type ImportJob = z.infer<typeof importJobSchema>;

/** Rolls back an import whose rows were valid in the preview and no longer are. */
class InvalidRowsError extends Error {
  readonly report: ImportReport;

  constructor(report: ImportReport) {
    super(`The import has ${report.problemCount} problems`);
    this.report = report;
  }
}

async function updateApplyingImport(
  { db }: Context,
  importId: string,
  values: Updateable<SpreadsheetImports>,
): Promise<void> {
  await db
    .updateTable('spreadsheetImports')
    .set(values)
    .where('id', '=', importId)
    .where('status', '=', 'applying')
    .execute();
}

async function* readBatches({ db }: Context, importId: string): AsyncGenerator<string> {
  for (let position = 0; ; position += 1) {
    const batch = await db
      .selectFrom('spreadsheetImportBatches')
      .select('rowsJson')
      .where((eb) => eb.and({ importId, position }))
      .executeTakeFirst();
    if (!batch) return;
    yield batch.rowsJson;
  }
}

async function writeBatches(
  tx: TransactionContext,
  { importId, staffId }: ImportJob,
  reportProgress: (processedRowCount: number) => Promise<void>,
): Promise<void> {
  // A second run of the job waits here, then finds the import applied. A row lock would block the progress updates.
  await sql`select pg_advisory_xact_lock(hashtextextended(${importId}, 0))`.execute(tx.db);
  const { kind, status, fileName, rowCount, report: previewReport } = await getImport(tx, importId);
  if (status !== 'applying') return;
  await preferIndexScans(tx);

  const skippedCount = previewReport.outcomeCounts.skipped ?? 0;
  let report = createReport(skippedCount);
  let processedRowCount = skippedCount;
  for await (const rowsJson of readBatches(tx, importId)) {
    const plan = await planBatch(tx, kind, rowsJson);
    report = addFindings(report, plan);
    if (report.problemCount === 0) await plan.write(tx, importId);
    processedRowCount += plan.rowCount;
    await reportProgress(processedRowCount);
  }
  if (report.problemCount > 0) throw new InvalidRowsError(report);

  await tx.db.deleteFrom('spreadsheetImportBatches').where('importId', '=', importId).execute();
  await updateApplyingImport(tx, importId, {
    status: 'applied',
    processedRowCount: rowCount,
    report: JSON.stringify(report),
  });
  if (kind === 'products') await finishProductImport(tx, { importId, staffId, fileName });
}

async function applyImport(context: Context, job: ImportJob): Promise<void> {
  const { importId } = job;
  const reportProgress = (processedRowCount: number) =>
    updateApplyingImport(context, importId, { processedRowCount });
  try {
    await runTransaction(context, (tx) => writeBatches(tx, job, reportProgress));
  } catch (error) {
    if (!(error instanceof InvalidRowsError)) throw error;
    await updateApplyingImport(context, importId, {
      status: 'invalid',
      report: JSON.stringify(error.report),
    });
  }
}

export const applyImportJob = defineJob({
  name: 'apply-import',
  schema: importJobSchema,
  async run(context, job) {
    const { importId } = job;
    try {
      // A concurrent sale or cancellation can abort the transaction. Staff are waiting, so it is retried at once.
      await retry(() => applyImport(context, job), { retries: 2 });
    } catch (error) {
      context.logger.error({ err: error, importId }, 'Could not apply an import');
      await updateApplyingImport(context, importId, { status: 'failed' });
    }
  },
});

/** Queues the import. Repeating the call while it is being applied, or afterwards, changes nothing. */
export async function startImport(context: Context, staffId: string, importId: string): Promise<void> {
  const { kind, status } = await getImport(context, importId);
  if (status === 'invalid') throw new ApiError('importHasProblems', `Import ${importId} has problems`);
  try {
    await runTransaction(context, async (tx) => {
      const started = await tx.db
        .updateTable('spreadsheetImports')
        .set({ status: 'applying', processedRowCount: 0 })
        .where('id', '=', importId)
        .where('status', 'in', ['ready', 'failed'])
        .returning('id')
        .executeTakeFirst();
      if (started) await applyImportJob.enqueue(tx, { importId, staffId });
    });
  } catch (error) {
    if (!isConstraintViolation(error, 'spreadsheet_imports_one_applying')) throw error;
    throw new ApiError('importInProgress', `Another import of ${kind} is being applied`);
  }
}
