import { expect, test } from 'vitest';
import { maskEmail } from './mask-email.ts';

test.each([
  ['park.minjun@example.com', 'par***@example.com'],
  ['park@example.com', 'pa***@example.com'],
  ['kim@example.com', 'k***@example.com'],
  ['k@example.com', '***@example.com'],
])('%s is masked as %s', (email, expected) => {
  expect(maskEmail(email)).toBe(expected);
});
