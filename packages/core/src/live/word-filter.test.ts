import { expect, test } from 'vitest';
import { createWordFilter } from './word-filter.ts';

const containsBannedWord = createWordFilter({
  bannedWords: ['시발', 'ㅅㅂ', 'Ass', 'bit.ly', '카톡 문의'],
  allowedWords: ['시발점'],
});

test.each([
  '시발',
  '아 시발놈',
  '시.발',
  '시1발',
  '시\u200b발',
  '진짜 시 발!',
  '시발'.normalize('NFD'),
  'ㅅㅂ',
  'ASS!',
  'ａｓｓ',
  'a s s',
  'https://bit.ly/x',
  '카톡  문의 주세요',
  '시발점 시발',
])('flags %j', (text) => {
  expect(containsBannedWord(text)).toBe(true);
});

test.each([
  '3시 발송',
  '3시발송',
  '오후 세 시 발송인가요',
  '혹시 발 사이즈는요?',
  '유행의 시발점',
  'first class',
  'as soon',
])('passes %j', (text) => {
  expect(containsBannedWord(text)).toBe(false);
});
