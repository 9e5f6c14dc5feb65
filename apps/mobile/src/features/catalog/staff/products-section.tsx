import { api } from '../../../platform/api';
import { Badge } from '../../../ui/badge';
import { useFormat } from '../../../ui/format';
import { PictureCell } from '../../console/list/picture-cell';
import { RecordList } from '../../console/record-list';
import { useCategories } from '../queries';
import { useCategoryName } from '../use-category-name';
import { ProductForm } from './product-form';
import { useCatalogEditorStrings } from './strings';
import { useStatusOptions } from './use-status-options';

const statusTones = { draft: 'neutral', onSale: 'brand', soldOut: 'warning', hidden: 'neutral' } as const;

export default function ProductsSection() {
  const t = useCatalogEditorStrings();
  const format = useFormat();
  const getCategoryName = useCategoryName();
  const statusOptions = useStatusOptions();
  const categories = useCategories().data ?? [];
  const categoryOptions = categories.map((category) => ({
    value: category.id,
    label: getCategoryName(category),
  }));

  return (
    <RecordList
      queryKey={['staff', 'products']}
      searchLabel={t('product.search')}
      filters={{
        status: { label: t('product.status'), options: statusOptions },
        categoryId: { label: t('product.category'), options: categoryOptions },
      }}
      fetchPage={(query) => api.get('/api/staff/products', { params: { query } })}
      columns={[
        {
          title: t('product.title'),
          flex: 3.5,
          render: ({ image, title }) => <PictureCell path={image} title={title} />,
        },
        { title: t('product.code'), tableOnly: true, render: (product) => product.code },
        { title: t('product.seller'), tableOnly: true, render: (product) => product.sellerName },
        {
          title: t('product.status'),
          render: ({ status }) => <Badge label={t(`statuses.${status}`)} tone={statusTones[status]} />,
        },
        {
          title: t('product.salePrice'),
          flex: 1.2,
          align: 'right',
          render: (product) => format.won(product.salePrice),
        },
        { title: t('stock.title'), flex: 0.6, align: 'right', render: (product) => product.stock },
      ]}
      createLabel={t('product.create')}
      renderDetail={(id) => <ProductForm id={id} />}
    />
  );
}
