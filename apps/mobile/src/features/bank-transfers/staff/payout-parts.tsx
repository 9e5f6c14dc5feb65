import { staffRefundAccountSchema, type RefundAccount } from '@mall/core/contract/bank-transfers';
import { api } from '../../../platform/api';
import { ListRow } from '../../../ui/list-row';
import { Notice } from '../../../ui/notice';
import { FormAction } from '../../console/actions';
import { useConsole } from '../../console/use-console';
import { AccountCard } from '../account-card';
import { useTransferStrings } from '../strings';
import { useStaffTransferStrings } from './strings';

export function OrderLinkRow({
  orderNumber,
  buyerName,
}: {
  orderNumber: string | null;
  buyerName: string | null;
}) {
  const t = useStaffTransferStrings();
  const { openSection } = useConsole();
  if (orderNumber === null) return null;
  return (
    <ListRow
      title={orderNumber}
      description={buyerName ?? undefined}
      value={t('openOrder')}
      onPress={() => openSection('orders', { search: orderNumber })}
    />
  );
}

export function PayoutAccount({ account, amountWon }: { account: RefundAccount | null; amountWon: number }) {
  const t = useStaffTransferStrings();
  return account ? (
    <AccountCard account={account} amountWon={amountWon} />
  ) : (
    <Notice tone="warning" message={t('refunds.noAccount')} />
  );
}

export function EnterAccountAction({ attemptId }: { attemptId: string }) {
  const t = useStaffTransferStrings();
  const tTransfer = useTransferStrings();
  return (
    <FormAction
      label={tTransfer('refund.enter')}
      schema={staffRefundAccountSchema}
      messages={{ accountNumber: tTransfer('refund.invalidAccountNumber') }}
      initialValues={{ bankName: '', accountNumber: '', holderName: '', reason: '' }}
      fields={[
        { name: 'bankName', type: 'text', label: tTransfer('bank') },
        { name: 'accountNumber', type: 'text', kind: 'digits', label: tTransfer('accountNumber') },
        { name: 'holderName', type: 'text', label: tTransfer('holder') },
        { name: 'reason', type: 'text', label: t('refunds.reason') },
      ]}
      run={(body) =>
        api.put('/api/staff/bank-transfers/{id}/refund-account', {
          params: { path: { id: attemptId } },
          body,
        })
      }
    />
  );
}
