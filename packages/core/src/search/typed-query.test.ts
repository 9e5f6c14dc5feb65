import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { removeLastKeystroke, retypeInHangul, splitQueryWords } from './typed-query.ts';

test('any white space separates words', () => {
  expect(splitQueryWords(' 김치\u3000냉장고\t330L ')).toEqual(['김치', '냉장고', '330L']);
});

test('initial consonants that the keyboard merged are separated', () => {
  expect(splitQueryWords('ㅈㄱㅄ')).toEqual(['ㅈㄱㅂㅅ']);
});

test.for([
  { query: 'rlacl', expected: '김치' },
  { query: 'goqTkf 10', expected: '햅쌀 10' },
  { query: 'laptop', expected: null },
  { query: '김치', expected: null },
])('$query retyped in Hangul is $expected', ({ query, expected }) => {
  expect(retypeInHangul(query)).toBe(expected);
});

test('retyping any ASCII text gives Hangul or null', async () => {
  await fc.assert(
    fc.property(fc.oneof(fc.string(), fc.stringMatching(/^[a-zA-Z]{1,12}$/)), (query) => {
      expect(retypeInHangul(query) ?? '가').toMatch(/[가-힣]/);
    }),
    { numRuns: 2000 },
  );
});

test.for([
  { query: '청ㅅ', expected: '청' },
  { query: '청속', expected: '청소' },
  { query: 'ㅊ', expected: null },
  { query: 'tv', expected: null },
])('$query one keystroke earlier is $expected', ({ query, expected }) => {
  expect(removeLastKeystroke(query)).toBe(expected);
});
