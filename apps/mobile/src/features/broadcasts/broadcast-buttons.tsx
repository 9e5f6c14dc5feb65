import type { BroadcastStatus } from '@mall/core/broadcasts/schedule';
import Bell from 'lucide-react-native/icons/bell';
import Check from 'lucide-react-native/icons/check';
import { useRequireSignIn } from '../../platform/session';
import { Button } from '../../ui/button';
import { usePurchase } from '../cart/use-purchase';
import type { ProductCardData } from '../offers/queries';
import { useAlarms, useSetAlarm, type Airing } from './queries';
import { useBroadcastStrings } from './strings';

export function AlarmButton({ broadcast, flex }: { broadcast: Airing; flex?: boolean }) {
  const t = useBroadcastStrings();
  const requireSignIn = useRequireSignIn();
  const setAlarm = useSetAlarm(broadcast.id);
  const isSet = useAlarms().data?.some(({ id }) => id === broadcast.id) ?? false;
  const label = t(isSet ? 'alarm.isSet' : 'alarm.set');
  return (
    <Button
      flex={flex}
      size="small"
      variant={isSet ? 'neutral' : 'outline'}
      icon={isSet ? Check : Bell}
      label={label}
      aria-label={`${label}, ${broadcast.title}`}
      loading={setAlarm.isPending}
      requiresNetwork
      onPress={() => requireSignIn(() => setAlarm.mutate(!isSet))}
    />
  );
}

interface OrderButtonProps {
  product: ProductCardData;
  broadcastId: string;
  status: BroadcastStatus;
  size?: 'large' | 'small';
  flex?: boolean;
}

/** "Pre-order" before the broadcast and "Buy" from its start. */
export function OrderButton({ product, broadcastId, status, size = 'small', flex }: OrderButtonProps) {
  const t = useBroadcastStrings();
  const { startPurchase, purchaseSheet } = usePurchase();
  const label = product.isSoldOut ? t('soldOut') : t(status === 'upcoming' ? 'preorder' : 'buy');
  return (
    <>
      <Button
        flex={flex}
        size={size}
        variant={size === 'large' ? 'primary' : 'secondary'}
        label={label}
        aria-label={`${label}, ${product.title}`}
        disabled={product.isSoldOut}
        requiresNetwork
        opensView
        onPress={() => startPurchase('buy', product, { broadcastId })}
      />
      {purchaseSheet}
    </>
  );
}
