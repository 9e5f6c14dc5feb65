import type { ShippingType } from '../contract/fields.ts';
import { addDuration, DAY_MS } from '../time/durations.ts';
import { getKstDay, getKstInstant, getKstParts, type Day } from '../time/kst.ts';

export const FAST_SHIP_CUTOFF_HOUR = 15;

const SUNDAY = 0;
const SATURDAY = 6;

export interface ShippingTerms {
  shippingType: ShippingType;
  leadDays: number;
}

function isBusinessDay(instant: Date, holidays: ReadonlySet<Day>): boolean {
  const { weekday } = getKstParts(instant);
  return weekday !== SUNDAY && weekday !== SATURDAY && !holidays.has(getKstDay(instant));
}

export function addBusinessDays(start: Day, businessDayCount: number, holidays: ReadonlySet<Day>): Day {
  let instant = getKstInstant(start);
  let remainingCount = businessDayCount;
  while (remainingCount > 0) {
    instant = addDuration(instant, DAY_MS);
    if (isBusinessDay(instant, holidays)) remainingCount -= 1;
  }
  return getKstDay(instant);
}

/**
 * `orderedAt` is when fulfilment can start: the payment, or else the broadcast's start for a pre-order, the deposit
 * for a bank transfer and the address for a gift.
 */
export function getDeliveryDate(terms: ShippingTerms, orderedAt: Date, holidays: ReadonlySet<Day>): Day {
  const shipsToday = terms.shippingType === 'fast' && getKstParts(orderedAt).hour < FAST_SHIP_CUTOFF_HOUR;
  return addBusinessDays(getKstDay(orderedAt), shipsToday ? 1 : terms.leadDays, holidays);
}
