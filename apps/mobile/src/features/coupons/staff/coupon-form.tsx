import { couponKindSchema, couponSourceSchema, couponTargetSchema } from '@mall/core/contract/coupons';
import { couponInputSchema, lockedCouponTerms } from '@mall/core/contract/coupons-staff';
import { levelSchema } from '@mall/core/contract/fields';
import { getKstDayStart } from '@mall/core/time/kst';
import { api, getServerNow, type ApiResponse } from '../../../platform/api';
import { Notice } from '../../../ui/notice';
import type { FieldList } from '../../console/form/field-descriptor';
import { RecordForm } from '../../console/record-form';
import { useLevelName } from '../use-level-name';
import { useCouponEditorStrings } from './strings';

const DEFAULT_DURATION_DAYS = 30;

function toValues(coupon: ApiResponse<'/api/staff/coupons/{id}'> | undefined) {
  const now = getServerNow();
  return {
    name: coupon?.name ?? '',
    source: coupon?.source ?? 'product',
    appliesTo: coupon?.appliesTo ?? 'line',
    kind: coupon?.kind ?? 'amount',
    value: coupon?.value ?? null,
    maxDiscount: coupon?.maxDiscount ?? null,
    minOrder: coupon?.minOrder ?? 0,
    productScope: coupon?.productScope ?? null,
    levelRequired: coupon?.levelRequired ?? null,
    broadcastId: coupon?.broadcastId ?? null,
    validFrom: coupon?.validFrom ?? getKstDayStart(now).toISOString(),
    validTo: coupon ? coupon.validTo : getKstDayStart(now, DEFAULT_DURATION_DAYS).toISOString(),
    validDays: coupon?.validDays ?? null,
    perUserLimit: coupon?.perUserLimit ?? 1,
    totalLimit: coupon?.totalLimit ?? null,
  };
}

export function useSourceOptions() {
  const t = useCouponEditorStrings();
  return couponSourceSchema.options.map((value) => ({ value, label: t(`sources.${value}`) }));
}

function useCouponFields(): FieldList<ReturnType<typeof toValues>> {
  const t = useCouponEditorStrings();
  const getLevelName = useLevelName();
  const sources = useSourceOptions();
  const targets = couponTargetSchema.options.map((value) => ({ value, label: t(`targets.${value}`) }));
  const kinds = couponKindSchema.options.map((value) => ({ value, label: t(`kinds.${value}`) }));
  const levels = levelSchema.options.map((value) => ({ value, label: getLevelName(value) }));

  return ({ source, kind, maxDiscount, broadcastId }) => [
    { name: 'name', type: 'text', label: t('name') },
    { name: 'source', type: 'select', label: t('source'), options: sources, half: true },
    { name: 'appliesTo', type: 'select', label: t('appliesTo'), options: targets, half: true },
    { name: 'kind', type: 'select', label: t('kind'), options: kinds, half: true },
    kind === 'amount'
      ? { name: 'value', type: 'won', label: t('value'), half: true }
      : { name: 'value', type: 'number', unit: '%', label: t('value'), half: true },
    { name: 'minOrder', type: 'won', label: t('minOrder'), half: true },
    {
      name: 'maxDiscount',
      type: 'won',
      label: t('maxDiscount'),
      hint: t('noLimitHint'),
      hidden: kind === 'amount' && maxDiscount === null,
      half: true,
    },
    {
      name: 'productScope',
      type: 'records',
      kind: 'products',
      label: t('productScope'),
      hint: t('productScopeHint'),
      nullable: true,
    },
    { name: 'validFrom', type: 'dateTime', label: t('validFrom'), hidden: broadcastId !== null, half: true },
    {
      name: 'validTo',
      type: 'dateTime',
      label: t('validTo'),
      hidden: broadcastId !== null,
      nullable: true,
      half: true,
    },
    {
      name: 'broadcastId',
      type: 'record',
      kind: 'broadcasts',
      label: t('broadcast'),
      hint: t('broadcastHint'),
      nullable: true,
      half: true,
    },
    {
      name: 'validDays',
      type: 'number',
      unit: t('dayUnit'),
      label: t('validDays'),
      hint: t('validDaysHint'),
      half: true,
    },
    {
      name: 'levelRequired',
      type: 'select',
      label: t(source === 'monthly' ? 'exactLevel' : 'lowestLevel'),
      hint: t('levelHint'),
      options: levels,
      hidden: source === 'welcome' || source === 'event',
      nullable: true,
    },
    {
      name: 'perUserLimit',
      type: 'number',
      label: t('perUserLimit'),
      hidden: source !== 'product',
      half: true,
    },
    { name: 'totalLimit', type: 'number', label: t('totalLimit'), hint: t('noLimitHint'), half: true },
  ];
}

export function CouponForm({ id }: { id: string }) {
  const t = useCouponEditorStrings();
  const fields = useCouponFields();
  const params = { path: { id } };
  return (
    <RecordForm
      id={id}
      queryKey={['staff', 'coupons']}
      load={() => api.get('/api/staff/coupons/{id}', { params })}
      schema={couponInputSchema}
      messages={{ value: t('percentTooHigh'), validTo: t('invalidEnd') }}
      inUseMessage={t('inUse')}
      toValues={toValues}
      getTitle={(coupon) => coupon?.name ?? t('create')}
      fields={fields}
      listLockedFields={(coupon) => (coupon.isIssued ? lockedCouponTerms : [])}
      renderHeader={(coupon) => coupon?.isIssued && <Notice message={t('issuedNotice')} />}
      create={(body, header) => api.post('/api/staff/coupons', { params: { header }, body })}
      update={(body, { version }) =>
        api.put('/api/staff/coupons/{id}', { params, body: { ...body, version } })
      }
      remove={() => api.delete('/api/staff/coupons/{id}', { params })}
    />
  );
}
