import { getKstDay, getKstParts, type Day } from '../time/kst.ts';

export const MINUTES_PER_DAY = 24 * 60;

interface OpeningHours {
  /** Minutes after 00:00 KST. */
  openingMinute: number;
  /** Exclusive. */
  closingMinute: number;
  opensOnWeekends: boolean;
  opensOnHolidays: boolean;
}

export function isChatOpen(hours: OpeningHours, holidays: ReadonlySet<Day>, now: Date): boolean {
  const { weekday, hour, minute } = getKstParts(now);
  if ((weekday === 0 || weekday === 6) && !hours.opensOnWeekends) return false;
  if (holidays.has(getKstDay(now)) && !hours.opensOnHolidays) return false;
  const minuteOfDay = hour * 60 + minute;
  return minuteOfDay >= hours.openingMinute && minuteOfDay < hours.closingMinute;
}

/** 570 is `09:30`. */
export function formatMinuteOfDay(minuteOfDay: number): string {
  return [Math.floor(minuteOfDay / 60), minuteOfDay % 60]
    .map((part) => String(part).padStart(2, '0'))
    .join(':');
}
