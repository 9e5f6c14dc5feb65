import { useState } from 'react';
import { Screen } from '../../ui/screen';
import { Tabs } from '../../ui/tabs';
import { EventList } from './event-list';
import { useEvents } from './queries';
import { useEventStrings } from './strings';

const periods = ['current', 'past'] as const;

export default function EventsScreen() {
  const t = useEventStrings();
  const [period, setPeriod] = useState<(typeof periods)[number]>('current');
  const query = useEvents(period);

  return (
    <Screen title={t('title')} scroll={false}>
      <Tabs
        label={t('period')}
        options={periods.map((value) => ({ value, label: t(`periods.${value}`) }))}
        value={period}
        onChange={setPeriod}
      />
      <EventList key={period} query={query} emptyTitle={t(`empty.${period}`)} />
    </Screen>
  );
}
