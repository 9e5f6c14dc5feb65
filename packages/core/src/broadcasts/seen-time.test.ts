import { expect, test } from 'vitest';
import { getSeenPeriod } from './seen-time.ts';

const parseKst = (dayAndTime: string) => new Date(`2027-01-${dayAndTime}+09:00`);

test.for([
  { seenTime: 'justNow', now: '11T14:00', start: '11T13:30', end: '11T14:00:00.001' },
  { seenTime: 'hourAgo', now: '11T14:00', start: '11T12:30', end: '11T13:30' },
  { seenTime: 'lastNight', now: '11T14:00', start: '10T19:00', end: '11T01:00' },
  { seenTime: 'lastNight', now: '11T00:10', start: '10T19:00', end: '11T01:00' },
  { seenTime: { day: '2027-01-09', hour: 23 }, now: '11T14:00', start: '09T22:30', end: '10T00:00' },
] as const)('$seenTime at $now is $start to $end', ({ seenTime, now, start, end }) => {
  expect(getSeenPeriod(seenTime, parseKst(now))).toEqual({
    startsAt: parseKst(start),
    endsAt: parseKst(end),
  });
});
