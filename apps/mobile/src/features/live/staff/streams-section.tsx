import { liveStatusSchema } from '@mall/core/contract/live';
import { useState } from 'react';
import { api } from '../../../platform/api';
import { Badge } from '../../../ui/badge';
import { useFormat } from '../../../ui/format';
import { RecordDetail } from '../../console/record-detail';
import { RecordList } from '../../console/record-list';
import { NEW_RECORD_ID } from '../../console/use-console';
import { HostPage } from './host-page';
import { streamSource } from './queries';
import { StreamForm } from './stream-form';
import { useHostStrings } from './strings';
import type { StreamView } from './view-tabs';

function StreamDetail({ id }: { id: string }) {
  const [view, setView] = useState<StreamView>('host');
  if (id === NEW_RECORD_ID || view === 'edit') return <StreamForm id={id} onViewChange={setView} />;
  return (
    <RecordDetail id={id} {...streamSource}>
      {(stream) => <HostPage stream={stream} onViewChange={setView} />}
    </RecordDetail>
  );
}

export default function StreamsSection() {
  const t = useHostStrings();
  const format = useFormat();
  const options = liveStatusSchema.options.map((value) => ({ value, label: t(`statuses.${value}`) }));
  return (
    <RecordList
      queryKey={streamSource.queryKey}
      searchLabel={t('search')}
      filters={{ status: { label: t('status'), options } }}
      fetchPage={(query) => api.get('/api/staff/live-streams', { params: { query } })}
      columns={[
        { title: t('title'), flex: 2, render: (stream) => stream.title },
        {
          title: t('status'),
          render: ({ status }) => (
            <Badge tone={status === 'live' ? 'sale' : 'neutral'} label={t(`statuses.${status}`)} />
          ),
        },
        { title: t('hostName'), render: (stream) => stream.hostName },
        { title: t('startsAt'), render: (stream) => format.dateTime(stream.startsAt) },
      ]}
      createLabel={t('create')}
      renderDetail={(id) => <StreamDetail key={id} id={id} />}
    />
  );
}
