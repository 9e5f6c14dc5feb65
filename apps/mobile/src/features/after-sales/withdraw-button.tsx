import { useMutation } from '@tanstack/react-query';
import { api, useIdempotencyKey } from '../../platform/api';
import { Button } from '../../ui/button';
import { askConfirmation } from '../../ui/confirm';
import { showErrorToast, showToast } from '../../ui/toast';
import { refreshOrders } from '../payments/refresh-orders';
import { useAfterSalesStrings } from './strings';

export function WithdrawButton({ claimId }: { claimId: string }) {
  const t = useAfterSalesStrings();
  const withIdempotencyKey = useIdempotencyKey();
  const withdrawClaim = useMutation({
    mutationFn: () =>
      withIdempotencyKey(claimId, (header) =>
        api.post('/api/order-claims/{id}/withdraw', { params: { header, path: { id: claimId } } }),
      ),
    onSuccess: () => showToast(t('withdraw.done')),
    onError: showErrorToast,
    onSettled: refreshOrders,
  });

  async function confirmWithdrawal() {
    const isConfirmed = await askConfirmation({
      title: t('withdraw.title'),
      confirmLabel: t('withdraw.action'),
      cancelLabel: t('withdraw.keep'),
    });
    if (isConfirmed) withdrawClaim.mutate();
  }

  return (
    <Button
      variant="outline"
      size="small"
      requiresNetwork
      label={t('withdraw.action')}
      loading={withdrawClaim.isPending}
      onPress={confirmWithdrawal}
    />
  );
}
