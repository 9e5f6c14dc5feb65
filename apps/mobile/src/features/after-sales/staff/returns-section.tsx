import { api } from '../../../platform/api';
import { RecordList } from '../../console/record-list';
import { OrderPage } from './order-page';
import { useStaffOrderStrings } from './strings';
import { useClaimColumns } from './use-claim-columns';

const STATUS_FILTERS = ['open', 'requested', 'received', 'completed', 'withdrawn', 'rejected'] as const;

export default function ReturnsSection() {
  const t = useStaffOrderStrings();
  const columns = useClaimColumns();
  const statusOptions = STATUS_FILTERS.map((value) => ({ value, label: t(`claimStatuses.${value}`) }));
  return (
    <RecordList
      isQueue
      queryKey={['staff', 'returns']}
      searchLabel={t('searchOrders')}
      emptyTitle={t('noReturns')}
      filters={{ status: { label: t('status'), options: statusOptions, required: true } }}
      fetchPage={(query) => api.get('/api/staff/order-claims', { params: { query } })}
      columns={columns}
      renderDetail={(id) => <OrderPage id={id} />}
    />
  );
}
