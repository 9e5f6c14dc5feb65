import { holidayInputSchema } from '@mall/core/contract/holidays';
import { api, type ApiResponse } from '../../../platform/api';
import { useFormat } from '../../../ui/format';
import { RecordForm } from '../../console/record-form';
import { RecordList } from '../../console/record-list';
import { HolidayCoverageNotice } from './holiday-coverage-notice';
import { useHolidayStrings } from './strings';

const HOLIDAYS_KEY = ['staff', 'holidays'];

function toValues(holiday: ApiResponse<'/api/staff/holidays/{id}'> | undefined) {
  return { name: holiday?.name ?? '', day: holiday?.day ?? null };
}

function HolidayForm({ id }: { id: string }) {
  const t = useHolidayStrings();
  const params = { path: { id } };
  return (
    <RecordForm
      id={id}
      queryKey={HOLIDAYS_KEY}
      load={() => api.get('/api/staff/holidays/{id}', { params })}
      schema={holidayInputSchema}
      toValues={toValues}
      getTitle={(holiday) => holiday?.name ?? t('create')}
      fields={[
        { name: 'name', type: 'text', label: t('name') },
        { name: 'day', type: 'date', label: t('day'), hint: t('dayHint') },
      ]}
      create={(body, header) => api.post('/api/staff/holidays', { params: { header }, body })}
      update={(body, { version }) =>
        api.put('/api/staff/holidays/{id}', { params, body: { ...body, version } })
      }
      remove={() => api.delete('/api/staff/holidays/{id}', { params })}
    />
  );
}

export default function HolidaysSection() {
  const t = useHolidayStrings();
  const format = useFormat();
  return (
    <RecordList
      queryKey={HOLIDAYS_KEY}
      header={<HolidayCoverageNotice />}
      searchLabel={t('search')}
      fetchPage={(query) => api.get('/api/staff/holidays', { params: { query } })}
      columns={[
        { title: t('name'), render: (holiday) => holiday.name },
        { title: t('day'), render: (holiday) => format.date(holiday.day) },
        { title: t('weekday'), render: (holiday) => format.weekday(holiday.day) },
      ]}
      createLabel={t('create')}
      renderDetail={(id) => <HolidayForm id={id} />}
    />
  );
}
