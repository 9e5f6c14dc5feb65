import { LegendList } from '@legendapp/list/react-native';
import { getBroadcastStatus } from '@mall/core/broadcasts/schedule';
import { useState } from 'react';
import { Divider } from '../../ui/layout';
import { usePullToRefresh } from '../../ui/use-pull-to-refresh';
import { BroadcastItem } from './broadcast-item';
import type { Broadcast, Schedule } from './queries';
import { useScheduleClock } from './use-schedule-clock';

const ESTIMATED_ITEM_HEIGHT = 420;

interface TimelineProps {
  schedule: Schedule;
  refetch: () => Promise<unknown>;
}

function Separator() {
  return <Divider band />;
}

/** Opens at the first broadcast that has not ended, and stays where the shopper scrolls it. */
export function Timeline({ schedule: { broadcasts, streamUrls }, refetch }: TimelineProps) {
  const now = useScheduleClock(broadcasts, refetch);
  const refreshProps = usePullToRefresh(refetch);
  const [initialIndex] = useState(() =>
    Math.max(
      0,
      broadcasts.findIndex((broadcast) => getBroadcastStatus(broadcast, now) !== 'ended'),
    ),
  );

  function renderItem({ item }: { item: Broadcast }) {
    return <BroadcastItem broadcast={item} now={now} streamUrl={streamUrls[item.channel]} />;
  }

  return (
    <LegendList
      data={broadcasts}
      keyExtractor={(broadcast) => broadcast.id}
      renderItem={renderItem}
      extraData={renderItem}
      ItemSeparatorComponent={Separator}
      initialScrollIndex={initialIndex}
      estimatedItemSize={ESTIMATED_ITEM_HEIGHT}
      recycleItems={false}
      style={{ flex: 1 }}
      {...refreshProps}
    />
  );
}
