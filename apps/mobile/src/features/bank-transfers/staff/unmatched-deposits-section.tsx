import { api, type ApiResponse } from '../../../platform/api';
import { useFormat } from '../../../ui/format';
import { KeyValue } from '../../../ui/key-value';
import { Row } from '../../../ui/layout';
import { ReasonAction } from '../../console/actions';
import { ConsolePage } from '../../console/console-page';
import { DueBadge } from '../../console/due-badge';
import { RecordDetail } from '../../console/record-detail';
import { RecordList } from '../../console/record-list';
import { useTransferStrings } from '../strings';
import { EnterAccountAction, OrderLinkRow, PayoutAccount } from './payout-parts';
import { useStaffTransferStrings } from './strings';

const queryKey = ['staff', 'unmatched-deposits'];
const RESOLUTIONS = ['returned', 'dismissed'] as const;
const STATUSES = ['open', ...RESOLUTIONS] as const;

type Deposit = ApiResponse<'/api/staff/unmatched-deposits/{id}'>;

function DepositActions({ deposit: { id, attemptId } }: { deposit: Deposit }) {
  const t = useStaffTransferStrings();
  return (
    <Row wrap gap={8}>
      {RESOLUTIONS.map((status) => (
        <ReasonAction
          key={status}
          label={t(`deposits.${status}`)}
          message={t(`deposits.${status}Message`)}
          variant={status === 'returned' ? 'primary' : 'neutral'}
          run={({ reason }) =>
            api.put('/api/staff/unmatched-deposits/{id}/resolution', {
              params: { path: { id } },
              body: { status, reason },
            })
          }
        />
      ))}
      {attemptId !== null && <EnterAccountAction attemptId={attemptId} />}
    </Row>
  );
}

function DepositPage({ deposit }: { deposit: Deposit }) {
  const t = useStaffTransferStrings();
  const tTransfer = useTransferStrings();
  const format = useFormat();
  const isOpen = deposit.resolution === null;
  return (
    <ConsolePage
      title={t(`results.${deposit.outcome}`)}
      bottomBar={isOpen && <DepositActions deposit={deposit} />}
    >
      <KeyValue strong label={t('amount')} value={format.won(deposit.amountWon)} />
      <KeyValue label={t('status')} value={t(`deposits.statuses.${deposit.resolution ?? 'open'}`)} />
      <KeyValue label={t('dueOn')} value={format.day(deposit.dueOn)} />
      <KeyValue label={t('depositor')} value={deposit.depositorName} />
      <KeyValue label={t('depositedAt')} value={format.dateTime(deposit.depositedAt)} />
      <KeyValue label={tTransfer('accountNumber')} value={deposit.accountNumber} />
      <OrderLinkRow {...deposit} />
      {isOpen && deposit.attemptId !== null && (
        <PayoutAccount account={deposit.refundAccount} amountWon={deposit.amountWon} />
      )}
    </ConsolePage>
  );
}

export default function UnmatchedDepositsSection() {
  const t = useStaffTransferStrings();
  const format = useFormat();
  const options = STATUSES.map((value) => ({ value, label: t(`deposits.statuses.${value}`) }));
  return (
    <RecordList
      isQueue
      queryKey={queryKey}
      emptyTitle={t('deposits.empty')}
      filters={{ status: { label: t('status'), required: true, options } }}
      fetchPage={(query) => api.get('/api/staff/unmatched-deposits', { params: { query } })}
      columns={[
        { title: t('amount'), render: (deposit) => format.won(deposit.amountWon) },
        { title: t('deposits.cause'), render: (deposit) => t(`results.${deposit.outcome}`) },
        { title: t('depositor'), render: (deposit) => deposit.depositorName },
        {
          title: t('depositedAt'),
          tableOnly: true,
          render: (deposit) => format.dateTime(deposit.depositedAt),
        },
        {
          title: t('dueOn'),
          render: (deposit) => deposit.resolution === null && <DueBadge day={deposit.dueOn} />,
        },
      ]}
      renderDetail={(id) => (
        <RecordDetail
          id={id}
          queryKey={queryKey}
          load={() => api.get('/api/staff/unmatched-deposits/{id}', { params: { path: { id } } })}
        >
          {(deposit) => <DepositPage deposit={deposit} />}
        </RecordDetail>
      )}
    />
  );
}
