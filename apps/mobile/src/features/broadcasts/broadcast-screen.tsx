import { getKstDay } from '@mall/core/time/kst';
import Tv from 'lucide-react-native/icons/tv';
import { hasErrorCode } from '../../platform/api';
import { openTab, type ScreenProps } from '../../platform/navigation';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { QueryView } from '../../ui/query-view';
import { Screen } from '../../ui/screen';
import { BroadcastItem } from './broadcast-item';
import { useBroadcast } from './queries';
import { useBroadcastStrings } from './strings';
import { useScheduleClock } from './use-schedule-clock';

export default function BroadcastScreen({ route }: ScreenProps<'Broadcast'>) {
  const t = useBroadcastStrings();
  const query = useBroadcast(route.params.broadcastId);
  const broadcast = query.data?.broadcast;
  const now = useScheduleClock(broadcast && [broadcast], query.refetch);
  const scheduleAction = {
    label: t('openSchedule'),
    onPress: () =>
      openTab(
        'Tv',
        broadcast && { channel: broadcast.channel, day: getKstDay(new Date(broadcast.startsAt)) },
      ),
  };

  return (
    <Screen
      title={t('broadcast')}
      onRefresh={query.refetch}
      actions={<Button variant="text" size="small" {...scheduleAction} />}
    >
      {hasErrorCode(query.error, 'notFound') ? (
        <EmptyState icon={Tv} title={t('cancelled')} action={scheduleAction} />
      ) : (
        <QueryView query={query}>
          {(data) => <BroadcastItem {...data} now={now} showsChannelAndDay />}
        </QueryView>
      )}
    </Screen>
  );
}
