import { bannerInputSchema, bannerLinkKindSchema } from '@mall/core/contract/banners';
import { getKstDayStart } from '@mall/core/time/kst';
import { api, getServerNow, type ApiResponse } from '../../../platform/api';
import { PictureInput } from '../../catalog/staff/picture-inputs';
import type { FieldList } from '../../console/form/field-descriptor';
import { RecordForm } from '../../console/record-form';
import { useConsoleStrings } from '../../console/strings';
import { useStorefrontEditorStrings } from './strings';

const recordKinds = { product: 'products', category: 'categories', event: 'events' } as const;

function toValues(banner: ApiResponse<'/api/staff/banners/{id}'> | undefined) {
  return {
    title: banner?.title ?? '',
    subtitle: banner?.subtitle ?? '',
    image: banner?.image ?? null,
    linkKind: banner?.linkKind ?? 'product',
    linkId: banner?.linkId ?? null,
    startsAt: banner?.startsAt ?? getKstDayStart(getServerNow()).toISOString(),
    endsAt: banner?.endsAt ?? null,
    position: banner?.position ?? 0,
  };
}

function useBannerFields(): FieldList<ReturnType<typeof toValues>> {
  const t = useStorefrontEditorStrings();
  const tConsole = useConsoleStrings();
  const linkKinds = bannerLinkKindSchema.options.map((value) => ({ value, label: t(`linkKinds.${value}`) }));
  return ({ linkKind }) => [
    { name: 'title', type: 'multiline', label: t('title') },
    { name: 'subtitle', type: 'text', label: t('subtitle') },
    {
      name: 'image',
      type: 'custom',
      label: t('picture'),
      hint: t('pictureHint'),
      render: (form) => <PictureInput {...form.field('image')} />,
    },
    {
      name: 'linkKind',
      type: 'select',
      label: t('linkKind'),
      options: linkKinds,
      clears: 'linkId',
      half: true,
    },
    {
      name: 'linkId',
      type: 'record',
      kind: recordKinds[linkKind],
      label: t(`linkKinds.${linkKind}`),
      hint: linkKind === 'product' ? t('productLinkHint') : undefined,
      half: true,
    },
    { name: 'startsAt', type: 'dateTime', label: t('startsAt'), half: true },
    {
      name: 'endsAt',
      type: 'dateTime',
      label: t('endsAt'),
      hint: t('endsAtHint'),
      nullable: true,
      half: true,
    },
    {
      name: 'position',
      type: 'number',
      label: tConsole('form.position'),
      hint: tConsole('form.positionHint'),
    },
  ];
}

export function BannerForm({ id }: { id: string }) {
  const t = useStorefrontEditorStrings();
  const fields = useBannerFields();
  const params = { path: { id } };
  return (
    <RecordForm
      id={id}
      queryKey={['staff', 'banners']}
      load={() => api.get('/api/staff/banners/{id}', { params })}
      schema={bannerInputSchema}
      messages={{ endsAt: t('invalidEnd') }}
      toValues={toValues}
      getTitle={(banner) => banner?.title ?? t('create')}
      fields={fields}
      create={(body, header) => api.post('/api/staff/banners', { params: { header }, body })}
      update={(body, { version }) =>
        api.put('/api/staff/banners/{id}', { params, body: { ...body, version } })
      }
      remove={() => api.delete('/api/staff/banners/{id}', { params })}
    />
  );
}
