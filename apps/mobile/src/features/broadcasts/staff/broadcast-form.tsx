import { getDurationMs, type Channel, type TimeSlot } from '@mall/core/broadcasts/schedule';
import { broadcastInputSchema, extensionSchema } from '@mall/core/contract/broadcasts';
import { addDuration, DAY_MS, MINUTE_MS } from '@mall/core/time/durations';
import { api } from '../../../platform/api';
import { Row } from '../../../ui/layout';
import { FormAction } from '../../console/actions';
import { RecordForm } from '../../console/record-form';
import { useChannelOptions } from '../channel-tabs';
import { useBroadcastStrings } from '../strings';
import type { StaffBroadcast } from './day-timeline';
import { useScheduleEditorStrings } from './strings';

const DEFAULT_DURATION_MINUTES = 60;
const DEFAULT_EXTENSION_MINUTES = 10;

function toInput({ title, channel, startsAt, endsAt, productIds }: StaffBroadcast) {
  return {
    title,
    channel,
    startsAt,
    durationMinutes: getDurationMs({ startsAt, endsAt }) / MINUTE_MS,
    productIds,
  };
}

function createBlankInput(channel: Channel, freeSlot: TimeSlot<Date>): ReturnType<typeof toInput> {
  const durationMinutes = Math.min(getDurationMs(freeSlot) / MINUTE_MS, DEFAULT_DURATION_MINUTES);
  return { title: '', channel, startsAt: freeSlot.startsAt.toISOString(), durationMinutes, productIds: [] };
}

interface BroadcastFormProps {
  id: string;
  /** Where a new broadcast is proposed. */
  channel: Channel;
  freeSlot: TimeSlot<Date>;
}

export function BroadcastForm({ id, channel, freeSlot }: BroadcastFormProps) {
  const t = useScheduleEditorStrings();
  const tBroadcasts = useBroadcastStrings();
  const channelField = {
    name: 'channel',
    type: 'select',
    label: tBroadcasts('channel'),
    options: useChannelOptions(),
  } as const;
  const path = { id };

  function renderActions(broadcast: StaffBroadcast) {
    return (
      <Row wrap gap={8}>
        <FormAction
          label={t('extend')}
          message={t('extendMessage')}
          schema={extensionSchema}
          initialValues={{ minutes: DEFAULT_EXTENSION_MINUTES }}
          fields={[{ name: 'minutes', type: 'number', label: t('extendBy'), unit: t('minuteUnit') }]}
          run={(body, header) =>
            api.post('/api/staff/broadcasts/{id}/extend', { params: { path, header }, body })
          }
        />
        <FormAction
          label={t('copy')}
          successMessage={t('copied')}
          schema={broadcastInputSchema}
          initialValues={{
            ...toInput(broadcast),
            startsAt: addDuration(new Date(broadcast.startsAt), DAY_MS).toISOString(),
          }}
          fields={[channelField, { name: 'startsAt', type: 'dateTime', label: t('startsAt') }]}
          run={(body, header) => api.post('/api/staff/broadcasts', { params: { header }, body })}
        />
      </Row>
    );
  }

  return (
    <RecordForm
      id={id}
      queryKey={['staff', 'broadcasts']}
      load={() => api.get('/api/staff/broadcasts/{id}', { params: { path } })}
      schema={broadcastInputSchema}
      toValues={(broadcast?: StaffBroadcast) =>
        broadcast ? toInput(broadcast) : createBlankInput(channel, freeSlot)
      }
      getTitle={(broadcast) => broadcast?.title ?? t('create')}
      renderHeader={(broadcast) => broadcast && renderActions(broadcast)}
      fields={[
        { name: 'title', type: 'text', label: t('title') },
        channelField,
        { name: 'startsAt', type: 'dateTime', label: t('startsAt'), hint: t('moveHint'), half: true },
        { name: 'durationMinutes', type: 'number', label: t('duration'), unit: t('minuteUnit'), half: true },
        {
          name: 'productIds',
          type: 'records',
          kind: 'products',
          label: t('products'),
          hint: t('productsHint'),
        },
      ]}
      create={(body, header) => api.post('/api/staff/broadcasts', { params: { header }, body })}
      update={(body, { version }) =>
        api.put('/api/staff/broadcasts/{id}', { params: { path }, body: { ...body, version } })
      }
      remove={() => api.delete('/api/staff/broadcasts/{id}', { params: { path } })}
    />
  );
}
