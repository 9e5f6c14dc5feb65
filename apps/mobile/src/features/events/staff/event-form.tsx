import { eventInputSchema, MAX_EXPERIENCE_GROUP_CAPACITY } from '@mall/core/contract/events';
import { getKstDayStart } from '@mall/core/time/kst';
import { api, getServerNow, type ApiBody } from '../../../platform/api';
import { RecordForm } from '../../console/record-form';
import { useLevelName } from '../../coupons/use-level-name';
import { useEventStrings } from '../strings';
import { STAFF_EVENTS_KEY, type StaffEvent } from './queries';
import { ResultsCard } from './results-card';
import { useEventEditorStrings } from './strings';

const DEFAULT_CAPACITY = 10;
const DEFAULT_DURATION_DAYS = 8;

function toValues(event?: StaffEvent): ApiBody<'/api/staff/events'> {
  const now = new Date(getServerNow());
  return {
    type: event?.type ?? 'event',
    title: event?.title ?? '',
    description: event?.description ?? '',
    levelRequired: event?.levelRequired ?? null,
    capacity: event?.capacity ?? DEFAULT_CAPACITY,
    opensAt: event?.opensAt ?? getKstDayStart(now).toISOString(),
    applyUntil: event?.applyUntil ?? getKstDayStart(now, DEFAULT_DURATION_DAYS).toISOString(),
    productId: event?.productId ?? null,
    couponId: event?.couponId ?? null,
    couponTiming: event?.couponTiming ?? 'selection',
  };
}

export function EventForm({ id }: { id: string }) {
  const t = useEventEditorStrings();
  const tEvents = useEventStrings();
  const getLevelName = useLevelName();
  const params = { path: { id } };
  const typeOptions = (['event', 'experienceGroup'] as const).map((value) => ({
    value,
    label: tEvents(`types.${value}`),
  }));
  const levelOptions = (['silver', 'gold', 'vip'] as const).map((value) => ({
    value,
    label: getLevelName(value),
  }));
  const timingOptions = (['entry', 'selection'] as const).map((value) => ({
    value,
    label: tEvents(`couponTimings.${value}`),
  }));

  return (
    <RecordForm
      id={id}
      queryKey={STAFF_EVENTS_KEY}
      load={() => api.get('/api/staff/events/{id}', { params })}
      schema={eventInputSchema}
      messages={{
        applyUntil: t('endsTooEarly'),
        capacity: t('capacityTooLarge', { limit: MAX_EXPERIENCE_GROUP_CAPACITY }),
        productId: t('invalidProduct'),
        couponId: t('invalidCoupon'),
      }}
      toValues={toValues}
      getTitle={(event) => event?.title ?? t('create')}
      renderHeader={(event) => event && <ResultsCard event={event} />}
      fields={(values) => [
        { name: 'type', type: 'select', label: t('type'), options: typeOptions },
        { name: 'title', type: 'text', label: t('title') },
        { name: 'description', type: 'multiline', label: t('description') },
        {
          name: 'productId',
          type: 'record',
          kind: 'products',
          label: t('product'),
          hint: t('productHint'),
          hidden: values.type === 'event',
        },
        { name: 'opensAt', type: 'dateTime', label: t('opensAt'), half: true },
        { name: 'applyUntil', type: 'dateTime', label: t('applyUntil'), half: true },
        { name: 'capacity', type: 'number', label: t('capacity'), half: true },
        {
          name: 'levelRequired',
          type: 'select',
          label: t('level'),
          hint: t('levelHint'),
          options: levelOptions,
          nullable: true,
          half: true,
        },
        { name: 'couponId', type: 'record', kind: 'coupons', label: t('coupon'), nullable: true },
        {
          name: 'couponTiming',
          type: 'select',
          label: t('couponTiming'),
          options: timingOptions,
          hidden: values.couponId === null,
        },
      ]}
      create={(body, header) => api.post('/api/staff/events', { params: { header }, body })}
      update={(body, { version }) =>
        api.put('/api/staff/events/{id}', { params, body: { ...body, version } })
      }
      remove={() => api.delete('/api/staff/events/{id}', { params })}
    />
  );
}
