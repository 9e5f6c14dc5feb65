import type { ApiResponse } from '@mall/mobile/src/platform/api';
import { Button } from '@mall/mobile/src/ui/button';
import { WonField } from '@mall/mobile/src/ui/form/number-field';
import { FormError } from '@mall/mobile/src/ui/form/form-error';
import { TextField } from '@mall/mobile/src/ui/form/text-field';
import { useForm } from '@mall/mobile/src/ui/form/use-form';
import { useFormat } from '@mall/mobile/src/ui/format';
import { ListRow } from '@mall/mobile/src/ui/list-row';
import { Text } from '@mall/mobile/src/ui/text';
import { showToast } from '@mall/mobile/src/ui/toast';
import { depositReportSchema } from '@mall/core/contract/bank-transfers';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useDevStrings } from '../strings';
import { getDevRoute, sendToDevRoute } from './call-dev-route';

const depositSchema = depositReportSchema.pick({ accountNumber: true, amountWon: true });
const EMPTY_DEPOSIT: { accountNumber: string; amountWon: number | null } = {
  accountNumber: '',
  amountWon: null,
};

export function BankSection() {
  const t = useDevStrings();
  const format = useFormat();
  const queryClient = useQueryClient();
  const { data: transfers } = useQuery({
    queryKey: ['dev', 'bank-transfers'],
    queryFn: () => getDevRoute<ApiResponse<'/api/staff/bank-transfers'>>('/dev/bank/transfers'),
    gcTime: 0,
  });
  const form = useForm({
    schema: depositSchema,
    initialValues: EMPTY_DEPOSIT,
    onSubmit: async (deposit) => {
      await sendToDevRoute('POST', '/dev/bank/deposits', deposit);
      showToast(t('bank.deposited'));
      await queryClient.invalidateQueries();
    },
  });

  return (
    <>
      <Text variant="caption" color="textMuted">
        {t('bank.note')}
      </Text>
      {transfers?.items.map(({ id, accountNumber, amountWon, buyerName }) => (
        <ListRow
          key={id}
          title={accountNumber}
          description={buyerName ?? undefined}
          value={format.won(amountWon)}
          onPress={() => form.setValues({ accountNumber, amountWon })}
        />
      ))}
      <TextField label={t('bank.accountNumber')} kind="digits" {...form.field('accountNumber')} />
      <WonField label={t('bank.amount')} {...form.field('amountWon')} />
      <FormError form={form} />
      <Button label={t('bank.deposit')} loading={form.isSubmitting} onPress={form.submit} />
    </>
  );
}
