import { STATUSES_UNDER_WAY } from '@mall/core/orders/order-status';
import { api } from '../../../platform/api';
import { RecordList } from '../../console/record-list';
import { useOrderStrings } from '../../orders/strings';
import { DueBadge } from '../../console/due-badge';
import { OrderPage } from './order-page';
import { ShipmentActions } from './shipment-actions';
import { useStaffOrderStrings } from './strings';

export default function ShipmentsSection() {
  const t = useStaffOrderStrings();
  const tOrder = useOrderStrings();
  const statusOptions = STATUSES_UNDER_WAY.map((value) => ({ value, label: tOrder(`status.${value}`) }));
  return (
    <RecordList
      isQueue
      queryKey={['staff', 'shipments']}
      searchLabel={t('searchShipments')}
      emptyTitle={t('noShipments')}
      filters={{ status: { label: t('status'), options: statusOptions, required: true } }}
      fetchPage={(query) => api.get('/api/staff/shipments', { params: { query } })}
      columns={[
        { title: t('item'), flex: 3, render: (shipment) => shipment.title },
        { title: tOrder('number'), flex: 2, render: (shipment) => shipment.orderNumber },
        { title: t('buyer'), tableOnly: true, render: (shipment) => shipment.buyerName },
        { title: t('seller'), flex: 1.5, render: (shipment) => shipment.sellerName },
        { title: t('deliveryDate'), flex: 2, render: (shipment) => <DueBadge day={shipment.deliveryDate} /> },
      ]}
      renderBulkActions={(shipments, clearSelection) => (
        <ShipmentActions shipments={shipments} onSuccess={clearSelection} />
      )}
      renderDetail={(id) => <OrderPage id={id} />}
    />
  );
}
