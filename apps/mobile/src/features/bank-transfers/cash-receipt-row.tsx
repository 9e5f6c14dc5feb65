import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useState } from 'react';
import {
  cashReceiptInputSchema,
  cashReceiptPurposeSchema,
  type CashReceiptInput,
} from '@mall/core/contract/bank-transfers';
import { api } from '../../platform/api';
import { FormSheet } from '../../ui/form/form-sheet';
import { TextField } from '../../ui/form/text-field';
import { useForm } from '../../ui/form/use-form';
import { Divider, Stack } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { SegmentedTabs } from '../../ui/tabs';
import { GUTTER } from '../../ui/tokens';
import { refreshBankTransfers, type BankTransfer } from './queries';
import { useTransferStrings } from './strings';

const EMPTY_REQUEST: CashReceiptInput = { purpose: 'incomeDeduction', identifier: '' };

function CashReceiptSheet({ orderId, onClose }: { orderId: string; onClose: () => void }) {
  const t = useTransferStrings();
  const form = useForm({
    schema: cashReceiptInputSchema,
    initialValues: EMPTY_REQUEST,
    messages: { identifier: t('receipt.invalidIdentifier') },
    onSubmit: async (body) => {
      await api.put('/api/orders/{id}/cash-receipt', { params: { path: { id: orderId } }, body });
      await refreshBankTransfers();
      onClose();
    },
  });
  const { purpose } = form.values;
  return (
    <FormSheet title={t('receipt.title')} submitLabel={t('receipt.request')} form={form} onClose={onClose}>
      <SegmentedTabs
        label={t('receipt.purpose')}
        options={cashReceiptPurposeSchema.options.map((value) => ({
          value,
          label: t(`receipt.purposes.${value}`),
        }))}
        value={purpose}
        onChange={form.field('purpose').onChange}
      />
      <TextField
        label={t(`receipt.identifiers.${purpose}`)}
        kind={purpose === 'incomeDeduction' ? 'phone' : 'digits'}
        {...form.field('identifier')}
      />
    </FormSheet>
  );
}

export function CashReceiptRow({
  orderId,
  receipt,
}: {
  orderId: string;
  receipt: BankTransfer['cashReceipt'];
}) {
  const t = useTransferStrings();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const statusKey = receipt?.isIssued ? 'receipt.issued' : 'receipt.requested';
  return (
    <>
      <Divider band />
      <Stack paddingX={GUTTER} paddingY={4}>
        <ListRow
          icon={ReceiptText}
          title={t('receipt.title')}
          description={
            receipt ? `${t(`receipt.purposes.${receipt.purpose}`)} ****${receipt.lastDigits}` : undefined
          }
          value={t(receipt ? statusKey : 'receipt.request')}
          onPress={receipt?.isIssued ? undefined : () => setIsSheetOpen(true)}
        />
      </Stack>
      {isSheetOpen && <CashReceiptSheet orderId={orderId} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
