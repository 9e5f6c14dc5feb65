import { ROW_OUTCOMES } from '@mall/core/contract/spreadsheets';
import { Button } from '../../../ui/button';
import { useFormat } from '../../../ui/format';
import { KeyValue } from '../../../ui/key-value';
import { Stack } from '../../../ui/layout';
import { Notice } from '../../../ui/notice';
import { ProgressBar } from '../../../ui/progress-bar';
import { QueryView } from '../../../ui/query-view';
import { Text } from '../../../ui/text';
import { ConsolePage } from '../../console/console-page';
import { NEW_RECORD_ID, useConsole } from '../../console/use-console';
import { useImportStrings } from './import-strings';
import { ProblemList } from './problem-list';
import { useApplyImport, useImport, type SpreadsheetImport } from './queries';
import { SampleTable } from './sample-table';

export const STATUS_TONES = {
  invalid: 'warning',
  ready: 'neutral',
  applying: 'neutral',
  applied: 'brand',
  failed: 'warning',
} as const;

function ImportAction({ item: { id, status } }: { item: SpreadsheetImport }) {
  const t = useImportStrings();
  const { openRecord } = useConsole();
  const applyMutation = useApplyImport(id);
  if (status === 'invalid')
    return <Button label={t('uploadAgain')} onPress={() => openRecord(NEW_RECORD_ID)} />;
  return (
    <Button
      label={t('apply')}
      loading={applyMutation.isPending || status === 'applying'}
      requiresNetwork
      onPress={() => applyMutation.mutate()}
    />
  );
}

function ImportSummary({ item }: { item: SpreadsheetImport }) {
  const t = useImportStrings();
  const format = useFormat();
  const { kind, status, rowCount, processedRowCount, preview, report } = item;
  const outcomeCounts = status === 'invalid' ? {} : report.outcomeCounts;
  return (
    <>
      <Notice tone={STATUS_TONES[status]} message={t(`notices.${status}`)} />
      {status === 'applying' && (
        <Stack gap={8}>
          <ProgressBar label={t('statuses.applying')} value={processedRowCount / rowCount} />
          <Text variant="caption" color="textMuted" tabular>
            {t('progress', { processed: format.number(processedRowCount), total: format.number(rowCount) })}
          </Text>
        </Stack>
      )}
      <Stack gap={8}>
        <KeyValue label={t('kind')} value={t(`kinds.${kind}`)} />
        <KeyValue label={t('rows')} value={format.number(rowCount)} />
        {ROW_OUTCOMES.map((outcome) => {
          const count = outcomeCounts[outcome];
          return (
            count !== undefined && (
              <KeyValue key={outcome} label={t(`outcomes.${outcome}`)} value={format.number(count)} />
            )
          );
        })}
      </Stack>
      {outcomeCounts.stockKept !== undefined && <Notice tone="warning" message={t('stockKeptHint')} />}
      {preview.ignoredHeaders.length > 0 && (
        <Notice message={t('ignoredColumns', { headers: preview.ignoredHeaders.join(', ') })} />
      )}
      {report.problemCount > 0 && <ProblemList report={report} columns={preview.columns} />}
      {preview.sampleRows.length > 0 && <SampleTable preview={preview} />}
    </>
  );
}

export function ImportPage({ id }: { id: string }) {
  const query = useImport(id);
  const item = query.data;
  return (
    <ConsolePage
      title={item?.fileName}
      bottomBar={item && item.status !== 'applied' && <ImportAction item={item} />}
    >
      <QueryView query={query}>{(data) => <ImportSummary item={data} />}</QueryView>
    </ConsolePage>
  );
}
