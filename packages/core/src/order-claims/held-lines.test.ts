import { expect, test } from 'vitest';
import { listHeldLines } from './held-lines.ts';

const LINE = { id: 'line', productId: 'shirt', optionId: 'm', optionLabel: 'M', qty: 2 };
const EXCHANGE = {
  kind: 'exchange',
  status: 'completed',
  lines: [
    { lineId: 'line', qty: 1, skuId: 'm', optionLabel: 'M', replacementSkuId: 'l', replacementLabel: 'L' },
  ],
} as const;
const RETURN = {
  kind: 'return',
  status: 'completed',
  lines: [
    { lineId: 'line', qty: 1, skuId: 'l', optionLabel: 'L', replacementSkuId: null, replacementLabel: null },
  ],
} as const;

const isReturn = ({ kind }: { kind: string }) => kind === 'return';

test('a completed exchange moves its units to the replacement option', () => {
  expect(listHeldLines(LINE, [EXCHANGE], isReturn)).toMatchObject([
    { optionId: 'm', optionLabel: 'M', qty: 1 },
    { optionId: 'l', optionLabel: 'L', qty: 1 },
  ]);
});

test('a requested exchange changes nothing', () => {
  expect(listHeldLines(LINE, [{ ...EXCHANGE, status: 'requested' }], isReturn)).toEqual([LINE]);
});

test('returning the replacement leaves the original option', () => {
  expect(listHeldLines(LINE, [RETURN, EXCHANGE], isReturn)).toEqual([{ ...LINE, qty: 1 }]);
});
