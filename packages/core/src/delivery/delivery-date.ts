import type { ShippingType } from '../contract/fields.ts';
import { addDays, getDayParts, getKstDay, getKstParts, type Day } from '../time/kst.ts';

export const FAST_SHIP_CUTOFF_HOUR = 15;

const SUNDAY = 0;
const SATURDAY = 6;

export interface ShippingTerms {
  shippingType: ShippingType;
  leadDays: number;
}

function isBusinessDay(day: Day, holidays: ReadonlySet<Day>): boolean {
  const { weekday } = getDayParts(day);
  return weekday !== SUNDAY && weekday !== SATURDAY && !holidays.has(day);
}

export function addBusinessDays(start: Day, businessDayCount: number, holidays: ReadonlySet<Day>): Day {
  let day = start;
  let remainingCount = businessDayCount;
  while (remainingCount > 0) {
    day = addDays(day, 1);
    if (isBusinessDay(day, holidays)) remainingCount -= 1;
  }
  return day;
}

/**
 * `orderedAt` is when fulfilment can start: the payment, or else the broadcast's start for a pre-order, the deposit
 * for a bank transfer and the address for a gift.
 */
export function getDeliveryDate(terms: ShippingTerms, orderedAt: Date, holidays: ReadonlySet<Day>): Day {
  const shipsToday = terms.shippingType === 'fast' && getKstParts(orderedAt).hour < FAST_SHIP_CUTOFF_HOUR;
  return addBusinessDays(getKstDay(orderedAt), shipsToday ? 1 : terms.leadDays, holidays);
}
