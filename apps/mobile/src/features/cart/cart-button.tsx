import ShoppingCart from 'lucide-react-native/icons/shopping-cart';
import { useAppNavigation } from '../../platform/navigation';
import { IconButton } from '../../ui/icon-button';
import { useCartLineCount } from './queries';
import { useCartStrings } from './strings';

/** The header's cart icon, with the number of lines. */
export function CartButton() {
  const t = useCartStrings();
  const navigation = useAppNavigation();
  const count = useCartLineCount();
  return (
    <IconButton
      icon={ShoppingCart}
      label={t('title')}
      count={count}
      opensView
      onPress={() => navigation.navigate('Cart')}
    />
  );
}
