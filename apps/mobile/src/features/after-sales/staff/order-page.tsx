import UserRound from 'lucide-react-native/icons/user-round';
import { api, type ApiResponse } from '../../../platform/api';
import { useSession } from '../../../platform/session';
import { useFormat } from '../../../ui/format';
import { Row } from '../../../ui/layout';
import { ListRow } from '../../../ui/list-row';
import { Section } from '../../../ui/section';
import { Text } from '../../../ui/text';
import { ConsolePage } from '../../console/console-page';
import { RecordDetail } from '../../console/record-detail';
import { useConsole } from '../../console/use-console';
import { AddressSection, PaymentSection } from '../../orders/order-sections';
import { OrderStatusLine } from '../../orders/order-status-line';
import { ClaimSection } from '../claim-section';
import { RefundTotal } from '../refund-total';
import { ShipmentSection } from '../shipment-section';
import { CallerActions } from './caller-actions';
import { ClaimActions } from './claim-actions';
import { ShipmentActions } from './shipment-actions';

interface LoadedOrderPageProps {
  order: ApiResponse<'/api/staff/orders/{id}'>;
  /** The claim or shipment with this id comes first, so that the first actions on the page are its own. */
  selectedId: string;
}

function LoadedOrderPage({ order, selectedId }: LoadedOrderPageProps) {
  const format = useFormat();
  const { user } = useSession();
  const { openSection } = useConsole();
  const { buyer, address } = order;
  const canShip = user?.role === 'merchandiser' && address !== null;
  const sections = [
    ...order.claims.map((claim) => (
      <ClaimSection key={claim.id} claim={claim} isStaff>
        <ClaimActions claim={claim} />
      </ClaimSection>
    )),
    ...order.shipments.map((shipment) => (
      <ShipmentSection key={shipment.id} order={order} shipment={shipment}>
        {canShip && <ShipmentActions shipments={[{ ...shipment, orderNumber: order.number }]} />}
      </ShipmentSection>
    )),
  ];
  return (
    <ConsolePage title={order.number} padded={false}>
      <Section>
        <Row wrap justify="space-between">
          <OrderStatusLine order={order} />
          <Text variant="caption" color="textMuted">
            {format.dateTime(order.createdAt)}
          </Text>
        </Row>
        <ListRow
          icon={UserRound}
          title={buyer.name}
          value={buyer.phone === null ? undefined : format.phone(buyer.phone)}
          onPress={() => openSection('members', { id: buyer.id })}
        />
        <CallerActions order={order} />
      </Section>
      {sections.filter(({ key }) => key === selectedId)}
      {sections.filter(({ key }) => key !== selectedId)}
      {address && <AddressSection address={address} />}
      <PaymentSection order={order}>
        <RefundTotal order={order} />
      </PaymentSection>
    </ConsolePage>
  );
}

/** `id` is that of the order, or of one of its shipments or claims. */
export function OrderPage({ id }: { id: string }) {
  return (
    <RecordDetail
      id={id}
      queryKey={['staff', 'orders']}
      load={() => api.get('/api/staff/orders/{id}', { params: { path: { id } } })}
    >
      {(order) => <LoadedOrderPage order={order} selectedId={id} />}
    </RecordDetail>
  );
}
