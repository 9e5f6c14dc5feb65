import { useQuery } from '@tanstack/react-query';
import { api } from '../../../platform/api';
import type { ScreenProps } from '../../../platform/navigation';
import { Notice } from '../../../ui/notice';
import { QueryView } from '../../../ui/query-view';
import { Screen } from '../../../ui/screen';
import { ProductSections } from '../product/product-sections';
import { useStorefrontEditorStrings } from './strings';

export default function ProductPreviewScreen({ route }: ScreenProps<'ProductPreview'>) {
  const t = useStorefrontEditorStrings();
  const id = route.params.productId;
  const query = useQuery({
    queryKey: ['staff', 'product-preview', id],
    queryFn: ({ signal }) =>
      api.get('/api/staff/products/{id}/preview', { params: { path: { id } }, signal }),
    gcTime: 0,
  });
  return (
    <Screen title={t('preview')} bottomBar={<Notice tone="brand" message={t('previewNotice')} />}>
      <QueryView query={query}>
        {(product) => <ProductSections product={product} refetch={query.refetch} />}
      </QueryView>
    </Screen>
  );
}
