import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { getKstInstant } from '../time/kst.ts';
import {
  getBroadcastStatus,
  getDurationMs,
  groupByStatus,
  hasOverlap,
  listFreeSlots,
  shiftLaterSlots,
} from './schedule.ts';

const getInstant = (minute: number) => getKstInstant('2027-01-11', 0, minute);
const createSlot = (startMinute: number, endMinute: number) => ({
  startsAt: getInstant(startMinute),
  endsAt: getInstant(endMinute),
});

test.for([
  { now: '2027-01-11T00:59:59.999+09:00', expected: 'upcoming' },
  { now: '2027-01-11T01:00:00+09:00', expected: 'onAir' },
  { now: '2027-01-11T01:59:59.999+09:00', expected: 'onAir' },
  { now: '2027-01-11T02:00:00+09:00', expected: 'ended' },
])('a broadcast from 01:00 to 02:00 is $expected at $now', ({ now, expected }) => {
  expect(getBroadcastStatus(createSlot(60, 120), new Date(now))).toBe(expected);
});

test('the broadcast that ended last leads the ended group', () => {
  const [long, short] = [createSlot(0, 100), createSlot(30, 60)];
  expect(groupByStatus([long, short], getInstant(120)).ended).toEqual([long, short]);
});

test('a gap absorbs an overrun', () => {
  const laterSlots = [createSlot(60, 120), createSlot(130, 180), createSlot(240, 300)];
  expect(shiftLaterSlots(laterSlots, getInstant(75))).toEqual([createSlot(75, 135), createSlot(135, 185)]);
});

test('shifting keeps every duration and leaves no overlap', async () => {
  const spacings = fc.array(fc.record({ gap: fc.nat(30), duration: fc.integer({ min: 1, max: 120 }) }));
  await fc.assert(
    fc.property(spacings, fc.nat(180), (slotSpacings, overrunMinutes) => {
      let endMinute = 0;
      const laterSlots = slotSpacings.map(({ gap, duration }) => {
        endMinute += gap + duration;
        return createSlot(endMinute - duration, endMinute);
      });
      const extended = createSlot(-60, overrunMinutes);
      const shifted = shiftLaterSlots(laterSlots, extended.endsAt);
      const schedule = [extended, ...shifted, ...laterSlots.slice(shifted.length)];

      expect(schedule.slice(1).map(getDurationMs)).toEqual(laterSlots.map(getDurationMs));
      expect(
        schedule.filter((slot) => schedule.some((other) => other !== slot && hasOverlap(slot, other))),
      ).toEqual([]);
    }),
  );
});

test('free slots are the gaps between broadcasts and at the ends of the period', () => {
  const slots = [createSlot(-30, 30), createSlot(30, 60), createSlot(90, 120)];
  expect(listFreeSlots(slots, createSlot(0, 180))).toEqual([createSlot(60, 90), createSlot(120, 180)]);
});
