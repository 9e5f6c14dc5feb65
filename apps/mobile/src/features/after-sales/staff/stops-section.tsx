import { api } from '../../../platform/api';
import { RecordList } from '../../console/record-list';
import { OrderPage } from './order-page';
import { useStaffOrderStrings } from './strings';
import { useClaimColumns } from './use-claim-columns';

export default function StopsSection() {
  const t = useStaffOrderStrings();
  const columns = useClaimColumns();
  return (
    <RecordList
      isQueue
      queryKey={['staff', 'stops']}
      searchLabel={t('searchOrders')}
      emptyTitle={t('noStops')}
      fetchPage={(query) =>
        api.get('/api/staff/order-claims', { params: { query: { ...query, status: 'stopping' } } })
      }
      columns={columns}
      renderDetail={(id) => <OrderPage id={id} />}
    />
  );
}
