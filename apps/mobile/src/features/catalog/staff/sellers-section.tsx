import { sellerInputSchema } from '@mall/core/contract/catalog-staff';
import { api, type ApiResponse } from '../../../platform/api';
import { useFormat } from '../../../ui/format';
import { RecordForm } from '../../console/record-form';
import { RecordList } from '../../console/record-list';
import { useSellerStrings } from '../seller-strings';
import { useCatalogEditorStrings } from './strings';

const SELLERS_KEY = ['staff', 'sellers'];

function toValues(seller: ApiResponse<'/api/staff/sellers/{id}'> | undefined) {
  return {
    name: seller?.name ?? '',
    representative: seller?.representative ?? '',
    businessNumber: seller?.businessNumber ?? '',
    mailOrderNumber: seller?.mailOrderNumber ?? '',
    address: seller?.address ?? '',
    phone: seller?.phone ?? '',
    email: seller?.email ?? '',
  };
}

function SellerForm({ id }: { id: string }) {
  const t = useCatalogEditorStrings();
  const tSeller = useSellerStrings();
  const params = { path: { id } };
  return (
    <RecordForm
      id={id}
      queryKey={SELLERS_KEY}
      load={() => api.get('/api/staff/sellers/{id}', { params })}
      schema={sellerInputSchema}
      messages={{ businessNumber: t('seller.invalidBusinessNumber'), phone: t('seller.invalidPhone') }}
      inUseMessage={t('seller.inUse')}
      toValues={toValues}
      getTitle={(seller) => seller?.name ?? t('seller.create')}
      fields={[
        { name: 'name', type: 'text', label: tSeller('name'), half: true },
        { name: 'representative', type: 'text', label: tSeller('representative'), half: true },
        {
          name: 'businessNumber',
          type: 'text',
          kind: 'digits',
          label: tSeller('businessNumber'),
          half: true,
        },
        { name: 'mailOrderNumber', type: 'text', label: tSeller('mailOrderNumber'), half: true },
        { name: 'address', type: 'text', label: tSeller('address') },
        { name: 'phone', type: 'text', kind: 'phone', label: tSeller('phone'), half: true },
        { name: 'email', type: 'text', kind: 'email', label: tSeller('email'), half: true },
      ]}
      create={(body, header) => api.post('/api/staff/sellers', { params: { header }, body })}
      update={(body, { version }) =>
        api.put('/api/staff/sellers/{id}', { params, body: { ...body, version } })
      }
      remove={() => api.delete('/api/staff/sellers/{id}', { params })}
    />
  );
}

export default function SellersSection() {
  const t = useCatalogEditorStrings();
  const tSeller = useSellerStrings();
  const format = useFormat();
  return (
    <RecordList
      queryKey={SELLERS_KEY}
      searchLabel={t('seller.search')}
      fetchPage={(query) => api.get('/api/staff/sellers', { params: { query } })}
      columns={[
        { title: tSeller('name'), render: (seller) => seller.name },
        { title: tSeller('representative'), render: (seller) => seller.representative },
        { title: tSeller('businessNumber'), render: (seller) => seller.businessNumber, tableOnly: true },
        { title: tSeller('phone'), render: (seller) => format.phone(seller.phone) },
      ]}
      createLabel={t('seller.create')}
      renderDetail={(id) => <SellerForm id={id} />}
    />
  );
}
