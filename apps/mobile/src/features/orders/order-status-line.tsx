import { Badge } from '../../ui/badge';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import type { ColorName } from '../../ui/theme';
import type { Order, OrderSummary } from './queries';
import { useOrderStrings } from './strings';

type OrderHeader = Pick<Order, 'status' | 'paymentStatus' | 'isPreorder' | 'giftId'> &
  Partial<Pick<OrderSummary, 'openClaim'>>;

const statusColors: Record<Order['status'], ColorName> = {
  pending: 'warning',
  paid: 'brand',
  preparing: 'brand',
  shipped: 'brand',
  delivered: 'text',
  cancelled: 'textMuted',
  returned: 'textMuted',
};

function getStatusKey({ status, paymentStatus }: OrderHeader) {
  if (paymentStatus === 'awaitingDeposit') return 'awaitingDeposit';
  if (paymentStatus === 'unknown') return 'checkingPayment';
  return `status.${status}` as const;
}

export function OrderStatusLine({ order }: { order: OrderHeader }) {
  const t = useOrderStrings();
  return (
    <Row gap={8} wrap shrink>
      <Text variant="subtitle" color={statusColors[order.status]}>
        {t(getStatusKey(order))}
      </Text>
      {order.isPreorder && <Badge label={t('preorder')} />}
      {order.giftId !== null && <Badge label={t('gift')} />}
      {order.openClaim && <Badge tone="brand" label={t(`openClaim.${order.openClaim.kind}`)} />}
    </Row>
  );
}
