import { useMutation } from '@tanstack/react-query';
import { useAppNavigation } from '../../platform/navigation';
import { Notice } from '../../ui/notice';
import { showErrorToast, showToast } from '../../ui/toast';
import { confirmPayment } from '../payments/confirm-payment';
import { useOrderStrings } from './strings';

/** For an attempt with no outcome, such as one whose payment step was closed together with the app. */
export function UnfinishedPaymentNotice({
  attemptId,
  onResolved,
}: {
  attemptId: string;
  onResolved?: () => void;
}) {
  const t = useOrderStrings();
  const navigation = useAppNavigation();
  const cancelPayment = useMutation({
    mutationFn: () => confirmPayment(attemptId, null),
    onError: showErrorToast,
    onSuccess({ status, orderId }) {
      if (status === 'paid' || status === 'unknown')
        showToast(t(`unfinished.${status}`), { isError: status === 'unknown' });
      if (status === 'paid') navigation.navigate('OrderDetail', { orderId });
      if (status !== 'unknown') onResolved?.();
    },
  });

  return (
    <Notice
      title={t('unfinished.title')}
      message={t('unfinished.message')}
      action={{ label: t('unfinished.cancel'), onPress: () => cancelPayment.mutate() }}
    />
  );
}
