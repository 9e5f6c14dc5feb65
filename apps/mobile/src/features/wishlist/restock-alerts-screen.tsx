import Bell from 'lucide-react-native/icons/bell';
import { Screen } from '../../ui/screen';
import { useSavedProducts, useSetSaved } from './queries';
import { RemovableProductList } from './removable-product-list';
import { useWishlistStrings } from './strings';

export default function RestockAlertsScreen() {
  const t = useWishlistStrings();
  const query = useSavedProducts('restockAlerts');
  const setSaved = useSetSaved('restockAlerts');
  return (
    <Screen title={t('restockAlerts.title')} scroll={false}>
      <RemovableProductList
        name="restockAlerts"
        emptyIcon={Bell}
        query={query}
        onRemove={(productId) => setSaved.mutate({ productId, isSaved: false })}
      />
    </Screen>
  );
}
