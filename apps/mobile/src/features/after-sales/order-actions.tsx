import { useMutation } from '@tanstack/react-query';
import { encodeCheckoutLines } from '@mall/core/orders/checkout-params';
import { api } from '../../platform/api';
import { useAppNavigation } from '../../platform/navigation';
import { Button } from '../../ui/button';
import { askConfirmation } from '../../ui/confirm';
import { Row } from '../../ui/layout';
import { showErrorToast } from '../../ui/toast';
import type { Order } from '../orders/queries';
import { useOrderStrings } from '../orders/strings';
import { hasClaimableLines } from './order-lines';
import { refreshOrders } from '../payments/refresh-orders';
import { useAfterSalesStrings } from './strings';
import { useBuyAgain } from './use-buy-again';

function PayAgainButton({ order }: { order: Order }) {
  const t = useOrderStrings();
  const navigation = useAppNavigation();

  function openCheckout() {
    const lines = encodeCheckoutLines(order.shipments.flatMap((shipment) => shipment.lines));
    navigation.push('Checkout', {
      lines,
      fromCart: order.isFromCart,
      isGift: order.giftId !== null,
      orderId: order.id,
    });
  }

  return <Button label={t('payAgain')} requiresNetwork onPress={openCheckout} />;
}

function BuyAgainButton({ order }: { order: Order }) {
  const t = useAfterSalesStrings();
  const buyAgain = useBuyAgain();
  const lines = order.shipments.flatMap((shipment) => shipment.lines);
  return <Button variant="secondary" label={t('buyAgain')} onPress={() => buyAgain(lines)} />;
}

function CancelUnpaidButton({ order }: { order: Order }) {
  const t = useAfterSalesStrings();
  const cancelOrder = useMutation({
    mutationFn: () => api.post('/api/orders/{id}/cancel-unpaid', { params: { path: { id: order.id } } }),
    onError: showErrorToast,
    onSettled: refreshOrders,
  });

  async function confirmCancellation() {
    const isConfirmed = await askConfirmation({
      title: t('cancelUnpaid.title'),
      message: t('cancelUnpaid.message'),
      confirmLabel: t('cancelOrder'),
      cancelLabel: t('keepOrder'),
      destructive: true,
    });
    if (isConfirmed) cancelOrder.mutate();
  }

  return (
    <Button
      variant="neutral"
      requiresNetwork
      label={t('cancelOrder')}
      loading={cancelOrder.isPending}
      onPress={confirmCancellation}
    />
  );
}

function ClaimButtons({ order }: { order: Order }) {
  const t = useAfterSalesStrings();
  const navigation = useAppNavigation();
  const params = { orderId: order.id };
  return (
    <Row gap={8} align="stretch">
      {hasClaimableLines(order, 'cancellation') && (
        <Button
          flex
          variant="neutral"
          label={t('cancelOrder')}
          onPress={() => navigation.navigate('CancelOrder', params)}
        />
      )}
      {hasClaimableLines(order, 'return') && (
        <Button
          flex
          variant="neutral"
          label={t('returnOrder')}
          onPress={() => navigation.navigate('ReturnOrder', params)}
        />
      )}
    </Row>
  );
}

/** Returns null where nothing can be done, so that the screen has no empty bar. */
export function renderOrderActions(order: Order) {
  if (order.deleteAt !== null) return <PayAgainButton order={order} />;
  if (order.paymentStatus === 'awaitingDeposit') return <CancelUnpaidButton order={order} />;
  if (order.status === 'cancelled' || order.status === 'returned') return <BuyAgainButton order={order} />;
  const canClaim = hasClaimableLines(order, 'cancellation') || hasClaimableLines(order, 'return');
  return canClaim ? <ClaimButtons order={order} /> : null;
}
