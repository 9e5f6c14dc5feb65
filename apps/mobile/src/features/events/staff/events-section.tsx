import { api } from '../../../platform/api';
import { Badge } from '../../../ui/badge';
import { useFormat } from '../../../ui/format';
import { RecordList } from '../../console/record-list';
import { useEventStrings } from '../strings';
import { EventForm } from './event-form';
import { STAFF_EVENTS_KEY } from './queries';
import { useEventEditorStrings } from './strings';

const phaseTones = { upcoming: 'neutral', open: 'brand', closed: 'warning', announced: 'neutral' } as const;

export default function EventsSection() {
  const t = useEventEditorStrings();
  const tEvents = useEventStrings();
  const format = useFormat();
  return (
    <RecordList
      queryKey={STAFF_EVENTS_KEY}
      searchLabel={t('search')}
      fetchPage={(query) => api.get('/api/staff/events', { params: { query } })}
      columns={[
        { title: t('title'), flex: 4, render: (event) => event.title },
        {
          title: t('phase'),
          flex: 2,
          render: ({ phase }) => <Badge tone={phaseTones[phase]} label={tEvents(`phases.${phase}`)} />,
        },
        { title: t('type'), flex: 2, render: (event) => tEvents(`types.${event.type}`) },
        { title: t('applyUntil'), flex: 2, render: (event) => format.dateTime(event.applyUntil) },
        {
          title: t('entries'),
          align: 'right',
          tableOnly: true,
          render: (event) => format.number(event.entryCount),
        },
      ]}
      createLabel={t('create')}
      renderDetail={(id) => <EventForm id={id} />}
    />
  );
}
