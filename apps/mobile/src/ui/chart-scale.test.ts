import { expect, test } from '@jest/globals';
import { buildChartScale } from './chart-scale';

test.each([
  [
    [0, 0],
    [1, 0],
  ],
  [
    [1, 3],
    [3, 2, 1, 0],
  ],
  [
    [120_000, 930_000],
    [1_000_000, 500_000, 0],
  ],
  [
    [-15, 42],
    [60, 40, 20, 0, -20],
  ],
])('the values %j get the ticks %j', (values, expectedTicks) => {
  expect(buildChartScale(values).ticks).toEqual(expectedTicks);
});
