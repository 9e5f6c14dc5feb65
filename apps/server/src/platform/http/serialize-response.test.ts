import { instantSchema } from '@mall/core/contract/fields';
import { expect, test } from 'vitest';
import { z } from 'zod';
import { compileResponseSerializer } from './serialize-response.ts';

const serializeResponse = compileResponseSerializer({
  schema: z.object({ items: z.array(z.object({ paidAt: instantSchema.nullable() })) }),
  method: 'GET',
  url: '/',
});

test('an instant is sent in ISO 8601', () => {
  const json = serializeResponse({ items: [{ paidAt: new Date('2027-01-11T14:00+09:00') }] });

  expect(json).toBe('{"items":[{"paidAt":"2027-01-11T05:00:00.000Z"}]}');
});

test('undeclared keys are stripped at every depth', () => {
  const json = serializeResponse({ items: [{ paidAt: null, passwordHash: 'hash' }], userId: 'id' });

  expect(json).toBe('{"items":[{"paidAt":null}]}');
});

test('a response that violates its schema is not sent', () => {
  expect(() => serializeResponse({ items: [{ paidAt: 'yesterday' }] })).toThrow(z.ZodError);
});
