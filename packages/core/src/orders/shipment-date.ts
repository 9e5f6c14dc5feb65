import { getDeliveryDate, type ShippingTerms } from '../delivery/delivery-date.ts';
import type { Day } from '../time/kst.ts';

export interface ScheduledLine extends ShippingTerms {
  /** The start of the broadcast that the line was pre-ordered from. */
  preorderStartsAt: Date | null;
}

/** A shipment arrives with its slowest line. `readyAt` is the payment, the deposit or a gift's address. */
export function getShipmentDeliveryDate(
  lines: readonly ScheduledLine[],
  readyAt: Date,
  holidays: ReadonlySet<Day>,
): Day {
  return lines
    .map((line) => {
      const startsAt =
        line.preorderStartsAt && line.preorderStartsAt > readyAt ? line.preorderStartsAt : readyAt;
      return getDeliveryDate(line, startsAt, holidays);
    })
    .reduce((latestDay, day) => (day > latestDay ? day : latestDay));
}
