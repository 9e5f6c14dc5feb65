import { getKstDay, type Day } from '@mall/core/time/kst';
import { getServerNow } from '../../platform/api';
import { Badge } from '../../ui/badge';
import { useFormat } from '../../ui/format';
import { useConsoleStrings } from './strings';

export function DueBadge({ day }: { day: Day }) {
  const t = useConsoleStrings();
  const format = useFormat();
  const isOverdue = day < getKstDay(getServerNow());
  return (
    <Badge
      tone={isOverdue ? 'warning' : 'neutral'}
      label={t(isOverdue ? 'overdue' : 'due', { day: format.day(day) })}
    />
  );
}
