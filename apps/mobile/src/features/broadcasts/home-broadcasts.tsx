import { groupByStatus, type Channel } from '@mall/core/broadcasts/schedule';
import History from 'lucide-react-native/icons/history';
import { useState, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { openTab, useAppNavigation } from '../../platform/navigation';
import { Deferred } from '../../ui/deferred';
import { useFormat } from '../../ui/format';
import { Divider, Stack } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Section } from '../../ui/section';
import { SkeletonList } from '../../ui/skeleton';
import { Strip } from '../../ui/strip';
import { Text } from '../../ui/text';
import { GUTTER } from '../../ui/tokens';
import { ProductCard } from '../offers/product-card';
import { OrderButton } from './broadcast-buttons';
import { BroadcastProducts } from './broadcast-products';
import { ChannelPlayer } from './channel-player';
import { ChannelTabs } from './channel-tabs';
import type { Broadcast, Schedule } from './queries';
import { useBroadcastStrings } from './strings';
import { useScheduleClock } from './use-schedule-clock';

const CARD_WIDTH = 156;

function OnAirHero({ broadcasts, streamUrls }: Schedule) {
  const t = useBroadcastStrings();
  const [channel, setChannel] = useState<Channel>('tv');
  const broadcast = broadcasts.find((candidate) => candidate.channel === channel) ?? broadcasts[0];
  if (!broadcast) return null;
  return (
    <>
      <Stack
        role="region"
        aria-label={t('home.onAir')}
        gap={12}
        paddingX={GUTTER}
        style={{ paddingBottom: 20 }}
      >
        {broadcasts.length > 1 && <ChannelTabs value={broadcast.channel} onChange={setChannel} />}
        <ChannelPlayer broadcast={broadcast} streamUrl={streamUrls[broadcast.channel]} />
        <BroadcastProducts broadcast={broadcast} status="onAir" />
      </Stack>
      <Divider band />
    </>
  );
}

function BroadcastCard({ broadcast, status }: { broadcast: Broadcast; status: 'ended' | 'upcoming' }) {
  const t = useBroadcastStrings();
  const format = useFormat();
  const [product] = broadcast.products;
  if (!product) return null;
  return (
    <Stack gap={8} style={{ width: CARD_WIDTH }}>
      <Text variant="caption" color="textMuted">
        <Text variant="caption" bold>
          {format.time24(broadcast.startsAt)}
        </Text>
        {` ${t(`channels.${broadcast.channel}`)}`}
      </Text>
      <Stack style={{ flexGrow: 1 }}>
        <ProductCard product={product} source={{ broadcastId: broadcast.id }} width={CARD_WIDTH} />
      </Stack>
      {status === 'upcoming' && <OrderButton product={product} broadcastId={broadcast.id} status={status} />}
    </Stack>
  );
}

/** As tall as the window, so that what follows it starts off screen and is not seen to move. */
function SectionsSkeleton() {
  const { height } = useWindowDimensions();
  return (
    <Stack style={{ height }}>
      <SkeletonList rows={1} columns={2} />
    </Stack>
  );
}

interface HomeBroadcastsProps {
  schedule: Schedule;
  refetch: () => unknown;
  /** The sections that follow. A hero fills the first screen, so it is painted before they render. */
  children: ReactNode;
}

/** Home's on-air hero, just aired and coming up. A broadcast moves between them on the minute. */
export function HomeBroadcasts({ schedule, refetch, children }: HomeBroadcastsProps) {
  const t = useBroadcastStrings();
  const navigation = useAppNavigation();
  const now = useScheduleClock(schedule.broadcasts, refetch);
  const { onAir, ended, upcoming } = groupByStatus(schedule.broadcasts, now);

  return (
    <>
      <OnAirHero broadcasts={onAir} streamUrls={schedule.streamUrls} />
      <Deferred enabled={onAir.length > 0} placeholder={<SectionsSkeleton />}>
        {ended.length > 0 && (
          <Section bleed title={t('home.justAired')}>
            <Strip gap={12}>
              {ended.map((broadcast) => (
                <BroadcastCard key={broadcast.id} broadcast={broadcast} status="ended" />
              ))}
            </Strip>
            <Stack paddingX={12} radius="medium" background="surface" style={{ marginHorizontal: GUTTER }}>
              <ListRow
                icon={History}
                title={t('seen.title')}
                description={t('seen.hint')}
                onPress={() => navigation.navigate('SeenOnTv')}
              />
            </Stack>
          </Section>
        )}
        {upcoming.length > 0 && (
          <Section
            bleed
            title={t('home.comingUp')}
            action={{ label: t('openSchedule'), onPress: () => openTab('Tv') }}
          >
            <Strip gap={12}>
              {upcoming.map((broadcast) => (
                <BroadcastCard key={broadcast.id} broadcast={broadcast} status="upcoming" />
              ))}
            </Strip>
          </Section>
        )}
        {children}
      </Deferred>
    </>
  );
}
