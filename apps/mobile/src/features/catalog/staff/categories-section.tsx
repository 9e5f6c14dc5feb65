import { categoryInputSchema } from '@mall/core/contract/catalog-staff';
import { api, type ApiResponse } from '../../../platform/api';
import { PictureCell } from '../../console/list/picture-cell';
import { RecordForm } from '../../console/record-form';
import { RecordList } from '../../console/record-list';
import { useConsoleStrings } from '../../console/strings';
import { PictureInput } from './picture-inputs';
import { useCatalogEditorStrings } from './strings';

const CATEGORIES_KEY = ['staff', 'categories'];

function toValues(category: ApiResponse<'/api/staff/categories/{id}'> | undefined) {
  return {
    name: category?.name ?? '',
    englishName: category?.englishName ?? '',
    image: category?.image ?? null,
    position: category?.position ?? 0,
  };
}

function CategoryForm({ id }: { id: string }) {
  const t = useCatalogEditorStrings();
  const tConsole = useConsoleStrings();
  const params = { path: { id } };
  return (
    <RecordForm
      id={id}
      queryKey={CATEGORIES_KEY}
      load={() => api.get('/api/staff/categories/{id}', { params })}
      schema={categoryInputSchema}
      inUseMessage={t('category.inUse')}
      toValues={toValues}
      getTitle={(category) => category?.name ?? t('category.create')}
      fields={[
        { name: 'name', type: 'text', label: t('category.name'), half: true },
        { name: 'englishName', type: 'text', label: t('category.englishName'), half: true },
        {
          name: 'image',
          type: 'custom',
          label: t('category.picture'),
          render: (form, path) => <PictureInput {...form.fieldAt<string | null>(path)} />,
        },
        {
          name: 'position',
          type: 'number',
          label: tConsole('form.position'),
          hint: tConsole('form.positionHint'),
        },
      ]}
      create={(body, header) => api.post('/api/staff/categories', { params: { header }, body })}
      update={(body, { version }) =>
        api.put('/api/staff/categories/{id}', { params, body: { ...body, version } })
      }
      remove={() => api.delete('/api/staff/categories/{id}', { params })}
    />
  );
}

export default function CategoriesSection() {
  const t = useCatalogEditorStrings();
  const tConsole = useConsoleStrings();
  return (
    <RecordList
      queryKey={CATEGORIES_KEY}
      searchLabel={t('category.search')}
      fetchPage={(query) => api.get('/api/staff/categories', { params: { query } })}
      columns={[
        { title: t('category.name'), render: ({ image, name }) => <PictureCell path={image} title={name} /> },
        { title: t('category.englishName'), render: (category) => category.englishName },
        { title: tConsole('form.position'), align: 'right', render: (category) => category.position },
      ]}
      createLabel={t('category.create')}
      renderDetail={(id) => <CategoryForm id={id} />}
    />
  );
}
