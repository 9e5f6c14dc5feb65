import { getServerNow } from '../../../platform/api';
import { Badge } from '../../../ui/badge';
import { useConsoleStrings } from '../strings';

interface Period {
  startsAt?: string;
  /** Exclusive. Null for no end. */
  endsAt: string | null;
}

const tones = { scheduled: 'warning', active: 'brand', ended: 'neutral' } as const;

function getPeriodStatus({ startsAt, endsAt }: Period, now: Date) {
  if (endsAt !== null && new Date(endsAt) <= now) return 'ended';
  return startsAt !== undefined && now < new Date(startsAt) ? 'scheduled' : 'active';
}

export function PeriodBadge(period: Period) {
  const t = useConsoleStrings();
  const status = getPeriodStatus(period, getServerNow());
  return <Badge label={t(`period.${status}`)} tone={tones[status]} />;
}
