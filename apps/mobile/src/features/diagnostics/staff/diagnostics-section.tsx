import type { DiagnosticReport } from '@mall/core/contract/diagnostics';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { api } from '../../../platform/api';
import { useFormat } from '../../../ui/format';
import { KeyValue } from '../../../ui/key-value';
import { Stack } from '../../../ui/layout';
import { ListRow } from '../../../ui/list-row';
import { ProgressBar } from '../../../ui/progress-bar';
import { QueryView } from '../../../ui/query-view';
import { Text } from '../../../ui/text';
import { ConsolePage } from '../../console/console-page';
import { Panel, PanelRow } from '../../dashboard/panel';
import { DEFAULT_DAY_COUNT, PeriodChip } from '../../dashboard/period-chip';
import { useDiagnosticStrings } from './strings';

function FunnelPanel({ funnel }: DiagnosticReport) {
  const t = useDiagnosticStrings();
  const format = useFormat();
  const viewCount = funnel[0]?.count ?? 0;
  return (
    <Panel title={t('funnel')} note={t('funnelNote')}>
      {funnel.map(({ step, count }) => {
        const rate = viewCount === 0 ? 0 : count / viewCount;
        return (
          <Stack key={step} gap={4}>
            <KeyValue
              label={t(`step.${step}`)}
              value={`${format.number(count)} (${(rate * 100).toFixed(1)}%)`}
            />
            <ProgressBar label={t(`step.${step}`)} value={rate} />
          </Stack>
        );
      })}
    </Panel>
  );
}

function VersionsPanel({ versions }: DiagnosticReport) {
  const t = useDiagnosticStrings();
  const format = useFormat();
  return (
    <Panel title={t('versions')}>
      {versions.length === 0 && <Text color="textMuted">{t('noEvents')}</Text>}
      {versions.map(({ appVersion, viewCount, errorCount, crashCount }) => (
        <ListRow
          key={appVersion}
          title={t('version', { appVersion })}
          description={t('versionCounts', {
            views: format.number(viewCount),
            crashes: format.number(crashCount),
          })}
          value={t('errorCount', { count: errorCount, formattedCount: format.number(errorCount) })}
        />
      ))}
    </Panel>
  );
}

function ErrorsPanel({ errors }: DiagnosticReport) {
  const t = useDiagnosticStrings();
  const format = useFormat();
  return (
    <Panel title={t('errors')} note={t('errorsNote')}>
      {errors.length === 0 && <Text color="textMuted">{t('noErrors')}</Text>}
      {errors.map((error, index) => (
        <ListRow
          key={index}
          title={`${error.isFatal ? t('crash') : error.source} · ${error.errorName}`}
          description={[error.appVersion, error.topDevice, error.fingerprint, error.position].join(' · ')}
          value={format.number(error.count)}
        />
      ))}
    </Panel>
  );
}

export default function DiagnosticsSection() {
  const [dayCount, setDayCount] = useState(DEFAULT_DAY_COUNT);
  const query = useQuery({
    queryKey: ['staff', 'diagnostics', dayCount],
    queryFn: ({ signal }) => api.get('/api/staff/diagnostics', { params: { query: { dayCount } }, signal }),
  });
  return (
    <ConsolePage actions={<PeriodChip dayCount={dayCount} onChange={setDayCount} />}>
      <QueryView query={query}>
        {(report) => (
          <>
            <PanelRow>
              <FunnelPanel {...report} />
              <VersionsPanel {...report} />
            </PanelRow>
            <PanelRow>
              <ErrorsPanel {...report} />
            </PanelRow>
          </>
        )}
      </QueryView>
    </ConsolePage>
  );
}
