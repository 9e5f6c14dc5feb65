import { idSchema, instantSchema } from '@mall/core/contract/fields';
import type { PageQuery } from '@mall/core/contract/pagination';
import { importPreviewSchema, importReportSchema } from '@mall/core/contract/spreadsheets';
import { requireFound } from '../../platform/api-error.ts';
import type { Context } from '../../platform/context.ts';
import { fetchPage } from '../../platform/database/pagination.ts';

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

export function listImports(context: Context, pageQuery: PageQuery) {
  return fetchPage(selectImports(context), { createdAt: instantSchema, id: idSchema }, 'desc', pageQuery);
}
