import type { PageQuery } from '@mall/core/contract/pagination';
import { importPreviewSchema, importReportSchema } from '@mall/core/contract/spreadsheets';
import { requireFound } from '../../platform/api-error.ts';
import type { Context } from '../../platform/context.ts';
import { buildPage, decodeCursor } from '../../platform/database/pagination.ts';
import { creationCursorSchema } from './creation-cursor.ts';

function selectImports({ db }: Context) {
  return db
    .selectFrom('spreadsheetImports')
    .select(['id', 'kind', 'fileName', 'status', 'rowCount', 'processedRowCount', 'createdAt']);
}

export async function getImport(context: Context, importId: string) {
  const row = await selectImports(context)
    .select(['preview', 'report'])
    .where('id', '=', importId)
    .executeTakeFirst();
  const { preview, report, ...summary } = requireFound(row, 'Import');
  return {
    ...summary,
    preview: importPreviewSchema.parse(preview),
    report: importReportSchema.parse(report),
  };
}

export async function listImports(context: Context, { cursor, limit }: PageQuery) {
  let query = selectImports(context)
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc')
    .limit(limit + 1);
  const lastKey = decodeCursor(creationCursorSchema, cursor);
  if (lastKey) query = query.where((eb) => eb(eb.refTuple('createdAt', 'id'), '<', eb.tuple(...lastKey)));
  return buildPage(await query.execute(), limit, (row) => [row.createdAt, row.id]);
}
