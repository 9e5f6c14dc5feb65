import type { Field, JsonSchema } from '../testing/operations.ts';
import { UNKNOWN_ID } from './sample-input.ts';

const INSTANT = '2027-01-11T00:00:00.000Z';
const NESTING_DEPTH = 20_000;

const SPECIAL_CHARACTERS = `'"%_*?:&|!(<[{$1\u200bㄱ😀İ\\`;

const EXTREME_VALUES_BY_FORMAT: Record<string, string[]> = {
  uuid: [UNKNOWN_ID],
  date: ['0000-01-01', '2000-01-01', '2199-12-31'],
  'date-time': ['0000-01-01T00:00:00Z', '2000-01-01T00:00:00Z', '2199-12-31T00:00:00+23:59'],
};

function listOutOfRangeValues({ type, minimum, maximum, maxLength, maxItems }: JsonSchema): unknown[] {
  if (type === 'integer' || type === 'number')
    return [1e308, -1e308, (minimum ?? -1e30) - 1, (maximum ?? 1e30) + 1];
  if (type === 'array') return [Array.from({ length: (maxItems ?? 10_000) + 1 }, () => UNKNOWN_ID)];
  return ['x'.repeat((maxLength ?? 10_000) + 1)];
}

/** Values that the field must refuse. A URL carries only well-formed text, so it has fewer ways to be wrong. */
export function listInvalidValues({ path, schema }: Field): unknown[] {
  const values = ['sample\0text', ...listOutOfRangeValues(schema)];
  if (!path.startsWith('body.')) return values;
  const wrongType = schema.type === 'string' ? 7 : 'text';
  return [...values, wrongType, [[true]], 'sample\ud800text'];
}

/** Values at the edge of what the field's type allows, which the server may accept or refuse. */
export function listExtremeValues({ schema }: Field): unknown[] {
  const { type, format = '', minimum = 0, maximum = 0, maxLength = 1 } = schema;
  if (schema.enum) return schema.enum.slice(-1);
  if (type === 'integer' || type === 'number') return [minimum, maximum];
  if (type !== 'string') return [null, []];
  return EXTREME_VALUES_BY_FORMAT[format] ?? [' ', SPECIAL_CHARACTERS, '힣'.repeat(maxLength)];
}

/** Keys that no page gave, valid or not, in each shape of sort key that a list uses. */
export const FORGED_CURSORS = [
  [Number.MAX_SAFE_INTEGER],
  [Number.MIN_SAFE_INTEGER, UNKNOWN_ID],
  [1e308, UNKNOWN_ID],
  [INSTANT, Number.MAX_SAFE_INTEGER],
  [0.5, 0.5, UNKNOWN_ID],
  ['\0', UNKNOWN_ID],
  ['0000-01-01T00:00:00.000Z', UNKNOWN_ID],
  ['2027-02-30', UNKNOWN_ID],
  ['2027-01-11', UNKNOWN_ID],
  [INSTANT, UNKNOWN_ID],
  [UNKNOWN_ID],
].map((sortKey) => Buffer.from(JSON.stringify(sortKey)).toString('base64url'));

/** Bodies that every route must refuse, whether or not it reads one. */
export const INVALID_BODIES = [
  '{"text":',
  '{"__proto__":{"role":"merchandiser"}}',
  '['.repeat(NESTING_DEPTH) + ']'.repeat(NESTING_DEPTH),
  JSON.stringify({ text: 'x'.repeat(2 ** 20) }),
];
