import { levelSchema } from '@mall/core/contract/fields';
import {
  getEarnedLevel,
  getNextGoal,
  getReviewPeriod,
  LEVEL_MINIMUMS_WON,
} from '@mall/core/membership/levels';
import { getKstMonthStart } from '@mall/core/time/kst';
import type { Context } from '../../platform/context.ts';
import { toCouponView } from '../coupons/coupon-queries.ts';
import { listIssuableCoupons } from '../coupons/issue-coupons.ts';
import { selectPaidTotals } from './paid-total.ts';

export async function getMembership(context: Context, userId: string) {
  const period = getReviewPeriod(getKstMonthStart(context.clock.now(), 1));
  const { level, paidWon } = await selectPaidTotals(context, period)
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  return { level, period, paidWon, expectedLevel: getEarnedLevel(paidWon), nextGoal: getNextGoal(paidWon) };
}

export async function listLevelBenefits(context: Context) {
  const coupons = (await listIssuableCoupons(context, 'monthly')).map(toCouponView);
  return levelSchema.options.map((level) => ({
    level,
    minimumWon: LEVEL_MINIMUMS_WON[level],
    monthlyCoupons: coupons.filter(({ levelRequired }) => levelRequired === null || levelRequired === level),
  }));
}
