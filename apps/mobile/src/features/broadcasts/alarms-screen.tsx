import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import BellOff from 'lucide-react-native/icons/bell-off';
import { useServerNow } from '../../platform/api';
import { openTab, useAppNavigation } from '../../platform/navigation';
import { EmptyState } from '../../ui/empty-state';
import { useFormat } from '../../ui/format';
import { IconButton } from '../../ui/icon-button';
import { Row, Stack } from '../../ui/layout';
import { Picture } from '../../ui/picture';
import { Pressable } from '../../ui/pressable';
import { QueryView } from '../../ui/query-view';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { PermissionNotice } from '../notifications/permission-notice';
import { useAlarms, useSetAlarm, type Airing } from './queries';
import { useBroadcastStrings } from './strings';

function AlarmRow({ alarm, now }: { alarm: Airing & { image: string | null }; now: Date }) {
  const t = useBroadcastStrings();
  const navigation = useAppNavigation();
  const format = useFormat();
  const setAlarm = useSetAlarm(alarm.id);
  return (
    <Row gap={4}>
      <Pressable
        flex
        role="link"
        direction="row"
        gap={12}
        onPress={() => navigation.navigate('Broadcast', { broadcastId: alarm.id })}
      >
        <Picture path={alarm.image} width={64} />
        <Stack flex gap={2}>
          <Text bold>{alarm.title}</Text>
          <Text variant="caption" color="textMuted">
            {`${t(`channels.${alarm.channel}`)} · ${format.relativeDayLabel(alarm.startsAt, now)} ${format.time24(alarm.startsAt)}`}
          </Text>
        </Stack>
      </Pressable>
      <IconButton
        icon={BellOff}
        color="textMuted"
        label={t('alarm.remove', { title: alarm.title })}
        disabled={setAlarm.isPending}
        onPress={() => setAlarm.mutate(false)}
      />
    </Row>
  );
}

export default function AlarmsScreen() {
  const t = useBroadcastStrings();
  const now = useServerNow();
  const alarms = useAlarms();
  return (
    <Screen title={t('alarm.list')} padded onRefresh={alarms.refetch}>
      <PermissionNotice />
      <QueryView
        query={alarms}
        empty={
          <EmptyState
            icon={AlarmClock}
            title={t('alarm.empty')}
            action={{ label: t('openSchedule'), onPress: () => openTab('Tv') }}
          />
        }
      >
        {(items) => items.map((alarm) => <AlarmRow key={alarm.id} alarm={alarm} now={now} />)}
      </QueryView>
    </Screen>
  );
}
