import { expect, test } from 'vitest';
import { emailSchema, mobileNumberSchema } from './contact-details.ts';

test.each([
  '01012345678',
  '010-1234-5678',
  ' 010 1234 5678 ',
  '010.1234.5678',
  '(010) 1234–5678',
  '+82 10-1234-5678',
  '+82 (0)10 1234 5678',
  '821012345678',
  '0082-10-1234-5678',
  '０１０－１２３４－５６７８',
  '\u202a+82 10\u20111234\u20115678\u202c',
])('reads the mobile number %j', (text) => {
  expect(mobileNumberSchema.parse(text)).toBe('01012345678');
});

test.each(['', '010-234-5678', '010-1234-56789', '02-123-4567', '+1 415 555 0100', '010-1234-567a'])(
  'refuses %j as a mobile number',
  (text) => {
    expect(mobileNumberSchema.safeParse(text).success).toBe(false);
  },
);

test.each(['kim@example.com', 'Kim@Example.com ', 'ｋｉｍ＠example.com'])('reads the email %j', (text) => {
  expect(emailSchema.parse(text)).toBe('kim@example.com');
});

test.each([
  '',
  'kim',
  'kim@example',
  'kim@example.com, lee@example.com',
  'kim@example.com\nBcc: lee@example.com',
])('refuses %j as an email', (text) => {
  expect(emailSchema.safeParse(text).success).toBe(false);
});
