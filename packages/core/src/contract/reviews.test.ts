import { expect, test } from 'vitest';
import { reviewFormSchema } from './reviews.ts';

const FAMILY_EMOJI = '👨‍👩‍👧‍👦';

test.each([
  ['10 syllables', '가'.repeat(10), true],
  ['1,000 joined emoji', FAMILY_EMOJI.repeat(1000), true],
  ['9 syllables inside whitespace', `  ${'가'.repeat(9)}\n`, false],
  ['9 decomposed syllables', '한'.repeat(9).normalize('NFD'), false],
  ['9 joined emoji', FAMILY_EMOJI.repeat(9), false],
  ['1,001 syllables', '가'.repeat(1001), false],
  ['20,000 combining marks', 'x'.repeat(10) + '\u0301'.repeat(20_000), false],
])('review text length is counted in graphemes: %s', (_description, text, isValid) => {
  expect(reviewFormSchema.safeParse({ rating: 5, text }).success).toBe(isValid);
});
