import { api } from '../../../platform/api';
import { useFormat } from '../../../ui/format';
import { ActionButton } from '../../console/actions';
import { RecordList } from '../../console/record-list';
import { useTransferStrings } from '../strings';
import { useStaffTransferStrings } from './strings';

const STATUSES = ['requested', 'issued'] as const;

export default function CashReceiptsSection() {
  const t = useStaffTransferStrings();
  const tTransfer = useTransferStrings();
  const format = useFormat();
  const options = STATUSES.map((value) => ({ value, label: t(`receipts.statuses.${value}`) }));
  return (
    <RecordList
      isQueue
      queryKey={['staff', 'cash-receipts']}
      emptyTitle={t('receipts.empty')}
      filters={{ status: { label: t('status'), required: true, options } }}
      fetchPage={(query) => api.get('/api/staff/cash-receipts', { params: { query } })}
      columns={[
        { title: t('orderNumber'), render: (receipt) => receipt.orderNumber },
        { title: t('buyer'), tableOnly: true, render: (receipt) => receipt.buyerName },
        {
          title: tTransfer('receipt.purpose'),
          render: (receipt) => tTransfer(`receipt.purposes.${receipt.purpose}`),
        },
        { title: t('receipts.identifier'), render: (receipt) => receipt.identifier },
        { title: t('amount'), align: 'right', render: (receipt) => format.won(receipt.amountWon) },
      ]}
      renderBulkActions={(receipts, clearSelection) => (
        <ActionButton
          variant="primary"
          label={t('receipts.markIssued')}
          message={t('receipts.markIssuedMessage')}
          run={() =>
            api.post('/api/staff/cash-receipts/issued', { body: { ids: receipts.map(({ id }) => id) } })
          }
          onSuccess={clearSelection}
        />
      )}
    />
  );
}
