import Truck from 'lucide-react-native/icons/truck';
import { getNextGiftStatus } from '@mall/core/gifts/gift-machine';
import { openTab, type ScreenProps } from '../../platform/navigation';
import { Button } from '../../ui/button';
import { useFormat } from '../../ui/format';
import { Notice } from '../../ui/notice';
import { QueryView } from '../../ui/query-view';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { useOrderStrings } from '../orders/strings';
import { GiftSummary } from './gift-summary';
import { OpenGift } from './open-gift';
import { useGiftLink, type ReceivedGift } from './queries';
import { useGiftStrings } from './strings';

function DeliveryNotice({ gift: { orderStatus, deliveryDate } }: { gift: ReceivedGift }) {
  const t = useGiftStrings();
  const tOrder = useOrderStrings();
  const format = useFormat();
  const isUnderWay = deliveryDate !== null && orderStatus !== 'delivered' && orderStatus !== 'returned';
  const title = isUnderWay
    ? t('link.arrives', { day: format.day(deliveryDate) })
    : tOrder(`status.${orderStatus}`);
  return <Notice icon={Truck} title={title} message={t('link.changeHint')} />;
}

function ClosedGift({ gift }: { gift: ReceivedGift }) {
  const t = useGiftStrings();
  const { status } = gift;
  if (status === 'unpaid' || status === 'sent') return null;
  return (
    <>
      <GiftSummary headline={t(`link.closedTitle.${status}`)} gift={gift} />
      <Section>
        {status === 'addressed' ? <DeliveryNotice gift={gift} /> : <Notice message={t('link.refundHint')} />}
      </Section>
    </>
  );
}

export default function GiftLinkScreen({ route }: ScreenProps<'GiftLink'>) {
  const t = useGiftStrings();
  const giftQuery = useGiftLink(route.params.code);
  if (giftQuery.data && getNextGiftStatus(giftQuery.data.status, 'address'))
    return <OpenGift gift={giftQuery.data} />;

  return (
    <Screen
      title={t('link.title')}
      onRefresh={giftQuery.refetch}
      bottomBar={<Button variant="secondary" label={t('browse')} onPress={() => openTab('Home')} />}
    >
      <QueryView query={giftQuery}>{(gift) => <ClosedGift gift={gift} />}</QueryView>
    </Screen>
  );
}
