import { useAppNavigation, type ScreenProps } from '../../platform/navigation';
import { KeyValue } from '../../ui/key-value';
import { Card, Stack } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Picture } from '../../ui/picture';
import { QueryView } from '../../ui/query-view';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { SubjectCard } from '../inquiries/subject-cards';
import { ApplyBar } from './apply-bar';
import { EventBadges } from './event-badges';
import { useEventDetail, type EventDetail } from './queries';
import { useEventStrings } from './strings';
import { useEventText } from './use-event-text';

function EntryNotice({ event }: { event: EventDetail }) {
  const t = useEventStrings();
  const navigation = useAppNavigation();
  const { entryStatus, orderId } = event;
  if (!entryStatus) return null;

  function getPrizeAction() {
    if (orderId) return { label: t('viewOrder'), onPress: () => navigation.push('OrderDetail', { orderId }) };
    const hasCoupon =
      event.couponName !== null && (event.couponTiming === 'entry' || entryStatus === 'selected');
    return hasCoupon
      ? { label: t('viewCoupons'), onPress: () => navigation.navigate('CouponWallet') }
      : undefined;
  }

  return (
    <Notice
      tone={entryStatus === 'notSelected' ? 'neutral' : 'brand'}
      message={t(`results.${entryStatus}`)}
      action={getPrizeAction()}
    />
  );
}

function EventTerms({ event }: { event: EventDetail }) {
  const t = useEventStrings();
  const getEventText = useEventText();
  const { deadline, eligibility } = getEventText(event);
  const { couponName } = event;
  return (
    <Card background="surface">
      <KeyValue label={t('period')} value={deadline} />
      <KeyValue label={t('eligibility')} value={eligibility} />
      <KeyValue label={t('winners')} value={t('winnerCount', { count: event.capacity })} />
      {couponName !== null && (
        <KeyValue label={t(`couponTimings.${event.couponTiming}`)} value={couponName} />
      )}
    </Card>
  );
}

function EventContent({ event }: { event: EventDetail }) {
  const t = useEventStrings();
  const navigation = useAppNavigation();
  const { productId, productTitle } = event;

  return (
    <Stack gap={16}>
      {event.image !== null && <Picture path={event.image} aspectRatio={4 / 3} />}
      <Stack gap={8}>
        <EventBadges event={event} />
        <Text variant="display" heading={2}>
          {event.title}
        </Text>
      </Stack>
      <EntryNotice event={event} />
      {event.phase === 'announced' && (
        <Card>
          <Text variant="subtitle" heading={2}>
            {t('resultsTitle')}
          </Text>
          <Text>{event.winnerNames.join(', ') || t('noWinners')}</Text>
        </Card>
      )}
      <Text selectable>{event.description}</Text>
      <EventTerms event={event} />
      {productId !== null && productTitle !== null && (
        <>
          <SubjectCard
            title={productTitle}
            image={event.image}
            onPress={() => navigation.push('Product', { productId })}
          />
          <Notice message={t('sponsoredNote')} />
        </>
      )}
    </Stack>
  );
}

export default function EventScreen({ route }: ScreenProps<'Event'>) {
  const t = useEventStrings();
  const query = useEventDetail(route.params.eventId);
  const { data } = query;

  return (
    <Screen
      title={t(`types.${data?.type ?? 'event'}`)}
      padded
      onRefresh={query.refetch}
      bottomBar={data && data.phase !== 'announced' && <ApplyBar event={data} />}
    >
      <QueryView query={query}>{(event) => <EventContent event={event} />}</QueryView>
    </Screen>
  );
}
