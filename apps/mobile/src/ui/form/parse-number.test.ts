import { expect, test } from '@jest/globals';
import { parseNumber } from './parse-number';

test.each(['29900', '29,900', '29,900원', ' 29 900 원 ', '₩29,900', '29900 WON', '２９，９００'])(
  'reads %p as 29900',
  (text) => {
    expect(parseNumber(text)).toBe(29_900);
  },
);

test('reads blank text as null', () => {
  expect(parseNumber('  ')).toBeNull();
});

test.each(['3만원', '29.900', '1e5', '0x10', '원', '-'])('does not guess the value of %p', (text) => {
  expect(parseNumber(text)).toBeNaN();
});
