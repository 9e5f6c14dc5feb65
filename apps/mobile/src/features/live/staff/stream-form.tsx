import { liveStreamInputSchema } from '@mall/core/contract/live-staff';
import { HOUR_MS } from '@mall/core/time/durations';
import { api, getServerNow } from '../../../platform/api';
import { confirmDiscard } from '../../../ui/form/use-unsaved-changes-guard';
import { RecordForm } from '../../console/record-form';
import { streamSource, type StaffStream } from './queries';
import { useHostStrings } from './strings';
import { ViewTabs, type StreamView } from './view-tabs';

function toValues(stream?: StaffStream) {
  const nextHour = new Date(Math.ceil(getServerNow().getTime() / HOUR_MS) * HOUR_MS);
  return {
    title: stream?.title ?? '',
    hostName: stream?.hostName ?? '',
    startsAt: stream?.startsAt ?? nextHour.toISOString(),
    productIds: stream?.productIds ?? [],
    streamUrl: stream?.streamUrl ?? null,
    replayUrl: stream?.replayUrl ?? null,
  };
}

export function StreamForm({ id, onViewChange }: { id: string; onViewChange: (view: StreamView) => void }) {
  const t = useHostStrings();
  const params = { path: { id } };

  async function changeView(view: StreamView, hasUnsavedChanges: boolean) {
    if (view === 'edit' || !hasUnsavedChanges || (await confirmDiscard())) onViewChange(view);
  }

  return (
    <RecordForm
      id={id}
      {...streamSource}
      schema={liveStreamInputSchema}
      messages={{ streamUrl: t('invalidUrl'), replayUrl: t('invalidUrl') }}
      toValues={toValues}
      getTitle={(stream) => stream?.title ?? t('create')}
      renderHeader={(stream, form) =>
        stream && <ViewTabs value="edit" onChange={(view) => void changeView(view, form.hasUnsavedChanges)} />
      }
      fields={[
        { name: 'title', type: 'text', label: t('title') },
        { name: 'hostName', type: 'text', label: t('hostName'), half: true },
        { name: 'startsAt', type: 'dateTime', label: t('startsAt'), half: true },
        {
          name: 'productIds',
          type: 'records',
          kind: 'products',
          label: t('products'),
          hint: t('productsHint'),
        },
        {
          name: 'streamUrl',
          type: 'text',
          kind: 'url',
          nullable: true,
          label: t('streamUrl'),
          hint: t('streamUrlHint'),
        },
        {
          name: 'replayUrl',
          type: 'text',
          kind: 'url',
          nullable: true,
          label: t('replayUrl'),
          hint: t('replayUrlHint'),
        },
      ]}
      create={(body, header) => api.post('/api/staff/live-streams', { params: { header }, body })}
      update={(body, { version }) =>
        api.put('/api/staff/live-streams/{id}', { params, body: { ...body, version } })
      }
      remove={() => api.delete('/api/staff/live-streams/{id}', { params })}
    />
  );
}
