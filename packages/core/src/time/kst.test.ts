import { expect, test } from 'vitest';
import {
  addDays,
  countDaysBetween,
  getKstDay,
  getKstDayStart,
  getKstInstant,
  getKstMonth,
  getKstMonthStart,
  getKstParts,
} from './kst.ts';

test('the day changes at 15:00 UTC', () => {
  expect(getKstDay(new Date('2027-01-31T14:59:59.999Z'))).toBe('2027-01-31');
  expect(getKstDay(new Date('2027-01-31T15:00:00Z'))).toBe('2027-02-01');
});

test('the month changes with the KST day', () => {
  expect(getKstMonth(new Date('2026-12-31T15:00:00Z'))).toBe('2027-01');
});

test('parts are those of the KST wall clock', () => {
  expect(getKstParts(new Date('2027-01-10T21:59:58-08:00'))).toEqual({
    year: 2027,
    month: 1,
    day: 11,
    weekday: 1,
    hour: 14,
    minute: 59,
    second: 58,
  });
});

test('a day and a wall-clock time give an instant', () => {
  expect(getKstInstant('2027-01-11', 21, 30)).toEqual(new Date('2027-01-11T21:30:00+09:00'));
});

test('adding days crosses a leap day', () => {
  expect(addDays('2028-02-28', 2)).toBe('2028-03-01');
});

test('the count of days between two days is signed', () => {
  expect(countDaysBetween('2027-01-02', '2026-12-31')).toBe(-2);
});

test('a day starts at 00:00 KST', () => {
  expect(getKstDayStart(new Date('2027-01-11T08:00:00+09:00'), 1)).toEqual(
    new Date('2027-01-12T00:00:00+09:00'),
  );
});

test('a month offset crosses a year', () => {
  expect(getKstMonthStart(new Date('2027-02-01T00:00:00+09:00'), -6)).toEqual(
    new Date('2026-08-01T00:00:00+09:00'),
  );
});
