import { formatMinuteOfDay } from '@mall/core/chat/opening-hours';
import type { ChatStatus } from './queries';
import { useChatStrings } from './strings';

export function useHoursText() {
  const t = useChatStrings();
  return ({ openingMinute, closingMinute, opensOnWeekends, opensOnHolidays }: ChatStatus['hours']) => {
    const times = `${formatMinuteOfDay(openingMinute)}–${formatMinuteOfDay(closingMinute)}`;
    const hours = t(opensOnWeekends ? 'hours.daily' : 'hours.weekdays', { times });
    return opensOnHolidays ? hours : t('hours.exceptHolidays', { hours });
  };
}
