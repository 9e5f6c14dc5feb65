import { addDuration, MINUTE_MS } from '@mall/core/time/durations';
import { getKstDay } from '@mall/core/time/kst';
import { useState } from 'react';
import { getServerNow } from '../../platform/api';
import { Chart } from '../../ui/chart';
import { DateField } from '../../ui/form/date-field';
import { SelectField } from '../../ui/form/select-field';
import { Row, Stack } from '../../ui/layout';
import { QueryView } from '../../ui/query-view';
import { Text } from '../../ui/text';
import { useBroadcastStrings } from '../broadcasts/strings';
import { Panel } from './panel';
import { useBroadcastSales, type BroadcastSales } from './queries';
import { useDashboardStrings } from './strings';
import { useDashboardFormat } from './use-dashboard-format';

function MinuteChart({ broadcast }: { broadcast: BroadcastSales }) {
  const t = useDashboardStrings();
  const format = useDashboardFormat();
  const points = broadcast.minutes.map(({ orderCount, salesWon }, index) => {
    const minute = addDuration(new Date(broadcast.startsAt), index * MINUTE_MS);
    return { label: `${format.time24(minute)} · ${format.orders(orderCount)}`, value: salesWon };
  });
  return (
    <Stack gap={8}>
      <Chart label={t('broadcast.title')} points={points} formatValue={format.won} />
      <Text variant="caption" color="textMuted">
        {`${t('broadcast.total')}: ${format.won(broadcast.salesWon)} · ${format.orders(broadcast.orderCount)}`}
      </Text>
    </Stack>
  );
}

export function BroadcastPanel() {
  const t = useDashboardStrings();
  const tBroadcasts = useBroadcastStrings();
  const format = useDashboardFormat();
  const [day, setDay] = useState(() => getKstDay(getServerNow()));
  const [chosenId, setChosenId] = useState<string | null>(null);
  const query = useBroadcastSales(day);
  const broadcasts = query.data ?? [];
  const [bestSeller] = [...broadcasts].sort((first, second) => second.salesWon - first.salesWon);
  const broadcast = broadcasts.find(({ id }) => id === chosenId) ?? bestSeller;
  const options = broadcasts.map(({ id, title, channel, startsAt, salesWon }) => ({
    value: id,
    label: `${format.time24(startsAt)} ${title}`,
    description: `${tBroadcasts(`channels.${channel}`)} · ${format.won(salesWon)}`,
  }));

  return (
    <Panel title={t('broadcast.title')}>
      <Row wrap gap={12}>
        <Stack style={{ flexGrow: 1, flexBasis: 200 }}>
          <DateField label={t('broadcast.day')} value={day} onChange={setDay} />
        </Stack>
        {broadcast && (
          <Stack style={{ flexGrow: 3, flexBasis: 240 }}>
            <SelectField
              label={t('broadcast.choose')}
              options={options}
              value={broadcast.id}
              onChange={setChosenId}
            />
          </Stack>
        )}
      </Row>
      <QueryView query={query}>
        {() =>
          broadcast ? (
            <MinuteChart key={broadcast.id} broadcast={broadcast} />
          ) : (
            <Text color="textMuted">{t('broadcast.empty')}</Text>
          )
        }
      </QueryView>
    </Panel>
  );
}
