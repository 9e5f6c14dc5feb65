import { expect, test } from 'vitest';
import { buildErrorEvent } from './build-error-event.ts';

function buildEvent(message, frame) {
  const error = Object.assign(new TypeError(message), { stack: `TypeError: ${message}\n${frame}` });
  return buildErrorEvent(error, 'Cart', false);
}

test.each([
  ['V8', '    at render (https://mall.test:8443/cart.js:12:345)'],
  ['Hermes', '    at render (address at index.android.bundle:12:345)'],
  ['JavaScriptCore', 'render@https://mall.test/cart.js:12:345'],
])('reads the position from a %s stack', (_, frame) => {
  expect(buildEvent('failed', frame)).toMatchObject({ errorName: 'TypeError', line: 12, column: 345 });
});

test('the message affects no field', () => {
  const frame = '    at render (cart.js:12:345)';
  expect(buildEvent('김온샵 1234:5678', frame)).toEqual(buildEvent('failed', frame));
});

test('an unknown source and a thrown string are reported as Other', () => {
  expect(buildErrorEvent('kim@example.com', '김온샵', true)).toMatchObject({
    source: 'Other',
    errorName: 'Other',
  });
});
