import { CopyButton } from '../../ui/copy-button';
import { useFormat } from '../../ui/format';
import { Row, Stack } from '../../ui/layout';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { OrderStatusLine } from '../orders/order-status-line';
import type { Order } from '../orders/queries';
import { useOrderStrings } from '../orders/strings';
import { UnfinishedPaymentNotice } from '../orders/unfinished-payment-notice';
import { PaymentFailureNotice } from '../payments/payment-failure-notice';

export function OrderHeader({ order }: { order: Order }) {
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
