import { addDuration } from '@mall/core/time/durations';
import { useFormat } from '../../ui/format';
import { useLevelName } from '../coupons/use-level-name';
import type { EventSummary } from './queries';
import { useEventStrings } from './strings';

export function useEventText() {
  const t = useEventStrings();
  const format = useFormat();
  const getLevelName = useLevelName();

  return ({ applyUntil, levelRequired }: EventSummary) => {
    // The deadline is exclusive. "Until Sunday 23:59" is not misread as "Until Monday 00:00" is.
    const lastInstant = addDuration(new Date(applyUntil), -1);
    return {
      deadline: t('until', { date: `${format.day(lastInstant)} ${format.time24(lastInstant)}` }),
      eligibility: levelRequired
        ? t('levelOrAbove', { level: getLevelName(levelRequired) })
        : t('allMembers'),
    };
  };
}
