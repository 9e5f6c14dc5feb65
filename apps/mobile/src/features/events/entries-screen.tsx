import type { ScreenProps } from '../../platform/navigation';
import { Screen } from '../../ui/screen';
import { EventList } from './event-list';
import { useEnteredEvents } from './queries';
import { useEventStrings } from './strings';

export default function EventEntriesScreen({ navigation }: ScreenProps<'EventEntries'>) {
  const t = useEventStrings();
  const query = useEnteredEvents();
  return (
    <Screen title={t('entriesTitle')} scroll={false}>
      <EventList
        query={query}
        emptyTitle={t('entriesEmpty')}
        emptyAction={{ label: t('browse'), onPress: () => navigation.navigate('Events') }}
      />
    </Screen>
  );
}
