import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { getEarnedLevel, getNextGoal, getReviewPeriod } from './levels.ts';

test.each([
  [0, 'welcome'],
  [199_999, 'welcome'],
  [200_000, 'silver'],
  [499_999, 'silver'],
  [500_000, 'gold'],
  [999_999, 'gold'],
  [1_000_000, 'vip'],
])('%i won earns %s', (paidWon, expectedLevel) => {
  expect(getEarnedLevel(paidWon)).toBe(expectedLevel);
});

test('remainingWon is the least amount that reaches the next level', async () => {
  await fc.assert(
    fc.property(fc.integer({ min: 0, max: 999_999 }), (paidWon) => {
      const { level, remainingWon } = getNextGoal(paidWon);
      expect(getEarnedLevel(paidWon + remainingWon)).toBe(level);
      expect(getEarnedLevel(paidWon + remainingWon - 1)).toBe(getEarnedLevel(paidWon));
    }),
  );
});

test('the highest level has no next goal', () => {
  expect(getNextGoal(1_000_000)).toBeNull();
});

test('the review period is the six whole KST months before the 1st', () => {
  expect(getReviewPeriod(new Date('2027-02-01T00:00:00+09:00'))).toEqual({
    startsAt: new Date('2026-08-01T00:00:00+09:00'),
    endsAt: new Date('2027-02-01T00:00:00+09:00'),
  });
});
