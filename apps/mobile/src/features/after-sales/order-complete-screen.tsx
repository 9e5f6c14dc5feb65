import Check from 'lucide-react-native/icons/check';
import { openTab, type ScreenProps } from '../../platform/navigation';
import { Button } from '../../ui/button';
import { Icon } from '../../ui/icon';
import { Row, Stack } from '../../ui/layout';
import { QueryView } from '../../ui/query-view';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { GUTTER } from '../../ui/tokens';
import { BankTransferSection } from '../bank-transfers/bank-transfer-section';
import { useCheckoutStrings } from '../checkout/strings';
import { GiftSection } from '../gifts/gift-section';
import { OrderSections } from '../orders/order-sections';
import { OrderStatusLine } from '../orders/order-status-line';
import { useOrder, type Order } from '../orders/queries';
import { useOrderStrings } from '../orders/strings';

/** Null where a link reopens the screen for an order that is unpaid or has moved on. */
function getHeadlineKey({ status, paymentStatus, isPreorder }: Order) {
  if (paymentStatus === 'awaitingDeposit') return 'complete.awaitingDeposit';
  if (status !== 'paid') return null;
  return isPreorder ? 'complete.preordered' : 'complete.paid';
}

function Headline({ order }: { order: Order }) {
  const t = useCheckoutStrings();
  const tOrder = useOrderStrings();
  const headlineKey = getHeadlineKey(order);
  return (
    <Stack align="center" gap={8} paddingX={GUTTER} paddingY={24}>
      {headlineKey ? (
        <Stack align="center" gap={16}>
          <Stack padding={16} radius="full" background="brand">
            <Icon icon={Check} size={32} color="onBrand" strokeWidth={3} />
          </Stack>
          <Text variant="display" align="center" heading={2}>
            {t(headlineKey)}
          </Text>
        </Stack>
      ) : (
        <OrderStatusLine order={order} />
      )}
      <Text color="textMuted" align="center" tabular>
        {tOrder('number')} {order.number}
      </Text>
    </Stack>
  );
}

export default function OrderCompleteScreen({ route, navigation }: ScreenProps<'OrderComplete'>) {
  const t = useCheckoutStrings();
  const tOrder = useOrderStrings();
  const { orderId } = route.params;
  const orderQuery = useOrder(orderId);

  // Buy now returns to the product or the live stream. The cart has just been emptied, so it gives way to Home.
  function keepShopping() {
    if (orderQuery.data?.isFromCart) openTab('Home');
    else navigation.goBack();
  }

  return (
    <Screen
      title={t('complete.title')}
      bottomBar={
        <Row gap={8} align="stretch">
          <Button
            flex
            variant="secondary"
            label={tOrder('viewOrder')}
            onPress={() => navigation.popTo('OrderDetail', { orderId })}
          />
          <Button flex label={t('complete.keepShopping')} onPress={keepShopping} />
        </Row>
      }
    >
      <QueryView query={orderQuery}>
        {(order) => (
          <>
            <Headline order={order} />
            <BankTransferSection order={order} />
            <GiftSection order={order} />
            <OrderSections order={order} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
