import { daySchema } from '../contract/fields.ts';
import { addDuration, DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../time/durations.ts';
import { getKstInstant } from '../time/kst.ts';

const MONTH_NAMES = ['jan', 'feb', 'mar', 'apr', 'may', 'jun', 'jul', 'aug', 'sep', 'oct', 'nov', 'dec'];
const EXCEL_SERIAL_OF_2000 = 36_526;
const EXCEL_SERIAL_PATTERN = /^[4-6]\d{4}(\.\d+)?$/;
const WEEKDAY_PATTERN =
  /\([월화수목금토일]\)|[월화수목금토일]요일|\(?\b(mon|tue|wed|thu|fri|sat|sun)[a-z]*\)?,?/g;

const DATE_PATTERNS = [
  /^(?<year>\d{4}) ?[-./년] ?(?<month>\d{1,2}) ?[-./월] ?(?<day>\d{1,2})(?!\d) ?[.일]?/,
  /^(?<year>\d{4})(?<month>\d{2})(?<day>\d{2})/,
  /^(?<day>\d{1,2})[- ](?<monthName>[a-z]{3})[a-z]*[-,. ]+(?<year>\d{4})/,
  /^(?<monthName>[a-z]{3})[a-z]*\.? (?<day>\d{1,2}),? (?<year>\d{4})/,
  /^(?<first>\d{1,2})[-./] ?(?<second>\d{1,2})[-./] ?(?<year>\d{4})/,
];
const TWO_DIGIT_YEAR_PATTERN = /^\d{1,2}[-./] ?(\d{1,2}|[a-z]{3})[-./] ?\d{1,2}(?!\d)/;

const TIME_PATTERNS = [
  /^(?<hour>\d{1,2}):(?<minute>\d{2})(:(?<second>\d{2})(\.\d+)?)?$/,
  /^(?<hour>\d{1,2})시( ?(?<minute>\d{1,2})분)?( ?(?<second>\d{1,2})초)?$/,
  /^(?<hour>\d{2})(?<minute>\d{2})(?<second>\d{2})?$/,
];
const MERIDIEM_PATTERN = /오전|오후|am|pm/;
const ZONE_PATTERN = /(z|utc|kst|[+-]\d{2}:?\d{2})$/;
const ZONE_OFFSETS: Record<string, string> = { z: 'Z', utc: 'Z', kst: '+09:00' };

function findMatch(patterns: RegExp[], text: string): RegExpExecArray | undefined {
  return patterns.find((pattern) => pattern.test(text))?.exec(text) ?? undefined;
}

/** Undefined where the month and the day could be swapped, as in 01/02/2027. */
function getMonthAndDay(groups: Record<string, string | undefined>): [number, number] | undefined {
  if (groups.monthName) return [MONTH_NAMES.indexOf(groups.monthName) + 1, Number(groups.day)];
  if (groups.month) return [Number(groups.month), Number(groups.day)];
  const smaller = Math.min(Number(groups.first), Number(groups.second));
  const larger = Math.max(Number(groups.first), Number(groups.second));
  return larger > 12 || smaller === larger ? [smaller, larger] : undefined;
}

function parseTimeOfDayMs(text: string): number | undefined {
  if (text === '') return 0;
  const meridiem = MERIDIEM_PATTERN.exec(text)?.[0];
  const groups = findMatch(TIME_PATTERNS, text.replace(MERIDIEM_PATTERN, '').trim())?.groups;
  if (!groups) return undefined;

  let hour = Number(groups.hour);
  const minute = Number(groups.minute ?? 0);
  const second = Number(groups.second ?? 0);
  if ((meridiem === '오후' || meridiem === 'pm') && hour < 12) hour += 12;
  if ((meridiem === '오전' || meridiem === 'am') && hour === 12) hour = 0;
  if (hour > 23 || minute > 59 || second > 59) return undefined;
  return hour * HOUR_MS + minute * MINUTE_MS + second * SECOND_MS;
}

/** Reads a date with an optional time, to the second. It is in KST unless it names a zone. */
export function parseInstant(cell: string): Date | 'invalidDate' | 'ambiguousDate' {
  const text = cell.normalize('NFKC').toLowerCase().replace(WEEKDAY_PATTERN, ' ').replace(/\s+/g, ' ').trim();
  if (EXCEL_SERIAL_PATTERN.test(text)) {
    const seconds = Math.round(((Number(text) - EXCEL_SERIAL_OF_2000) * DAY_MS) / SECOND_MS);
    return addDuration(getKstInstant('2000-01-01'), seconds * SECOND_MS);
  }

  const match = findMatch(DATE_PATTERNS, text);
  if (!match?.groups) return TWO_DIGIT_YEAR_PATTERN.test(text) ? 'ambiguousDate' : 'invalidDate';
  const monthAndDay = getMonthAndDay(match.groups);
  if (!monthAndDay) return 'ambiguousDate';
  const day = [match.groups.year, ...monthAndDay].map((part) => String(part).padStart(2, '0')).join('-');

  const timeText = text.slice(match[0].length).replace(/^[t, ]+/, '');
  const timeOfDayMs = parseTimeOfDayMs(timeText.replace(ZONE_PATTERN, '').trim());
  if (timeOfDayMs === undefined || !daySchema.safeParse(day).success) return 'invalidDate';

  const zone = ZONE_PATTERN.exec(timeText)?.[0] ?? 'kst';
  const midnight = new Date(`${day}T00:00:00${ZONE_OFFSETS[zone] ?? zone}`);
  return Number.isNaN(midnight.getTime()) ? 'invalidDate' : addDuration(midnight, timeOfDayMs);
}
