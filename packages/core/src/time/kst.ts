import { DAY_MS, HOUR_MS, MINUTE_MS } from './durations.ts';

// KST has no daylight saving, so a fixed offset replaces Intl, whose date parts are unreliable on Hermes.
const KST_OFFSET_MS = 9 * HOUR_MS;

/** A KST calendar day, such as `2027-01-11`. Days compare correctly as strings. */
export type Day = string;

export interface KstParts {
  year: number;
  /** 1 to 12. */
  month: number;
  /** 1 to 31. */
  day: number;
  /** 0 (Sunday) to 6 (Saturday). */
  weekday: number;
  hour: number;
  minute: number;
  second: number;
}

/** Returns a Date whose UTC fields read as the KST wall clock at `instant`. */
function shiftToKst(instant: Date): Date {
  return new Date(instant.getTime() + KST_OFFSET_MS);
}

export function getKstParts(instant: Date): KstParts {
  const shifted = shiftToKst(instant);
  return {
    year: shifted.getUTCFullYear(),
    month: shifted.getUTCMonth() + 1,
    day: shifted.getUTCDate(),
    weekday: shifted.getUTCDay(),
    hour: shifted.getUTCHours(),
    minute: shifted.getUTCMinutes(),
    second: shifted.getUTCSeconds(),
  };
}

export function getKstDay(instant: Date): Day {
  return shiftToKst(instant).toISOString().slice(0, 10);
}

/** Returns the instant at which the KST wall clock shows `hour`:`minute` on `day`. */
export function getKstInstant(day: Day, hour = 0, minute = 0): Date {
  return new Date(Date.parse(`${day}T00:00:00Z`) - KST_OFFSET_MS + hour * HOUR_MS + minute * MINUTE_MS);
}

export function getDayParts(day: Day): KstParts {
  return getKstParts(getKstInstant(day));
}

export function addDays(day: Day, dayCount: number): Day {
  return getKstDay(new Date(getKstInstant(day).getTime() + dayCount * DAY_MS));
}

/** Negative when `to` is before `from`. */
export function countDaysBetween(from: Day, to: Day): number {
  return (getKstInstant(to).getTime() - getKstInstant(from).getTime()) / DAY_MS;
}

/** Returns 00:00 KST of the day `dayOffset` days after the one that contains `instant`. */
export function getKstDayStart(instant: Date, dayOffset = 0): Date {
  return getKstInstant(addDays(getKstDay(instant), dayOffset));
}

/** Returns 00:00 KST on the 1st of the month `monthOffset` months after the one that contains `instant`. */
export function getKstMonthStart(instant: Date, monthOffset = 0): Date {
  const { year, month } = getKstParts(instant);
  return new Date(Date.UTC(year, month - 1 + monthOffset, 1) - KST_OFFSET_MS);
}

/** Returns the KST month, such as `2027-01`. */
export function getKstMonth(instant: Date): string {
  return getKstDay(instant).slice(0, 7);
}
