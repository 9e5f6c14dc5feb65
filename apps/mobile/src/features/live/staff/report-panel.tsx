import { useState } from 'react';
import { Chart } from '../../../ui/chart';
import { useFormat } from '../../../ui/format';
import { KeyValue } from '../../../ui/key-value';
import { QueryView } from '../../../ui/query-view';
import { SegmentedTabs } from '../../../ui/tabs';
import type { LiveState } from '../queries';
import { Panel } from './panel';
import { useReport } from './queries';
import { useHostStrings } from './strings';

const metrics = ['viewerCount', 'orderCount', 'salesWon'] as const;
type Metric = (typeof metrics)[number];

function sumMetric(minutes: Record<Metric, number>[], metric: Metric): number {
  return minutes.reduce((total, minute) => total + minute[metric], 0);
}

export function ReportPanel({ state }: { state: LiveState }) {
  const t = useHostStrings();
  const format = useFormat();
  const report = useReport(state);
  const [metric, setMetric] = useState<Metric>('viewerCount');
  return (
    <Panel title={t('report.title')}>
      <SegmentedTabs
        label={t('report.title')}
        options={metrics.map((value) => ({ value, label: t(`report.${value}`) }))}
        value={metric}
        onChange={setMetric}
      />
      <QueryView query={report}>
        {({ minutes, drops }) => (
          <>
            <Chart
              label={t(`report.${metric}`)}
              kind={metric === 'viewerCount' ? 'line' : 'bar'}
              points={minutes.map((minute) => ({
                label: format.time24(minute.startsAt),
                value: minute[metric],
              }))}
              formatValue={metric === 'salesWon' ? format.won : format.number}
            />
            <KeyValue
              label={t('report.peakViewers')}
              value={format.number(Math.max(0, ...minutes.map((minute) => minute.viewerCount)))}
            />
            <KeyValue
              label={t('report.orderCount')}
              value={format.number(sumMetric(minutes, 'orderCount'))}
            />
            <KeyValue label={t('report.salesWon')} value={format.won(sumMetric(minutes, 'salesWon'))} />
            {drops.map(({ id, value, claimedCount, totalLimit }) => (
              <KeyValue
                key={id}
                label={t('drop.summary', { value: format.won(value) })}
                value={`${format.number(claimedCount)} / ${format.number(totalLimit ?? claimedCount)}`}
              />
            ))}
          </>
        )}
      </QueryView>
    </Panel>
  );
}
