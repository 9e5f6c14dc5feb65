import { expect, test } from 'vitest';
import { getReplaySeconds } from './chapters.ts';

const getInstant = (seconds: number) => new Date(seconds * 1000);
const spans = [
  { startsAt: getInstant(100), durationSeconds: 60 },
  { startsAt: getInstant(200), durationSeconds: 30 },
];

test.each([
  ['before the recording', 90, 0],
  ['in the first span', 112.7, 12],
  ['during a disconnection', 180, 60],
  ['after a disconnection', 210, 70],
  ['after the recording', 500, 90],
])('an instant %s maps into the replay', (_name, seconds, expectedSeconds) => {
  expect(getReplaySeconds(spans, getInstant(seconds))).toBe(expectedSeconds);
});
