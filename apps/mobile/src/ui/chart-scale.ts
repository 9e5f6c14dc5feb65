const INTERVAL_COUNT = 4;
const ROUND_MULTIPLES = [1, 2, 5];

/** An axis of whole, round ticks that includes 0 and every one of `values`. */
export function buildChartScale(values: number[]) {
  const lowest = Math.min(0, ...values);
  const highest = Math.max(1, ...values);
  const minStep = Math.max(1, (highest - lowest) / INTERVAL_COUNT);
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const step = magnitude * (ROUND_MULTIPLES.find((multiple) => multiple * magnitude >= minStep) ?? 10);
  const min = Math.floor(lowest / step) * step;
  const max = Math.ceil(highest / step) * step;
  const ticks = Array.from({ length: (max - min) / step + 1 }, (_, index) => max - index * step);
  return { min, max, ticks };
}
