import { addDuration } from '@mall/core/time/durations';
import { getKstDayStart } from '@mall/core/time/kst';
import { getServerNow } from '../../platform/api';
import { useFormat } from '../../ui/format';
import type { Coupon } from './queries';
import { useCouponStrings } from './strings';

/** The last instant of a period whose exclusive end is `validTo`. */
export function getLastValidInstant(validTo: string): Date {
  return addDuration(new Date(validTo), -1);
}

function isKstMidnight(instant: string): boolean {
  return getKstDayStart(new Date(instant)).getTime() === Date.parse(instant);
}

/** Puts a coupon's terms into words. */
export function useCouponText() {
  const t = useCouponStrings();
  const format = useFormat();

  function describeDiscount({ kind, value }: Pick<Coupon, 'kind' | 'value'>): string {
    return t('discount', { value: kind === 'percent' ? `${value}%` : format.won(value) });
  }

  function describeConditions({
    appliesTo,
    minOrder,
    maxDiscount,
  }: Pick<Coupon, 'appliesTo' | 'minOrder' | 'maxDiscount'>): string {
    const conditions = [t(`appliesTo.${appliesTo}`)];
    if (minOrder > 0) conditions.push(t('minOrder', { amount: format.won(minOrder) }));
    if (maxDiscount !== null) conditions.push(t('maxDiscount', { amount: format.won(maxDiscount) }));
    return conditions.join(' · ');
  }

  function describeValidity({
    validFrom,
    validTo,
    validDays,
  }: Pick<Coupon, 'validFrom' | 'validTo' | 'validDays'>): string | null {
    if (new Date(validFrom) > getServerNow()) return t('validFrom', { date: format.dateTime(validFrom) });
    if (validDays !== null) return t('validDays', { count: validDays });
    if (validTo === null) return null;
    return t('validTo', {
      date: isKstMidnight(validTo) ? format.date(getLastValidInstant(validTo)) : format.dateTime(validTo),
    });
  }

  return { describeDiscount, describeConditions, describeValidity };
}
