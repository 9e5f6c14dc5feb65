import House from 'lucide-react-native/icons/house';
import PackageX from 'lucide-react-native/icons/package-x';
import { openTab, type ScreenProps } from '../../../platform/navigation';
import { EmptyState } from '../../../ui/empty-state';
import { IconButton } from '../../../ui/icon-button';
import { QueryView } from '../../../ui/query-view';
import { Screen } from '../../../ui/screen';
import { Skeleton, SkeletonList } from '../../../ui/skeleton';
import { CartButton } from '../../cart/cart-button';
import { useRecordProductView } from '../../wishlist/recently-viewed';
import { ProductSections } from './product-sections';
import { PurchaseBar } from './purchase-bar';
import { useProductDetail } from './queries';
import { useProductStrings } from './strings';

function ProductSkeleton() {
  return (
    <>
      <Skeleton aspectRatio={1} />
      <SkeletonList rows={2} />
    </>
  );
}

function ProductNotFound() {
  const t = useProductStrings();
  return (
    <EmptyState
      icon={PackageX}
      title={t('notFound')}
      message={t('notFoundMessage')}
      action={{ label: t('browse'), onPress: () => openTab('Home') }}
    />
  );
}

export default function ProductScreen({ route }: ScreenProps<'Product'>) {
  const { productId, broadcastId, liveStreamId } = route.params;
  const t = useProductStrings();
  const productQuery = useProductDetail(productId, broadcastId);
  const product = productQuery.data;
  useRecordProductView(product?.offer.id);

  return (
    <Screen
      title={product?.offer.title ?? t('title')}
      truncateTitle
      onRefresh={productQuery.refetch}
      actions={
        <>
          <IconButton icon={House} label={t('home')} opensView onPress={() => openTab('Home')} />
          <CartButton />
        </>
      }
      bottomBar={product && <PurchaseBar product={product} linkSource={{ broadcastId, liveStreamId }} />}
    >
      <QueryView query={productQuery} skeleton={<ProductSkeleton />}>
        {(data) =>
          data ? <ProductSections product={data} refetch={productQuery.refetch} /> : <ProductNotFound />
        }
      </QueryView>
    </Screen>
  );
}
