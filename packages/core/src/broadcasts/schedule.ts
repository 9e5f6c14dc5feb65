import { addDuration } from '../time/durations.ts';
import { addDays, getKstInstant, type Day } from '../time/kst.ts';

export const channels = ['tv', 'shopPlus'] as const;
export type Channel = (typeof channels)[number];

/** Shoppers see this many days of the schedule before and after today. */
const SCHEDULE_DAY_RADIUS = 7;

export const MAX_BROADCAST_MINUTES = 12 * 60;

export type BroadcastStatus = 'upcoming' | 'onAir' | 'ended';

/** Half-open. Its instants are Dates on the server and ISO 8601 strings in the app. */
export interface TimeSlot<Instant = Date | string> {
  startsAt: Instant;
  endsAt: Instant;
}

export function getBroadcastStatus({ startsAt, endsAt }: TimeSlot, now: Date): BroadcastStatus {
  if (now < new Date(startsAt)) return 'upcoming';
  return now < new Date(endsAt) ? 'onAir' : 'ended';
}

export function getDurationMs({ startsAt, endsAt }: TimeSlot): number {
  return new Date(endsAt).getTime() - new Date(startsAt).getTime();
}

export function hasOverlap(first: TimeSlot<Date>, second: TimeSlot<Date>): boolean {
  return first.startsAt < second.endsAt && second.startsAt < first.endsAt;
}

export function shiftSlot<Slot extends TimeSlot<Date>>(slot: Slot, shiftMs: number): Slot {
  return {
    ...slot,
    startsAt: addDuration(slot.startsAt, shiftMs),
    endsAt: addDuration(slot.endsAt, shiftMs),
  };
}

/** Takes slots in order of start. Each group begins with the slot nearest to `now`. */
export function groupByStatus<Slot extends TimeSlot>(
  slots: Slot[],
  now: Date,
): Record<BroadcastStatus, Slot[]> {
  const filterSlots = (status: BroadcastStatus) =>
    slots.filter((slot) => getBroadcastStatus(slot, now) === status);
  const getEndMs = (slot: Slot) => new Date(slot.endsAt).getTime();
  return {
    onAir: filterSlots('onAir'),
    upcoming: filterSlots('upcoming'),
    ended: filterSlots('ended').sort((first, second) => getEndMs(second) - getEndMs(first)),
  };
}

/** Returns those of `laterSlots` that must move for a broadcast to run until `endsAt`. A gap absorbs the delay. */
export function shiftLaterSlots<Slot extends TimeSlot<Date>>(laterSlots: Slot[], endsAt: Date): Slot[] {
  const shiftedSlots: Slot[] = [];
  for (const slot of laterSlots) {
    const delayMs = (shiftedSlots.at(-1)?.endsAt ?? endsAt).getTime() - slot.startsAt.getTime();
    if (delayMs <= 0) break;
    shiftedSlots.push(shiftSlot(slot, delayMs));
  }
  return shiftedSlots;
}

export function getDayPeriod(day: Day): TimeSlot<Date> {
  return { startsAt: getKstInstant(day), endsAt: getKstInstant(day, 24) };
}

export function listScheduleDays(today: Day): Day[] {
  return Array.from({ length: 2 * SCHEDULE_DAY_RADIUS + 1 }, (_, index) =>
    addDays(today, index - SCHEDULE_DAY_RADIUS),
  );
}

/** The parts of `period` that `slots`, in order of start, leave free. */
export function listFreeSlots(slots: TimeSlot[], period: TimeSlot<Date>): TimeSlot<Date>[] {
  return [period.startsAt, ...slots.map((slot) => new Date(slot.endsAt))]
    .map((startsAt, index) => ({ startsAt, endsAt: new Date(slots[index]?.startsAt ?? period.endsAt) }))
    .filter((slot) => getDurationMs(slot) > 0);
}
