import { expect, test } from 'vitest';
import { getNextClaimStatus } from './claim-machine.ts';
import { getLastReturnDay, isReturnWindowOpen } from './claim-rules.ts';

test.each([
  ['2027-01-18T23:59:59+09:00', true],
  ['2027-01-19T00:00:00+09:00', false],
])('a change of mind about goods delivered on 11 January, at %s: %s', (now, expected) => {
  expect(isReturnWindowOpen(new Date('2027-01-11T08:00:00+09:00'), 'changeOfMind', new Date(now))).toBe(
    expected,
  );
});

test.each([
  ['2027-01-11', '2027-04-11'],
  ['2027-01-31', '2027-04-30'],
  ['2027-11-30', '2028-02-29'],
])('faulty goods delivered on %s can be returned until %s', (deliveryDay, expectedDay) => {
  expect(getLastReturnDay(new Date(`${deliveryDay}T08:00:00+09:00`), 'faulty')).toBe(expectedDay);
});

test.each([
  ['requested', 'receive', 'received'],
  ['requested', 'complete', null],
  ['received', 'complete', 'completed'],
  ['received', 'withdraw', null],
  ['stopping', 'complete', 'completed'],
  ['stopping', 'reject', null],
  ['completed', 'complete', null],
] as const)('a claim that is %s, on %s, becomes %s', (status, event, expectedStatus) => {
  expect(getNextClaimStatus(status, event)).toBe(expectedStatus);
});
