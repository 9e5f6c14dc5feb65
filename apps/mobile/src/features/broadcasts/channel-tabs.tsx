import { channels, type Channel } from '@mall/core/broadcasts/schedule';
import { SegmentedTabs } from '../../ui/tabs';
import { useBroadcastStrings } from './strings';

export function useChannelOptions() {
  const t = useBroadcastStrings();
  return channels.map((channel) => ({ value: channel, label: t(`channels.${channel}`) }));
}

export function ChannelTabs(props: { value: Channel; onChange: (channel: Channel) => void }) {
  const t = useBroadcastStrings();
  return <SegmentedTabs label={t('channel')} options={useChannelOptions()} {...props} />;
}
