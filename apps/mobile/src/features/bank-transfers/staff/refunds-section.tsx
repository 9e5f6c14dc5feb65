import { api, type ApiResponse } from '../../../platform/api';
import { useFormat } from '../../../ui/format';
import { KeyValue } from '../../../ui/key-value';
import { Row } from '../../../ui/layout';
import { Notice } from '../../../ui/notice';
import { ActionButton } from '../../console/actions';
import { ConsolePage } from '../../console/console-page';
import { DueBadge } from '../../console/due-badge';
import { RecordDetail } from '../../console/record-detail';
import { RecordList } from '../../console/record-list';
import { EnterAccountAction, OrderLinkRow, PayoutAccount } from './payout-parts';
import { useStaffTransferStrings } from './strings';

const queryKey = ['staff', 'refunds'];

type Refund = ApiResponse<'/api/staff/refunds/{id}'>;

function getRefundStatus({ sentAt, hasAccount }: Pick<Refund, 'sentAt' | 'hasAccount'>) {
  if (sentAt !== null) return 'sent';
  return hasAccount ? 'ready' : 'needsAccount';
}

function RefundPage({ refund }: { refund: Refund }) {
  const t = useStaffTransferStrings();
  const format = useFormat();
  const amount = format.won(refund.amountWon);
  const isUnsent = refund.sentAt === null;
  return (
    <ConsolePage
      title={t(`refunds.statuses.${getRefundStatus(refund)}`)}
      bottomBar={
        isUnsent && (
          <Row wrap gap={8}>
            <ActionButton
              variant="primary"
              label={t('refunds.markSent')}
              message={t('refunds.markSentMessage', { amount })}
              disabled={!refund.hasAccount}
              run={() => api.post('/api/staff/refunds/{id}/sent', { params: { path: { id: refund.id } } })}
            />
            <EnterAccountAction attemptId={refund.attemptId} />
          </Row>
        )
      }
    >
      <KeyValue strong label={t('amount')} value={amount} />
      <KeyValue label={t('dueOn')} value={format.day(refund.dueOn)} />
      <OrderLinkRow {...refund} />
      {isUnsent && <PayoutAccount account={refund.refundAccount} amountWon={refund.amountWon} />}
      {refund.isCashReceiptIssued && <Notice message={t('refunds.receiptIssued')} />}
    </ConsolePage>
  );
}

export default function RefundsSection() {
  const t = useStaffTransferStrings();
  const format = useFormat();
  return (
    <RecordList
      isQueue
      queryKey={queryKey}
      emptyTitle={t('refunds.empty')}
      fetchPage={(query) => api.get('/api/staff/refunds', { params: { query } })}
      columns={[
        { title: t('amount'), render: (refund) => format.won(refund.amountWon) },
        { title: t('buyer'), render: (refund) => refund.buyerName },
        { title: t('orderNumber'), tableOnly: true, render: (refund) => refund.orderNumber },
        { title: t('status'), render: (refund) => t(`refunds.statuses.${getRefundStatus(refund)}`) },
        { title: t('dueOn'), render: (refund) => <DueBadge day={refund.dueOn} /> },
      ]}
      renderDetail={(id) => (
        <RecordDetail
          id={id}
          queryKey={queryKey}
          load={() => api.get('/api/staff/refunds/{id}', { params: { path: { id } } })}
        >
          {(refund) => <RefundPage refund={refund} />}
        </RecordDetail>
      )}
    />
  );
}
