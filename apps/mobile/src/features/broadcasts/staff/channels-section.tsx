import { channels, type Channel } from '@mall/core/broadcasts/schedule';
import { channelInputSchema } from '@mall/core/contract/broadcasts';
import { api, type ApiResponse } from '../../../platform/api';
import { Stack } from '../../../ui/layout';
import { RecordForm } from '../../console/record-form';
import { RecordList } from '../../console/record-list';
import { LiveVideo } from '../channel-player';
import { useBroadcastStrings } from '../strings';
import { useScheduleEditorStrings } from './strings';

type StaffChannel = ApiResponse<'/api/staff/channels/{id}'>;

const CHANNELS_KEY = ['staff', 'channels'];

function StreamPreview({ url }: { url: string }) {
  return (
    <Stack radius="medium" background="surface" style={{ aspectRatio: 16 / 9, overflow: 'hidden' }}>
      <LiveVideo url={url} />
    </Stack>
  );
}

function ChannelForm({ id }: { id: Channel }) {
  const t = useScheduleEditorStrings();
  const tBroadcasts = useBroadcastStrings();
  const params = { path: { id } };
  return (
    <RecordForm
      id={id}
      queryKey={CHANNELS_KEY}
      load={() => api.get('/api/staff/channels/{id}', { params })}
      schema={channelInputSchema}
      messages={{ streamUrl: t('invalidStreamUrl') }}
      toValues={(channel?: StaffChannel) => ({ streamUrl: channel?.streamUrl ?? null })}
      getTitle={() => tBroadcasts(`channels.${id}`)}
      fields={[
        {
          name: 'streamUrl',
          type: 'text',
          kind: 'url',
          label: t('streamUrl'),
          hint: t('streamUrlHint'),
          nullable: true,
        },
      ]}
      renderFooter={(channel) => channel?.streamUrl && <StreamPreview url={channel.streamUrl} />}
      update={(body, { version }) =>
        api.put('/api/staff/channels/{id}', { params, body: { ...body, version } })
      }
    />
  );
}

function renderChannelForm(id: string) {
  const channel = channels.find((candidate) => candidate === id);
  return channel && <ChannelForm id={channel} />;
}

export default function ChannelsSection() {
  const t = useScheduleEditorStrings();
  const tBroadcasts = useBroadcastStrings();
  return (
    <RecordList
      queryKey={CHANNELS_KEY}
      fetchPage={() => api.get('/api/staff/channels')}
      columns={[
        { title: tBroadcasts('channel'), render: (channel) => tBroadcasts(`channels.${channel.id}`) },
        { title: t('streamUrl'), flex: 3, render: (channel) => channel.streamUrl ?? t('noStream') },
      ]}
      renderDetail={renderChannelForm}
    />
  );
}
