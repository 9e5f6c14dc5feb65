import type { ReactNode } from 'react';
import type { Address } from '@mall/core/contract/addresses';
import { STATUSES_UNDER_WAY } from '@mall/core/orders/order-status';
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

export function ShipmentFrame({
  shipment,
  children,
}: {
  shipment: Order['shipments'][number];
  children: ReactNode;
}) {
  const t = useOrderStrings();
  const format = useFormat();
  const statusName = t(`status.${shipment.status}`);
  const isUnderWay =
    !shipment.isAwaitingAddress && STATUSES_UNDER_WAY.some((status) => status === shipment.status);
  return (
    <>
      <Divider band />
      <Section
        gap={16}
        title={isUnderWay ? t('arrives', { day: format.relativeDay(shipment.deliveryDate) }) : statusName}
        description={isUnderWay ? `${statusName} · ${shipment.sellerName}` : shipment.sellerName}
      >
        {children}
      </Section>
    </>
  );
}

export function AddressSection({ address, children }: { address: Address; children?: ReactNode }) {
  const t = useOrderStrings();
  return (
    <>
      <Divider band />
      <Section title={t('address')}>
        <AddressSummary address={address} />
        {children}
      </Section>
    </>
  );
}

export function PaymentSection({ order, children }: { order: Order; children?: ReactNode }) {
  const t = useOrderStrings();
  const tPayment = usePaymentStrings();
  return (
    <>
      <Divider band />
      <Section title={t('payment')}>
        <AmountBreakdown amounts={order} />
        {order.paymentMethod && order.total > 0 && (
          <KeyValue label={t('paymentMethod')} value={tPayment(`method.${order.paymentMethod}`)} />
        )}
        {children}
      </Section>
    </>
  );
}

/** The order as it was placed: its shipments, address and payment, each under a band. */
export function OrderSections({ order }: { order: Order }) {
  return (
    <>
      {order.shipments.map((shipment) => (
        <ShipmentFrame key={shipment.id} shipment={shipment}>
          {shipment.lines.map((line) => (
            <LineRow key={line.id} line={line} />
          ))}
        </ShipmentFrame>
      ))}
      {order.address && <AddressSection address={order.address} />}
      <PaymentSection order={order} />
    </>
  );
}
