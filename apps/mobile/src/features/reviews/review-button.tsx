import { useAppNavigation } from '../../platform/navigation';
import { Button } from '../../ui/button';
import { useOrderReviewLines } from './queries';
import { useReviewStrings } from './strings';

/** "Write review" or "Edit review" for a line in order detail. The lines of an order share one request. */
export function ReviewButton({ orderId, orderLineId }: { orderId: string; orderLineId: string }) {
  const t = useReviewStrings();
  const navigation = useAppNavigation();
  const line = useOrderReviewLines(orderId).data?.find(({ id }) => id === orderLineId);
  if (!line) return null;
  const canWrite = line.isDelivered && !line.wasReviewed;
  if (!canWrite && !line.review) return null;

  return (
    <Button
      flex
      size="small"
      variant={canWrite ? 'secondary' : 'outline'}
      label={t(canWrite ? 'write' : 'edit')}
      onPress={() => navigation.navigate('ReviewEditor', { orderLineId })}
    />
  );
}
