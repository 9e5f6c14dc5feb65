import { getKstDay, type Day } from '@mall/core/time/kst';
import { getServerNow } from '../../../platform/api';
import { Badge } from '../../../ui/badge';
import { useFormat } from '../../../ui/format';
import { useStaffOrderStrings } from './strings';

export function DueBadge({ day }: { day: Day }) {
  const t = useStaffOrderStrings();
  const format = useFormat();
  const isOverdue = day < getKstDay(getServerNow());
  return (
    <Badge
      tone={isOverdue ? 'warning' : 'neutral'}
      label={t(isOverdue ? 'overdue' : 'due', { day: format.day(day) })}
    />
  );
}
