import Heart from 'lucide-react-native/icons/heart';
import { Screen } from '../../ui/screen';
import { CartButton } from '../cart/cart-button';
import { useSavedProducts, useSetSaved } from './queries';
import { RemovableProductList } from './removable-product-list';
import { useWishlistStrings } from './strings';

export default function WishlistScreen() {
  const t = useWishlistStrings();
  const query = useSavedProducts('wishlist');
  const setSaved = useSetSaved('wishlist');
  return (
    <Screen title={t('wishlist.title')} scroll={false} actions={<CartButton />}>
      <RemovableProductList
        name="wishlist"
        emptyIcon={Heart}
        query={query}
        onRemove={(productId) => setSaved.mutate({ productId, isSaved: false })}
      />
    </Screen>
  );
}
