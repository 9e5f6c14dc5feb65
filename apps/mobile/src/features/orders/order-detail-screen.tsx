import { encodeCheckoutLines } from '@mall/core/orders/checkout-params';
import { useAppNavigation, type ScreenProps } from '../../platform/navigation';
import { Button } from '../../ui/button';
import { CopyButton } from '../../ui/copy-button';
import { useFormat } from '../../ui/format';
import { Row, Stack } from '../../ui/layout';
import { QueryView } from '../../ui/query-view';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { PaymentFailureNotice } from '../payments/payment-failure-notice';
import { OrderSections } from './order-sections';
import { OrderStatusLine } from './order-status-line';
import { useOrder, type Order } from './queries';
import { useOrderStrings } from './strings';
import { UnfinishedPaymentNotice } from './unfinished-payment-notice';

function OrderHeader({ order }: { order: Order }) {
  const t = useOrderStrings();
  const format = useFormat();
  return (
    <Section>
      <OrderStatusLine order={order} />
      <Row gap={8}>
        <Stack flex gap={2}>
          <Text tabular>
            {t('number')} {order.number}
          </Text>
          <Text variant="caption" color="textMuted">
            {format.dateTime(order.createdAt)}
          </Text>
        </Stack>
        <CopyButton label={t('number')} text={order.number} />
      </Row>
      {order.paymentStatus === 'unknown' && <UnfinishedPaymentNotice attemptId={order.attemptId} />}
      {order.deleteAt !== null && (
        <>
          <PaymentFailureNotice status={order.paymentStatus} />
          <Text variant="caption" color="textMuted">
            {t('deletion', { time: format.time(order.deleteAt) })}
          </Text>
        </>
      )}
    </Section>
  );
}

function PayAgainButton({ order }: { order: Order }) {
  const t = useOrderStrings();
  const navigation = useAppNavigation();

  function openCheckout() {
    const lines = encodeCheckoutLines(order.shipments.flatMap((shipment) => shipment.lines));
    navigation.push('Checkout', { lines, fromCart: order.isFromCart, orderId: order.id });
  }

  return <Button label={t('payAgain')} requiresNetwork onPress={openCheckout} />;
}

export default function OrderDetailScreen({ route }: ScreenProps<'OrderDetail'>) {
  const t = useOrderStrings();
  const orderQuery = useOrder(route.params.orderId);
  return (
    <Screen
      title={t('detailTitle')}
      onRefresh={orderQuery.refetch}
      bottomBar={orderQuery.data?.deleteAt ? <PayAgainButton order={orderQuery.data} /> : null}
    >
      <QueryView query={orderQuery}>
        {(order) => (
          <>
            <OrderHeader order={order} />
            <OrderSections order={order} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
