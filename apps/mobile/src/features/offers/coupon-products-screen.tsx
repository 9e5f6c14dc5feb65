import { openTab, type ScreenProps } from '../../platform/navigation';
import { EmptyState } from '../../ui/empty-state';
import { Screen } from '../../ui/screen';
import { useCouponStrings } from '../coupons/strings';
import { ProductGrid } from './product-grid';
import { useCouponProducts } from './queries';

export default function CouponProductsScreen({ route }: ScreenProps<'CouponProducts'>) {
  const t = useCouponStrings();
  const productsQuery = useCouponProducts(route.params.couponId);
  return (
    <Screen title={t('couponProducts')} scroll={false}>
      <ProductGrid
        query={productsQuery}
        empty={
          <EmptyState
            title={t('noCouponProducts')}
            action={{ label: t('browse'), onPress: () => openTab('Home') }}
          />
        }
      />
    </Screen>
  );
}
