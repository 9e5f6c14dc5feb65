import { useMutation, useQuery } from '@tanstack/react-query';
import { staffDepositSchema } from '@mall/core/contract/bank-transfers';
import { api, getServerNow, type ApiBody, type ApiResponse } from '../../../platform/api';
import { useFormat } from '../../../ui/format';
import { KeyValue } from '../../../ui/key-value';
import { Notice } from '../../../ui/notice';
import { Text } from '../../../ui/text';
import { FormAction } from '../../console/actions';
import { ConsolePage } from '../../console/console-page';
import { RecordDetail } from '../../console/record-detail';
import { RecordList } from '../../console/record-list';
import { useTransferStrings } from '../strings';
import { OrderLinkRow } from './payout-parts';
import { useStaffTransferStrings } from './strings';

const queryKey = ['staff', 'bank-transfers'];

function AccountPoolStatus() {
  const t = useStaffTransferStrings();
  const format = useFormat();
  const { data: pool } = useQuery({
    queryKey: ['staff', 'account-pool'],
    queryFn: ({ signal }) => api.get('/api/staff/account-pool', { signal }),
  });
  if (!pool) return null;
  const message = t('transfers.pool', {
    available: format.number(pool.availableCount),
    total: format.number(pool.totalCount),
  });
  if (pool.isLow) return <Notice tone="warning" title={t('transfers.poolLow')} message={message} />;
  return (
    <Text variant="caption" color="textMuted">
      {message}
    </Text>
  );
}

function TransferPage({ transfer }: { transfer: ApiResponse<'/api/staff/bank-transfers/{id}'> }) {
  const t = useStaffTransferStrings();
  const tTransfer = useTransferStrings();
  const format = useFormat();
  const confirmation = useMutation({
    mutationFn: (body: ApiBody<'/api/staff/bank-transfers/{id}/deposits'>) =>
      api.post('/api/staff/bank-transfers/{id}/deposits', { params: { path: { id: transfer.id } }, body }),
  });
  const result = confirmation.data?.result;

  return (
    <ConsolePage
      title={transfer.accountNumber}
      bottomBar={
        <FormAction
          label={t('transfers.confirm')}
          message={t('transfers.confirmMessage')}
          variant={transfer.status === 'awaitingDeposit' ? 'primary' : 'secondary'}
          schema={staffDepositSchema}
          initialValues={{
            amountWon: transfer.amountWon,
            depositedAt: getServerNow().toISOString(),
            depositorName: transfer.buyerName ?? '',
            transactionId: null,
          }}
          fields={[
            { name: 'amountWon', type: 'won', label: t('amount') },
            { name: 'depositedAt', type: 'dateTime', label: t('depositedAt') },
            { name: 'depositorName', type: 'text', label: t('depositor') },
            { name: 'transactionId', type: 'text', nullable: true, label: t('transfers.transactionId') },
          ]}
          run={(body) => confirmation.mutateAsync(body)}
        />
      }
    >
      {result && (
        <Notice tone={result === 'matched' ? 'brand' : 'warning'} message={t(`results.${result}`)} />
      )}
      <KeyValue strong label={t('amount')} value={format.won(transfer.amountWon)} />
      <KeyValue label={t('status')} value={t(`transfers.statuses.${transfer.status}`)} />
      <KeyValue label={tTransfer('bank')} value={transfer.bankName} />
      <KeyValue label={tTransfer('deadline')} value={format.dateTime(transfer.dueAt)} />
      <OrderLinkRow {...transfer} />
    </ConsolePage>
  );
}

export default function TransfersSection() {
  const t = useStaffTransferStrings();
  const tTransfer = useTransferStrings();
  const format = useFormat();
  return (
    <RecordList
      isQueue
      queryKey={queryKey}
      header={<AccountPoolStatus />}
      searchLabel={t('transfers.search')}
      emptyTitle={t('transfers.empty')}
      fetchPage={(query) => api.get('/api/staff/bank-transfers', { params: { query } })}
      columns={[
        { title: tTransfer('accountNumber'), render: (transfer) => transfer.accountNumber },
        { title: t('buyer'), render: (transfer) => transfer.buyerName },
        { title: t('amount'), render: (transfer) => format.won(transfer.amountWon) },
        { title: t('status'), render: (transfer) => t(`transfers.statuses.${transfer.status}`) },
        {
          title: tTransfer('deadline'),
          tableOnly: true,
          render: (transfer) => format.dateTime(transfer.dueAt),
        },
      ]}
      renderDetail={(id) => (
        <RecordDetail
          id={id}
          queryKey={queryKey}
          load={() => api.get('/api/staff/bank-transfers/{id}', { params: { path: { id } } })}
        >
          {(transfer) => <TransferPage key={id} transfer={transfer} />}
        </RecordDetail>
      )}
    />
  );
}
