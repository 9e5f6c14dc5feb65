import { expect, test } from '@jest/globals';
import { renderHook } from '@testing-library/react-native';
import type { Language } from '../platform/i18n/instance';
import { setPreferences } from '../platform/preferences';
import { useFormat } from './format';

async function createFormat(language: Language) {
  setPreferences({ language });
  return (await renderHook(useFormat)).result.current;
}

test.each([
  ['ko', 'won', -1_234_500, '-1,234,500원'],
  ['en', 'won', 900, '900 won'],
  ['ko', 'compactNumber', 12_345_678, '1,234.5만'],
  ['en', 'compactNumber', 12_345_678, '12.3M'],
  ['ko', 'countdown', 3_722_001, '1:02:03'],
  ['ko', 'countdown', -5000, '00:00'],
] as const)('in %s, %s formats the number %p as %p', async (language, formatterName, input, expected) => {
  const format = await createFormat(language);
  expect(format[formatterName](input)).toBe(expected);
});

test.each([
  ['ko', 'day', '2027-01-12', '1월 12일(화)'],
  ['en', 'date', '2026-12-31T15:00:00Z', 'Jan 1, 2027'],
  ['ko', 'time', '2027-01-11T15:05:00Z', '오전 12:05'],
  ['en', 'time', '2027-01-11T03:05:00Z', '12:05 PM'],
  ['ko', 'phone', '01012345678', '010-1234-5678'],
  ['ko', 'phone', '+821012345678', '010-1234-5678'],
  ['ko', 'phone', '0212345678', '02-1234-5678'],
  ['ko', 'phone', '15881234', '1588-1234'],
] as const)('in %s, %s formats the string %p as %p', async (language, formatterName, input, expected) => {
  const format = await createFormat(language);
  expect(format[formatterName](input)).toBe(expected);
});

test('tomorrow becomes today at midnight KST', async () => {
  const format = await createFormat('ko');
  expect(format.relativeDay('2027-01-12', new Date('2027-01-11T23:59:59+09:00'))).toBe('내일(화)');
  expect(format.relativeDay('2027-01-12', new Date('2027-01-12T00:00:00+09:00'))).toBe('오늘(화)');
});

test('relativeDayLabel starts with a capital in English', async () => {
  const format = await createFormat('en');
  expect(format.relativeDayLabel('2027-01-12', new Date('2027-01-11T14:00:00+09:00'))).toBe('Tomorrow (Tue)');
});

test.each([
  ['2027-01-11T14:00:30+09:00', 'Just now'],
  ['2027-01-11T13:01:00+09:00', '59 min ago'],
  ['2027-01-11T13:00:00+09:00', '1 hour ago'],
  ['2027-01-05T14:00:00+09:00', '6 days ago'],
  ['2027-01-04T14:00:00+09:00', 'Jan 4, 2027'],
])('relativeTime formats %s as %p', async (instant, expected) => {
  const format = await createFormat('en');
  expect(format.relativeTime(instant, new Date('2027-01-11T14:00:00+09:00'))).toBe(expected);
});
