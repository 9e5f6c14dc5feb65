import { Stack } from '../../ui/layout';
import { SelectChip } from '../../ui/select-chip';
import { useDashboardStrings } from './strings';

const DAY_COUNTS = [7, 30, 90];
export const DEFAULT_DAY_COUNT = 30;

export function PeriodChip({
  dayCount,
  onChange,
}: {
  dayCount: number;
  onChange: (dayCount: number) => void;
}) {
  const t = useDashboardStrings();
  const periods = DAY_COUNTS.map((count) => ({ value: count, label: t('lastDays', { count }) }));
  return (
    <Stack paddingX={12}>
      <SelectChip label={t('period')} options={periods} value={dayCount} onChange={onChange} />
    </Stack>
  );
}
