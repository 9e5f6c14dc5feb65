import { channels, getDayPeriod, listScheduleDays } from '@mall/core/broadcasts/schedule';
import { getKstDay, type Day } from '@mall/core/time/kst';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Tv from 'lucide-react-native/icons/tv';
import { useState } from 'react';
import { useServerNow } from '../../platform/api';
import { openTab, type TabScreenProps } from '../../platform/navigation';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { IconButton } from '../../ui/icon-button';
import { Divider, Stack } from '../../ui/layout';
import { QueryView } from '../../ui/query-view';
import { Screen } from '../../ui/screen';
import { GUTTER } from '../../ui/tokens';
import { ChannelTabs } from './channel-tabs';
import { DayStrip } from './day-strip';
import { useSchedule } from './queries';
import { useBroadcastStrings } from './strings';
import { Timeline } from './timeline';

export default function TvScreen({ route, navigation }: TabScreenProps<'Tv'>) {
  const t = useBroadcastStrings();
  const today = getKstDay(useServerNow());
  const days = listScheduleDays(today);
  const day = days.find((candidate) => candidate === route.params?.day) ?? today;
  const channel = channels.find((candidate) => candidate === route.params?.channel) ?? 'tv';
  const schedule = useSchedule(getDayPeriod(day), channel);
  const [dayPressCount, setDayPressCount] = useState(0);

  function selectDay(selectedDay: Day) {
    // Today is left out of the link, so that the tab follows the date past midnight.
    navigation.setParams({ day: selectedDay === today ? undefined : selectedDay });
    setDayPressCount(dayPressCount + 1);
  }

  return (
    <Screen
      title={t('schedule')}
      scroll={false}
      actions={
        <>
          <Button
            variant="text"
            size="small"
            label={t('seen.title')}
            onPress={() => navigation.navigate('SeenOnTv')}
          />
          <IconButton
            icon={AlarmClock}
            label={t('alarm.list')}
            onPress={() => navigation.navigate('BroadcastAlarms')}
          />
        </>
      }
    >
      <Stack paddingX={GUTTER}>
        <ChannelTabs
          value={channel}
          onChange={(selectedChannel) => navigation.setParams({ channel: selectedChannel })}
        />
      </Stack>
      <DayStrip days={days} today={today} value={day} onChange={selectDay} />
      <Divider />
      <QueryView
        query={schedule}
        isEmpty={({ broadcasts }) => broadcasts.length === 0}
        empty={
          <EmptyState
            icon={Tv}
            title={t('emptyDay')}
            action={{ label: t('browseProducts'), onPress: () => openTab('Home') }}
          />
        }
      >
        {/* A new key reopens the timeline, so pressing Today again returns to now. */}
        {(data) => (
          <Timeline key={`${channel} ${day} ${dayPressCount}`} schedule={data} refetch={schedule.refetch} />
        )}
      </QueryView>
    </Screen>
  );
}
