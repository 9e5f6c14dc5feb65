import Share2 from 'lucide-react-native/icons/share-2';
import { getDeviceServices } from '../../platform/device';
import { Button } from '../../ui/button';
import { copyWithToast } from '../../ui/copy-with-toast';
import { useFormat } from '../../ui/format';
import { Divider, Row } from '../../ui/layout';
import { QueryView } from '../../ui/query-view';
import { Section } from '../../ui/section';
import { SkeletonList } from '../../ui/skeleton';
import { Text } from '../../ui/text';
import type { Order } from '../orders/queries';
import { GiftMessage, GiftStatusBadge } from './gift-parts';
import { useSentGift, type SentGift } from './queries';
import { useGiftStrings } from './strings';

function ShareGiftButton({ gift: { url, recipientName } }: { gift: SentGift }) {
  const t = useGiftStrings();

  async function shareGift() {
    const message = t('order.shareMessage', { name: recipientName });
    const hasShareSheet = await getDeviceServices().system.shareLink({ message, url });
    if (!hasShareSheet) await copyWithToast(`${message}\n${url}`);
  }

  return <Button variant="secondary" icon={Share2} label={t('order.share')} onPress={shareGift} />;
}

function GiftDetails({ gift }: { gift: SentGift }) {
  const t = useGiftStrings();
  const format = useFormat();
  const { status, expiresAt } = gift;
  return (
    <Section title={t('order.title', { name: gift.recipientName })}>
      <Row wrap justify="space-between" gap={8}>
        <Text tabular>{format.phone(gift.recipientPhone)}</Text>
        <GiftStatusBadge status={status} />
      </Row>
      <GiftMessage message={gift.message} />
      {status !== 'sent' && status !== 'cancelled' && (
        <Text variant="caption" color="textMuted">
          {t(`order.${status}`)}
        </Text>
      )}
      {status === 'sent' && expiresAt !== null && (
        <>
          <Text variant="caption" color="textMuted">
            {t('order.sent', { deadline: format.dateTime(expiresAt) })}
          </Text>
          <ShareGiftButton gift={gift} />
        </>
      )}
    </Section>
  );
}

/** Renders nothing unless the order is a gift. */
export function GiftSection({ order }: { order: Order }) {
  const giftQuery = useSentGift(order);
  if (!giftQuery.isEnabled) return null;
  return (
    <>
      <Divider band />
      <QueryView query={giftQuery} skeleton={<SkeletonList rows={2} />}>
        {(gift) => <GiftDetails gift={gift} />}
      </QueryView>
    </>
  );
}
