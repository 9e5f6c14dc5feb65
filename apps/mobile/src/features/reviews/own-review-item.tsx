import { useMutation } from '@tanstack/react-query';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { api } from '../../platform/api';
import { useAppNavigation } from '../../platform/navigation';
import { Button } from '../../ui/button';
import { askConfirmation } from '../../ui/confirm';
import { Row, Stack } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Pressable } from '../../ui/pressable';
import { useUiStrings } from '../../ui/strings';
import { showErrorToast, showToast } from '../../ui/toast';
import { useRefreshReviews, type OwnReview } from './queries';
import { ReviewItem } from './review-item';
import { ReviewedProduct } from './reviewed-product';
import { useReviewStrings } from './strings';
import { usePolicyAction } from './use-policy-action';

export function OwnReviewItem({ review }: { review: OwnReview }) {
  const { id, productId, orderLineId, hiddenReason } = review;
  const t = useReviewStrings();
  const tUi = useUiStrings();
  const navigation = useAppNavigation();
  const policyAction = usePolicyAction();
  const refreshReviews = useRefreshReviews();
  const deletion = useMutation({
    mutationFn: () => api.delete('/api/reviews/{id}', { params: { path: { id } } }),
    onSuccess: () => showToast(t('mine.deleted')),
    onError: showErrorToast,
    onSettled: refreshReviews,
  });

  async function confirmAndDelete() {
    const isConfirmed = await askConfirmation({
      title: t('mine.deleteTitle'),
      message: t('mine.deleteMessage'),
      confirmLabel: tUi('delete'),
      destructive: true,
    });
    if (isConfirmed) deletion.mutate();
  }

  return (
    <Stack gap={12} paddingY={16}>
      <Pressable role="link" onPress={() => navigation.push('Product', { productId })}>
        <ReviewedProduct title={review.title} image={review.image} />
      </Pressable>
      {hiddenReason !== null && (
        <Notice
          tone="warning"
          icon={EyeOff}
          title={t('mine.hidden')}
          message={hiddenReason}
          action={policyAction}
        />
      )}
      <ReviewItem review={review} />
      <Row gap={8} align="stretch">
        {orderLineId !== null && (
          <Button
            flex
            variant="outline"
            size="small"
            label={tUi('edit')}
            onPress={() => navigation.navigate('ReviewEditor', { orderLineId })}
          />
        )}
        <Button
          flex
          requiresNetwork
          variant="outline"
          size="small"
          label={tUi('delete')}
          loading={deletion.isPending}
          onPress={confirmAndDelete}
        />
      </Row>
    </Stack>
  );
}
