import { getNextClaimStatus } from '@mall/core/order-claims/claim-machine';
import { isAddressChangeable } from '@mall/core/order-claims/claim-rules';
import type { ScreenProps } from '../../platform/navigation';
import { Divider } from '../../ui/layout';
import { QueryView } from '../../ui/query-view';
import { Screen } from '../../ui/screen';
import { BankTransferSection } from '../bank-transfers/bank-transfer-section';
import { SupportLinks } from '../chat/support-links';
import { GiftSection } from '../gifts/gift-section';
import { AddressSection, PaymentSection } from '../orders/order-sections';
import { useOrder, type Order } from '../orders/queries';
import { useOrderStrings } from '../orders/strings';
import { ChangeAddressButton } from './change-address-button';
import { ClaimSection } from './claim-section';
import { renderOrderActions } from './order-actions';
import { OrderHeader } from './order-header';
import { PurchasedLine } from './purchased-line';
import { RefundTotal } from './refund-total';
import { ShipmentSection } from './shipment-section';
import { WithdrawButton } from './withdraw-button';

function OrderDetail({ order }: { order: Order }) {
  return (
    <>
      <OrderHeader order={order} />
      <BankTransferSection order={order} />
      <GiftSection order={order} />
      {order.claims.map((claim) => (
        <ClaimSection key={claim.id} claim={claim}>
          {getNextClaimStatus(claim.status, 'withdraw') !== null && <WithdrawButton claimId={claim.id} />}
        </ClaimSection>
      ))}
      {order.shipments.map((shipment) => (
        <ShipmentSection
          key={shipment.id}
          order={order}
          shipment={shipment}
          renderLine={(line) => <PurchasedLine orderId={order.id} line={line} shipment={shipment} />}
        />
      ))}
      {order.address && (
        <AddressSection address={order.address}>
          {order.deleteAt === null && isAddressChangeable(order.shipments) && (
            <ChangeAddressButton orderId={order.id} address={order.address} />
          )}
        </AddressSection>
      )}
      <PaymentSection order={order}>
        <RefundTotal order={order} />
      </PaymentSection>
      <Divider band />
      <SupportLinks subject={{ orderId: order.id }} />
    </>
  );
}

export default function OrderDetailScreen({ route }: ScreenProps<'OrderDetail'>) {
  const t = useOrderStrings();
  const orderQuery = useOrder(route.params.orderId);
  return (
    <Screen
      title={t('detailTitle')}
      onRefresh={orderQuery.refetch}
      bottomBar={orderQuery.data && renderOrderActions(orderQuery.data)}
    >
      <QueryView query={orderQuery}>{(order) => <OrderDetail order={order} />}</QueryView>
    </Screen>
  );
}
