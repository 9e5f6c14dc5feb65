import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@mall/core/time/durations';
import { countDaysBetween, getKstDay, getKstParts } from '@mall/core/time/kst';
import { getServerNow } from '../platform/api';
import { useLanguage, type Language } from '../platform/i18n';
import { useFormatStrings } from './format-strings';

/** A Date, an ISO 8601 instant or a KST day. A day parses as 00:00 UTC, which is 09:00 of that day in KST. */
type DateInput = Date | string;

const RELATIVE_TIME_LIMIT_MS = 7 * DAY_MS;
const relativeDayKeys = new Map<number, 'yesterday' | 'today' | 'tomorrow'>([
  [-1, 'yesterday'],
  [0, 'today'],
  [1, 'tomorrow'],
]);

export function formatNumber(value: number): string {
  return String(value).replace(/\d+/, (digits) => digits.replace(/\B(?=(\d{3})+$)/g, ','));
}

// In descending order. Korean counts in powers of 10,000.
const compactUnits: Record<Language, [size: number, suffix: string][]> = {
  ko: [
    [1e8, '억'],
    [1e4, '만'],
  ],
  en: [
    [1e9, 'B'],
    [1e6, 'M'],
    [1e3, 'K'],
  ],
};

function formatCompactNumber(value: number, language: Language): string {
  const [size, suffix] = compactUnits[language].find(([unitSize]) => Math.abs(value) >= unitSize) ?? [1, ''];
  return formatNumber(Math.trunc((value * 10) / size) / 10) + suffix;
}

function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

function formatCountdown(durationMs: number): string {
  const totalSeconds = Math.max(0, Math.ceil(durationMs / SECOND_MS));
  const hours = Math.floor(totalSeconds / 3600);
  const minutesAndSeconds = `${padTwoDigits(Math.floor(totalSeconds / 60) % 60)}:${padTwoDigits(totalSeconds % 60)}`;
  return hours > 0 ? `${hours}:${minutesAndSeconds}` : minutesAndSeconds;
}

function formatPhone(phone: string): string {
  return phone
    .replace(/^(?:\+82)?(1\d{3})(\d{4})$/, '$1-$2')
    .replace(/^(?:\+82|0)(2|\d{2})(\d{3,4})(\d{4})$/, '0$1-$2-$3');
}

function createFormatters(t: ReturnType<typeof useFormatStrings>, language: Language) {
  const weekdayNames = t('weekdayNames').split(' ');
  const monthNames = t('monthNames').split(' ');

  function getDateValues(input: DateInput) {
    const { year, month, day, weekday, hour, minute } = getKstParts(new Date(input));
    return {
      year,
      month: monthNames[month - 1],
      day,
      weekday: weekdayNames[weekday] ?? '',
      period: t(hour < 12 ? 'am' : 'pm'),
      hour: hour % 12 || 12,
      hour24: padTwoDigits(hour),
      minute: padTwoDigits(minute),
    };
  }

  function formatRelativeDay(input: DateInput, now = getServerNow()) {
    const dayOffset = countDaysBetween(getKstDay(now), getKstDay(new Date(input)));
    return t(relativeDayKeys.get(dayOffset) ?? 'day', getDateValues(input));
  }

  function formatRelativeTime(input: DateInput, now = getServerNow()) {
    const elapsedMs = now.getTime() - new Date(input).getTime();
    if (elapsedMs < MINUTE_MS) return t('justNow');
    if (elapsedMs < HOUR_MS) return t('minutesAgo', { count: Math.floor(elapsedMs / MINUTE_MS) });
    if (elapsedMs < DAY_MS) return t('hoursAgo', { count: Math.floor(elapsedMs / HOUR_MS) });
    if (elapsedMs < RELATIVE_TIME_LIMIT_MS) return t('daysAgo', { count: Math.floor(elapsedMs / DAY_MS) });
    return t('date', getDateValues(input));
  }

  return {
    number: formatNumber,
    compactNumber: (value: number) => formatCompactNumber(value, language),
    won: (amountWon: number) => t('won', { amount: formatNumber(amountWon) }),
    phone: formatPhone,
    countdown: formatCountdown,
    month: (input: DateInput) => t('month', getDateValues(input)),
    date: (input: DateInput) => t('date', getDateValues(input)),
    day: (input: DateInput) => t('day', getDateValues(input)),
    weekday: (input: DateInput) => getDateValues(input).weekday,
    time: (input: DateInput) => t('time', getDateValues(input)),
    time24: (input: DateInput) => t('time24', getDateValues(input)),
    dateTime: (input: DateInput) => t('dateTime', getDateValues(input)),
    /** For use inside a sentence. */
    relativeDay: formatRelativeDay,
    /** For use on its own or at the start of a label. */
    relativeDayLabel: (input: DateInput, now?: Date) => capitalizeText(formatRelativeDay(input, now)),
    relativeTime: formatRelativeTime,
  };
}

export type Formatters = ReturnType<typeof createFormatters>;

const formattersByLanguage: Partial<Record<Language, Formatters>> = {};

function getFormatters(t: ReturnType<typeof useFormatStrings>, language: Language): Formatters {
  formattersByLanguage[language] ??= createFormatters(t, language);
  return formattersByLanguage[language];
}

/** Formatters for the current language. Dates are in KST whatever the device's time zone. */
export function useFormat(): Formatters {
  const t = useFormatStrings();
  const language = useLanguage();
  return getFormatters(t, language);
}
