import Clock from 'lucide-react-native/icons/clock';
import { SECOND_MS } from '@mall/core/time/durations';
import { useServerNow } from '../../platform/api';
import { useFormat } from '../../ui/format';
import { KeyValue } from '../../ui/key-value';
import { Divider } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { QueryView } from '../../ui/query-view';
import { Section } from '../../ui/section';
import { SkeletonList } from '../../ui/skeleton';
import type { Order } from '../orders/queries';
import { AccountCard } from './account-card';
import { CashReceiptRow } from './cash-receipt-row';
import { useBankTransfer, type BankTransfer } from './queries';
import { RefundAccountSection } from './refund-account-section';
import { useTransferStrings } from './strings';

function DepositInstructions({ transfer }: { transfer: BankTransfer }) {
  const t = useTransferStrings();
  const format = useFormat();
  const now = useServerNow(SECOND_MS);
  const remainingMs = Math.max(0, Date.parse(transfer.dueAt) - now.getTime());
  return (
    <>
      <Divider band />
      <Section title={t('instructions.title')}>
        <AccountCard account={transfer} amountWon={transfer.amountWon} />
        <KeyValue label={t('deadline')} value={format.dateTime(transfer.dueAt)} />
        <KeyValue label={t('instructions.timeLeft')} value={format.countdown(remainingMs)} color="warning" />
        <Notice icon={Clock} message={t('instructions.terms')} />
      </Section>
    </>
  );
}

/** Renders nothing unless the order is paid by bank transfer. */
export function BankTransferSection({ order }: { order: Order }) {
  const transferQuery = useBankTransfer(order);
  if (!transferQuery.isEnabled) return null;

  const isLive = order.deleteAt === null && order.status !== 'cancelled' && order.status !== 'returned';
  return (
    <QueryView query={transferQuery} skeleton={<SkeletonList rows={1} />}>
      {(transfer) => (
        <>
          {order.paymentStatus === 'awaitingDeposit' && <DepositInstructions transfer={transfer} />}
          {transfer.owedWon > 0 && <RefundAccountSection orderId={order.id} transfer={transfer} />}
          {isLive && <CashReceiptRow orderId={order.id} receipt={transfer.cashReceipt} />}
        </>
      )}
    </QueryView>
  );
}
