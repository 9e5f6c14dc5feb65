import { expect, test } from 'vitest';
import { getDeliveryDate } from './delivery-date.ts';

const holidays = new Set(['2027-02-06', '2027-02-07', '2027-02-08', '2027-02-09']);
const fast = { shippingType: 'fast', leadDays: 2 } as const;
const standard = { shippingType: 'standard', leadDays: 3 } as const;

test('a fast item ordered at 14:59:59 KST from Los Angeles arrives the next day', () => {
  expect(getDeliveryDate(fast, new Date('2027-01-10T21:59:59-08:00'), holidays)).toBe('2027-01-12');
});

test('a fast item ordered at 15:00 takes its lead days', () => {
  expect(getDeliveryDate(fast, new Date('2027-01-11T15:00:00+09:00'), holidays)).toBe('2027-01-13');
});

test('lead days skip the weekend', () => {
  expect(getDeliveryDate(standard, new Date('2027-01-15T10:00:00+09:00'), holidays)).toBe('2027-01-20');
});

test('the next business day skips Seollal and its substitute day', () => {
  expect(getDeliveryDate(fast, new Date('2027-02-05T14:00:00+09:00'), holidays)).toBe('2027-02-10');
});

test('a fast item ordered on Saturday morning arrives on Monday', () => {
  expect(getDeliveryDate(fast, new Date('2027-01-16T10:00:00+09:00'), holidays)).toBe('2027-01-18');
});
