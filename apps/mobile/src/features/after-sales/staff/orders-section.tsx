import { orderStatusSchema } from '@mall/core/contract/orders';
import { api } from '../../../platform/api';
import { Badge } from '../../../ui/badge';
import { useFormat } from '../../../ui/format';
import { RecordList } from '../../console/record-list';
import { useOrderStrings } from '../../orders/strings';
import { OrderPage } from './order-page';
import { useStaffOrderStrings } from './strings';

export default function OrdersSection() {
  const t = useStaffOrderStrings();
  const tOrder = useOrderStrings();
  const format = useFormat();
  const statusOptions = orderStatusSchema.options.map((value) => ({
    value,
    label: tOrder(`status.${value}`),
  }));
  return (
    <RecordList
      queryKey={['staff', 'orders']}
      searchLabel={t('searchOrders')}
      filters={{
        status: { label: t('status'), options: statusOptions },
        from: { label: t('from'), type: 'date' },
        to: { label: t('to'), type: 'date' },
      }}
      fetchPage={(query) => api.get('/api/staff/orders', { params: { query } })}
      columns={[
        { title: t('item'), flex: 3, render: (order) => order.title },
        { title: tOrder('number'), flex: 2, render: (order) => order.orderNumber },
        { title: t('buyer'), render: (order) => order.buyerName },
        {
          title: t('orderedAt'),
          flex: 2,
          tableOnly: true,
          render: (order) => format.dateTime(order.createdAt),
        },
        { title: tOrder('total'), flex: 1.3, align: 'right', render: (order) => format.won(order.total) },
        {
          title: t('status'),
          flex: 1.3,
          render: (order) => <Badge label={tOrder(`status.${order.status}`)} />,
        },
      ]}
      renderDetail={(id) => <OrderPage id={id} />}
    />
  );
}
