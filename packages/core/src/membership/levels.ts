import { getKstMonthStart } from '../time/kst.ts';

const REVIEWED_MONTH_COUNT = 6;

/** In ascending order. */
export const LEVELS = ['welcome', 'silver', 'gold', 'vip'] as const;
type Level = (typeof LEVELS)[number];

export const LEVEL_MINIMUMS_WON: Record<Level, number> = {
  welcome: 0,
  silver: 200_000,
  gold: 500_000,
  vip: 1_000_000,
};

/** Half-open. The review takes place at `endsAt`. */
export interface ReviewPeriod {
  startsAt: Date;
  endsAt: Date;
}

export function getEarnedLevel(paidWon: number): Level {
  return LEVELS.findLast((level) => paidWon >= LEVEL_MINIMUMS_WON[level]) ?? 'welcome';
}

/** Null once `paidWon` earns the highest level. */
export function getNextGoal(paidWon: number): { level: Level; remainingWon: number } | null {
  const level = LEVELS.find((candidate) => paidWon < LEVEL_MINIMUMS_WON[candidate]);
  return level ? { level, remainingWon: LEVEL_MINIMUMS_WON[level] - paidWon } : null;
}

/** The whole KST months that set the levels of the month containing `instant`. */
export function getReviewPeriod(instant: Date): ReviewPeriod {
  return { startsAt: getKstMonthStart(instant, -REVIEWED_MONTH_COUNT), endsAt: getKstMonthStart(instant) };
}
