import { useFormat } from '../../ui/format';
import { KeyValue } from '../../ui/key-value';
import { Divider } from '../../ui/layout';
import { Section } from '../../ui/section';
import { AddressSummary } from '../addresses/address-summary';
import { usePaymentStrings } from '../payments/strings';
import { AmountBreakdown } from './amount-breakdown';
import { LineRow } from './line-row';
import type { Order } from './queries';
import { useOrderStrings } from './strings';

const STATUSES_UNDER_WAY: Order['status'][] = ['paid', 'preparing', 'shipped'];

function ShipmentSection({ shipment }: { shipment: Order['shipments'][number] }) {
  const t = useOrderStrings();
  const format = useFormat();
  const statusName = t(`status.${shipment.status}`);
  const isUnderWay = STATUSES_UNDER_WAY.includes(shipment.status);
  return (
    <>
      <Divider band />
      <Section
        gap={16}
        title={isUnderWay ? t('arrives', { day: format.relativeDay(shipment.deliveryDate) }) : statusName}
        description={isUnderWay ? `${statusName} · ${shipment.sellerName}` : shipment.sellerName}
      >
        {shipment.lines.map((line) => (
          <LineRow key={line.id} line={line} />
        ))}
      </Section>
    </>
  );
}

/** The order's shipments, address and payment, each under a band. */
export function OrderSections({ order }: { order: Order }) {
  const t = useOrderStrings();
  const tPayment = usePaymentStrings();
  return (
    <>
      {order.shipments.map((shipment) => (
        <ShipmentSection key={shipment.id} shipment={shipment} />
      ))}
      {order.address && (
        <>
          <Divider band />
          <Section title={t('address')}>
            <AddressSummary address={order.address} />
          </Section>
        </>
      )}
      <Divider band />
      <Section title={t('payment')}>
        <AmountBreakdown amounts={order} />
        {order.paymentMethod && order.total > 0 && (
          <KeyValue label={t('paymentMethod')} value={tPayment(`method.${order.paymentMethod}`)} />
        )}
      </Section>
    </>
  );
}
