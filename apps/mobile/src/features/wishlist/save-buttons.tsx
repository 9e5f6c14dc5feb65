import type { SavedProductKey } from '@mall/core/contract/wishlist';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import Heart from 'lucide-react-native/icons/heart';
import { navigationRef } from '../../platform/navigation';
import { useRequireSignIn } from '../../platform/session';
import { Button } from '../../ui/button';
import { IconButton } from '../../ui/icon-button';
import { showToast } from '../../ui/toast';
import { useConfirmAlert } from '../notifications/use-confirm-alert';
import { useIsSaved, useSetSaved } from './queries';
import { useWishlistStrings } from './strings';

/** `isSaved` follows a tap at once, and returns to the stored state if the request fails. */
function useSavedToggle(key: SavedProductKey, onAdded: () => unknown) {
  const requireSignIn = useRequireSignIn();
  const isStored = useIsSaved(key);
  const setSaved = useSetSaved(key.list, onAdded);
  const isSaved = setSaved.isPending ? setSaved.variables.isSaved : isStored;
  return {
    isSaved,
    toggleSaved: () => requireSignIn(() => setSaved.mutate({ productId: key.productId, isSaved: !isSaved })),
  };
}

export function WishButton({ productId }: { productId: string }) {
  const t = useWishlistStrings();
  const { isSaved, toggleSaved } = useSavedToggle({ list: 'wishlist', productId }, () =>
    showToast(t('wishlist.added'), {
      action: { label: t('wishlist.view'), onPress: () => navigationRef.navigate('Wishlist') },
    }),
  );
  return (
    <IconButton
      icon={Heart}
      filled={isSaved}
      color={isSaved ? 'brand' : 'text'}
      label={t(isSaved ? 'wishlist.remove' : 'wishlist.add')}
      onPress={toggleSaved}
    />
  );
}

export function RestockAlertButton({ productId, flex }: { productId: string; flex?: boolean }) {
  const t = useWishlistStrings();
  const confirmAlert = useConfirmAlert();
  const { isSaved, toggleSaved } = useSavedToggle({ list: 'restockAlerts', productId }, () =>
    confirmAlert(t('restockAlerts.added')),
  );
  return (
    <Button
      flex={flex}
      variant={isSaved ? 'secondary' : 'primary'}
      icon={isSaved ? BellOff : Bell}
      label={t(isSaved ? 'restockAlerts.remove' : 'restockAlerts.add')}
      requiresNetwork
      onPress={toggleSaved}
    />
  );
}
