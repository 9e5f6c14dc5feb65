import { api } from '../../../platform/api';
import { useFormat } from '../../../ui/format';
import { RecordList } from '../../console/record-list';
import { NEW_RECORD_ID } from '../../console/use-console';
import { ExportPage } from './export-page';
import { useExportStrings } from './export-strings';
import { NewExportPage } from './new-export-page';
import { EXPORTS_QUERY_KEY } from './queries';

export default function ExportsSection() {
  const t = useExportStrings();
  const format = useFormat();
  return (
    <RecordList
      queryKey={EXPORTS_QUERY_KEY}
      emptyTitle={t('empty')}
      createLabel={t('create')}
      fetchPage={({ cursor }) => api.get('/api/staff/shipment-exports', { params: { query: { cursor } } })}
      columns={[
        { title: t('seller'), flex: 2, render: (item) => item.sellerName ?? t('allSellers') },
        { title: t('shipments'), render: (item) => t('shipmentCount', { count: item.shipmentCount }) },
        { title: t('createdAt'), render: (item) => format.dateTime(item.createdAt) },
      ]}
      renderDetail={(id) => (id === NEW_RECORD_ID ? <NewExportPage /> : <ExportPage id={id} />)}
    />
  );
}
