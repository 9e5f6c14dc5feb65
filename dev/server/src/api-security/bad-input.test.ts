import { errorStatuses } from '@mall/core/contract/errors';
import { memoize } from 'es-toolkit';
import { set } from 'es-toolkit/compat';
import * as fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';
import { buildUploadForm } from '../fixtures/spreadsheets.ts';
import { createUser } from '../fixtures/users.ts';
import { startTestServer } from '../testing/test-server.ts';
import { FORGED_CURSORS, INVALID_BODIES, listExtremeValues, listInvalidValues } from './bad-values.ts';
import { callOperation } from './call-operation.ts';
import { listFields, listOperations } from '../testing/operations.ts';
import { buildSampleInput } from './sample-input.ts';
import { createSampleRecords } from './sample-records.ts';

const server = await startTestServer({ environment: { DATABASE_POOL_SIZE: '5' } });
afterAll(server.close);

const getRecords = memoize((operation) => createSampleRecords(server, operation));
const operations = listOperations(server);
const operationsWithFields = operations.filter((operation) => listFields(operation).length > 0);
const writeOperations = operations.filter(({ method }) => method !== 'get');
const pagedOperations = operations.filter(({ schemas }) => schemas.query.properties.cursor);
const randomValues = await fc.sample(fc.jsonValue({ stringUnit: 'binary', maxDepth: 2 }), 20);

/** An editor's record is loaded first, since only its current version can be saved. */
async function buildValidInput(operation) {
  const { caller, knownValues, buildOrderInput } = await getRecords(operation);
  if (operation.id === 'placeOrder') return { body: await buildOrderInput() };
  const input = buildSampleInput(operation, knownValues);
  if (operation.method !== 'put' || !operation.schemas.body?.properties?.version) return input;

  const record = await callOperation(server, { ...operation, method: 'get' }, caller, {
    params: input.params,
  });
  return record.statusCode === 200 ? { ...input, body: { ...input.body, ...record.json() } } : input;
}

/** A 429 would hide the route's own answer. */
async function sendInput(operation, input) {
  const { caller } = await getRecords(operation);
  const response = await callOperation(server, operation, caller, input);
  if (response.statusCode !== 429) return response;
  await server.db.deleteFrom('rateLimits').execute();
  return callOperation(server, operation, caller, input);
}

function isClearRefusal(response) {
  const { statusCode } = response;
  return statusCode >= 400 && statusCode < 500 && errorStatuses[response.json().code] === statusCode;
}

function isSuccessOrClearRefusal(response) {
  return response.statusCode < 300 || isClearRefusal(response);
}

/** Sets one field of a valid input at a time to each of its values, and describes the unexpected responses. */
async function listFailures(operation, listValues, isExpected) {
  const failures = [];
  let validInput = await buildValidInput(operation);
  for (const field of listFields(operation)) {
    for (const value of listValues(field)) {
      const response = await sendInput(operation, set(structuredClone(validInput), field.path, value));
      if (!isExpected(response))
        failures.push(`${field.path} = ${JSON.stringify(value).slice(0, 80)}: ${response.statusCode}`);
      if (response.statusCode < 300) validInput = await buildValidInput(operation);
    }
  }
  return failures;
}

test.each(operationsWithFields)('$id refuses invalid values', async (operation) => {
  expect(await listFailures(operation, listInvalidValues, isClearRefusal)).toEqual([]);
});

test.each(operationsWithFields)('$id answers extreme and random values without a 5xx', async (operation) => {
  const listValues = (field) => [
    ...listExtremeValues(field),
    randomValues[field.path.length % randomValues.length],
  ];

  expect(await listFailures(operation, listValues, isSuccessOrClearRefusal)).toEqual([]);
});

test.each(pagedOperations)('$id answers forged cursors without a 5xx', async (operation) => {
  const listValues = ({ name }) => (name === 'cursor' ? FORGED_CURSORS : []);

  expect(await listFailures(operation, listValues, isSuccessOrClearRefusal)).toEqual([]);
});

test.each(writeOperations)('$id refuses malformed, deeply nested and oversize bodies', async (operation) => {
  const input = await buildValidInput(operation);

  for (const body of INVALID_BODIES) {
    const response = await sendInput(operation, { ...input, body });
    expect(isClearRefusal(response), `${body.slice(0, 20)}: ${response.statusCode}`).toBe(true);
  }
});

const UPLOAD_URLS = ['/api/photos', '/api/staff/pictures', '/api/staff/imports?kind=products&fileName=a.csv'];
const MULTIPART_HEADERS = { 'content-type': 'multipart/form-data; boundary=x' };

test.each(UPLOAD_URLS)('%s refuses empty, corrupt, truncated and oversize uploads', async (url) => {
  const caller = await createUser(server.context, { role: 'merchandiser' });
  const uploads = [
    { body: buildUploadForm('') },
    { body: buildUploadForm('PK\x03\x04\0\0') },
    { body: buildUploadForm(new Uint8Array(31 * 2 ** 20)) },
    {
      body: '--x\r\ncontent-disposition: form-data; name="f"; filename="f"\r\n\r\nab',
      headers: MULTIPART_HEADERS,
    },
    { body: { file: 'text' } },
  ];

  for (const upload of uploads) {
    const response = await server.request('POST', url, { as: caller, ...upload });
    expect(isClearRefusal(response), response.body).toBe(true);
  }
});
