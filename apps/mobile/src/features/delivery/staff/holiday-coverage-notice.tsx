import { useQuery } from '@tanstack/react-query';
import { api } from '../../../platform/api';
import { Notice } from '../../../ui/notice';
import { useHolidayStrings } from './strings';

export function HolidayCoverageNotice() {
  const t = useHolidayStrings();
  const { data: coverage } = useQuery({
    queryKey: ['staff', 'holiday-coverage'],
    queryFn: ({ signal }) => api.get('/api/staff/holiday-coverage', { signal }),
  });
  if (!coverage || coverage.isSufficient) return null;
  return <Notice tone="warning" message={t('coverageWarning', { count: coverage.coveredDayCount })} />;
}
