import { useState } from 'react';
import { refundAccountSchema } from '@mall/core/contract/bank-transfers';
import { api } from '../../platform/api';
import { useSession } from '../../platform/session';
import { Button } from '../../ui/button';
import { ChipGroup } from '../../ui/chip';
import { FormSheet } from '../../ui/form/form-sheet';
import { TextField } from '../../ui/form/text-field';
import { useForm } from '../../ui/form/use-form';
import { useFormat } from '../../ui/format';
import { Divider, Stack } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Notice } from '../../ui/notice';
import { Section } from '../../ui/section';
import { useUiStrings } from '../../ui/strings';
import { refreshBankTransfers, type BankTransfer } from './queries';
import { useTransferStrings } from './strings';

// Not translated: staff choose the bank by this name in the mall's banking service.
const COMMON_BANKS = ['KB국민', '신한', '우리', '하나', 'NH농협', 'IBK기업', '카카오뱅크', '토스뱅크'];

function RefundAccountSheet({ orderId, onClose }: { orderId: string; onClose: () => void }) {
  const t = useTransferStrings();
  const tUi = useUiStrings();
  const { user } = useSession();
  const form = useForm({
    schema: refundAccountSchema,
    initialValues: { bankName: '', accountNumber: '', holderName: user?.name ?? '' },
    messages: { accountNumber: t('refund.invalidAccountNumber') },
    onSubmit: async (body) => {
      await api.put('/api/orders/{id}/refund-account', { params: { path: { id: orderId } }, body });
      await refreshBankTransfers();
      onClose();
    },
  });
  const bankField = form.field('bankName');
  return (
    <FormSheet title={t('refund.account')} submitLabel={tUi('save')} form={form} onClose={onClose}>
      <Stack gap={4}>
        <TextField label={t('bank')} {...bankField} />
        <ChipGroup
          wrap
          label={t('refund.commonBanks')}
          options={COMMON_BANKS.map((name) => ({ value: name, label: name }))}
          value={bankField.value}
          onChange={bankField.onChange}
        />
      </Stack>
      <TextField
        label={t('accountNumber')}
        kind="digits"
        hint={t('refund.hint')}
        {...form.field('accountNumber')}
      />
      <TextField label={t('holder')} kind="name" {...form.field('holderName')} />
    </FormSheet>
  );
}

export function RefundAccountSection({ orderId, transfer }: { orderId: string; transfer: BankTransfer }) {
  const t = useTransferStrings();
  const format = useFormat();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { refundAccount: account } = transfer;
  return (
    <>
      <Divider band />
      <Section title={t('refund.title', { amount: format.won(transfer.owedWon) })}>
        {transfer.unmatchedDeposits.map(({ id, outcome, amountWon }) =>
          outcome === 'matched' || outcome === 'unknownAccount' ? null : (
            <Notice
              key={id}
              tone="warning"
              message={t(`unmatched.${outcome}`, { amount: format.won(amountWon) })}
            />
          ),
        )}
        {account ? (
          <ListRow
            title={t('refund.account')}
            description={`${account.bankName} ****${account.lastDigits} · ${account.holderName}`}
            onPress={() => setIsSheetOpen(true)}
          />
        ) : (
          <Button label={t('refund.enter')} onPress={() => setIsSheetOpen(true)} />
        )}
      </Section>
      {isSheetOpen && <RefundAccountSheet orderId={orderId} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
