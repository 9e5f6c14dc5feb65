import { mapValues, pick } from 'es-toolkit';
import type { OperationInput } from './call-operation.ts';
import type { JsonSchema, Operation } from '../testing/operations.ts';

export const UNKNOWN_ID = '00000000-0000-4000-8000-000000000000';

type ValuesByName = Record<string, unknown>;

const VALUES_BY_FORMAT: ValuesByName = {
  uuid: UNKNOWN_ID,
  email: 'sample@example.com',
  date: '2027-01-12',
  'date-time': '2027-01-12T03:00:00Z',
};

const END_TIME = '2027-01-12T04:00:00Z';

/** For rules that JSON Schema cannot express. */
const REFINED_VALUES: ValuesByName = {
  endsAt: END_TIME,
  validTo: END_TIME,
  applyUntil: END_TIME,
  targetDay: '2027-01-13',
  identifier: '01012345678',
  streamUrl: 'https://video.example.com/live.m3u8',
  replayUrl: 'https://video.example.com/replay.m3u8',
  ids: UNKNOWN_ID,
};

const TEXT_CANDIDATES = [
  'sampletext',
  '01012345678',
  '123456',
  '123-45-67890',
  '1.0.0',
  'iPhone',
  'index.m3u8',
  `/api/pictures/${UNKNOWN_ID}`,
  '',
];

function buildSampleObject({ properties = {}, required = [] }: JsonSchema, knownValues: ValuesByName) {
  return mapValues(pick(properties, required), (schema, name) => buildSampleValue(schema, name, knownValues));
}

/** The smallest value that `schema` accepts. */
function buildSampleValue(schema: JsonSchema, name: string, knownValues: ValuesByName): unknown {
  const { type, items, format = '', pattern = '' } = schema;
  const [alternative] = schema.anyOf ?? schema.oneOf ?? [];
  if (alternative) return buildSampleValue(alternative, name, knownValues);
  if (items) return schema.minItems ? [buildSampleValue(items, name, knownValues)] : [];
  if (schema.enum) return schema.enum[0];
  if (type === 'object') return buildSampleObject(schema, knownValues);
  if (type === 'boolean') return true;
  if (type === 'integer' || type === 'number') return Math.max(schema.minimum ?? 1, 1);
  return (
    knownValues[name] ??
    REFINED_VALUES[name] ??
    VALUES_BY_FORMAT[format] ??
    TEXT_CANDIDATES.find((text) => new RegExp(pattern).test(text))
  );
}

/** An input with the operation's required fields. `knownValues` gives the text fields of those names, such as real ids. */
export function buildSampleInput({ schemas }: Operation, knownValues: ValuesByName = {}): OperationInput {
  return {
    params: buildSampleObject(schemas.params, knownValues),
    query: buildSampleObject(schemas.query, knownValues),
    body: schemas.body && buildSampleValue(schemas.body, 'body', knownValues),
  };
}
