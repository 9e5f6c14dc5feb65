import { MAX_DESCRIPTION_LENGTH, productInputSchema } from '@mall/core/contract/catalog-staff';
import { shippingTypeSchema } from '@mall/core/contract/fields';
import Eye from 'lucide-react-native/icons/eye';
import { api } from '../../../platform/api';
import { useAppNavigation } from '../../../platform/navigation';
import { Button } from '../../../ui/button';
import type { FieldList } from '../../console/form/field-descriptor';
import { RecordForm } from '../../console/record-form';
import { NEW_RECORD_ID } from '../../console/use-console';
import { PicturesInput } from './picture-inputs';
import { emptyOption, toProductValues, type ProductValues } from './product-values';
import { StockPanel } from './stock-panel';
import { useCatalogEditorStrings } from './strings';
import { useStatusOptions } from './use-status-options';

function useProductFields(isNew: boolean): FieldList<ProductValues> {
  const t = useCatalogEditorStrings();
  const statusOptions = useStatusOptions();
  const shippingOptions = shippingTypeSchema.options.map((value) => ({
    value,
    label: t(`shippingTypes.${value}`),
  }));
  const openingStockField = {
    name: 'openingStock',
    type: 'number',
    label: t('product.openingStock'),
    half: true,
  } as const;

  return ({ options }) => [
    { name: 'title', type: 'text', label: t('product.title') },
    { name: 'code', type: 'text', label: t('product.code'), half: true },
    { name: 'status', type: 'select', label: t('product.status'), options: statusOptions, half: true },
    { name: 'categoryId', type: 'record', kind: 'categories', label: t('product.category'), half: true },
    { name: 'sellerId', type: 'record', kind: 'sellers', label: t('product.seller'), half: true },
    { name: 'listPrice', type: 'won', label: t('product.listPrice'), half: true },
    { name: 'salePrice', type: 'won', label: t('product.salePrice'), half: true },
    {
      name: 'images',
      type: 'custom',
      label: t('product.pictures'),
      hint: t('product.picturesHint'),
      render: (form) => <PicturesInput {...form.field('images')} />,
    },
    {
      name: 'description',
      type: 'multiline',
      label: t('product.description'),
      characterLimit: MAX_DESCRIPTION_LENGTH,
    },
    {
      name: 'shippingType',
      type: 'select',
      label: t('product.shippingType'),
      options: shippingOptions,
      half: true,
    },
    {
      name: 'leadDays',
      type: 'number',
      label: t('product.leadDays'),
      unit: t('product.leadDaysUnit'),
      half: true,
    },
    {
      name: 'perMemberLimit',
      type: 'number',
      label: t('product.perMemberLimit'),
      hint: t('product.perMemberLimitHint'),
      half: true,
    },
    { ...openingStockField, hidden: !isNew || options.length > 0 },
    {
      name: 'options',
      type: 'rows',
      label: t('product.option'),
      addLabel: t('product.addOption'),
      emptyRow: emptyOption,
      fields: [
        { name: 'label', type: 'text', label: t('product.optionLabel'), half: !isNew },
        { name: 'extraPrice', type: 'won', label: t('product.extraPrice'), half: true },
        { ...openingStockField, hidden: !isNew },
      ],
    },
  ];
}

export function ProductForm({ id }: { id: string }) {
  const t = useCatalogEditorStrings();
  const navigation = useAppNavigation();
  const fields = useProductFields(id === NEW_RECORD_ID);
  const params = { path: { id } };
  return (
    <RecordForm
      id={id}
      queryKey={['staff', 'products']}
      load={() => api.get('/api/staff/products/{id}', { params })}
      schema={productInputSchema}
      messages={{ salePrice: t('product.salePriceTooHigh'), options: t('product.duplicateOption') }}
      inUseMessage={t('product.inUse')}
      toValues={toProductValues}
      getTitle={(product) => product?.title ?? t('product.create')}
      fields={fields}
      renderActions={() => (
        <Button
          variant="text"
          size="small"
          icon={Eye}
          label={t('product.preview')}
          onPress={() => navigation.push('ProductPreview', { productId: id })}
        />
      )}
      renderHeader={(product) => product && <StockPanel product={product} />}
      create={(body, header) => api.post('/api/staff/products', { params: { header }, body })}
      update={(body, { version }) =>
        api.put('/api/staff/products/{id}', { params, body: { ...body, version } })
      }
      remove={() => api.delete('/api/staff/products/{id}', { params })}
    />
  );
}
