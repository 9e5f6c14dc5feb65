import PartyPopper from 'lucide-react-native/icons/party-popper';
import { useAppNavigation } from '../../platform/navigation';
import type { Action } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Icon } from '../../ui/icon';
import { Stack } from '../../ui/layout';
import { PagedList, type PagedQuery } from '../../ui/paged-list';
import { Picture } from '../../ui/picture';
import { Pressable } from '../../ui/pressable';
import { Text } from '../../ui/text';
import { EventBadges } from './event-badges';
import type { EventSummary } from './queries';
import { useEventStrings } from './strings';
import { useEventText } from './use-event-text';

const PICTURE_SIZE = 96;

function EventRow({ event }: { event: EventSummary }) {
  const t = useEventStrings();
  const getEventText = useEventText();
  const navigation = useAppNavigation();
  const { deadline, eligibility } = getEventText(event);

  return (
    <Pressable
      role="link"
      direction="row"
      gap={16}
      paddingY={16}
      onPress={() => navigation.push('Event', { eventId: event.id })}
    >
      {event.image ? (
        <Picture path={event.image} width={PICTURE_SIZE} />
      ) : (
        <Stack
          align="center"
          justify="center"
          radius="medium"
          background="brandSoft"
          style={{ width: PICTURE_SIZE, height: PICTURE_SIZE }}
        >
          <Icon icon={PartyPopper} size={40} color="brand" />
        </Stack>
      )}
      <Stack flex gap={4}>
        <EventBadges event={event} />
        <Text bold numberOfLines={2}>
          {event.title}
        </Text>
        <Text variant="caption" color="textMuted">
          {`${t('winnerCount', { count: event.capacity })} · ${eligibility}\n`}
          {deadline}
        </Text>
      </Stack>
    </Pressable>
  );
}

export function EventList({
  query,
  emptyTitle,
  emptyAction,
}: {
  query: PagedQuery<EventSummary>;
  emptyTitle: string;
  emptyAction?: Action;
}) {
  return (
    <PagedList
      query={query}
      dividers
      estimatedRowHeight={130}
      getKey={(event) => event.id}
      renderItem={(event) => <EventRow event={event} />}
      empty={<EmptyState icon={PartyPopper} title={emptyTitle} action={emptyAction} />}
    />
  );
}
