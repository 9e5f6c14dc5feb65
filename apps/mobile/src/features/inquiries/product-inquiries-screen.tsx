import type { ScreenProps } from '../../platform/navigation';
import { InquiryList } from './inquiry-list';
import { useProductInquiries } from './queries';
import { useInquiryStrings } from './strings';

export default function ProductInquiriesScreen({ route }: ScreenProps<'ProductInquiries'>) {
  const t = useInquiryStrings();
  const { productId } = route.params;
  const query = useProductInquiries(productId);
  return (
    <InquiryList
      title={t('productTitle')}
      emptyTitle={t('productEmpty')}
      query={query}
      productId={productId}
    />
  );
}
