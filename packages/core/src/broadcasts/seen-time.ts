import { addDuration, MINUTE_MS } from '../time/durations.ts';
import { addDays, getKstDay, getKstInstant, type Day } from '../time/kst.ts';
import type { TimeSlot } from './schedule.ts';

export const seenTimePresets = ['justNow', 'hourAgo', 'lastNight'] as const;

/** An answer to "When did you see it?". */
export type SeenTime = (typeof seenTimePresets)[number] | { day: Day; hour: number };

const MARGIN_MS = 30 * MINUTE_MS;
const NIGHT_START_HOUR = 19;
const NIGHT_END_HOUR = 1;

/** The period to search. People remember times roughly, so it extends to both sides. */
export function getSeenPeriod(seenTime: SeenTime, now: Date): TimeSlot<Date> {
  const today = getKstDay(now);
  switch (seenTime) {
    case 'justNow':
      // The period is half-open, and must include a broadcast that starts at `now`.
      return { startsAt: addDuration(now, -MARGIN_MS), endsAt: addDuration(now, 1) };
    case 'hourAgo':
      return { startsAt: addDuration(now, -3 * MARGIN_MS), endsAt: addDuration(now, -MARGIN_MS) };
    case 'lastNight':
      return {
        startsAt: getKstInstant(addDays(today, -1), NIGHT_START_HOUR),
        endsAt: getKstInstant(today, NIGHT_END_HOUR),
      };
    default:
      return {
        startsAt: addDuration(getKstInstant(seenTime.day, seenTime.hour), -MARGIN_MS),
        endsAt: getKstInstant(seenTime.day, seenTime.hour + 1),
      };
  }
}
