import { getBroadcastStatus } from '@mall/core/broadcasts/schedule';
import { Badge } from '../../ui/badge';
import { useFormat } from '../../ui/format';
import { Row, Stack } from '../../ui/layout';
import { Text } from '../../ui/text';
import { GUTTER } from '../../ui/tokens';
import { BroadcastProducts } from './broadcast-products';
import { ChannelPlayer } from './channel-player';
import type { Broadcast } from './queries';
import { useBroadcastStrings } from './strings';

const statusTones = { upcoming: 'brand', onAir: 'sale', ended: 'neutral' } as const;

interface BroadcastItemProps {
  broadcast: Broadcast;
  now: Date;
  /** Plays while the broadcast is on air. */
  streamUrl?: string;
  /** For a list that is not already of one channel and day. */
  showsChannelAndDay?: boolean;
}

export function BroadcastItem({ broadcast, now, streamUrl, showsChannelAndDay }: BroadcastItemProps) {
  const t = useBroadcastStrings();
  const format = useFormat();
  const { title, channel, startsAt, endsAt } = broadcast;
  const status = getBroadcastStatus(broadcast, now);
  const hasPlayer = status === 'onAir' && streamUrl !== undefined;

  return (
    <Stack role="article" aria-label={title} gap={12} paddingX={GUTTER} paddingY={20}>
      <Stack>
        <Row wrap gap={8}>
          <Text variant="title" heading={2} tabular color={status === 'ended' ? 'textMuted' : 'text'}>
            {`${format.time24(startsAt)} – ${format.time24(endsAt)}`}
          </Text>
          {!hasPlayer && <Badge tone={statusTones[status]} label={t(`status.${status}`)} />}
        </Row>
        <Text variant="caption" color="textMuted">
          {showsChannelAndDay
            ? `${t(`channels.${channel}`)} · ${format.relativeDayLabel(startsAt, now)} · ${title}`
            : title}
        </Text>
      </Stack>
      {hasPlayer && <ChannelPlayer broadcast={broadcast} streamUrl={streamUrl} />}
      <BroadcastProducts broadcast={broadcast} status={status} />
    </Stack>
  );
}
